import pytest

from ochava.calls.follow_ups import derive_follow_up_id
from tests.support.agenda import create_call
from tests.support.records import create_client


@pytest.fixture
def call(api):
    return create_call(api, phone="11 4000-1234", followUp="2025-03-13")


@pytest.fixture
def item_path(call):
    return f"/agenda/{derive_follow_up_id(call['id'])}"


def list_starts(api):
    return [item["start"] for item in api.list_items("/agenda")]


def test_follow_up_id_matches_the_one_that_the_app_derives():
    assert (
        derive_follow_up_id("0b0f7f0e-5d0a-4f43-9d3c-1f6a2b7c8d90")
        == "a96c5706-2003-5214-be1a-ccb1ad5a8b94"
    )


def test_follow_up_date_creates_an_agenda_item(api, call):
    [item] = api.list_items("/agenda")

    assert (item["type"], item["start"]) == ("call", "2025-03-13T13:00:00Z")
    assert (item["callId"], item["phone"]) == (call["id"], "11 4000-1234")


def test_adding_a_date_later_creates_the_item(api):
    call = create_call(api)

    api.update(f"/calls/{call['id']}", {"followUp": "2025-03-12"})

    assert list_starts(api) == ["2025-03-12T13:00:00Z"]


def test_editing_the_date_moves_the_item_and_keeps_its_time(api, call, item_path):
    api.update(item_path, {"start": "2025-03-13T17:30:00-03:00"})

    api.update(f"/calls/{call['id']}", {"followUp": "2025-03-20"})

    assert list_starts(api) == ["2025-03-20T20:30:00Z"]


def test_editing_the_date_reopens_a_completed_item(api, call, item_path):
    api.update(item_path, {"done": True})

    api.update(f"/calls/{call['id']}", {"followUp": "2025-03-20"})

    assert api.fetch(item_path)["done"] is False


def test_resending_the_same_date_keeps_a_completed_item(api, call, item_path):
    api.update(item_path, {"done": True})

    api.update(f"/calls/{call['id']}", {"followUp": "2025-03-13", "result": "Otro"})

    assert api.fetch(item_path)["done"] is True


def test_linking_a_client_updates_the_item(api, call, item_path):
    api.update(f"/calls/{call['id']}", {"clientId": create_client(api)["id"]})

    assert api.fetch(item_path)["clientName"] == "Ana Núñez"


def test_clearing_the_date_deletes_the_item(api, call):
    api.update(f"/calls/{call['id']}", {"followUp": None})

    assert list_starts(api) == []


def test_rescheduling_the_item_updates_the_call(api, call, item_path):
    api.update(item_path, {"start": "2025-03-15T23:00:00-03:00"})

    assert api.fetch(f"/calls/{call['id']}")["followUp"] == "2025-03-15"


def test_deleting_the_item_clears_the_date(api, call, item_path):
    api.delete(item_path)

    assert api.fetch(f"/calls/{call['id']}")["followUp"] is None


def test_deleting_the_call_deletes_its_open_item(api, call):
    api.delete(f"/calls/{call['id']}")

    assert list_starts(api) == []


def test_deleting_the_call_keeps_its_completed_item(api, call, item_path):
    api.update(item_path, {"done": True})

    api.delete(f"/calls/{call['id']}")

    assert api.fetch(item_path)["callId"] is None
