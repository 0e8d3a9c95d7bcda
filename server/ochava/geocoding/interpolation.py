"""Estimates where a house number lies from known numbers of the same street."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from ochava.geocoding.position import Position

# Numbers advance by about one a metre. Two points much farther apart than their numbers
# belong to different streets of the same name.
MAX_KM_PER_NUMBER = 0.004
BLOCK_KM = 0.2
SAME_STREET_KM = 1
MAX_INTERPOLATION_GAP = 1_000
MAX_NEIGHBOUR_GAP = 120
# Odd and even numbers can run out of step, so the same side of the street is preferred.
OTHER_SIDE_GAP = 15
MAX_EXTRAPOLATION_GAP = 250
EXTRAPOLATION_KM_PER_NUMBER = 0.001
# Nearer points may face each other across the street, and so give no direction.
MIN_DIRECTION_KM = 0.06


@dataclass(frozen=True)
class AddressPoint:
    number: int
    position: Position
    zone: str | None


@dataclass(frozen=True)
class Estimate:
    position: Position
    zone: str | None
    # 0 for a known number; it grows with the numbers between the estimate and a known one.
    uncertainty: float


def measure_gap(point: AddressPoint, number: int) -> int:
    gap = abs(point.number - number)
    return gap + OTHER_SIDE_GAP * (gap % 2)


def is_continuous(first: AddressPoint, second: AddressPoint) -> bool:
    gap = abs(second.number - first.number)
    max_km = BLOCK_KM + gap * MAX_KM_PER_NUMBER
    return gap <= MAX_INTERPOLATION_GAP and first.position.measure_km(second.position) <= max_km


def find_nearest_number(points: Sequence[AddressPoint], number: int) -> AddressPoint:
    return min(points, key=lambda point: abs(point.number - number))


def extrapolate_position(points: Sequence[AddressPoint], number: int) -> Estimate | None:
    """Continue the street past its nearest known number, in the direction that it has there."""
    end = find_nearest_number(points, number)
    gap = abs(number - end.number)
    if not 0 < gap <= MAX_EXTRAPOLATION_GAP:
        return None
    for point in sorted(points, key=lambda item: abs(item.number - end.number)):
        is_behind = (end.number - point.number) * (number - end.number) > 0
        span_km = point.position.measure_km(end.position)
        if is_behind and span_km >= MIN_DIRECTION_KM and is_continuous(point, end):
            span = abs(end.number - point.number)
            fraction = 1 + gap * min(1 / span, EXTRAPOLATION_KM_PER_NUMBER / span_km)
            position = point.position.interpolate(end.position, fraction)
            return Estimate(position, end.zone, OTHER_SIDE_GAP + gap / 2)
    return None


def iterate_estimates(points: Sequence[AddressPoint], number: int) -> Iterator[Estimate]:
    if points and (extrapolation := extrapolate_position(points, number)):
        yield extrapolation
    for point in points:
        if abs(point.number - number) <= MAX_NEIGHBOUR_GAP:
            yield Estimate(point.position, point.zone, measure_gap(point, number))
    upper_points = [point for point in points if point.number > number]
    for lower in (point for point in points if point.number < number):
        for upper in upper_points:
            if is_continuous(lower, upper):
                fraction = (number - lower.number) / (upper.number - lower.number)
                yield Estimate(
                    lower.position.interpolate(upper.position, fraction),
                    (lower if fraction < 0.5 else upper).zone,
                    (measure_gap(lower, number) + measure_gap(upper, number)) / 5,
                )


def estimate_positions(points: Sequence[AddressPoint], number: int) -> list[Estimate]:
    """Return the best estimate, then the best one elsewhere if the street's name is repeated."""
    estimates = sorted(iterate_estimates(points, number), key=lambda item: item.uncertainty)
    distant_estimates = (
        estimate
        for estimate in estimates
        if estimate.position.measure_km(estimates[0].position) > SAME_STREET_KM
    )
    rival = next(distant_estimates, None)
    if rival is None:
        return estimates[:1]
    # Where two streets' numbers interleave, only the very number tells them apart.
    if estimates[0].uncertainty:
        rival = replace(rival, uncertainty=estimates[0].uncertainty)
    return [estimates[0], rival]
