import pytest

from tests.support.agenda import build_agenda_item, create_agenda_item, list_timeline_details
from tests.support.api import get_field_errors
from tests.support.records import create_client, create_property


def list_notes(api, path="/agenda", **filters):
    return [item["notes"] for item in api.list_items(path, **filters)]


def test_item_belongs_to_the_caller_and_names_its_references(api):
    client, record = create_client(api), create_property(api, zone="Palermo")

    item = create_agenda_item(api, clientId=client["id"], propertyId=record["id"])

    assert item["memberId"] == api.member["id"]
    assert (item["clientName"], item["phone"]) == ("Ana Núñez", "11 5555-0100")
    assert (item["propertyAddress"], item["propertyZone"]) == ("Honduras 5540", "Palermo")


def test_update_returns_the_name_of_the_new_client(api):
    item = create_agenda_item(api, clientId=create_client(api)["id"])
    client = create_client(api, name="Diego Paz")

    updated = api.update(f"/agenda/{item['id']}", {"clientId": client["id"]})

    assert updated["clientName"] == "Diego Paz"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"durationMin": 0}, {"durationMin": "must_be_positive"}),
        ({"durationMin": 1441}, {"durationMin": "too_large"}),
        ({"start": "2025-03-10T10:30:00"}, {"start": "invalid"}),
        ({"notes": "x" * 2001}, {"notes": "too_long"}),
    ],
)
def test_create_item_rejects_invalid_fields(api, fields, expected_errors):
    assert get_field_errors(api.post("/agenda", build_agenda_item(**fields))) == expected_errors


def test_update_item_rejects_a_null_member(api):
    item = create_agenda_item(api)

    response = api.patch(f"/agenda/{item['id']}", {"memberId": None})

    assert list(get_field_errors(response)) == ["memberId"]


def test_date_range_uses_the_time_zone_of_the_agency(api):
    create_agenda_item(api, start="2025-03-09T23:59:00-03:00", notes="before")
    create_agenda_item(api, start="2025-03-10T23:30:00-03:00", notes="last")
    create_agenda_item(api, start="2025-03-10T00:00:00-03:00", notes="first")
    create_agenda_item(api, start="2025-03-11T00:00:00-03:00", notes="after")

    assert list_notes(api, **{"from": "2025-03-10", "to": "2025-03-10"}) == ["first", "last"]


def test_date_range_includes_the_repeated_hour_in_chile(server):
    api = server.create_agency(country="CL", currency="CLP")
    create_agenda_item(api, start="2025-04-05T23:30:00-04:00", notes="repeated")

    assert list_notes(api, **{"from": "2025-04-05", "to": "2025-04-05"}) == ["repeated"]


def test_list_filters_by_member_and_state(api):
    colleague = api.add_member("agent")
    create_agenda_item(api, notes="own")
    create_agenda_item(api, notes="assigned", memberId=colleague.member["id"])
    create_agenda_item(colleague, notes="completed", done=True)

    assert list_notes(api, memberId=colleague.member["id"], done=False) == ["assigned"]


def test_upcoming_list_has_own_items_from_six_days_ago(api):
    create_agenda_item(api, start="2025-03-03T10:00:00-03:00", notes="old")
    create_agenda_item(api, start="2025-03-04T10:00:00-03:00", notes="recent")
    create_agenda_item(api, start="2025-06-01T10:00:00-03:00", notes="future")
    create_agenda_item(api.add_member("agent"), notes="colleague")

    assert list_notes(api, "/agenda/upcoming") == ["recent", "future"]


@pytest.fixture
def visit(api):
    client, record = create_client(api), create_property(api)
    item = create_agenda_item(api, clientId=client["id"], propertyId=record["id"])
    answer = {"done": True, "outcome": "notInterested", "feedback": "Le resultó chico"}
    return api.update(f"/agenda/{item['id']}", answer)


@pytest.mark.parametrize("field", ["clientId", "propertyId"])
def test_completed_visit_enters_the_timeline(api, visit, field):
    assert list_timeline_details(api, "visit", **{field: visit[field]}) == [
        {"outcome": "notInterested", "feedback": "Le resultó chico"}
    ]


def test_edited_feedback_replaces_the_timeline_entry(api, visit):
    api.update(f"/agenda/{visit['id']}", {"outcome": "interested", "feedback": None})

    assert list_timeline_details(api, "visit", clientId=visit["clientId"]) == [
        {"outcome": "interested", "feedback": None}
    ]


def test_reopened_visit_leaves_the_timeline(api, visit):
    api.update(f"/agenda/{visit['id']}", {"done": False})

    assert list_timeline_details(api, "visit", clientId=visit["clientId"]) == []


def test_deleted_visit_leaves_the_timeline(api, visit):
    api.delete(f"/agenda/{visit['id']}")

    assert list_timeline_details(api, "visit", clientId=visit["clientId"]) == []


@pytest.mark.parametrize(("path", "field"), [("clients", "clientId"), ("properties", "propertyId")])
def test_deleting_a_reference_unlinks_the_item(api, visit, path, field):
    api.delete(f"/{path}/{visit[field]}")

    assert api.fetch(f"/agenda/{visit['id']}")[field] is None


def test_successor_takes_over_only_the_open_items(api):
    colleague = api.add_member("agent")
    create_agenda_item(colleague, notes="open")
    create_agenda_item(colleague, notes="completed", done=True)

    changes = {"active": False, "successorId": api.member["id"]}
    api.update(f"/members/{colleague.member['id']}", changes)

    assert list_notes(api, memberId=api.member["id"]) == ["open"]
