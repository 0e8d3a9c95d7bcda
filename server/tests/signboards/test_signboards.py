from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_property
from tests.support.sales import create_signboard, send_move


@pytest.fixture
def signboard(api):
    return create_signboard(api)


def list_moves(api, signboard):
    return api.list_items(f"/signboards/{signboard['id']}/moves")


def test_code_is_unique_without_case(api, signboard):
    response = api.post("/signboards", {"code": "s-01"})

    assert get_field_errors(response) == {"code": "signboard_code_taken"}


def test_code_may_repeat_in_another_agency(server, signboard):
    assert server.create_agency().post("/signboards", {"code": "S-01"}).status_code == 201


def test_repeated_create_gets_duplicate_id(api, signboard):
    response = api.post("/signboards", {"id": signboard["id"], "code": "S-01"})

    assert get_error(response) == (409, "duplicate_id")


def test_assigning_placed_signboard_moves_it(api, signboard):
    first, second = create_property(api, address="A"), create_property(api, address="B")
    send_move(api, signboard, first)

    move = send_move(api, signboard, second).json()

    assert (move["from"], move["to"]) == (first["id"], second["id"])
    assert (move["fromAddress"], move["toAddress"]) == ("A", "B")
    assert api.list_items("/signboards", propertyId=first["id"]) == []


def test_concurrent_moves_form_one_chain(api, signboard):
    records = [create_property(api) for _ in range(8)]

    with ThreadPoolExecutor(8) as pool:
        list(pool.map(lambda record: send_move(api, signboard, record), records))

    moves = list_moves(api, signboard)
    assert len(moves) == 8
    assert [move["from"] for move in moves] == [*(move["to"] for move in moves[1:]), "warehouse"]
    assert api.fetch(f"/signboards/{signboard['id']}")["propertyId"] == moves[0]["to"]


@pytest.mark.parametrize("status", ["damaged", "lost"])
def test_status_change_leaves_property_and_writes_move(api, signboard, status):
    send_move(api, signboard, create_property(api))

    updated = api.update(f"/signboards/{signboard['id']}", {"status": status})

    assert (updated["propertyAddress"], updated["placedAt"]) == (None, None)
    assert list_moves(api, signboard)[0]["to"] == status


def test_damaged_signboard_cannot_be_placed(api, signboard):
    api.update(f"/signboards/{signboard['id']}", {"status": "damaged"})

    assert get_error(send_move(api, signboard, create_property(api))) == (409, "signboard_unusable")


def test_move_to_current_location_is_rejected(api, signboard):
    assert get_error(send_move(api, signboard, None)) == (409, "signboard_already_there")
    assert list_moves(api, signboard) == []


def test_repeated_move_gets_duplicate_id(api, signboard):
    record, move_id = create_property(api), str(uuid4())
    send_move(api, signboard, record, id=move_id)

    assert get_error(send_move(api, signboard, record, id=move_id)) == (409, "duplicate_id")


def test_delayed_move_does_not_undo_later_move_of_colleague(api, signboard):
    send_move(api.add_member("agent"), signboard, create_property(api))

    response = send_move(api, signboard, create_property(api), at="2025-03-09T12:00:00Z")

    assert get_error(response) == (409, "signboard_move_outdated")


def test_deleting_property_returns_its_signboards(api, signboard):
    record = create_property(api, address="A")
    send_move(api, signboard, record)

    api.delete(f"/properties/{record['id']}")

    move = list_moves(api, signboard)[0]
    assert (move["fromAddress"], move["to"]) == ("A", "warehouse")


def test_counts_cover_every_status(api, signboard):
    send_move(api, create_signboard(api, "S-02"), create_property(api))
    create_signboard(api, "S-03")

    counts = {item["status"]: item["count"] for item in api.list_items("/signboards/counts")}

    assert counts == {"warehouse": 2, "placed": 1, "damaged": 0, "lost": 0}
