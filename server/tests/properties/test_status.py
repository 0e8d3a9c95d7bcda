import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_property, set_statuses


@pytest.mark.parametrize(
    ("operation", "statuses"),
    [
        ("sale", ["reserved", "sold", "withdrawn", "available"]),
        ("rent", ["reserved", "rented", "available"]),
        ("sale", ["reserved", "available"]),
    ],
)
def test_status_follows_the_flow(api, operation, statuses):
    record = set_statuses(api, create_property(api, operation=operation), *statuses)

    assert record["status"] == "available"


@pytest.mark.parametrize(
    ("operation", "statuses", "next_status"),
    [
        ("sale", [], "sold"),
        ("sale", [], "appraisal"),
        ("sale", ["reserved"], "rented"),
        ("rent", ["reserved"], "sold"),
        ("sale", ["reserved", "sold"], "available"),
    ],
)
def test_status_outside_the_flow_gets_conflict(api, operation, statuses, next_status):
    record = set_statuses(api, create_property(api, operation=operation), *statuses)

    response = api.post(f"/properties/{record['id']}/status", {"status": next_status})

    assert get_error(response) == (409, "invalid_status_transition")


def test_sold_property_is_unpublished(api):
    record = set_statuses(api, create_property(api, publishWeb=True), "reserved", "sold")

    assert record["publishWeb"] is False


def test_appraisal_needs_a_price_to_become_available(api):
    record = create_property(api, status="appraisal", price=None)

    response = api.post(f"/properties/{record['id']}/status", {"status": "available"})

    assert get_field_errors(response) == {"price": "required"}


def test_status_change_enters_the_timeline_at_its_own_time(api, clock):
    record = create_property(api)
    clock.advance(hours=3)

    api.create(
        f"/properties/{record['id']}/status",
        {"status": "reserved", "at": "2025-03-10T13:00:00-03:00"},
    )

    event = api.list_items("/timeline", propertyId=record["id"])[0]
    assert (event["at"], event["memberName"]) == ("2025-03-10T16:00:00Z", "Lucía")
    assert event["details"] == {"previousStatus": "available", "status": "reserved"}
