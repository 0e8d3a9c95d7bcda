import pytest

from tests.support.records import build_interest, create_client, create_property


@pytest.fixture
def interests(api):
    client = create_client(api)
    return [api.create("/interests", build_interest(clientId=client["id"])) for _ in range(2)]


def get_match_count(api, record):
    return api.fetch(f"/properties/{record['id']}")["matchCount"]


def test_client_is_listed_and_counted_once(api, interests):
    record = create_property(api)

    [entry] = api.list_items("/news", kind="newMatch")
    assert len(api.list_items("/matches", propertyId=record["id"])) == 1
    assert (record["matchCount"], entry["details"]["matchCount"]) == (1, 1)
    assert api.fetch("/today")["newMatchCount"] == 1


def test_another_interest_in_a_matched_property_creates_no_news(api, interests):
    create_property(api)

    api.create("/interests", build_interest(clientId=interests[0]["clientId"]))

    assert len(api.list_items("/news", kind="newMatch")) == 1


def test_client_stays_matched_while_one_interest_matches(api, interests):
    record = create_property(api)
    [match] = api.list_items("/matches")

    api.update(f"/interests/{match['interestId']}", {"active": False})

    assert (get_match_count(api, record), len(api.list_items("/matches"))) == (1, 1)


def test_count_is_zero_when_no_interest_matches(api, interests):
    record = create_property(api)

    api.update(f"/properties/{record['id']}", {"currency": "ARS"})

    assert get_match_count(api, record) == 0


def test_dismissal_applies_to_every_interest(api, interests):
    record = create_property(api)
    [match] = api.list_items("/matches")

    api.update(f"/matches/{match['id']}", {"dismissed": True})

    assert (get_match_count(api, record), api.list_items("/matches")) == (0, [])


def test_restored_match_is_counted_once(api, interests):
    record = create_property(api)
    [match] = api.list_items("/matches")
    api.update(f"/matches/{match['id']}", {"dismissed": True})

    api.update(f"/matches/{match['id']}", {"dismissed": False})

    assert (get_match_count(api, record), len(api.list_items("/matches"))) == (1, 1)
