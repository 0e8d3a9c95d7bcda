import pytest

from tests.support.api import get_error
from tests.support.rentals import (
    add_index_value,
    create_charge,
    create_lease,
    end_lease,
    fetch_lease,
    fetch_quote,
    get_amounts,
    list_charges,
    pay,
    pick,
    run_jobs_on,
    set_day,
)


def create_icl_lease(api, **fields):
    terms = {"start": "2024-01-01", "monthlyRent": 300_000, "adjustEveryMonths": 3}
    return create_lease(api, adjustmentMethod="index", indexName="ICL", **terms | fields)


@pytest.fixture
def pending_lease(api):
    """Its April charge was issued without April's value."""
    set_day(api, "2024-04-02")
    add_index_value(api, "ICL", "2024-01-01", 7.41)
    return create_icl_lease(api, dailyLateInterestPct=0.5)


def test_index_adjusts_the_initial_rent(api):
    for day, value in [("2024-01-01", 7.41), ("2024-04-01", 10.80), ("2025-01-01", 21.54)]:
        add_index_value(api, "ICL", day, value)

    amounts = get_amounts(api, create_icl_lease(api))

    assert pick(amounts, "2024-03", "2024-04", "2025-01") == (300_000, 437_246.96, 872_064.78)


def test_monthly_index_uses_the_lagged_month(api):
    add_index_value(api, "ipc", "2024-10-20", 8585.6078)
    add_index_value(api, "IPC", "2025-01-01", 9023.9730)

    charge = create_charge(
        api,
        start="2024-12-15",
        monthlyRent=650_000,
        indexName="IPC",
        indexLagMonths=2,
        adjustEveryMonths=3,
    )

    assert charge["amount"] == 683_187.79


def test_charge_without_its_value_is_issued_at_the_previous_rent(api, pending_lease):
    charge = list_charges(api, pending_lease)[-1]

    assert pick(charge, "amount", "isAdjustmentPending") == (300_000, True)


def test_lease_asks_for_exactly_the_values_that_it_lacks(pending_lease):
    assert pending_lease["missingValues"] == [
        {"indexName": "ICL", "frequency": "daily", "date": "2024-04-01"}
    ]


def test_missing_values_name_their_leases(api, pending_lease):
    [value] = api.list_items("/index-values/missing")

    assert (value["date"], value["leases"][0]["id"]) == ("2024-04-01", pending_lease["id"])


def test_missing_values_include_an_adjustment_within_30_days(api):
    set_day(api, "2024-03-02")
    create_icl_lease(api)

    dates = [value["date"] for value in api.list_items("/index-values/missing")]

    assert dates == ["2024-01-01", "2024-04-01"]


def test_late_value_adds_the_difference_to_the_next_charge_once(api, pending_lease):
    add_index_value(api, "ICL", "2024-04-01", 10.80)

    run_jobs_on(api, "2024-05-01")
    run_jobs_on(api, "2024-06-01")

    amounts = get_amounts(api, pending_lease)
    assert pick(amounts, "2024-04", "2024-05", "2024-06") == (300_000, 574_493.92, 437_246.96)


def test_difference_bears_no_past_interest(api, pending_lease):
    set_day(api, "2024-04-25")
    add_index_value(api, "ICL", "2024-04-01", 10.80)

    run_jobs_on(api, "2024-05-10")

    quote = fetch_quote(api, list_charges(api, pending_lease)[-1])
    assert pick(quote, "rent", "interest") == (574_493.92, 0)


def test_difference_skips_a_charge_that_is_past_due(api, pending_lease):
    run_jobs_on(api, "2024-05-20")
    add_index_value(api, "ICL", "2024-04-01", 10.80)

    run_jobs_on(api, "2024-06-01")

    assert pick(get_amounts(api, pending_lease), "2024-05", "2024-06") == (300_000, 711_740.88)


def test_difference_goes_to_an_open_charge_that_already_exists(api, pending_lease):
    run_jobs_on(api, "2024-05-02")

    add_index_value(api, "ICL", "2024-04-01", 10.80)

    assert get_amounts(api, pending_lease)["2024-05"] == 437_246.96
    assert fetch_lease(api, pending_lease)["unbilledAdjustment"] == 137_246.96


def test_falling_index_lowers_the_next_charge(api, pending_lease):
    add_index_value(api, "ICL", "2024-04-01", 6.669)

    run_jobs_on(api, "2024-05-01")

    assert get_amounts(api, pending_lease)["2024-05"] == 240_000


def test_difference_of_an_ended_lease_gets_its_own_charge(api, pending_lease):
    end_lease(api, pending_lease)

    add_index_value(api, "ICL", "2024-04-01", 10.80)

    charge = list_charges(api, pending_lease)[-1]
    assert pick(charge, "kind", "amount") == ("adjustment", 137_246.96)


def test_edit_of_notes_leaves_a_carried_difference_unchanged(api, pending_lease):
    add_index_value(api, "ICL", "2024-04-01", 10.80)
    run_jobs_on(api, "2024-05-01")
    set_day(api, "2024-05-20")

    api.update(f"/leases/{pending_lease['id']}", {"notes": "Llaves en portería"})

    assert pick(get_amounts(api, pending_lease), "2024-04", "2024-05") == (300_000, 574_493.92)


def test_corrected_value_reprices_unpaid_charges_and_carries_the_rest(api):
    set_day(api, "2024-05-02")
    add_index_value(api, "ICL", "2024-01-01", 10)
    value = add_index_value(api, "ICL", "2024-04-01", 11)
    lease = create_icl_lease(api)
    pay(api, list_charges(api, lease)[-2], 330_000)

    api.update(f"/index-values/{value['id']}", {"value": 12})

    assert pick(get_amounts(api, lease), "2024-04", "2024-05") == (330_000, 390_000)


def test_value_reaches_more_leases_than_one_batch(api):
    set_day(api, "2024-04-02")
    add_index_value(api, "ICL", "2024-01-01", 7.41)
    for _ in range(12):
        create_icl_lease(api, firstBilledPeriod="2024-04")

    add_index_value(api, "ICL", "2024-04-01", 10.80)

    assert [charge["isAdjustmentPending"] for charge in api.list_items("/charges")] == [False] * 12


def test_value_that_a_charge_uses_cannot_be_deleted(api, pending_lease):
    value = add_index_value(api, "ICL", "2024-04-01", 10.80)

    assert get_error(api.delete(f"/index-values/{value['id']}")) == (409, "index_value_in_use")


def test_value_is_entered_once(api):
    add_index_value(api, "ICL", "2024-04-01", 10.80)

    response = api.post("/index-values", {"indexName": "ICL", "date": "2024-04-01", "value": 11})

    assert get_error(response) == (409, "index_value_exists")


def test_corrected_value_lowers_a_difference_that_is_already_overdue(api, pending_lease):
    value = add_index_value(api, "ICL", "2024-04-01", 108)
    run_jobs_on(api, "2024-05-01")
    set_day(api, "2024-05-20")

    api.update(f"/index-values/{value['id']}", {"value": 10.80})

    assert get_amounts(api, pending_lease)["2024-05"] == 574_493.92
