from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.rentals import (
    add_index_value,
    add_line,
    create_charge,
    fetch_charge,
    fetch_quote,
    get_draft,
    pay,
    pick,
    send_payment,
    set_day,
    void,
)


@pytest.fixture
def late_charge(api):
    """500,000 due on 10 March at 0.5% a day, seen on 20 March."""
    set_day(api, "2025-03-20")
    return create_charge(api, monthlyRent=500_000, dailyLateInterestPct=0.5)


def test_full_payment_marks_the_charge_paid_and_nets_900(api):
    charge = create_charge(api)

    pay(api, charge, 1_000)

    assert fetch_charge(api, charge)["status"] == "paid"
    assert pick(get_draft(api, charge), "collected", "commission", "net") == (1_000, 100, 900)


@pytest.mark.parametrize(
    ("amount", "fields", "errors"),
    [
        (1_200, {}, {"amount": "amount_above_balance"}),
        (0, {}, {"amount": "must_be_positive"}),
        (0.001, {}, {"amount": "too_many_decimals"}),
        (1, {"paidOn": "2025-03-11"}, {"paidOn": "date_in_future"}),
        (1, {"exchangeRate": 2}, {"exchangeRate": "invalid"}),
    ],
)
def test_create_payment_rejects_invalid_fields(api, amount, fields, errors):
    assert get_field_errors(send_payment(api, create_charge(api), amount, **fields)) == errors


def test_payments_with_cents_add_up_exactly(api):
    charge = create_charge(api, monthlyRent=350_000.30)
    pay(api, charge, 100_000.10)

    pay(api, charge, 250_000.20)

    assert pick(fetch_charge(api, charge), "status", "paid") == ("paid", 350_000.30)


@pytest.mark.parametrize(("day", "status"), [("2025-03-10", "partial"), ("2025-03-11", "overdue")])
def test_overdue_takes_precedence_over_partial(api, day, status):
    charge = create_charge(api)
    pay(api, charge, 400)

    set_day(api, day)

    assert fetch_charge(api, charge)["status"] == status


def test_exactly_one_of_eight_concurrent_full_payments_is_accepted(api):
    charge = create_charge(api)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: send_payment(api, charge, 1_000), range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [422] * 7
    assert fetch_charge(api, charge)["paid"] == 1_000


def test_repeated_payment_id_is_a_conflict(api):
    charge, payment_id = create_charge(api), str(uuid4())
    pay(api, charge, 1_000, id=payment_id)

    assert get_error(send_payment(api, charge, 1_000, id=payment_id)) == (409, "duplicate_id")


def test_receipt_numbers_skip_refusals_and_survive_voids(api):
    charge = create_charge(api)
    void(api, pay(api, charge, 1_000))
    send_payment(api, charge, 1_200)

    assert pay(api, charge, 1_000)["receiptNumber"] == 2


def test_void_restores_the_balance_and_keeps_the_payment(api):
    charge = create_charge(api)

    void(api, pay(api, charge, 1_000))

    assert pick(fetch_charge(api, charge), "status", "balance") == ("pending", 1_000)
    [payment] = api.list_items("/payments", chargeId=charge["id"])
    assert pick(payment, "amount", "voidReason") == (1_000, "Cheque rechazado")


def test_payment_is_voided_once(api):
    payment = void(api, pay(api, create_charge(api), 1))

    response = api.post(f"/payments/{payment['id']}/void", {"reason": "Error"})

    assert get_error(response) == (409, "payment_already_void")


@pytest.mark.parametrize(("amount", "status_code"), [(517_500, 201), (517_501, 422)])
def test_late_interest_raises_the_accepted_amount(api, late_charge, amount, status_code):
    assert send_payment(api, late_charge, amount, paidOn="2025-03-17").status_code == status_code


def test_payment_covers_interest_before_rent(api, late_charge):
    payment = pay(api, late_charge, 217_500, paidOn="2025-03-17")

    assert pick(payment, "interestAmount", "rentAmount") == (17_500, 200_000)
    assert pick(fetch_quote(api, late_charge), "balance", "lateDayCount") == (304_500, 3)


def test_unpaid_interest_bears_no_interest(api, late_charge):
    pay(api, late_charge, 500, paidOn="2025-03-17")

    assert fetch_quote(api, late_charge)["balance"] == 524_500


