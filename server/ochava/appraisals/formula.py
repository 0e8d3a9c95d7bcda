"""The appraisal formula. The app's preview shares test-vectors/appraisals.json."""

from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from math import floor

# Both sides read every input to this many decimal places.
SCALE = 10_000

Numeric = Decimal | float


def to_fraction(value: Numeric) -> Fraction:
    return Fraction(floor(value * SCALE * 2 + 1) // 2, SCALE)


def compute_suggested_value(
    comparables: Sequence[tuple[Numeric, Numeric]], area_m2: Numeric, adjustment_pct: Numeric
) -> int:
    """Return mean(price / m2) x `area_m2` x (1 + `adjustment_pct` / 100), rounded half up.

    `comparables` holds (price, m2) pairs. Fractions keep a ratio such as 100 / 3 exact, so that a
    result that ends in .5 rounds the same way here and in the app.
    """
    ratios = [to_fraction(price) / to_fraction(m2) for price, m2 in comparables]
    mean_ratio = sum(ratios, Fraction(0)) / len(ratios)
    value = mean_ratio * to_fraction(area_m2) * (1 + to_fraction(adjustment_pct) / 100)
    return floor(value + Fraction(1, 2))
