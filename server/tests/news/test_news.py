from tests.support.records import create_property


def test_today_of_a_new_agency_is_empty(api):
    today = api.fetch("/today")

    assert (today["hasProperties"], today["unreadNewsCount"], today["news"]) == (False, 0, [])


def test_today_uses_the_agency_time_zone(api, clock):
    clock.set("2025-03-11T02:59:00Z")

    assert api.fetch("/today")["date"] == "2025-03-10"


def test_only_news_after_the_read_marker_is_unread(api, clock):
    create_property(api)
    api.create("/news/read", {})
    clock.advance(minutes=1)
    create_property(api)

    assert [entry["unread"] for entry in api.list_items("/news")] == [True, False]
    assert api.fetch("/today")["unreadNewsCount"] == 1


def test_read_marker_is_per_member(api):
    create_property(api)

    api.add_member("agent").create("/news/read", {})

    assert api.fetch("/today")["unreadNewsCount"] == 1
