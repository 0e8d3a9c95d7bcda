import pytest

from tests.support.api import get_field_errors
from tests.support.records import create_property

CENTER = {"lat": -34.58, "lng": -58.43}


def search_addresses(api, q="", **params):
    return [item["address"] for item in api.list_items("/search", q=q, **params)]


def test_search_returns_the_parsed_filters(api):
    assert api.fetch("/search", q="depto 2 amb palermo hasta 650 mil")["filters"] == {
        "operation": None,
        "types": ["apartment"],
        "minRooms": 2,
        "minBedrooms": None,
        "minPrice": None,
        "maxPrice": 650_000,
        "currency": None,
        "minCoveredM2": None,
        "residualQuery": "palermo",
    }


def test_search_applies_the_parsed_filters(api):
    create_property(api, address="Match", zone="Palermo", rooms=2)
    create_property(api, address="Small", zone="Palermo", rooms=1)
    create_property(api, address="Expensive", zone="Palermo", rooms=2, price=190_001)
    create_property(api, address="House", zone="Palermo", rooms=2, type="house")
    create_property(api, address="Elsewhere", zone="Boedo", rooms=2)

    assert search_addresses(api, "depto 2 amb palermo hasta 190 mil usd") == ["Match"]


def test_parameter_overrides_the_parsed_filter(api):
    create_property(api, address="House", type="house")

    assert search_addresses(api, "depto", type="house") == ["House"]


@pytest.mark.parametrize(
    ("q", "expected"),
    [
        ("alquiler hasta 900", "USD"),
        ("venta hasta 900", "ARS"),
        ("hasta 900", "USD"),
        ("hasta 90 millones", "ARS"),
    ],
)
def test_amount_without_currency_uses_the_usual_one(api, q, expected):
    create_property(api, operation="rent", price=800, currency="USD")
    create_property(api, operation="sale", price=95_000_000, currency="ARS")

    assert api.fetch("/search", q=q)["appliedFilters"]["currency"] == expected


@pytest.mark.parametrize(("q", "expected"), [("hasta 4000", "CLF"), ("hasta 60 millones", "CLP")])
def test_agency_without_listings_uses_a_plausible_default_currency(server, q, expected):
    api = server.create_agency("CL", "CLP")

    assert api.fetch("/search", q=f"venta {q}")["appliedFilters"]["currency"] == expected


@pytest.mark.parametrize("path", ["/search", "/properties"])
@pytest.mark.parametrize("q", ["NUÑEZ", "nunez", "cone", "av. conesa 33", "parrilla", "nuniez"])
def test_text_matches_by_prefix_without_case_or_accents(api, path, q):
    create_property(api, address="Conesa 3340", zone="Núñez", description="Con parrilla.")
    create_property(api, address="Yerbal 780", zone="Caballito")

    assert [item["address"] for item in api.list_items(path, q=q)] == ["Conesa 3340"]


def test_zone_ranks_above_a_mention(api):
    create_property(api, address="In the zone", zone="Palermo")
    create_property(api, address="Mention", zone="Almagro", description="Cerca de Palermo")

    assert search_addresses(api, "palermo") == ["In the zone", "Mention"]


def test_reference_number_ranks_first(api):
    create_property(api, address="Yerbal 780")
    create_property(api, address="Thames 1720")

    assert search_addresses(api, "ref 1") == ["Yerbal 780", "Thames 1720"]


def test_two_zones_are_alternatives(api):
    for zone in ("Palermo", "Villa Crespo", "Boedo"):
        create_property(api, address=f"In {zone}", zone=zone)

    assert search_addresses(api, "palermo o villa crespo") == ["In Villa Crespo", "In Palermo"]


def test_chat_words_do_not_narrow_the_results(api):
    create_property(api, address="Yerbal 780", zone="Boedo", rooms=2)
    create_property(api, address="Quito 4000", zone="Boedo", rooms=2)

    assert api.fetch("/search", q="hola, algo x boedo q tenga 2 amb")["totalCount"] == 2


def test_abbreviated_zone_is_expanded(api):
    create_property(api, address="Match", zone="Ciudad del Este")

    assert search_addresses(api, "depto cde") == ["Match"]


def test_word_that_no_property_has_is_ignored_and_reported(api):
    create_property(api, zone="Palermo")

    page = api.fetch("/search", q="palermo con pileta")

    assert (page["totalCount"], page["appliedFilters"]["ignoredText"]) == (1, ["pileta"])


@pytest.mark.parametrize("path", ["/search", "/properties"])
@pytest.mark.parametrize("q", ['"', "x AND", "NEAR(a b)", "zone:*", "a\0b", "^(", "-", "²", "ʼ"])
def test_text_is_never_fts_syntax(api, path, q):
    create_property(api, zone='Barrio "El Ombú"')

    assert api.get(path, q=q).status_code == 200


def test_index_follows_an_edit(api):
    record = create_property(api, address="Yerbal 780")
    api.update(f"/properties/{record['id']}", {"address": "Thames 1720"})

    assert (search_addresses(api, "yerbal"), search_addresses(api, "tham")) == ([], ["Thames 1720"])


def test_text_search_omits_another_agency(server, api):
    create_property(server.create_agency(), address="Yerbal 780")

    assert search_addresses(api, "yerbal") == []


@pytest.mark.parametrize("limit", [1, 2, 3, 4])
def test_pages_cross_ranks_without_gaps(api, limit):
    for index in range(4):
        fields = {"description": "Boedo"} if index % 2 else {"zone": "Boedo"}
        create_property(api, address=f"P{index}", **fields)

    pages = [api.fetch("/search", q="boedo", limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(api.fetch("/search", q="boedo", limit=limit, cursor=cursor))

    assert [item["address"] for page in pages for item in page["items"]] == ["P2", "P0", "P3", "P1"]
    assert pages[0]["totalCount"] == 4


def test_radius_keeps_precise_locations_nearest_first(api):
    create_property(api, address="Near", lat=-34.581, lng=-58.43)
    create_property(api, address="Edge", lat=-34.58, lng=-58.4405)
    create_property(api, address="Outside", lat=-34.587, lng=-58.438)
    create_property(api, address="Approximate", locationPrecision="locality", **CENTER)
    create_property(api, address="Unlocated")

    assert search_addresses(api, radiusKm=1, order="distance", **CENTER) == ["Near", "Edge"]


def test_price_order_continues_on_the_next_page(api):
    for price in (200, 100, 300):
        create_property(api, address=f"USD {price}", price=price)

    cursor = api.fetch("/search", order="lowestPrice", limit=1)["nextCursor"]

    assert search_addresses(api, order="lowestPrice", cursor=cursor) == ["USD 200", "USD 300"]


def test_center_without_radius_is_rejected(api):
    assert get_field_errors(api.get("/search", **CENTER)) == {"radiusKm": "required"}


def test_land_is_measured_by_total_area(api):
    create_property(api, address="Plot", type="land", totalM2=600)

    assert search_addresses(api, "terreno 500 m2") == ["Plot"]


@pytest.mark.parametrize(("q", "expected"), [("depto yerbal", []), ("yerbal", ["Yerbal 780"])])
def test_prefer_available_applies_unless_the_search_is_text_alone(api, q, expected):
    create_property(api, address="Yerbal 780", status="appraisal")

    assert search_addresses(api, q, preferAvailable=True) == expected
