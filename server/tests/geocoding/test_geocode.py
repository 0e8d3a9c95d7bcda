import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from ochava.core.countries import Country
from ochava.geocoding.loader import load_addresses
from tests.geocoding.features import encode_feature
from tests.support.api import get_error
from tests.support.records import create_property
from tests.support.server import start_server

AVENUE = "Av. General Ramón Quiroga"
FEATURES = [
    encode_feature(AVENUE, 1000, -34.600, -58.40),
    encode_feature(AVENUE, 1200, -34.602, -58.40),
    encode_feature("Las Tipas", 50, -34.602, -58.4001, district="Boedo"),
    encode_feature("9 de Marzo", 300, -34.61, -58.41),
    encode_feature("Los Ceibos", 100, -34.62, -58.42),
    encode_feature("Los Ceibos", 100, -32.95, -60.65, city="Rosario"),
]
FRAGMENTS = "av calle 9 de marzo 1100 , y esq piso entre n° c/ ( ) s/n quiroga caba ' 0 ² ٣"


@pytest.fixture(scope="module")
def server(tmp_path_factory, migrated_database_path):
    with start_server(tmp_path_factory.mktemp("geocoding"), migrated_database_path) as server:
        load_addresses(server.runtime.address_engine, Country.AR, FEATURES)
        yield server


def geocode(api, q):
    answer = api.fetch("/geocode", q=q)
    return answer["precision"], answer["lat"], answer["lng"]


def test_known_number_is_exact(api):
    assert api.fetch("/geocode", q="Las Tipas 50") == {
        "lat": -34.602,
        "lng": -58.4001,
        "precision": "exact",
        "label": "Las Tipas 50, Buenos Aires",
        "zone": "Boedo",
        "alternatives": [],
    }


@pytest.mark.parametrize(
    "q",
    [
        "Av. General Ramón Quiroga 1100",
        "avda gral r. quiroga 1100",
        "QUIROGA 1.100, CABA",
        "Quiroga al 1100, Palermo, Buenos Aires, Argentina",
        "Ramon Kiroga N° 1100 piso 4 depto 302",
        "Ramon Quirgoa 1100 4° B",
        "Quiroga 1100 Capital Federal",
    ],
)
def test_number_is_interpolated_however_the_street_is_written(api, q):
    assert geocode(api, q) == ("street", -34.601, -58.4)


def test_number_in_the_street_name_is_not_the_house_number(api):
    assert geocode(api, "Nueve de Marzo 300") == ("exact", -34.61, -58.41)


@pytest.mark.parametrize("q", ["Quiroga y Las Tipas", "Quiroga esq. Las Tipas, Buenos Aires"])
def test_corner_is_where_the_streets_meet(api, q):
    assert geocode(api, q) == ("street", -34.602, -58.4)


def test_number_beyond_the_street_is_approximate(api):
    assert geocode(api, "Quiroga 9000") == ("locality", -34.602, -58.4)


def test_street_in_two_cities_is_approximate_with_both_as_alternatives(api):
    answer = api.fetch("/geocode", q="Los Ceibos 100")

    assert answer["precision"] == "locality"
    assert [item["label"] for item in answer["alternatives"]] == [
        "Los Ceibos 100, Buenos Aires",
        "Los Ceibos 100, Rosario",
    ]


def test_named_city_chooses_between_streets(api):
    assert geocode(api, "Los Ceibos 100, Rosario") == ("exact", -32.95, -60.65)


def test_stock_chooses_between_streets(api):
    create_property(api, lat=-32.94, lng=-60.66)

    assert geocode(api, "Los Ceibos 100") == ("exact", -32.95, -60.65)


def test_street_of_another_city_gives_the_named_locality(api):
    answer = api.fetch("/geocode", q="Quiroga 1100, Tandil")

    assert (answer["precision"], answer["label"]) == ("locality", "Tandil, Buenos Aires")


def test_own_pin_precedes_address_points(api):
    create_property(api, address="Las Tipas 50", lat=-34.6025, lng=-58.4005)

    assert geocode(api, "las tipas 50") == ("exact", -34.6025, -58.4005)


def test_unconfirmed_pin_is_not_a_source(api):
    create_property(api, address="Ombú 20", lat=-34.6, lng=-58.4, locationPrecision="locality")

    assert get_error(api.get("/geocode", q="Ombú 20")) == (404, "address_not_found")


def test_another_agency_pins_are_not_a_source(server, api):
    create_property(server.create_agency(), address="Ombú 20", zone="Zq", lat=-34.6, lng=-58.4)

    assert [api.get("/geocode", q=q).status_code for q in ("Ombú 20", "Zq")] == [404, 404]


def test_own_pins_are_interpolated(api):
    create_property(api, address="Ombú 100", lat=-34.700, lng=-58.4)
    create_property(api, address="Ombú 300", lat=-34.702, lng=-58.4)

    assert geocode(api, "Ombu 200") == ("street", -34.701, -58.4)


def test_zone_position_is_the_median_of_its_pins(api):
    for lat in (-34.60, -34.61, -31.0):
        create_property(api, zone="Las Cañitas", lat=lat, lng=-58.43)

    assert geocode(api, "las canitas") == ("locality", -34.6, -58.43)


def test_zone_comes_from_the_nearest_pin(api):
    create_property(api, zone="Almagro", lat=-34.6005, lng=-58.401)

    assert api.fetch("/geocode", q="Quiroga 1000")["zone"] == "Almagro"


def test_homonyms_rank_by_population_without_stock(api):
    assert api.fetch("/geocode", q="Mercedes")["label"] == "Mercedes, Buenos Aires"


def test_homonyms_rank_by_distance_to_the_stock(api):
    create_property(api, lat=-27.47, lng=-58.83)

    assert api.fetch("/geocode", q="Mercedes")["label"] == "Mercedes, Corrientes"


@pytest.mark.parametrize("q", ["Las Tipas 50", "Tandil"])
def test_answer_stays_within_the_agency_country(server, q):
    assert server.create_agency("PY", "PYG").get("/geocode", q=q).status_code == 404


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.one_of(
        st.text(min_size=1, max_size=80),
        st.lists(st.sampled_from(FRAGMENTS.split()), min_size=1, max_size=8).map(" ".join),
    )
)
def test_any_text_gets_an_answer_or_404(api, q):
    assert api.get("/geocode", q=q).status_code in (200, 404)
