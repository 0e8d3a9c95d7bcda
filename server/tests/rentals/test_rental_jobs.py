import asyncio

import pytest
from fastapi.testclient import TestClient

from ochava import jobs
from tests.support.records import create_property
from tests.support.rentals import (
    create_charge,
    create_lease,
    get_draft,
    list_charges,
    pay,
    run_jobs_on,
)


@pytest.fixture
def api(isolated_server):
    return isolated_server.create_agency()


def test_job_creates_the_charges_of_three_months_of_downtime_once(api):
    lease = create_lease(api)

    run_jobs_on(api, "2025-06-12")
    api.server.run_jobs()

    assert [charge["period"] for charge in list_charges(api, lease)] == [
        "2025-03",
        "2025-04",
        "2025-05",
        "2025-06",
    ]


def test_job_skips_a_charge_that_was_created_on_request(api):
    lease = create_lease(api)
    api.create("/charges", {"leaseId": lease["id"]})

    run_jobs_on(api, "2025-04-01")

    assert len(list_charges(api, lease)) == 2


def test_job_takes_the_write_lock_once_per_batch(api):
    def count_transactions(day):
        with api.server.capture_statements() as statements:
            run_jobs_on(api, day)
        return [sql for sql, _ in statements].count("BEGIN IMMEDIATE")

    for _ in range(11):
        create_lease(api)

    assert count_transactions("2025-04-01") - count_transactions("2025-04-02") == 2


def test_job_restores_a_missing_draft(api):
    charge = create_charge(api)
    pay(api, charge, 1_000)
    with api.server.engine.connect() as connection:
        connection.exec_driver_sql("DELETE FROM settlements")

    api.server.run_jobs()

    assert get_draft(api, charge)["net"] == 900


def test_job_publishes_one_news_entry_per_due_charge(api):
    create_lease(api, dueDay=15)

    for day in ("2025-03-14", "2025-03-15", "2025-03-16", "2025-04-14"):
        run_jobs_on(api, day)

    entries = api.list_items("/news", kind="rentDue")
    assert [entry["details"]["period"] for entry in entries] == ["2025-03"]


@pytest.mark.parametrize(
    ("kind", "day"), [("leaseEnding", "2025-08-31"), ("rentAdjustment", "2025-07-01")]
)
def test_job_announces_an_end_or_an_adjustment_once(api, kind, day):
    create_lease(api, end="2025-08-31", adjustPct=10, adjustEveryMonths=4)

    for job_day in ("2025-06-02", "2025-06-10"):
        run_jobs_on(api, job_day)

    assert [entry["details"]["date"] for entry in api.list_items("/news", kind=kind)] == [day]


def list_today_news_kinds(api):
    return [entry["kind"] for entry in api.fetch("/today")["news"]]


@pytest.mark.parametrize(
    ("day", "expected_kinds"),
    [("2025-03-15", ["rentDue", "newProperty"]), ("2025-03-16", ["newProperty"])],
)
def test_today_lists_a_charge_under_news_only_on_its_due_day(api, day, expected_kinds):
    create_lease(api, dueDay=15)

    run_jobs_on(api, day)

    due_charges = api.fetch("/today")["rentals"]["dueCharges"]["items"]
    assert [charge["period"] for charge in due_charges] == ["2025-03"]
    assert list_today_news_kinds(api) == expected_kinds


def test_due_rents_take_two_of_the_five_news_entries(api):
    for _ in range(3):
        create_lease(api, dueDay=15)
    run_jobs_on(api, "2025-03-15")

    for _ in range(5):
        create_property(api)

    assert list_today_news_kinds(api) == ["newProperty"] * 3 + ["rentDue"] * 2


def test_server_answers_while_the_startup_jobs_run(isolated_server, monkeypatch):
    release_event = asyncio.Event()
    monkeypatch.setattr(jobs, "HOURLY_JOBS", [lambda _: asyncio.wait_for(release_event.wait(), 30)])

    with TestClient(isolated_server.http.app) as http:
        result = (http.get("/health").status_code, http.app_state["startup_task"].done())
        http.portal.call(release_event.set)

    assert result == (200, False)