def test_lines_bear_no_interest_and_are_paid_last(api, late_charge):
    add_line(api, late_charge, 80_000)

    payment = pay(api, late_charge, 520_000, paidOn="2025-03-17")

    assert pick(payment, "interestAmount", "rentAmount", "lineAmount") == (17_500, 500_000, 2_500)
    assert fetch_quote(api, late_charge)["balance"] == 77_500


def test_waived_interest_is_not_owed(api, late_charge):
    payment = pay(api, late_charge, 500_000, waiveInterest=True)

    assert pick(payment, "waivedInterest", "balanceAfter") == (25_000, 0)


def test_payment_dated_on_the_due_date_bears_no_interest(api, late_charge):
    assert pay(api, late_charge, 500_000, paidOn="2025-03-10")["balanceAfter"] == 0


def test_back_dated_payment_lowers_the_interest_of_a_later_one(api, late_charge):
    pay(api, late_charge, 100_000, paidOn="2025-03-17")

    pay(api, late_charge, 200_000, paidOn="2025-03-10")

    assert fetch_quote(api, late_charge)["balance"] == 213_657.50


def test_back_dated_payment_leaves_an_issued_receipt_unchanged(api, late_charge):
    path = f"/payments/{pay(api, late_charge, 100_000, paidOn='2025-03-17')['id']}"
    receipt = api.fetch(path)

    pay(api, late_charge, 200_000, paidOn="2025-03-10")

    assert api.fetch(path) == receipt


@pytest.mark.parametrize(("amount", "status_code"), [(300_000, 201), (300_000.01, 422)])
def test_back_dated_payment_cannot_overpay_a_later_one(api, late_charge, amount, status_code):
    pay(api, late_charge, 207_000, paidOn="2025-03-17")

    assert send_payment(api, late_charge, amount, paidOn="2025-03-09").status_code == status_code


def test_void_of_an_earlier_payment_restores_its_interest(api, late_charge):
    earlier_payment = pay(api, late_charge, 300_000, paidOn="2025-03-10")
    pay(api, late_charge, 207_000, paidOn="2025-03-17")

    void(api, earlier_payment)

    assert pick(fetch_charge(api, late_charge), "interest", "balance") == (17_500, 310_500)


def test_unpaid_line_can_be_deleted(api):
    charge = create_charge(api)

    api.delete(f"/charge-lines/{add_line(api, charge, 200)['id']}")

    assert fetch_charge(api, charge)["balance"] == 1_000


def test_paid_line_cannot_be_deleted(api):
    charge = create_charge(api)
    line = add_line(api, charge, 200)
    pay(api, charge, 1_001)

    assert get_error(api.delete(f"/charge-lines/{line['id']}")) == (409, "charge_line_paid")


def test_uf_rent_is_paid_and_settled_in_pesos(server):
    api = server.create_agency("CL", "CLP")
    charge = create_charge(api, monthlyRent=15.5, currency="CLF")

    payment = pay(api, charge, 15.5, exchangeRate=38_429.08)

    assert pick(payment, "settledAmount", "settlementCurrency") == (595_651, "CLP")
    assert pick(get_draft(api, charge), "currency", "collected", "net") == ("CLP", 595_651, 536_086)


def test_uf_payment_keeps_the_pesos_received(server):
    api = server.create_agency("CL", "CLP")
    charge = create_charge(api, monthlyRent=15.5, currency="CLF")

    pay(api, charge, 2.2119, exchangeRate=38_429.08, settledAmount=85_000)

    assert get_draft(api, charge)["collected"] == 85_000


def test_uf_payment_refuses_pesos_that_are_not_its_amount(server):
    api = server.create_agency("CL", "CLP")
    charge = create_charge(api, monthlyRent=15.5, currency="CLF")

    response = send_payment(api, charge, 2.2119, exchangeRate=38_429.08, settledAmount=85_010)

    assert get_field_errors(response) == {"settledAmount": "invalid"}


def test_uf_rate_defaults_to_the_index_value_of_the_payment_date(server):
    api = server.create_agency("CL", "CLP")
    add_index_value(api, "UF", "2025-03-10", 38_429.08)

    payment = pay(api, create_charge(api, monthlyRent=15.5, currency="CLF"), 15.5)

    assert payment["exchangeRate"] == 38_429.08


def test_uf_rate_is_never_taken_from_another_day(server):
    api = server.create_agency("CL", "CLP")
    add_index_value(api, "UF", "2025-03-09", 38_429.08)

    response = send_payment(api, create_charge(api, monthlyRent=15.5, currency="CLF"), 15.5)

    assert get_field_errors(response) == {"exchangeRate": "required"}
