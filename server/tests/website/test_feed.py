import pytest

from tests.support.api import get_error
from tests.support.records import create_photo, create_property, encode_image, set_statuses
from tests.support.sharing import create_key_headers


@pytest.fixture
def headers(api):
    return create_key_headers(api)


def get_feed(server, headers, **params):
    return server.http.get("/website/properties", headers=headers, params=params)


def list_addresses(server, headers, **params):
    return [item["address"] for item in get_feed(server, headers, **params).json()["items"]]


def test_feed_lists_published_available_properties_of_its_agency(server, api, headers):
    create_property(api, address="Published", publishWeb=True)
    create_property(api, address="Private")
    create_property(api, address="Appraisal", publishWeb=True, status="appraisal")
    create_property(server.create_agency(), address="Foreign", publishWeb=True)

    assert list_addresses(server, headers) == ["Published"]


@pytest.mark.parametrize("key_headers", [{}, {"X-Website-Key": ""}, {"X-Website-Key": "wrong"}])
def test_feed_requires_the_key(server, key_headers):
    assert get_error(get_feed(server, key_headers)) == (401, "invalid_website_key")


def test_regeneration_invalidates_the_previous_key(server, api, headers):
    new_headers = create_key_headers(api)

    assert [get_feed(server, item).status_code for item in (headers, new_headers)] == [401, 200]


def test_revoked_key_ends_the_feed_and_its_photos(server, api, headers):
    photo = create_photo(api, create_property(api, publishWeb=True))

    api.delete("/website/key")

    assert get_feed(server, headers).status_code == 401
    assert server.http.get(f"/website/photos/{photo['id']}").status_code == 404


def test_key_is_stored_nowhere(server, api):
    key = api.create("/website/key", headers={"Idempotency-Key": "key-request"})["key"]

    database_files = server.runtime.settings.data_dir.glob("ochava.sqlite3*")
    assert key.encode() not in b"".join(path.read_bytes() for path in database_files)


@pytest.mark.parametrize(
    "params",
    [
        {"operation": "rent"},
        {"type": "house"},
        {"zone": "NUNEZ"},
        {"q": "conesa"},
        {"minRooms": 3},
        {"minBedrooms": 2},
        {"currency": "ARS"},
        {"minPrice": 500_000},
    ],
    ids=str,
)
def test_feed_filters(server, api, headers, params):
    create_property(api, publishWeb=True)
    house = {"type": "house", "operation": "rent", "price": 900_000, "currency": "ARS"}
    create_property(
        api, address="Conesa 3340", zone="Núñez", rooms=3, bedroomCount=2, publishWeb=True, **house
    )

    assert list_addresses(server, headers, **params) == ["Conesa 3340"]


def test_feed_pages_from_the_newest(server, api, headers):
    for address in ("First", "Second", "Third"):
        create_property(api, address=address, publishWeb=True)

    cursor = get_feed(server, headers, limit=2).json()["nextCursor"]

    assert list_addresses(server, headers, cursor=cursor) == ["First"]


def test_etag_holds_until_the_page_changes(server, api, headers):
    record = create_property(api, publishWeb=True)
    conditional_headers = {**headers, "If-None-Match": get_feed(server, headers).headers["etag"]}
    assert get_feed(server, conditional_headers).status_code == 304

    api.update(f"/properties/{record['id']}", {"price": 170_000})

    assert get_feed(server, conditional_headers).status_code == 200


REMOVALS = {
    "unpublished": lambda api, record: api.update(
        f"/properties/{record['id']}", {"publishWeb": False}
    ),
    "reserved": lambda api, record: set_statuses(api, record, "reserved"),
    "sold": lambda api, record: set_statuses(api, record, "reserved", "sold"),
    "withdrawn": lambda api, record: set_statuses(api, record, "withdrawn"),
}


@pytest.mark.parametrize("removal", REMOVALS)
def test_property_leaves_the_feed_with_its_photos(server, api, headers, removal):
    record = create_property(api, publishWeb=True)
    create_photo(api, record)
    [listing] = get_feed(server, headers).json()["items"]
    photo_urls = [listing["photos"][0]["url"], listing["coverThumbnailUrl"]]
    assert [server.http.get(url).headers["content-type"] for url in photo_urls] == [
        "image/jpeg"
    ] * 2

    REMOVALS[removal](api, record)

    detail = server.http.get(f"/website/properties/{record['id']}", headers=headers)
    assert (list_addresses(server, headers), detail.status_code) == ([], 404)
    assert [server.http.get(url).status_code for url in photo_urls] == [404, 404]


def test_feed_query_count_does_not_grow_with_the_page(server, api, headers):
    def count_statements():
        create_photo(api, create_property(api, publishWeb=True))
        with server.capture_statements() as statements:
            get_feed(server, headers)
        return len(statements)

    assert count_statements() == count_statements()


def test_cached_photo_is_revalidated_until_it_is_unpublished(server, api, headers):
    record = create_property(api, publishWeb=True)
    url = f"/website{create_photo(api, record)['url']}"
    photo_headers = server.http.get(url).headers
    condition = {"If-None-Match": photo_headers["etag"]}
    published = server.http.get(url, headers=condition)

    REMOVALS["unpublished"](api, record)

    assert photo_headers["cache-control"] == "private, no-cache"
    assert (published.status_code, published.content) == (304, b"")
    assert server.http.get(url, headers=condition).status_code == 404


def test_logo_url_is_absolute_in_the_list_and_the_detail(server, api, headers):
    logo_path = api.request("PUT", "/agency/logo", files={"file": encode_image()}).json()["logoUrl"]
    record = create_property(api, publishWeb=True)
    create_property(api, publishWeb=True)

    listings = get_feed(server, headers).json()["items"]
    listings.append(server.http.get(f"/website/properties/{record['id']}", headers=headers).json())

    assert {item["agency"]["logoUrl"] for item in listings} == {f"http://testserver{logo_path}"}
