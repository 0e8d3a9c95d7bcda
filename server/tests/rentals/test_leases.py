import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, set_statuses
from tests.support.rentals import (
    build_lease,
    create_charge,
    create_lease,
    create_rental_property,
    end_lease,
    fetch_lease,
    get_amounts,
    get_draft,
    list_charges,
    list_settlements,
    pay,
    pick,
    run_jobs_on,
    void,
)


def fetch_property(api, lease):
    return api.fetch(f"/properties/{lease['propertyId']}")


def update_lease(api, lease, **fields):
    return api.update(f"/leases/{lease['id']}", fields)


def test_owner_defaults_to_the_property_owner(api):
    record = create_rental_property(api)

    assert create_lease(api, propertyId=record["id"])["ownerClientId"] == record["ownerClientId"]


@pytest.mark.parametrize(
    ("fields", "errors"),
    [
        ({"dueDay": 29}, {"dueDay": "too_large"}),
        ({"end": "2025-03-01"}, {"end": "lease_end_not_after_start"}),
        ({"end": "2060-01-01"}, {"end": "lease_too_long"}),
        ({"monthlyRent": 10.005}, {"monthlyRent": "too_many_decimals"}),
        ({"adjustPct": 10}, {"adjustEveryMonths": "required"}),
        ({"adjustmentMethod": "index", "adjustEveryMonths": 3}, {"indexName": "required"}),
        ({"firstBilledPeriod": "2025-02"}, {"firstBilledPeriod": "period_outside_lease"}),
        (
            {"currency": "CLF", "indexName": "IPC", "adjustEveryMonths": 6},
            {"adjustmentMethod": "unit_takes_no_index"},
        ),
    ],
)
def test_create_lease_rejects_invalid_terms(api, fields, errors):
    assert get_field_errors(api.post("/leases", build_lease(api, **fields))) == errors


def test_draft_bills_nothing(api):
    lease = create_lease(api, status="draft")

    assert (list_charges(api, lease), lease["propertyStatus"]) == ([], "available")


def test_activation_bills_the_draft(api):
    lease = create_lease(api, status="draft")

    api.create(f"/leases/{lease['id']}/activate")

    assert get_amounts(api, lease) == {"2025-03": 1_000}


def test_activation_records_the_skipped_reservation(api):
    events = api.list_items("/timeline", propertyId=create_lease(api)["propertyId"])

    statuses = [event["details"]["status"] for event in events if event["kind"] == "statusChange"]
    assert statuses == ["rented", "reserved"]


def test_activation_rejects_a_property_for_sale(api):
    body = build_lease(api, propertyId=create_rental_property(api, operation="sale")["id"])

    assert get_error(api.post("/leases", body)) == (409, "property_not_rentable")


def test_active_leases_cannot_overlap(api):
    body = build_lease(
        api, propertyId=create_lease(api)["propertyId"], start="2027-02-01", end="2028-01-31"
    )

    assert get_error(api.post("/leases", body)) == (409, "lease_overlap")


def test_renewed_lease_ends_when_its_term_does(api):
    lease = create_lease(api, end="2025-04-01")
    parties = {name: lease[name] for name in ("propertyId", "tenantClientId")}
    create_lease(api, start="2025-04-01", **parties)

    run_jobs_on(api, "2025-04-02")

    assert pick(fetch_lease(api, lease), "status", "propertyStatus") == ("ended", "rented")


@pytest.mark.parametrize("statuses", [[], ["withdrawn"]])
def test_property_with_an_active_lease_cannot_be_made_available(api, statuses):
    record = set_statuses(api, fetch_property(api, create_lease(api)), *statuses)

    response = api.post(f"/properties/{record['id']}/status", {"status": "available"})

    assert get_error(response) == (409, "property_has_active_lease")


def test_property_can_be_made_available_after_its_lease_ends(api):
    lease = end_lease(api, create_lease(api))

    assert set_statuses(api, fetch_property(api, lease), "available")["status"] == "available"


def test_property_with_a_draft_lease_cannot_be_deleted(api):
    response = api.delete(f"/properties/{create_lease(api, status='draft')['propertyId']}")

    assert get_error(response) == (409, "property_has_lease")


@pytest.mark.parametrize("field", ["tenantClientId", "ownerClientId"])
def test_client_who_holds_a_lease_cannot_be_deleted(api, field):
    client = create_client(api)
    create_lease(api, **{field: client["id"]})

    assert get_error(api.delete(f"/clients/{client['id']}")) == (409, "client_has_lease")


