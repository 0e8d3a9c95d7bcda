import pytest

from tests.support.api import get_error, get_field_errors
from tests.support.records import build_client, build_interest, create_client, create_property


def list_names(api, path="/clients", **params):
    return [item["name"] for item in api.list_items(path, **params)]


def test_client_needs_a_phone_or_an_email(api):
    response = api.post("/clients", build_client(phones=[]))

    assert get_field_errors(response) == {"phones": "contact_required"}


def test_update_cannot_remove_the_last_contact(api):
    response = api.patch(f"/clients/{create_client(api)['id']}", {"phones": []})

    assert get_field_errors(response) == {"phones": "contact_required"}


@pytest.mark.parametrize(
    "text",
    ["NUNEZ", "ñu", "núñez ana", "ana@exam", "(0351) 15 234-5678", "+54 9 351 2345678", "5678"],
)
def test_search_ignores_case_accents_and_phone_formatting(api, text):
    create_client(api, phones=["0351 15 234-5678"], email="ana@example.com")
    create_client(api, name="Diego Paz")

    assert list_names(api, q=text) == ["Ana Núñez"]


@pytest.mark.parametrize("text", ['"', 'ana" OR "die', "%", "NEAR(", "a\0b"])
def test_search_treats_syntax_as_text(api, text):
    create_client(api)

    assert list_names(api, q=text) == []


def test_search_follows_a_rename(api):
    api.update(f"/clients/{create_client(api)['id']}", {"name": "Ana Sosa"})

    assert (list_names(api, q="nunez"), list_names(api, q="sosa")) == ([], ["Ana Sosa"])


def test_list_filters_by_active_interest(api):
    create_client(api, name="Renter", interests=[build_interest(operation="rent", types=["house"])])
    create_client(api, name="Buyer", interests=[build_interest(types=["house"])])
    create_client(api, name="Paused", interests=[build_interest(operation="rent", active=False)])

    assert list_names(api, operation="rent", type="house") == ["Renter"]


def test_client_with_two_fitting_interests_is_listed_once(api):
    create_client(api, interests=[build_interest(), build_interest(types=["house"])])

    assert list_names(api, operation="sale") == ["Ana Núñez"]


@pytest.mark.parametrize(
    ("country", "stored_phone", "typed_phone"),
    [
        ("AR", "0351 15 234-5678", "+54 9 351 234 5678"),
        ("AR", "011 15 5555-0100", "1155550100"),
        ("UY", "094 231 234", "+598 94 231 234"),
        ("CL", "9 8765 4321", "56987654321"),
        ("PY", "0981 123 456", "00595 981 123456"),
    ],
)
def test_duplicate_is_found_however_the_phone_is_written(
    server, country, stored_phone, typed_phone
):
    api = server.create_agency(country=country, currency="USD")
    create_client(api, phones=[stored_phone])

    assert list_names(api, "/clients/duplicates", phone=typed_phone) == ["Ana Núñez"]


def test_duplicate_needs_the_whole_email(api):
    create_client(api, email="mariana@example.com")

    assert list_names(api, "/clients/duplicates", email="ana@example.com") == []


def test_timeline_lists_notes_and_stage_changes_newest_first(api):
    client = create_client(api)
    api.update(f"/clients/{client['id']}", {"stage": "visiting"})
    api.create("/notes", {"clientId": client["id"], "text": "Quiere balcón"})

    kinds = [event["kind"] for event in api.list_items("/timeline", clientId=client["id"])]

    assert kinds == ["note", "stageChange", "clientCreated"]


def test_history_event_cannot_be_deleted_as_a_note(api):
    event = api.list_items("/timeline", clientId=create_client(api)["id"])[0]

    assert api.delete(f"/notes/{event['id']}").status_code == 404


def test_delete_client_is_blocked_by_an_owned_property(api):
    client = create_client(api)
    create_property(api, ownerClientId=client["id"])

    assert get_error(api.delete(f"/clients/{client['id']}")) == (409, "client_owns_property")


def test_delete_client_removes_interests_and_matches(api):
    client = create_client(api, interests=[build_interest()])
    create_property(api)

    api.delete(f"/clients/{client['id']}")

    assert api.list_items("/interests") == []
    assert api.list_items("/properties")[0]["matchCount"] == 0
