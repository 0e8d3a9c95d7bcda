import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ochava.core.countries import COUNTRY_PROFILES
from ochava.core.money import MAX_AMOUNT, Currency
from ochava.search.parser.query import parse_query
from ochava.search.schemas import FilterValues

QUERY_LINES = Path(__file__).with_name("queries.jsonl").read_text(encoding="utf-8").splitlines()
CASES = [json.loads(line) for line in QUERY_LINES]
FRAGMENTS = "depto 2 amb hasta 650 mil y entre $ u$s 1.2,3 m2 - + o mas palo medio 0 9e9 ² , de g"


def parse(text):
    return parse_query(text, Currency.ARS)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["query"])
def test_parse_query_reads_every_filter(case):
    parsed = parse_query(case["query"], COUNTRY_PROFILES[case["country"]].local_currency)

    filters = FilterValues.model_validate(parsed).model_dump(mode="json", exclude_none=True)
    assert filters == case["expected"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("depto 2 amb palermo hasta 650 mil", "palermo"),
        ("busco casa en La Plata con pileta", "La Plata con pileta"),
        ("depto 9 de julio 1500 2 amb", "9 de julio 1500"),
        ("santa fe 3200 usd 150.000", "santa fe 3200"),
        ("casa o depto en venta", None),
        ("ph sin expensas villa urquiza", "villa urquiza"),
        ("casa usd 250 000 + expensas", None),
        ("oficina usd 2.000 x mes + iva", None),
        ("hola! tenés algo de 2 amb en villa crespo p/ alquilar?", "villa crespo"),
    ],
)
def test_parse_query_keeps_the_remaining_text(text, expected):
    assert parse(text).residual_query == expected


def test_parse_query_gives_the_query_without_each_filter():
    assert parse("depto 2 amb Palermo hasta 190 mil usd").queries_without == {
        "types": "2 amb Palermo hasta 190 mil usd",
        "min_rooms": "depto Palermo hasta 190 mil usd",
        "text": "depto 2 amb hasta 190 mil usd",
        "price": "depto 2 amb Palermo",
    }


def test_parse_query_reports_phrases_that_no_filter_expresses():
    parsed = parse("hasta 80 m2 depto expensas hasta 90 mil")

    assert parsed.unsupported_phrases == ["hasta 80 m2", "expensas hasta 90 mil"]


@given(st.one_of(st.text(max_size=200), st.lists(st.sampled_from(FRAGMENTS.split())).map(" ".join)))
def test_parse_query_accepts_any_text(text):
    parsed = parse(text)

    assert 0 < (parsed.max_price or 1) <= MAX_AMOUNT
