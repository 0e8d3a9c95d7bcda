from tests.support.api import get_field_errors
from tests.support.rentals import create_lease, end_lease, fetch_lease, pick


def create_successor(api, lease, **fields):
    terms = {"start": "2025-05-01", "propertyId": lease["propertyId"]}
    return create_lease(api, **terms | fields)


def test_lease_to_another_tenant_is_not_a_renewal(api):
    lease = create_lease(api, end="2025-04-30", deposit=1_000)

    create_successor(api, lease)

    assert fetch_lease(api, lease)["isRenewed"] is False


def test_lease_that_already_ended_can_be_renewed(api):
    lease = end_lease(api, create_lease(api))

    create_successor(api, lease, tenantClientId=lease["tenantClientId"])

    assert fetch_lease(api, lease)["isRenewed"] is True


def test_renewal_cancelled_before_its_start_does_not_count(api):
    lease = create_lease(api, end="2025-04-30")
    renewal = create_successor(api, lease, tenantClientId=lease["tenantClientId"])

    end_lease(api, renewal)

    assert fetch_lease(api, lease)["isRenewed"] is False


def test_started_lease_cannot_end_before_its_start(api):
    response = api.post(f"/leases/{create_lease(api)['id']}/end", {"endedOn": "2024-03-10"})

    assert get_field_errors(response) == {"endedOn": "date_before_lease_start"}


def test_leased_property_does_not_offer_the_available_status(api):
    record = api.fetch(f"/properties/{create_lease(api)['propertyId']}")

    assert pick(record, "hasActiveLease", "allowedStatuses") == (True, ["withdrawn"])


def test_final_rent_includes_the_adjustments_to_come(api):
    lease = create_lease(api, end="2026-02-28", adjustPct=10, adjustEveryMonths=4)

    assert pick(lease, "currentRent", "finalRent") == (1_000, 1_210)
