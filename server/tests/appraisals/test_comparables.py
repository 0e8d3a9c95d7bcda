import pytest

from tests.support.records import create_property
from tests.support.sales import create_deal, set_stage

SIMILAR = {"zone": "Palermo", "lat": -34.58, "lng": -58.43, "coveredM2": 60}


def create_similar(api, **fields):
    return create_property(api, **{**SIMILAR, **fields})


def list_comparables(api, subject, **params):
    return api.list_items(f"/properties/{subject['id']}/comparables", currency="USD", **params)


def test_suggestions_are_ordered_by_distance(api):
    subject = create_similar(api)
    create_similar(api, address="Near", lat=-34.581)
    create_similar(api, address="Farther", lat=-34.59, zone="Almagro")
    create_similar(api, address="Same zone", lat=None, lng=None)

    addresses = [item["address"] for item in list_comparables(api, subject)]

    assert addresses == ["Near", "Farther", "Same zone"]


@pytest.mark.parametrize(
    "difference",
    [
        {"type": "house"},
        {"operation": "rent"},
        {"currency": "ARS"},
        {"coveredM2": None},
        {"coveredM2": 121},
        {"lat": -34.7, "zone": "Lanús"},
        {"status": "appraisal", "price": None},
    ],
)
def test_suggestions_exclude_dissimilar_property(api, difference):
    subject = create_similar(api)
    create_similar(api, **difference)

    assert list_comparables(api, subject) == []


def test_sold_property_has_its_closing_price(api):
    subject = create_similar(api)
    set_stage(api, create_deal(api, create_similar(api, price=130_000)), "closed")

    [item] = list_comparables(api, subject)

    assert (item["price"], item["isClosingPrice"]) == (115_000, True)


def test_search_finds_dissimilar_property(api):
    subject = create_property(api)
    create_property(api, address="Núñez 2200", type="land", totalM2=300)

    [item] = list_comparables(api, subject, q="nunez")

    assert (item["address"], item["m2"], item["distanceKm"]) == ("Núñez 2200", 300, None)
