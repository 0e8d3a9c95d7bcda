from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import event

from tests.support.api import get_error, get_field_errors
from tests.support.records import build_client, build_interest, build_property, create_property

KEY = {"Idempotency-Key": "first"}


def test_repeated_key_replays_the_stored_response(api):
    first = api.post("/clients", build_client(), headers=KEY)

    second = api.post("/clients", build_client(), headers=KEY)

    assert (second.status_code, second.json()) == (201, first.json())
    assert len(api.list_items("/clients")) == 1


def test_repeated_delete_replays_its_204(api):
    path = f"/properties/{create_property(api)['id']}"
    api.delete(path, headers=KEY)

    assert api.delete(path, headers=KEY).status_code == 204


def test_key_with_another_request_is_refused(api):
    api.post("/clients", build_client(), headers=KEY)

    response = api.post("/clients", build_client(name="Diego"), headers=KEY)

    assert get_error(response) == (422, "idempotency_key_reused")


def test_keys_are_per_member(api):
    api.post("/clients", build_client(), headers=KEY)

    api.add_member("agent").post("/clients", build_client(), headers=KEY)

    assert len(api.list_items("/clients")) == 2


def test_response_with_a_secret_is_not_stored(api):
    codes = {api.create("/invites", {"role": "agent"}, headers=KEY)["code"] for _ in range(2)}

    assert len(codes) == 2


def test_concurrent_requests_with_one_key_create_one_record(api):
    with ThreadPoolExecutor(8) as executor:
        records = executor.map(
            lambda _: api.create("/clients", build_client(), headers=KEY), range(8)
        )

    assert len({record["id"] for record in records}) == 1


def test_concurrent_creates_get_distinct_reference_numbers(api):
    with ThreadPoolExecutor(8) as executor:
        records = executor.map(lambda _: create_property(api), range(8))

    assert sorted(record["referenceNumber"] for record in records) == [1, 2, 3, 4, 5, 6, 7, 8]


def test_failed_write_leaves_nothing_behind(api):
    body = build_client(interests=[build_interest(minPrice=2, maxPrice=1)])

    response = api.post("/clients", body)

    assert get_field_errors(response) == {"interests.0.maxPrice": "max_below_min"}
    assert api.list_items("/clients") == []


def test_oversized_body_is_refused(api):
    response = api.post("/properties", build_property(description="x" * 300_000))

    assert get_error(response) == (413, "request_too_large")


def test_full_disk_gets_507_and_the_same_write_succeeds_later(isolated_server):
    api = isolated_server.create_agency()
    body = build_property(description="ñ" * 10_000)

    def forbid_growth(connection, *_):
        connection.execute("PRAGMA max_page_count = 1")

    event.listen(isolated_server.engine, "checkout", forbid_growth)
    refused = api.post("/properties", body, headers=KEY)
    event.remove(isolated_server.engine, "checkout", forbid_growth)
    isolated_server.engine.dispose()

    assert get_error(refused) == (507, "storage_full")
    assert api.create("/properties", body, headers=KEY)["referenceNumber"] == 1
