import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.records import (
    build_interest,
    create_client,
    create_interest,
    create_property,
    set_statuses,
)

CIRCLE = {"centerLat": -34.6, "centerLng": -58.4, "radiusKm": 1}
NEAR = {"lat": -34.6, "lng": -58.4109}  # 998 m from the centre
FAR = {"lat": -34.6, "lng": -58.411}  # 1,007 m


def list_match_counts_in_news(api):
    return [entry["details"]["matchCount"] for entry in api.list_items("/news", kind="newMatch")]


@pytest.mark.parametrize("is_interest_first", [True, False])
@pytest.mark.parametrize(
    ("interest", "fields", "expected_count"),
    [
        ({}, {}, 1),
        ({"operation": "rent"}, {}, 0),
        ({"currency": "ARS"}, {}, 0),
        ({"active": False}, {}, 0),
        ({}, {"status": "appraisal"}, 0),
        ({"types": ["house", "apartment"]}, {}, 1),
        ({"types": ["house"]}, {}, 0),
        ({"minPrice": 185_000, "maxPrice": 185_000}, {}, 1),
        ({"minPrice": 185_000.01}, {}, 0),
        ({"maxPrice": 184_999.99}, {}, 0),
        ({"minRooms": 3}, {"rooms": 3}, 1),
        ({"minRooms": 3}, {"bedroomCount": 3}, 0),
        ({"minBedrooms": 2}, {"bedroomCount": 1}, 0),
        ({"minCoveredM2": 60}, {"coveredM2": 59.5}, 0),
        ({"zones": ["NUÑEZ"]}, {"zone": "Núñez"}, 1),
        ({"zones": ["Palermo"]}, {}, 0),
        (CIRCLE, NEAR, 1),
        (CIRCLE, FAR, 0),
        (CIRCLE, {}, 0),
        (CIRCLE, {**NEAR, "locationPrecision": "locality"}, 0),
        ({**CIRCLE, "zones": ["Palermo"]}, {**FAR, "zone": "Palermo"}, 1),
        ({**CIRCLE, "zones": ["Palermo"]}, {**NEAR, "zone": "Boedo"}, 1),
    ],
)
def test_match_condition(api, interest, fields, expected_count, is_interest_first):
    saves = [lambda: create_interest(api, **interest), lambda: create_property(api, **fields)]

    for save in saves if is_interest_first else reversed(saves):
        save()

    assert len(api.list_items("/matches")) == expected_count


def test_client_does_not_match_their_own_property(api):
    client = create_client(api, interests=[build_interest()])

    assert create_property(api, ownerClientId=client["id"])["matchCount"] == 0


def test_one_save_creates_one_news_entry_with_the_count(api):
    create_interest(api)
    create_interest(api)

    record = create_property(api)

    assert (record["matchCount"], list_match_counts_in_news(api)) == (2, [2])


def test_saving_again_creates_no_news(api):
    create_interest(api)

    api.update(f"/properties/{create_property(api)['id']}", {"rooms": 3})

    assert list_match_counts_in_news(api) == [1]


def test_match_is_removed_on_a_status_change(api):
    create_interest(api)

    set_statuses(api, create_property(api), "reserved")

    assert api.list_items("/matches") == []


def test_dismissed_match_stays_dismissed_when_the_pair_matches_again(api):
    create_interest(api)
    record = create_property(api)
    api.update(f"/matches/{api.list_items('/matches')[0]['id']}", {"dismissed": True})

    record = set_statuses(api, record, "reserved", "available")

    assert (record["matchCount"], api.list_items("/matches")) == (0, [])


def test_match_is_new_until_seen(api):
    create_interest(api)
    record = create_property(api)
    count_before = api.fetch("/today")["newMatchCount"]

    api.create("/matches/seen", {"propertyId": record["id"]})

    assert (count_before, api.fetch("/today")["newMatchCount"]) == (1, 0)


def test_match_created_after_the_displayed_ones_stays_new(api, clock):
    create_interest(api)
    create_property(api)
    (displayed_match,) = api.list_items("/matches")
    clock.advance(minutes=1)
    create_property(api)

    api.create("/matches/seen", {"createdUntil": displayed_match["createdAt"]})

    assert [match["seen"] for match in api.list_items("/matches")] == [False, True]


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.tuples(st.booleans(), st.integers(1, 4)), min_size=1, max_size=6))
def test_match_exists_exactly_while_the_price_is_in_range(server, edits):
    api = server.create_agency()
    interest, record = create_interest(api, maxPrice=2), create_property(api, price=2)

    for is_property_edit, amount in edits:
        if is_property_edit:
            record = api.update(f"/properties/{record['id']}", {"price": amount})
        else:
            interest = api.update(f"/interests/{interest['id']}", {"maxPrice": amount})

    assert len(api.list_items("/matches")) == int(record["price"] <= interest["maxPrice"])
