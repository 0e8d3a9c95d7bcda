import pytest

from tests.support.records import create_client
from tests.support.rentals import (
    create_charge,
    create_lease,
    create_rental_property,
    end_lease,
    fetch_lease,
    list_charges,
    pay,
    pick,
    run_jobs_on,
)


def fetch_rentals_today(api):
    return api.fetch("/today")["rentals"]


def test_grid_lists_the_oldest_debt_first(api):
    paid_lease = create_lease(api)
    pay(api, list_charges(api, paid_lease)[0], 1_000)
    pending_lease = create_lease(api)
    overdue_lease = create_lease(api, start="2025-02-01")

    row_ids = [row["id"] for row in api.list_items("/charges/grid")]

    assert row_ids == [overdue_lease["id"], pending_lease["id"], paid_lease["id"]]


@pytest.mark.parametrize(
    "params",
    [{"status": "partial"}, {"hasOverdueBalance": True}, {"q": "araoz 21"}, {"q": "nunez"}],
)
def test_grid_filters(api, params):
    create_lease(api)
    record = create_rental_property(api, address="Aráoz 2140")
    lease = create_lease(
        api, start="2025-02-01", propertyId=record["id"], tenantClientId=create_client(api)["id"]
    )
    pay(api, list_charges(api, lease)[-1], 1)

    assert [row["id"] for row in api.list_items("/charges/grid", **params)] == [lease["id"]]


def test_month_totals_keep_currencies_apart(api):
    pay(api, create_charge(api), 400)
    pay(api, create_charge(api, currency="USD", monthlyRent=500), 500)

    assert api.fetch("/charges/summary") == {
        "period": "2025-03",
        "totals": [
            {"currency": "ARS", "amount": 1_000, "collected": 400, "outstanding": 600},
            {"currency": "USD", "amount": 500, "collected": 500, "outstanding": 0},
        ],
        "paidCount": 1,
        "partialCount": 1,
        "overdueCount": 0,
        "pendingCount": 0,
    }


def test_debt_of_an_ended_lease_is_payable_and_equal_on_today_the_grid_and_the_account(api):
    lease = end_lease(api, create_lease(api, start="2025-02-01"))
    run_jobs_on(api, "2026-01-15")

    pay(api, list_charges(api, lease)[0], 300)

    [row] = api.list_items("/charges/grid")
    [total] = fetch_rentals_today(api)["overdueTotals"]
    assert (total["amount"], row["overdueBalance"], fetch_lease(api, lease)["balance"]) == (
        1_700,
        1_700,
        1_700,
    )


def test_today_has_one_entry_per_due_charge(api):
    create_lease(api, start="2025-02-01")
    create_lease(api, dueDay=11)

    charges = fetch_rentals_today(api)["dueCharges"]["items"]

    assert [pick(item, "period", "status") for item in charges] == [
        ("2025-03", "pending"),
        ("2025-02", "overdue"),
    ]


@pytest.mark.parametrize(("end", "count"), [("2025-06-08", 1), ("2025-06-09", 0)])
def test_today_lists_leases_ending_within_90_days(api, end, count):
    create_lease(api, end=end)

    assert len(fetch_rentals_today(api)["endingLeases"]["items"]) == count


@pytest.mark.parametrize(("start", "count"), [("2025-01-09", 1), ("2025-01-10", 0)])
def test_today_lists_adjustments_within_30_days(api, start, count):
    create_lease(api, start=start, adjustPct=10, adjustEveryMonths=3)

    assert len(fetch_rentals_today(api)["adjustingLeases"]["items"]) == count


def test_agent_sees_no_rentals_on_today(api):
    create_lease(api)

    today = api.add_member("agent").fetch("/today")

    assert today["rentals"] is None
    assert [entry["kind"] for entry in today["news"]] == ["newProperty"]


@pytest.mark.parametrize("path", ["/charges/grid", "/today", "/leases", "/settlements"])
def test_query_count_does_not_grow_with_the_leases(server, api, path):
    def count_statements():
        pay(api, create_charge(api), 1)
        with server.capture_statements() as statements:
            api.fetch(path)
        return len(statements)

    assert count_statements() == count_statements()
