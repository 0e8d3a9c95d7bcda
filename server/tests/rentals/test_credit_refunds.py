import pytest

from tests.support.api import get_error
from tests.support.rentals import (
    add_index_value,
    create_lease,
    end_lease,
    fetch_lease,
    get_draft,
    issue,
    list_charges,
    list_settlements,
    pay,
    pick,
    void,
)


@pytest.fixture
def overpaid_lease(api):
    """March was paid and issued at 1,200, and a corrected value makes it 1,100."""
    add_index_value(api, "ICL", "2025-02-01", 10)
    value = add_index_value(api, "ICL", "2025-03-01", 12)
    lease = create_lease(
        api, start="2025-02-01", firstBilledPeriod="2025-03", indexName="ICL", adjustEveryMonths=1
    )
    [charge] = list_charges(api, lease)
    pay(api, charge, 1_200)
    issue(api, get_draft(api, charge))
    api.update(f"/index-values/{value['id']}", {"value": 11})
    return lease


@pytest.fixture
def refund(api, overpaid_lease):
    end_lease(api, overpaid_lease)
    return api.create("/refunds", {"leaseId": overpaid_lease["id"], "amount": 100})


def test_refund_clears_the_credit(api, overpaid_lease, refund):
    lease = fetch_lease(api, overpaid_lease)

    assert pick(refund, "receiptNumber", "amount", "rentAmount") == (2, -100, -100)
    assert pick(lease, "refundableCredit", "unbilledAdjustment", "balance") == (0, 0, 0)


def test_refund_is_offset_against_the_owner_and_the_commission(api, refund):
    assert pick(get_draft(api, refund), "collected", "commission", "net") == (-100, -10, -90)


def test_credit_is_refunded_once(api, refund):
    response = api.post("/refunds", {"leaseId": refund["leaseId"], "amount": 100})

    assert get_error(response) == (409, "credit_changed")


def test_credit_that_a_later_rent_takes_is_not_refundable(api, overpaid_lease):
    response = api.post("/refunds", {"leaseId": overpaid_lease["id"], "amount": 100})

    assert get_error(response) == (409, "credit_changed")


def test_void_of_a_refund_restores_the_credit(api, overpaid_lease, refund):
    void(api, refund)

    assert fetch_lease(api, overpaid_lease)["refundableCredit"] == 100
    assert list_settlements(api, refund, status="draft") == []
