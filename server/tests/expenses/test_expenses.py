import pytest

from tests.support.api import get_field_errors
from tests.support.expenses import build_expense, create_expense


def test_create_expense_defaults_to_the_agency_date(api, clock):
    clock.set("2025-04-01T01:00:00+00:00")

    assert create_expense(api)["date"] == "2025-03-31"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"amount": 0}, {"amount": "must_be_positive"}),
        ({"amount": 10.5, "currency": "CLP"}, {"amount": "too_many_decimals"}),
        ({"category": " "}, {"category": "required"}),
    ],
)
def test_create_expense_rejects_invalid_field(api, fields, expected_errors):
    assert get_field_errors(api.post("/expenses", build_expense(**fields))) == expected_errors


def test_create_expense_reuses_the_spelling_of_its_category(api):
    create_expense(api, category="Cartelería")

    assert create_expense(api, category="carteleria")["category"] == "Cartelería"


def test_update_expense_corrects_the_spelling_of_an_unshared_category(api):
    expense = create_expense(api, category="luz")

    assert api.update(f"/expenses/{expense['id']}", {"category": "Luz"})["category"] == "Luz"


def test_list_expenses_includes_both_ends_of_the_range(api):
    for day in ("2025-01-31", "2025-02-01", "2025-02-28", "2025-03-01"):
        create_expense(api, date=day)

    items = api.list_items("/expenses", **{"from": "2025-02-01", "to": "2025-02-28"})

    assert [item["date"] for item in items] == ["2025-02-28", "2025-02-01"]


def test_totals_separate_categories_and_currencies(api):
    create_expense(api, amount=100.10)
    create_expense(api, amount=200.20)
    create_expense(api, category="Sueldos", amount=900)
    create_expense(api, amount=50, currency="USD")

    assert api.list_items("/expenses/totals") == [
        {"currency": "ARS", "category": "Sueldos", "amount": 900, "count": 1},
        {"currency": "ARS", "category": "Servicios", "amount": 300.30, "count": 2},
        {"currency": "USD", "category": "Servicios", "amount": 50, "count": 1},
    ]


def test_categories_start_with_the_most_frequent(api):
    for category in ("Luz", "Sueldos", "Sueldos"):
        create_expense(api, category=category)

    assert api.list_items("/expenses/categories") == ["Sueldos", "Luz"]


def test_delete_expense_removes_it_from_the_list(api):
    api.delete(f"/expenses/{create_expense(api)['id']}")

    assert api.list_items("/expenses") == []
