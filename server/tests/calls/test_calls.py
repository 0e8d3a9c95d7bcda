import pytest

from tests.support.agenda import create_call, list_timeline_details
from tests.support.records import create_client, create_property


@pytest.fixture
def call(api):
    return create_call(
        api, clientId=create_client(api)["id"], propertyId=create_property(api)["id"]
    )


@pytest.mark.parametrize("field", ["clientId", "propertyId"])
def test_call_enters_the_timeline(api, call, field):
    assert list_timeline_details(api, "call", **{field: call[field]}) == [
        {"direction": "out", "result": "Interesado", "notes": None}
    ]


def test_call_keeps_the_time_of_the_event(api):
    assert create_call(api, at="2025-03-08T12:00:00Z")["at"] == "2025-03-08T12:00:00Z"


def test_call_from_a_fast_clock_gets_the_server_time(api):
    assert create_call(api, at="2025-03-11T12:00:00Z")["at"] == "2025-03-10T15:00:00Z"


def test_edit_by_a_colleague_keeps_the_author_in_the_timeline(api, server, call):
    code = api.create("/invites", {"role": "agent"})["code"]
    token = server.register(inviteCode=code, name="Mateo").json()["accessToken"]

    api.patch(
        f"/calls/{call['id']}",
        {"result": "No atendió"},
        headers={"Authorization": f"Bearer {token}"},
    )

    entry = api.list_items("/timeline", clientId=call["clientId"])[0]
    assert (entry["memberName"], entry["details"]["result"]) == ("Lucía", "No atendió")


def test_deleted_call_leaves_the_timeline(api, call):
    api.delete(f"/calls/{call['id']}")

    assert list_timeline_details(api, "call", clientId=call["clientId"]) == []


@pytest.mark.parametrize(("path", "field"), [("clients", "clientId"), ("properties", "propertyId")])
def test_deleting_a_reference_unlinks_the_call(api, call, path, field):
    api.delete(f"/{path}/{call[field]}")

    assert api.fetch(f"/calls/{call['id']}")[field] is None


@pytest.mark.parametrize(
    ("filters", "expected_notes"),
    [
        ({}, ["third", "second", "first"]),
        ({"direction": "in"}, ["second"]),
        ({"result": "Interesado", "direction": "out"}, ["first"]),
        ({"from": "2025-03-02", "to": "2025-03-02"}, ["second"]),
    ],
)
def test_list_applies_filters_newest_first(api, filters, expected_notes):
    create_call(api, at="2025-03-03T10:00:00-03:00", notes="third", result="No atendió")
    create_call(api, at="2025-03-01T10:00:00-03:00", notes="first")
    create_call(api, at="2025-03-02T22:00:00-03:00", notes="second", direction="in")

    assert [call["notes"] for call in api.list_items("/calls", **filters)] == expected_notes


@pytest.mark.parametrize(
    ("path", "fields", "expected_index"),
    [
        ("/calls", [], "ix_calls_agency_id_at"),
        ("/calls", ["memberId"], "ix_calls_agency_id_member_id_at"),
        ("/calls", ["memberId", "result"], "ix_calls_agency_id_result_at"),
        ("/calls", ["clientId", "memberId", "result"], "ix_calls_agency_id_client_id_at"),
        ("/agenda", ["memberId", "done"], "ix_agenda_items_agency_id_member_id_done_start"),
        ("/agenda", ["clientId", "memberId"], "ix_agenda_items_agency_id_client_id_start"),
    ],
)
def test_list_reads_the_most_selective_index_in_order(
    api, server, call, path, fields, expected_index
):
    filters = {field: call.get(field, False) for field in fields}
    with server.capture_statements() as statements:
        api.fetch(path, **filters)
    statement, parameters = statements[-1]

    with server.engine.connect() as connection:
        plan = str(connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters).all())

    assert f"INDEX {expected_index} " in plan
    assert "TEMP B-TREE" not in plan
