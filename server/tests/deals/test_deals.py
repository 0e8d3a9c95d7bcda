import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, create_property, set_statuses
from tests.support.sales import build_appraisal, build_deal, create_deal, set_stage


def test_appraisal_to_closing_earns_commission(api):
    record = create_property(api, status="appraisal", price=None, coveredM2=60, publishWeb=True)
    appraisal = api.create("/appraisals", build_appraisal(record["id"]))
    api.update(f"/properties/{record['id']}", {"price": appraisal["suggestedValue"]})
    set_statuses(api, record, "available")
    deal = create_deal(api, record, buyerCommissionPct=4, sellerCommissionPct=3)
    set_stage(api, deal, "reserved", deposit=5_000, depositExpiresOn="2025-03-25")
    set_stage(api, deal, "contract")

    deal = set_stage(api, deal, "closed")

    record = api.fetch(f"/properties/{record['id']}")
    assert (deal["price"], deal["commission"], deal["closedOn"]) == (115_000, 8_050, "2025-03-10")
    assert (record["price"], record["status"], record["publishWeb"]) == (114_000, "sold", False)
    assert api.fetch(f"/clients/{deal['clientId']}")["stage"] == "closed"


def test_commission_is_rounded_once(api):
    terms = {"buyerCommissionPct": 2.5, "sellerCommissionPct": 2.5}

    deal = create_deal(api, price=1_000_020, currency="CLP", **terms)

    assert deal["commission"] == 50_001


def test_rental_commission_may_exceed_one_month(api):
    record = create_property(api, operation="rent")

    deal = create_deal(api, record, price=500_000, currency="ARS", sellerCommissionPct=200)

    assert deal["commission"] == 1_000_000


def test_sale_commission_cannot_exceed_the_price(api):
    deal = create_deal(api)

    response = api.patch(f"/deals/{deal['id']}", {"sellerCommissionPct": 101})

    assert response.status_code == 422


def test_offer_makes_client_a_negotiating_buyer(api):
    client = api.fetch(f"/clients/{create_deal(api)['clientId']}")

    assert (client["stage"], client["roles"]) == ("negotiating", ["buyer"])


def test_create_deal_rejects_property_off_market(api):
    record = create_property(api, status="appraisal")

    response = api.post("/deals", build_deal(record["id"], create_client(api)["id"]))

    assert get_error(response) == (409, "property_not_on_market")


def test_create_deal_rejects_owner_as_client(api):
    owner = create_client(api)
    record = create_property(api, ownerClientId=owner["id"])

    response = api.post("/deals", build_deal(record["id"], owner["id"]))

    assert get_field_errors(response) == {"clientId": "client_is_owner"}


def test_update_recomputes_commission(api):
    deal = create_deal(api, buyerCommissionPct=4)

    assert api.update(f"/deals/{deal['id']}", {"price": 100_000})["commission"] == 4_000


def test_totals_separate_stages_and_currencies(api):
    create_deal(api, buyerCommissionPct=4)
    create_deal(api, price=85_000, buyerCommissionPct=2)
    create_deal(api, price=90_000_000, currency="ARS")
    set_stage(api, create_deal(api), "reserved")

    assert [tuple(total.values()) for total in api.list_items("/deals/totals")] == [
        ("offer", "ARS", 1, 90_000_000, 0),
        ("offer", "USD", 2, 200_000, 6_300),
        ("reserved", "USD", 1, 115_000, 0),
    ]


@pytest.mark.parametrize(
    ("expires_on", "expected_count"),
    [("2025-03-01", 1), ("2025-03-13", 1), ("2025-03-14", 0), (None, 0)],
)
def test_today_lists_expiring_reservation(api, expires_on, expected_count):
    set_stage(api, create_deal(api), "reserved", depositExpiresOn=expires_on)

    assert len(api.fetch("/today")["expiringReservations"]) == expected_count


def test_open_filter_omits_closed_and_cancelled_deals(api):
    create_deal(api)
    for stage in ("reserved", "contract", "closed", "cancelled"):
        set_stage(api, create_deal(api), stage, reason="Desistió")

    items = api.fetch("/deals?isOpen=true")["items"]

    assert sorted(deal["stage"] for deal in items) == ["contract", "offer", "reserved"]


def test_today_omits_reservation_that_reached_contract(api):
    set_stage(api, create_deal(api, depositExpiresOn="2025-03-11"), "contract")

    assert api.fetch("/today")["expiringReservations"] == []


def test_today_hides_reservation_from_rentals_role(api):
    set_stage(api, create_deal(api), "reserved", depositExpiresOn="2025-03-11")

    assert api.add_member("rentals").fetch("/today")["expiringReservations"] == []


def test_deal_blocks_property_deletion(api):
    response = api.delete(f"/properties/{create_deal(api)['propertyId']}")

    assert get_error(response) == (409, "property_has_deal")


def test_deal_blocks_client_deletion(api):
    response = api.delete(f"/clients/{create_deal(api)['clientId']}")

    assert get_error(response) == (409, "client_has_deal")


def test_deleting_offer_releases_client(api):
    deal = create_deal(api)

    api.delete(f"/deals/{deal['id']}")

    assert api.fetch(f"/clients/{deal['clientId']}")["stage"] == "visiting"


def test_delete_deal_rejects_reservation(api):
    deal = set_stage(api, create_deal(api), "reserved")

    assert get_error(api.delete(f"/deals/{deal['id']}")) == (409, "deal_holds_property")


def test_agent_cannot_delete_closed_deal(api):
    deal = set_stage(api, create_deal(api), "closed")

    assert get_error(api.add_member("agent").delete(f"/deals/{deal['id']}")) == (403, "forbidden")


def test_successor_receives_only_open_deals(api):
    agent = api.add_member("agent")
    open_deal = create_deal(agent)
    set_stage(agent, create_deal(agent), "closed")

    api.update(f"/members/{agent.member['id']}", {"active": False, "successorId": api.member["id"]})

    deals = api.list_items("/deals", agentId=api.member["id"])
    assert [deal["id"] for deal in deals] == [open_deal["id"]]
