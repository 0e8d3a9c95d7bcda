from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import build_property, create_client, create_interest, create_property


def test_create_property_starts_available(api):
    record = create_property(api)

    assert (record["status"], record["price"], record["currency"]) == ("available", 185_000, "USD")


def test_create_property_assigns_the_caller_as_agent(api):
    assert create_property(api)["agentId"] == api.member["id"]


def test_reference_number_is_not_reused_after_deletion(api):
    api.delete(f"/properties/{create_property(api)['id']}")

    assert create_property(api)["referenceNumber"] == 2


def test_appraisal_may_lack_a_price(api):
    assert create_property(api, status="appraisal", price=None, currency=None)["price"] is None


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"price": None}, {"price": "required"}),
        ({"price": 0}, {"price": "must_be_positive"}),
        ({"price": 10**11 + 1}, {"price": "too_large"}),
        ({"price": 100.5, "currency": "CLP"}, {"price": "too_many_decimals"}),
        ({"currency": None}, {"currency": "required"}),
        ({"totalM2": -80}, {"totalM2": "must_not_be_negative"}),
        ({"address": "  "}, {"address": "required"}),
        ({"address": "x" * 201}, {"address": "too_long"}),
        ({"lat": -34.6}, {"lat": "required"}),
        ({"status": "sold"}, {"status": "invalid"}),
        ({"agencyId": "other"}, {"agencyId": "unknown_field"}),
    ],
)
def test_create_property_rejects_invalid_fields(api, fields, expected_errors):
    assert get_field_errors(api.post("/properties", build_property(**fields))) == expected_errors


def test_create_property_rejects_an_id_of_any_agency(api, server):
    existing_id = create_property(server.create_agency(), id=str(uuid4()))["id"]

    response = api.post("/properties", build_property(id=existing_id))

    assert get_error(response) == (409, "duplicate_id")


def test_owner_gains_the_owner_role_and_a_property_count(api):
    client = create_client(api, roles=["buyer"])

    create_property(api, ownerClientId=client["id"])

    owner = api.fetch(f"/clients/{client['id']}")
    assert (owner["roles"], owner["propertyCount"]) == (["buyer", "owner"], 1)


def test_update_property_keeps_unsent_fields(api):
    record = create_property(api, rooms=3, zone="Palermo")

    updated = api.update(f"/properties/{record['id']}", {"zone": None})

    assert (updated["rooms"], updated["zone"]) == (3, None)


def test_update_property_rejects_null_address(api):
    response = api.patch(f"/properties/{create_property(api)['id']}", {"address": None})

    assert get_field_errors(response) == {"address": "required"}


@pytest.mark.parametrize(
    ("changes", "expected_price"),
    [({"price": 110_000}, (110_000, "ARS")), ({"currency": "USD"}, (100_000, "USD"))],
)
def test_price_change_creates_news_with_both_values(api, changes, expected_price):
    record = create_property(api, price=100_000, currency="ARS")

    api.update(f"/properties/{record['id']}", changes)

    details = api.list_items("/news", kind="priceChange")[0]["details"]
    assert (details["previousPrice"], details["previousCurrency"]) == (100_000, "ARS")
    assert (details["price"], details["currency"]) == expected_price


def test_saving_the_same_price_creates_no_news(api):
    api.update(f"/properties/{create_property(api)['id']}", {"price": 185_000})

    assert api.list_items("/news", kind="priceChange") == []


def test_price_edit_with_stale_previous_price_gets_conflict(api):
    path = f"/properties/{create_property(api)['id']}"
    api.update(path, {"price": 180_000})

    response = api.patch(path, {"price": 170_000, "previousPrice": 185_000})

    assert get_error(response) == (409, "price_conflict")


def test_delete_property_removes_its_matches_and_news(api):
    create_interest(api)
    record = create_property(api)

    api.delete(f"/properties/{record['id']}")

    assert (api.list_items("/matches"), api.list_items("/news")) == ([], [])


@pytest.mark.parametrize(
    ("filters", "expected_addresses"),
    [
        ({"operation": "rent"}, ["Aráoz 2140"]),
        ({"type": "house"}, ["Conesa 3340"]),
        ({"currency": "USD", "minPrice": 185_000, "maxPrice": 185_000}, ["Honduras 5540"]),
        ({"hasLocation": True}, ["Conesa 3340"]),
        ({"q": "ARAOZ"}, ["Aráoz 2140"]),
    ],
)
def test_list_properties_applies_filters(api, filters, expected_addresses):
    create_property(api)
    create_property(api, address="Aráoz 2140", operation="rent", currency="ARS")
    create_property(api, address="Conesa 3340", type="house", price=300_000, lat=-34.5, lng=-58.4)

    items = api.list_items("/properties", **filters)

    assert [item["address"] for item in items] == expected_addresses
