"""Random leases, payments, voids and issues, in any order, never create or lose money."""

from collections import Counter
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ochava.core.money import Currency, round_amount
from tests.support import rentals
from tests.support.records import create_client

LEASES = st.fixed_dictionaries(
    {
        "currency": st.sampled_from(["ARS", "PYG", "CLF"]),
        "monthlyRent": st.integers(7, 999_999),
        "commissionPct": st.sampled_from([0, 4.13, 7.5, 10]),
        "dailyLateInterestPct": st.sampled_from([0, 0.13, 0.5]),
    }
)
STEPS = st.fixed_dictionaries(
    {
        "action": st.sampled_from(["pay", "pay", "pay", "line", "void", "issue"]),
        "index": st.integers(0, 5),
        "percentage": st.sampled_from([7, 33, 50, 100]),
        "day": st.sampled_from(["2025-02-05", "2025-02-17", "2025-03-01", "2025-03-10"]),
        "waive": st.booleans(),
    }
)


def to_decimal(number):
    return Decimal(str(number))


def pay_share(api, charge, step):
    quote = rentals.fetch_quote(api, charge, paidOn=step["day"])
    balance = to_decimal(quote["balanceWithoutInterest" if step["waive"] else "balance"])
    amount = round_amount(balance * step["percentage"] / 100, Currency(charge["currency"]))
    rate = 38_429.08 if charge["currency"] == "CLF" else None
    if amount:
        rentals.pay(
            api,
            charge,
            float(amount),
            paidOn=step["day"],
            waiveInterest=step["waive"],
            exchangeRate=rate,
        )


def run_step(api, charges, step):
    charge = charges[step["index"] % len(charges)]
    if step["action"] == "pay":
        pay_share(api, charge, step)
    elif step["action"] == "line":
        rentals.add_line(api, charge, step["percentage"])
    elif step["action"] == "void":
        if payments := list_valid_payments(api):
            rentals.void(api, payments[step["index"] % len(payments)])
    elif drafts := api.list_items("/settlements", status="draft"):
        response = api.post(f"/settlements/{drafts[step['index'] % len(drafts)]['id']}/issue")
        assert response.is_success or response.json()["code"] == "negative_payout"


def list_valid_payments(api):
    return [item for item in api.list_items("/payments", limit=200) if not item["voidedAt"]]


def sum_by_key(records, key, *fields):
    totals = Counter()
    for record in records:
        totals[record[key]] += sum(to_decimal(record[field]) for field in fields)
    return totals


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(LEASES, min_size=1, max_size=2), st.lists(STEPS, min_size=10, max_size=18))
def test_valid_payments_equal_collected_and_commission_plus_net(server, leases, steps):
    api = server.create_agency()
    owner = create_client(api)
    for terms in leases:
        rentals.create_lease(api, start="2025-02-01", ownerClientId=owner["id"], **terms)
    charges = api.list_items("/charges")

    for step in steps:
        run_step(api, charges, step)

    payments, settlements = list_valid_payments(api), api.list_items("/settlements", limit=200)
    received = sum_by_key(payments, "settlementCurrency", "settledAmount")
    assert sum_by_key(settlements, "currency", "collected") == received
    assert sum_by_key(settlements, "currency", "commission", "net") == received
    charges = api.list_items("/charges")
    assert sum_by_key(charges, "id", "paid") == sum_by_key(payments, "chargeId", "amount")
    assert sum_by_key(charges, "id", "paid", "balance") == sum_by_key(charges, "id", "amount")
    assert min(charge["balance"] for charge in charges) >= 0
