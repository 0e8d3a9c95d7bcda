from tests.support.api import get_field_errors
from tests.support.records import create_property
from tests.support.sales import build_ad, build_cost


def test_date_defaults_to_today(api):
    assert api.create("/costs", build_cost(create_property(api)["id"]))["date"] == "2025-03-10"


def test_totals_are_exact_and_per_currency(api):
    record = create_property(api)
    for amount, currency in ((0.1, "ARS"), (0.2, "ARS"), (80, "USD")):
        api.create("/costs", build_cost(record["id"], amount=amount, currency=currency))
    api.create("/costs", build_cost(create_property(api)["id"]))

    assert api.list_items("/costs/totals", propertyId=record["id"]) == [
        {"currency": "ARS", "amount": 0.3, "count": 2},
        {"currency": "USD", "amount": 80, "count": 1},
    ]


def test_update_validates_precision_in_new_currency(api):
    cost = api.create("/costs", build_cost(create_property(api)["id"], amount=10.5))

    response = api.patch(f"/costs/{cost['id']}", {"currency": "CLP"})

    assert get_field_errors(response) == {"amount": "too_many_decimals"}


def test_deleting_property_removes_costs_and_ads(api):
    record = create_property(api)
    api.create("/costs", build_cost(record["id"]))
    api.create("/ads", build_ad(record["id"]))

    api.delete(f"/properties/{record['id']}")

    assert (api.list_items("/costs"), api.list_items("/ads")) == ([], [])
