import json
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ochava.core.amounts import parse_amount
from ochava.core.money import Currency, round_amount

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "amounts.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"), parse_float=Decimal)


def get_text(vector):
    return vector["text"]


@pytest.mark.parametrize(
    "vector", [item for item in VECTORS if not item.get("error")], ids=get_text
)
def test_parse_amount_reads_shared_vector(vector):
    parsed = parse_amount(vector["text"], Currency(vector["localCurrency"]))

    actual = (parsed.amount, parsed.currency) if parsed else (None, None)
    assert actual == (vector["amount"], vector["currency"])


@pytest.mark.parametrize("vector", [item for item in VECTORS if item.get("error")], ids=get_text)
def test_parse_amount_rejects_shared_vector(vector):
    with pytest.raises(ValueError, match="is not|currency"):
        parse_amount(vector["text"], Currency(vector["localCurrency"]))


@given(st.decimals(min_value=0, max_value=10**11, places=2), st.booleans())
def test_parse_amount_reads_both_separator_conventions(amount, is_spanish):
    text = f"{amount:,.2f}".translate(str.maketrans(",.", ".,") if is_spanish else {})

    assert parse_amount(text, Currency.ARS).amount == amount


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [("0.125", "ARS", "0.13"), ("2.5", "CLP", "3"), ("1.00005", "CLF", "1.0001")],
)
def test_round_amount_rounds_half_up_to_the_currency_unit(amount, currency, expected):
    assert round_amount(Decimal(amount), Currency(currency)) == Decimal(expected)
