import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.rentals import (
    build_lease,
    build_terms,
    create_charge,
    create_lease,
    fetch_charge,
    get_amounts,
    list_charges,
    pick,
    set_day,
)


def preview(api, **fields):
    return api.fetch("/leases/schedule", **build_terms(**fields))["installments"]


@pytest.mark.parametrize(
    ("end", "count"), [("2026-03-14", 12), ("2026-03-15", 12), ("2026-03-16", 13)]
)
def test_lease_bills_start_and_each_anniversary_before_end(api, end, count):
    set_day(api, "2026-06-01")

    assert len(list_charges(api, create_lease(api, start="2025-03-15", end=end))) == count


def test_first_charge_is_never_due_before_start(api):
    installments = preview(api, start="2025-03-15")

    assert [item["dueOn"] for item in installments[:2]] == ["2025-03-15", "2025-04-10"]


def test_lease_that_starts_on_the_31st_bills_every_month(api):
    installments = preview(api, start="2025-01-31", end="2025-04-30")

    assert [item["startsOn"] for item in installments] == ["2025-01-31", "2025-02-28", "2025-03-31"]


def test_charge_exists_from_the_first_day_of_its_month(api):
    set_day(api, "2025-03-01")

    assert pick(create_charge(api, start="2025-03-15"), "period", "status") == (
        "2025-03",
        "pending",
    )


def test_fixed_adjustment_compounds(api):
    set_day(api, "2025-07-01")

    lease = create_lease(
        api, start="2025-01-01", monthlyRent=100_000, adjustPct=10, adjustEveryMonths=3
    )

    assert lease["adjustmentMethod"] == "fixed"
    assert pick(get_amounts(api, lease), "2025-03", "2025-04", "2025-07") == (
        100_000,
        110_000,
        121_000,
    )


def test_adjustment_past_the_amount_limit_is_refused(api):
    body = build_lease(api, end="2045-01-01", adjustPct=100, adjustEveryMonths=1)

    assert get_field_errors(api.post("/leases", body)) == {"adjustPct": "too_large"}


def test_running_lease_bills_from_first_billed_period_with_its_opening_debt(api):
    lease = create_lease(
        api,
        start="2024-09-01",
        adjustPct=10,
        adjustEveryMonths=6,
        firstBilledPeriod="2025-03",
        openingDebt=750,
    )

    assert [pick(item, "period", "kind", "amount") for item in list_charges(api, lease)] == [
        ("2025-02", "openingDebt", 750),
        ("2025-03", "rent", 1_100),
    ]


def test_next_charge_is_created_on_request(api):
    charge = api.create("/charges", {"leaseId": create_lease(api)["id"]})

    assert pick(charge, "period", "dueOn") == ("2025-04", "2025-04-10")


def test_next_charge_stops_at_next_month(api):
    body = {"leaseId": create_lease(api)["id"]}
    api.create("/charges", body)

    assert get_error(api.post("/charges", body)) == (409, "no_next_charge")


def test_future_lease_can_bill_its_first_charge(api):
    lease = create_lease(api, start="2025-06-01")

    assert api.create("/charges", {"leaseId": lease["id"]})["period"] == "2025-06"


@pytest.mark.parametrize(
    ("timestamp", "status"),
    [("2025-03-11T01:30:00Z", "pending"), ("2025-03-11T03:00:00Z", "overdue")],
)
def test_charge_is_overdue_from_midnight_in_the_agency_time_zone(api, clock, timestamp, status):
    charge = create_charge(api)

    clock.set(timestamp)

    assert fetch_charge(api, charge)["status"] == status
