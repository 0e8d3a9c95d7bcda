import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client
from tests.support.rentals import (
    add_line,
    create_charge,
    get_draft,
    issue,
    list_settlements,
    pay,
    pick,
    set_day,
    void,
)


def deduct(api, draft, **fields):
    return api.post("/deductions", {"settlementId": draft["id"], **fields})


def create_paid_draft(api, amount=1_000, **lease_fields):
    charge = create_charge(api, monthlyRent=amount, **lease_fields)
    pay(api, charge, amount)
    return get_draft(api, charge)


def create_cost(api, draft, currency="ARS"):
    property_id = api.fetch(f"/leases/{draft['leaseId']}")["propertyId"]
    body = {"propertyId": property_id, "concept": "Plomero", "amount": 150, "currency": currency}
    return api.create("/costs", body)


def send_statement(api, draft, **fields):
    return api.post(
        "/statements", {"ownerClientId": draft["ownerClientId"], "currency": "ARS", **fields}
    )


def test_reimbursed_lines_carry_no_commission(api):
    charge = create_charge(api)
    add_line(api, charge, 200)

    pay(api, charge, 1_200)

    assert get_draft(api, charge)["net"] == 1_100


def test_interest_carries_commission(api):
    set_day(api, "2025-03-20")
    charge = create_charge(api, dailyLateInterestPct=1)

    pay(api, charge, 1_100)

    assert get_draft(api, charge)["commission"] == 110


def test_deductions_lower_the_payout(api):
    draft = create_paid_draft(api, 30_000, commissionPct=8)

    for amount in (528, 3_150, 1_800):
        deduct(api, draft, concept="Impuesto", amount=amount)

    assert pick(get_draft(api, draft), "net", "payout") == (27_600, 22_122)


def test_commission_in_guaranies_rounds_to_whole_units(server):
    api = server.create_agency("PY", "PYG")

    draft = create_paid_draft(api, 3_333_333, currency="PYG", commissionPct=7.5)

    assert pick(draft, "commission", "net") == (250_000, 3_083_333)


def test_payment_after_issue_goes_into_a_new_draft(api):
    charge = create_charge(api)
    pay(api, charge, 600)
    issue(api, get_draft(api, charge))

    pay(api, charge, 400)

    assert [pick(item, "status", "net") for item in list_settlements(api, charge)] == [
        ("issued", 540),
        ("draft", 360),
    ]


def test_void_before_issue_removes_the_draft(api):
    charge = create_charge(api)

    void(api, pay(api, charge, 600))

    assert list_settlements(api, charge) == []


@pytest.fixture
def negative_draft(api):
    charge = create_charge(api)
    payment = pay(api, charge, 1_000)
    issue(api, get_draft(api, charge))
    void(api, payment)
    return get_draft(api, charge)


def test_void_after_issue_leaves_the_issued_settlement_and_adds_a_negative_draft(
    api, negative_draft
):
    settlements = list_settlements(api, negative_draft)

    assert [pick(item, "status", "net") for item in settlements] == [
        ("issued", 900),
        ("draft", -900),
    ]


def test_negative_draft_cannot_be_issued_alone(api, negative_draft):
    assert get_error(send_statement(api, negative_draft)) == (409, "negative_payout")


def test_negative_draft_is_offset_in_the_next_statement(api, negative_draft):
    draft = create_paid_draft(api, 3_000, ownerClientId=negative_draft["ownerClientId"])

    statement = api.fetch(f"/statements/{issue(api, draft)['statementId']}")

    assert statement["payout"] == 1_800


def test_statement_covers_the_leases_of_one_owner_in_one_currency(api):
    draft = create_paid_draft(api)
    create_paid_draft(api, 2_000, ownerClientId=draft["ownerClientId"])
    create_paid_draft(api, 500, ownerClientId=draft["ownerClientId"], currency="USD")
    create_paid_draft(api, 7_000)

    statement = send_statement(api, draft).json()

    assert (statement["number"], statement["payout"], len(statement["settlements"])) == (
        1,
        2_700,
        2,
    )


def test_drafts_are_paged_by_owner_and_currency(api):
    draft = create_paid_draft(api)
    create_paid_draft(api, 2_000, ownerClientId=draft["ownerClientId"])
    create_paid_draft(api, 500, ownerClientId=draft["ownerClientId"], currency="USD")

    first_page = api.fetch("/statements/drafts", limit=1)
    items = first_page["items"] + api.list_items(
        "/statements/drafts", cursor=first_page["nextCursor"]
    )

    assert [pick(item, "currency", "payout") for item in items] == [("ARS", 2_700), ("USD", 450)]


def test_statement_is_refused_when_the_drafts_have_changed(api):
    response = send_statement(api, create_paid_draft(api), expectedPayout=540)

    assert get_error(response) == (409, "drafts_changed")


def test_issued_settlement_takes_no_deduction(api):
    response = deduct(api, issue(api, create_paid_draft(api)), concept="ABL", amount=1)

    assert get_error(response) == (409, "settlement_issued")


def test_payout_marks_the_settlements_paid_once(api):
    settlement = issue(api, create_paid_draft(api))
    path = f"/statements/{settlement['statementId']}/payout"

    assert api.create(path, {})["settlements"][0]["status"] == "paid"
    assert get_error(api.post(path, {})) == (409, "statement_paid")


def test_cost_is_deducted_once(api):
    draft = create_paid_draft(api)
    cost = create_cost(api, draft)
    deduct(api, draft, costId=cost["id"])

    assert get_error(deduct(api, draft, costId=cost["id"])) == (409, "cost_already_deducted")
    assert get_draft(api, draft)["payout"] == 750


def test_deleted_deduction_frees_its_cost(api):
    draft = create_paid_draft(api)
    deduction = deduct(api, draft, costId=create_cost(api, draft)["id"]).json()

    api.delete(f"/deductions/{deduction['id']}")

    assert len(api.list_items(f"/settlements/{draft['id']}/deductible-costs")) == 1


def test_cost_in_another_currency_is_not_deductible(api):
    draft = create_paid_draft(api)

    response = deduct(api, draft, costId=create_cost(api, draft, "USD")["id"])

    assert get_field_errors(response) == {"costId": "cost_not_deductible"}


def test_deducted_cost_cannot_be_deleted(api):
    draft = create_paid_draft(api)
    cost = create_cost(api, draft)
    deduct(api, draft, costId=cost["id"])

    assert get_error(api.delete(f"/costs/{cost['id']}")) == (409, "cost_already_deducted")


def test_drafts_are_searched_by_owner_name(api):
    create_paid_draft(api)
    create_paid_draft(api, ownerClientId=create_client(api)["id"])

    drafts = api.list_items("/statements/drafts", q="nunez")

    assert [draft["ownerName"] for draft in drafts] == ["Ana Núñez"]
