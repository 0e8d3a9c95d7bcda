"""What holds for every report."""

import json
from collections import Counter
from datetime import UTC, datetime

import pytest

from dev.server.demo.seed import seed_demo
from dev.server.demo.staff import LOGINS
from ochava.reports.catalog import CATALOG, REPORTS_BY_ID
from ochava.reports.schemas import Area
from ochava.reports.statements import select_page
from tests.support.api import Api, get_error
from tests.support.reports import fetch_report
from tests.support.server import start_server
from tests.tenancy.tenant import create_tenant

FILTER_VALUES = {
    "operation": "sale",
    "type": "apartment",
    "zone": "Palermo",
    "agentId": "00000000-0000-4000-8000-000000000000",
    "direction": "in",
    "category": "Sueldos",
    "currency": "USD",
}
GROUPED_ENTRIES = [entry for entry in CATALOG if entry.is_grouped]

for_every_report = pytest.mark.parametrize("report_id", REPORTS_BY_ID)


@pytest.fixture(scope="module")
def demo_server(tmp_path_factory, migrated_database_path):
    with start_server(tmp_path_factory.mktemp("demo"), migrated_database_path) as server:
        seed_demo(server.runtime.settings, server.engine)
        server.clock.now = datetime.now(UTC)
        yield server


@pytest.fixture(scope="module")
def demo(demo_server):
    return Api(demo_server, demo_server.login(LOGINS["admin"], LOGINS["password"]).json())


@pytest.fixture(scope="module")
def demo_results(demo):
    return {report_id: fetch_report(demo, report_id) for report_id in REPORTS_BY_ID}


@pytest.fixture(scope="module")
def empty(demo_server):
    return demo_server.create_agency()


def list_report_ids(api):
    return {entry["id"] for entry in api.list_items("/reports")}


def test_catalog_has_110_reports_and_8_in_each_area(empty):
    counts = Counter(entry["area"] for entry in empty.list_items("/reports"))

    assert counts.total() == len(REPORTS_BY_ID) >= 110
    assert [area for area in Area if counts[area] < 8] == []


def test_no_two_reports_have_the_same_query():
    statements = [select_page(report, [], None, 1).compile() for report in REPORTS_BY_ID.values()]

    assert len(
        {
            (str(item), json.dumps([bind.value for bind in item.bind_names], default=str))
            for item in statements
        }
    ) == len(statements)


def test_column_keys_are_unique_within_a_report():
    assert [
        entry.id
        for entry in CATALOG
        if len({column.key for column in entry.columns}) < len(entry.columns)
    ] == []


@for_every_report
def test_report_is_empty_for_a_new_agency_beside_the_demo(empty, report_id):
    report = fetch_report(empty, report_id)

    assert (report["rows"], report["totals"], report["headline"]) == ([], [], [])


@for_every_report
def test_report_has_rows_for_the_demo(demo_results, report_id):
    assert demo_results[report_id]["rows"]


@for_every_report
def test_pages_add_up_to_the_whole_report(demo, demo_results, report_id):
    expected = demo_results[report_id]
    limit = max(len(expected["rows"]) // 3, 1)

    pages = [fetch_report(demo, report_id, limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(fetch_report(demo, report_id, limit=limit, cursor=cursor))

    assert [row for page in pages for row in page["rows"]] == expected["rows"]
    assert (pages[0]["totals"], pages[0]["headline"]) == (expected["totals"], expected["headline"])


@pytest.mark.parametrize("entry", GROUPED_ENTRIES, ids=lambda entry: entry.id)
def test_records_of_a_group_add_up_to_its_row(demo, demo_results, entry):
    row = demo_results[entry.id]["rows"][-1]
    currency = {"currency": row["currency"]} if "currency" in row else {}

    records = fetch_report(demo, f"{entry.id}/records", group=row["group"], **currency)

    assert [item["value"] for item in records["headline"]] == [row[entry.columns[1].key]]


@pytest.mark.parametrize("entry", CATALOG, ids=lambda entry: entry.id)
def test_report_applies_its_range_with_all_its_filters(demo, entry):
    filters = {name.value: FILTER_VALUES[name] for name in entry.filters}

    assert fetch_report(demo, entry.id, "2001-01-01", "2001-12-31", **filters)["rows"] == []


def test_lease_expiries_list_the_nearest_month_first(demo_results):
    months = [row["month"] for row in demo_results["rentals-expiries-by-month"]["rows"]]

    assert months[0] == min(months) < max(months)


def test_reports_are_unchanged_by_a_second_agency(demo_server, demo, demo_results):
    now = demo_server.clock.now
    demo_server.clock.reset()
    create_tenant(demo_server, "Palermo")
    demo_server.clock.now = now

    assert {report_id: fetch_report(demo, report_id) for report_id in demo_results} == demo_results


@pytest.mark.parametrize(
    ("role", "hidden_areas", "other_hidden_ids"),
    [
        ("agent", {"rentals"}, set()),
        ("rentals", {"sales", "signboards", "advertising"}, {"stock-without-signboard"}),
    ],
)
def test_role_is_refused_the_reports_that_its_catalog_hides(
    api, role, hidden_areas, other_hidden_ids
):
    member = api.add_member(role)
    # Of the expenses area, the other roles see only the costs of properties.
    expected_ids = other_hidden_ids | {
        entry.id
        for entry in CATALOG
        if entry.area in hidden_areas or (entry.area == "expenses" and "costs" not in entry.id)
    }

    assert REPORTS_BY_ID.keys() - list_report_ids(member) == expected_ids
    assert {get_error(member.get(f"/reports/{name}")) for name in expected_ids} == {
        (403, "forbidden")
    }
