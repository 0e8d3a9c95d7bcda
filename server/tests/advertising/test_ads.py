import pytest

from tests.support.api import get_field_errors
from tests.support.records import create_property
from tests.support.sales import build_ad


def create_ad(api, **fields):
    return api.create("/ads", build_ad(create_property(api)["id"], **fields))


def list_states(api):
    states = ("running", "endingSoon", "finished")
    return [state for state in states if api.list_items("/ads", state=state)]


@pytest.mark.parametrize(
    ("end", "expected"),
    [
        (None, ["running"]),
        ("2025-03-18", ["running"]),
        ("2025-03-17", ["running", "endingSoon"]),
        ("2025-03-10", ["running", "endingSoon"]),
        ("2025-03-09", ["finished"]),
    ],
)
def test_state_follows_end_date(api, end, expected):
    create_ad(api, end=end)

    assert list_states(api) == expected


def test_end_before_start_is_rejected(api):
    response = api.post("/ads", build_ad(create_property(api)["id"], end="2025-02-28"))

    assert get_field_errors(response) == {"end": "ad_end_before_start"}


@pytest.mark.parametrize(
    ("dates", "expected_end"),
    [
        ({}, "2025-03-10"),
        ({"end": "2025-03-05"}, "2025-03-05"),
        ({"start": "2025-04-01", "end": "2025-04-30"}, "2025-04-01"),
    ],
)
def test_stop_finishes_ad_at_once(api, dates, expected_end):
    ad = api.create(f"/ads/{create_ad(api, **dates)['id']}/stop", {})

    assert (ad["end"], list_states(api)) == (expected_end, ["finished"])


def test_new_end_date_resumes_stopped_ad(api):
    ad = api.create(f"/ads/{create_ad(api)['id']}/stop", {})

    api.update(f"/ads/{ad['id']}", {"end": "2025-04-30"})

    assert list_states(api) == ["running"]


def test_running_ads_are_paged_by_end_date(api):
    for end in (None, "2025-04-01", None):
        create_ad(api, end=end)
    first_page = api.fetch("/ads", state="running", limit=2)

    second_page = api.fetch("/ads", state="running", cursor=first_page["nextCursor"])

    ads = first_page["items"] + second_page["items"]
    assert [ad["end"] for ad in ads] == ["2025-04-01", None, None]


def test_totals_follow_state_filter(api):
    create_ad(api, cost=100)
    create_ad(api, cost=50, end="2025-03-02")

    totals = api.list_items("/ads/totals", state="running")

    assert totals == [{"currency": "ARS", "amount": 100, "count": 1}]
