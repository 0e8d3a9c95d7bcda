import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, create_property
from tests.support.sharing import create_key_headers
from tests.test_events import open_socket


@pytest.fixture
def send_inquiry(server, api):
    headers = create_key_headers(api)

    def send(**fields):
        body = {"name": "Sofía Lema", "phone": "+54 9 11 5555-0100", **fields}
        return server.http.post("/website/inquiries", headers=headers, json=body)

    return send


def test_inquiry_creates_a_website_client(api, send_inquiry):
    record = create_property(api, publishWeb=True)

    response = send_inquiry(propertyId=record["id"], email="")

    [client] = api.list_items("/clients")
    assert (response.status_code, response.json()) == (201, {"status": "received"})
    assert (client["name"], client["leadSource"], client["roles"], client["email"]) == (
        "Sofía Lema",
        "website",
        ["buyer"],
        None,
    )


def test_inquiry_puts_a_follow_up_and_news_on_the_agents_today(api, send_inquiry):
    agent = api.add_member("agent")
    record = create_property(agent, publishWeb=True)

    send_inquiry(propertyId=record["id"], message="¿Acepta mascotas?")

    [item] = api.list_items("/agenda")
    today = agent.get("/today")
    assert (item["memberId"], item["propertyId"]) == (agent.member["id"], record["id"])
    assert item["notes"] == "¿Acepta mascotas?\nWeb · Sofía Lema · +54 9 11 5555-0100"
    assert item["id"] in today.text
    assert today.json()["news"][0]["kind"] == "inquiry"


def test_follow_up_skips_a_deactivated_agent(api, send_inquiry):
    agent = api.add_member("agent")
    record = create_property(agent, publishWeb=True)
    api.update(f"/members/{agent.member['id']}", {"active": False})

    send_inquiry(propertyId=record["id"])

    assert api.list_items("/agenda")[0]["memberId"] == api.member["id"]


def test_inquiry_leaves_an_existing_client_unchanged(api, clock, send_inquiry):
    client = create_client(api, phones=["11 5555-0100"], stage="lost")
    record = create_property(api, publishWeb=True)
    clock.advance(minutes=1)

    send_inquiry(propertyId=record["id"], email="otra@example.com")

    event = api.list_items("/timeline", clientId=client["id"])[0]
    assert api.list_items("/clients") == [client]
    assert (event["kind"], event["details"]["email"]) == ("inquiry", "otra@example.com")


def test_response_is_the_same_for_a_new_and_an_existing_client(api, send_inquiry):
    create_client(api, phones=["11 5555-0100"])

    existing, new = send_inquiry(), send_inquiry(phone="11 5555-0199")

    assert (existing.status_code, existing.text) == (new.status_code, new.text)


def test_repeated_inquiry_is_recorded_once(api, send_inquiry):
    for message in ("Hola", "Hola", "Otra pregunta"):
        send_inquiry(message=message)

    assert len(api.list_items("/agenda")) == 2


def test_inquiry_needs_a_phone_or_an_email(send_inquiry):
    assert get_field_errors(send_inquiry(phone=" ")) == {"phone": "contact_required"}


def test_inquiry_rejects_a_property_outside_the_feed(server, api, send_inquiry):
    records = [create_property(api), create_property(server.create_agency(), publishWeb=True)]

    errors = [get_field_errors(send_inquiry(propertyId=record["id"])) for record in records]

    assert errors == [{"propertyId": "reference_not_found"}] * 2
    assert api.list_items("/clients") == []


def test_inquiry_requires_the_key(server):
    response = server.http.post("/website/inquiries", json={"name": "Sofía", "phone": "555"})

    assert get_error(response) == (401, "invalid_website_key")


def test_inquiries_are_rate_limited(send_inquiry):
    statuses = [send_inquiry().status_code for _ in range(61)]

    assert statuses[-2:] == [201, 429]


def test_inquiry_reaches_open_apps(api, send_inquiry):
    with open_socket(api) as socket:
        send_inquiry()

        assert socket.receive_json() == {"type": "change", "resources": ["agenda", "clients"]}