@pytest.mark.parametrize("field", ["tenantClientId", "ownerClientId"])
def test_list_filters_by_tenant_or_owner(api, field):
    lease = create_lease(api)
    create_lease(api)

    assert [item["id"] for item in api.list_items("/leases", clientId=lease[field])] == [
        lease["id"]
    ]


def test_edit_reprices_only_charges_without_payments(api):
    lease = create_lease(api, start="2025-02-01")
    pay(api, list_charges(api, lease)[0], 1)

    update_lease(api, lease, monthlyRent=1_200)

    assert get_amounts(api, lease) == {"2025-02": 1_000, "2025-03": 1_200}


def test_edit_keeps_the_commission_of_a_charge_with_a_payment(api):
    charge = create_charge(api)
    pay(api, charge, 600)
    api.update(f"/leases/{charge['leaseId']}", {"commissionPct": 50})

    pay(api, charge, 400)

    assert get_draft(api, charge)["commission"] == 100


def test_new_owner_receives_only_charges_without_payments(api):
    lease = create_lease(api, start="2025-02-01")
    february, march = list_charges(api, lease)
    pay(api, february, 1_000)
    new_owner = create_client(api)
    update_lease(api, lease, ownerClientId=new_owner["id"])

    pay(api, march, 1_000)

    owner_ids = [item["ownerClientId"] for item in list_settlements(api, march)]
    assert owner_ids == [lease["ownerClientId"], new_owner["id"]]


@pytest.mark.parametrize(
    ("fields", "periods"),
    [
        ({"start": "2025-02-01"}, ["2025-03"]),
        ({"start": "2025-02-01", "firstBilledPeriod": "2025-02"}, ["2025-02", "2025-03"]),
        ({"start": "2025-04-01"}, []),
    ],
)
def test_edit_of_start_bills_past_periods_only_on_request(api, fields, periods):
    lease = update_lease(api, create_lease(api), **fields)

    assert list(get_amounts(api, lease)) == periods


def test_edit_of_opening_debt_replaces_its_charge(api):
    lease = update_lease(api, create_lease(api, openingDebt=500), openingDebt=300)

    assert get_amounts(api, lease) == {"2025-02": 300, "2025-03": 1_000}


def test_currency_is_locked_by_a_payment(api):
    charge = create_charge(api)
    pay(api, charge, 1)

    response = api.patch(f"/leases/{charge['leaseId']}", {"currency": "USD"})

    assert get_error(response) == (409, "lease_terms_locked")


def test_end_voids_later_unpaid_charges_and_bills_the_penalty(api):
    lease = create_lease(api, start="2025-01-01")

    end_lease(api, lease, endedOn="2025-02-28", penalty=1_500)

    assert [pick(item, "period", "kind", "amount") for item in list_charges(api, lease)] == [
        ("2025-01", "rent", 1_000),
        ("2025-02", "rent", 1_000),
        ("2025-03", "penalty", 1_500),
    ]


def test_end_keeps_a_later_charge_that_has_a_payment(api):
    lease = create_lease(api, start="2025-02-01")
    pay(api, list_charges(api, lease)[-1], 400)

    end_lease(api, lease, endedOn="2025-02-28")

    assert list(get_amounts(api, lease)) == ["2025-02", "2025-03"]


def test_void_of_the_last_payment_voids_a_charge_past_the_end(api):
    lease = create_lease(api, start="2025-02-01")
    payment = pay(api, list_charges(api, lease)[-1], 400)
    end_lease(api, lease, endedOn="2025-02-28")

    void(api, payment)

    assert list(get_amounts(api, lease)) == ["2025-02"]


def test_future_end_keeps_billing_until_its_date(api):
    lease = end_lease(api, create_lease(api), endedOn="2025-04-30")

    run_jobs_on(api, "2025-06-01")

    assert (lease["status"], fetch_lease(api, lease)["status"]) == ("active", "ended")
    assert list(get_amounts(api, lease)) == ["2025-03", "2025-04"]


def test_deposit_is_refunded_once(api):
    path = f"/leases/{end_lease(api, create_lease(api, deposit=1_000))['id']}/deposit-refund"

    assert api.create(path, {})["depositRefundedOn"] == "2025-03-10"
    assert get_error(api.post(path, {})) == (409, "no_deposit_to_refund")


def test_lease_without_payments_can_be_deleted(api):
    assert api.delete(f"/leases/{create_lease(api)['id']}").status_code == 204


def test_lease_with_a_void_payment_cannot_be_deleted(api):
    charge = create_charge(api)
    void(api, pay(api, charge, 1))

    assert get_error(api.delete(f"/leases/{charge['leaseId']}")) == (409, "lease_has_payments")
