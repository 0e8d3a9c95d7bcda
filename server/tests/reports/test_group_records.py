from tests.support.api import get_error
from tests.support.expenses import create_expense
from tests.support.records import create_property
from tests.support.reports import fetch_report, fetch_table


def test_group_lists_only_its_records_within_the_range(api):
    create_expense(api, category="Luz", amount=100, date="2025-03-05")
    create_expense(api, category="Luz", amount=200, date="2025-02-28")
    create_expense(api, category="Gas", amount=900, date="2025-03-05")

    table = fetch_table(
        api, "expenses-by-category/records", "2025-03-01", "2025-03-31", group="Luz"
    )

    assert table == [("Luz", 100, "2025-03-05", None, "ARS")]


def test_empty_group_lists_the_records_without_a_value(api):
    record = create_property(api, zone=None)
    create_property(api, zone="Palermo")

    rows = fetch_report(api, "stock-by-zone/records")["rows"]

    assert [row["recordId"] for row in rows] == [record["id"]]


def test_ledger_entry_opens_its_expense(api):
    expense = create_expense(api, category="Luz", amount=100, date="2025-03-05")

    assert fetch_report(api, "expenses-against-income/records", group="2025-03")["rows"] == [
        {
            "entryKind": "expense",
            "result": -100,
            "detail": "Luz",
            "date": "2025-03-05",
            "currency": "ARS",
            "recordType": "expense",
            "recordId": expense["id"],
        }
    ]


def test_agent_cannot_list_expenses_as_the_costs_without_a_property(api):
    create_expense(api)

    report = fetch_report(api.add_member("agent"), "advertising-cost-against-commission/records")

    assert report["rows"] == []


def test_agent_is_refused_the_records_of_an_expenses_report(api):
    response = api.add_member("agent").get("/reports/expenses-trend/records")

    assert get_error(response) == (403, "forbidden")


def test_detail_report_has_no_groups(api):
    assert get_error(api.get("/reports/expenses-monthly/records")) == (404, "not_found")
