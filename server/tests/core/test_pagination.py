import pytest

from tests.support.api import get_field_errors
from tests.support.records import create_interest, create_photo, create_property


def collect_pages(api, path):
    pages = [api.fetch(path, limit=2)]
    while pages[-1]["nextCursor"]:
        pages.append(api.fetch(path, limit=2, cursor=pages[-1]["nextCursor"]))
    return pages


def test_pages_hold_each_record_once_newest_first(api):
    for _ in range(5):
        create_property(api)

    pages = collect_pages(api, "/properties")

    assert [[item["referenceNumber"] for item in page["items"]] for page in pages] == [
        [5, 4],
        [3, 2],
        [1],
    ]
    assert [page["totalCount"] for page in pages] == [5, None, None]


def test_records_with_one_timestamp_are_not_skipped(api):
    for _ in range(5):
        create_property(api)

    assert len({item["id"] for page in collect_pages(api, "/news") for item in page["items"]}) == 5


@pytest.mark.parametrize("cursor", ["%%%", "WyJ4Il0=", "Wzk5OTk5OTk5OTk5OTk5OTk5OTk5OTld"])
def test_malformed_cursor_is_refused(api, cursor):
    assert get_field_errors(api.get("/properties", cursor=cursor)) == {"cursor": "invalid"}


@pytest.mark.parametrize("path", ["/properties", "/clients", "/interests", "/matches", "/news"])
def test_list_query_count_does_not_grow_with_the_page(isolated_server, path):
    api = isolated_server.create_agency()
    for _ in range(6):
        create_interest(api)
        create_photo(api, create_property(api))

    def count_queries(limit):
        with isolated_server.capture_statements() as statements:
            api.fetch(path, limit=limit)
        return len(statements)

    assert count_queries(limit=5) == count_queries(limit=1)
