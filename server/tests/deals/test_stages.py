from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, create_property, set_statuses
from tests.support.sales import create_deal, send_stage, set_stage


def get_status(api, deal):
    return api.fetch(f"/properties/{deal['propertyId']}")["status"]


@pytest.mark.parametrize(
    ("operation", "stage", "expected"),
    [
        ("sale", "reserved", "reserved"),
        ("sale", "contract", "reserved"),
        ("sale", "closed", "sold"),
        ("rent", "closed", "rented"),
    ],
)
def test_stage_sets_property_status(api, operation, stage, expected):
    deal = set_stage(api, create_deal(api, create_property(api, operation=operation)), stage)

    assert get_status(api, deal) == expected


@pytest.mark.parametrize(
    ("stage", "next_stage"),
    [
        ("reserved", "offer"),
        ("reserved", "reserved"),
        ("contract", "reserved"),
        ("closed", "cancelled"),
        ("cancelled", "reserved"),
    ],
)
def test_invalid_transition_is_rejected(api, stage, next_stage):
    deal = set_stage(api, create_deal(api), stage, reason="Desistió")

    response = send_stage(api, deal, next_stage, reason="Desistió")

    assert get_error(response) == (409, "invalid_deal_transition")


def test_concurrent_reservations_accept_one(api):
    record = create_property(api)
    deals = [create_deal(api, record) for _ in range(6)]

    with ThreadPoolExecutor(6) as pool:
        responses = list(pool.map(lambda deal: send_stage(api, deal, "reserved"), deals))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_cancellation_requires_reason(api):
    assert get_field_errors(send_stage(api, create_deal(api), "cancelled")) == {
        "reason": "required"
    }


def test_cancelling_reservation_releases_property(api):
    deal = set_stage(api, create_deal(api), "reserved")

    set_stage(api, deal, "cancelled", reason="Sin crédito")

    assert get_status(api, deal) == "available"


def test_cancelling_offer_keeps_another_deals_reservation(api):
    record = create_property(api)
    set_stage(api, create_deal(api, record), "reserved")

    offer = set_stage(api, create_deal(api, record), "cancelled", reason="Desistió")

    assert get_status(api, offer) == "reserved"


@pytest.mark.parametrize(("deal_count", "expected"), [(1, "visiting"), (2, "negotiating")])
def test_client_negotiates_while_a_deal_is_open(api, deal_count, expected):
    client = create_client(api)
    deals = [create_deal(api, client=client) for _ in range(deal_count)]

    set_stage(api, deals[0], "cancelled", reason="Desistió")

    assert api.fetch(f"/clients/{client['id']}")["stage"] == expected


def test_closing_cancels_other_offers(api):
    record = create_property(api)
    offer = create_deal(api, record)

    set_stage(api, create_deal(api, record), "closed")

    assert api.fetch(f"/deals/{offer['id']}")["stage"] == "cancelled"


def test_closing_applies_final_price(api):
    deal = set_stage(api, create_deal(api, sellerCommissionPct=3), "closed", price=110_000)

    assert (deal["price"], deal["commission"]) == (110_000, 3_300)


def test_closing_date_follows_event_time_in_agency_time_zone(api):
    deal = set_stage(api, create_deal(api), "closed", at="2025-03-09T01:00:00Z")

    assert deal["closedOn"] == "2025-03-08"


def test_closing_in_future_is_rejected_without_effect(api):
    deal = create_deal(api)

    response = send_stage(api, deal, "closed", closedOn="2025-03-11")

    assert get_field_errors(response) == {"closedOn": "closing_in_future"}
    assert get_status(api, deal) == "available"


def test_history_records_each_stage_with_its_price(api):
    deal = create_deal(api, price=110_000)
    set_stage(api, deal, "reserved", price=115_000)

    history = api.list_items(f"/deals/{deal['id']}/history")

    assert [(item["previousStage"], item["stage"], item["price"]) for item in history] == [
        ("offer", "reserved", 115_000),
        (None, "offer", 110_000),
    ]


@pytest.mark.parametrize("status", ["available", "sold", "withdrawn"])
def test_reservation_blocks_manual_status_change(api, status):
    deal = set_stage(api, create_deal(api), "reserved")

    response = api.post(f"/properties/{deal['propertyId']}/status", {"status": status})

    assert get_error(response) == (409, "property_held_by_deal")


def test_withdrawing_property_cancels_its_offers(api):
    record = create_property(api)
    offer = create_deal(api, record)

    set_statuses(api, record, "withdrawn")

    assert api.fetch(f"/deals/{offer['id']}")["stage"] == "cancelled"


def test_open_deal_blocks_operation_change(api):
    response = api.patch(f"/properties/{create_deal(api)['propertyId']}", {"operation": "rent"})

    assert get_error(response) == (409, "property_has_open_deal")
