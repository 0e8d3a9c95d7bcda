from contextlib import ExitStack
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import literal, select

from ochava.core.columns import TimestampColumn
from ochava.core.database import MAX_CONCURRENT_READS
from ochava.reports.local_time import build_offset_parameters, format_local_time
from tests.support.agenda import create_call
from tests.support.api import get_error, get_field_errors
from tests.support.expenses import create_expense
from tests.support.records import create_property
from tests.support.reports import fetch_report, fetch_table


def log_calls(api, *timestamps):
    for timestamp in timestamps:
        create_call(api, at=timestamp, phone="9 5555 0100")


def test_detail_report_has_one_row_per_record_and_totals_per_currency(api):
    expense = create_expense(api, category="Cartelería; Ñuñoa", amount=1250.5, date="2025-03-05")
    create_expense(api, amount=0.1, date="2025-03-01")
    create_expense(api, amount=30, currency="USD", date="2025-03-02")
    create_expense(api, amount=999, date="2025-02-28")

    report = fetch_report(api, "expenses-monthly", "2025-03-01", "2025-03-31")

    assert len(report["rows"]) == 3
    assert report["rows"][0] == {
        "category": "Cartelería; Ñuñoa",
        "amount": 1250.5,
        "date": "2025-03-05",
        "note": None,
        "currency": "ARS",
        "recordType": "expense",
        "recordId": expense["id"],
    }
    assert report["totals"] == [
        {"currency": "ARS", "amount": 1250.6},
        {"currency": "USD", "amount": 30},
    ]


def test_total_of_an_average_is_weighted_by_records(api):
    for category, amount in (("Luz", 100), ("Luz", 200), ("Gas", 900)):
        create_expense(api, category=category, amount=amount)

    assert fetch_report(api, "expenses-by-category")["totals"] == [
        {"currency": "ARS", "amount": 1_200, "expenses": 3, "averageAmount": 400}
    ]


def test_record_added_between_pages_repeats_no_row(api):
    for day in ("2025-03-01", "2025-03-02"):
        create_expense(api, date=day)
    cursor = fetch_report(api, "expenses-monthly", limit=1)["nextCursor"]
    create_expense(api, date="2025-03-03")

    rows = fetch_report(api, "expenses-monthly", cursor=cursor)["rows"]

    assert [row["date"] for row in rows] == ["2025-03-01"]


def test_zone_filter_ignores_case_and_accents(api):
    create_property(api, zone="Núñez")
    create_property(api, zone="Palermo")

    assert fetch_table(api, "stock-by-zone", zone="nunez") == [("Núñez", 1, 1, 0)]


def test_hours_follow_daylight_saving_in_chile(server):
    api = server.create_agency("CL", "CLP")
    log_calls(api, "2024-07-01T13:00:00Z", "2025-01-15T12:00:00Z")

    assert fetch_table(api, "calls-by-hour") == [("09:00", 2, 0, 2)]


def test_range_covers_the_25_hours_of_the_day_on_which_chile_turns_back(server):
    api = server.create_agency("CL", "CLP")
    log_calls(
        api,
        "2024-04-06T02:59:59Z",
        "2024-04-06T03:00:00Z",
        "2024-04-07T03:59:59Z",
        "2024-04-07T04:00:00Z",
    )

    assert fetch_table(api, "calls-by-weekday", "2024-04-06", "2024-04-06") == [
        ("saturday", 2, 0, 2)
    ]


def test_month_is_the_local_one(api):
    log_calls(api, "2025-03-01T02:59:00Z", "2025-03-01T03:00:00Z")

    assert fetch_table(api, "calls-by-month") == [("2025-03", 1, 0, 1), ("2025-02", 1, 0, 1)]


@pytest.mark.parametrize("name", ["America/Santiago", "America/Asuncion", "America/Montevideo"])
def test_local_time_equals_zoneinfo_around_every_change(server, name):
    time_zone = ZoneInfo(name)
    parameters = build_offset_parameters(time_zone, 2026)
    changes = [
        datetime.fromisoformat(value).replace(tzinfo=UTC)
        for key, value in parameters.items()
        if "since" in key
    ]
    instants = [change + timedelta(seconds=offset) for change in changes for offset in (-1, 0)]

    with server.engine.connect() as connection:
        actual = [
            connection.scalar(
                select(format_local_time("%Y-%m-%d %H:%M", literal(instant, TimestampColumn))),
                parameters,
            )
            for instant in instants
        ]

    assert actual == [f"{instant.astimezone(time_zone):%Y-%m-%d %H:%M}" for instant in instants]


def test_report_runs_while_the_other_reads_are_at_their_bound(api, server):
    with ExitStack() as stack:
        for _ in range(MAX_CONCURRENT_READS):
            stack.enter_context(
                server.http.portal.wrap_async_context_manager(server.runtime.database.begin_read())
            )

        assert api.get("/reports/stock-by-status").status_code == 200


def test_unknown_report_is_not_found(api):
    assert get_error(api.get("/reports/stock-by-colour")) == (404, "not_found")


@pytest.mark.parametrize(
    ("params", "expected_errors"),
    [
        ({"from": "2025-03-02", "to": "2025-03-01"}, {"to": "too_small"}),
        ({"category": "Luz"}, {"category": "invalid"}),
        ({"cursor": "W3t9XQ=="}, {"cursor": "invalid"}),
        ({"limit": 5_001}, {"limit": "too_large"}),
    ],
)
def test_report_rejects_invalid_parameter(api, params, expected_errors):
    assert get_field_errors(api.get("/reports/stock-by-status", **params)) == expected_errors
