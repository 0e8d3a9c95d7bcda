from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.records import create_client, create_property


@contextmanager
def open_socket(api):
    with api.server.http.websocket_connect("/events") as socket:
        socket.send_json({"token": api.access_token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_socket_names_changes_of_its_own_agency_only(server, api):
    colleague, stranger = api.add_member("agent"), server.create_agency()
    with open_socket(api) as socket:
        create_client(stranger)
        create_property(colleague)

        assert socket.receive_json() == {"type": "change", "resources": ["properties"]}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not json"])
def test_socket_closes_without_a_valid_token(server, message):
    with server.http.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert get_close_code(socket) == 4401


def test_socket_closes_on_deactivation(api):
    agent = api.add_member("agent")
    with open_socket(agent) as socket:
        api.update(f"/members/{agent.member['id']}", {"active": False})

        assert get_close_code(socket) == 4401


def test_socket_closes_when_its_token_has_expired(api, clock):
    with open_socket(api) as socket:
        clock.advance(minutes=15)
        create_client(api)

        assert get_close_code(socket) == 4401
