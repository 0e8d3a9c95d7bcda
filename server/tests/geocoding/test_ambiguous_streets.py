import pytest

from ochava.core.countries import Country
from ochava.geocoding.loader import load_addresses
from tests.geocoding.features import encode_feature
from tests.support.server import start_server


def encode_point(street, number, lat, lng, city="Providencia"):
    return encode_feature(street, number, lat, lng, city=city)


FEATURES = [
    encode_point("Avenida Los Arrayanes Sur", 500, -33.430, -70.610),
    encode_point("Avenida Central", 700, -33.431, -70.611),
    encode_point("Avenida Libertador Bernardo O'Higgins", 90, -33.432, -70.612),
    encode_point("Calle Primera Ronda", 40, -33.433, -70.613),
    encode_point("Calle Ana Lagos", 300, -33.420, -70.600),
    encode_point("Calle Juan Pablo Lagos", 300, -33.440, -70.620),
    encode_point("Calle El Deslinde", 800, -33.441, -70.621, city="Ñuñoa"),
    encode_point("Calle El Molino", 800, -33.460, -70.600, city="Ñuñoa"),
    encode_point("Avenida Elena Rojas Prado", 600, -33.434, -70.614),
    encode_point("Calle Los Altos del Mirador", 600, -33.435, -70.615),
    encode_point("Bajonivel Tobalaba", 600, -33.436, -70.616),
    encode_point("Calle Las Acacias", 100, -33.424, -70.605),
    encode_point("Calle Las Acacias", 300, -33.425, -70.605),
    encode_point("Avenida Limítrofe", 1100, -33.426, -70.608),
    encode_point("Avenida Limítrofe", 1700, -33.434, -70.608, city="Ñuñoa"),
    # Two stretches with the same numbers, one of them with far denser points.
    *(encode_point("Calle Larga", number, -33.420, -70.620) for number in range(143, 158, 2)),
    *(encode_point("Calle Larga", number, -33.420, -70.620) for number in (144, 146, 154, 156)),
    *(encode_point("Calle Larga", number, -33.440, -70.600) for number in (100, 200)),
]


@pytest.fixture(scope="module")
def server(tmp_path_factory, migrated_database_path):
    with start_server(tmp_path_factory.mktemp("streets"), migrated_database_path) as server:
        load_addresses(server.runtime.address_engine, Country.CL, FEATURES)
        yield server


@pytest.fixture(scope="module")
def api(server):
    return server.create_agency("CL", "CLP")


@pytest.mark.parametrize(
    ("street_address", "expected_lat"),
    [
        pytest.param("Los Arrayanes 500", -33.430, id="omitted direction"),
        pytest.param("Av. Centrales 700", -33.431, id="plural"),
        pytest.param("Av. Alameda 90", -33.432, id="everyday name"),
        pytest.param("1ra Ronda 40", -33.433, id="ordinal"),
        pytest.param("El Deslinde 800", -33.441, id="listed under the adjacent comuna"),
        pytest.param("Av. Elena 600", -33.434, id="partial name of an avenue"),
        pytest.param("Av. Tobalaba 600", -33.436, id="underpass"),
        pytest.param("Av. Cintral 700", -33.431, id="typo in the second letter"),
        pytest.param("Av. Central, piso 3 700", -33.431, id="floor before the number"),
        pytest.param("Av. Central, 2º piso 700", -33.431, id="ordinal floor before the number"),
        pytest.param("Av. Central locales 6 y 7 700", -33.431, id="units before the number"),
    ],
)
def test_street_variant_is_exact(api, street_address, expected_lat):
    answer = api.fetch("/geocode", q=f"{street_address}, Providencia")

    assert (answer["precision"], answer["lat"]) == ("exact", expected_lat)


@pytest.mark.parametrize(
    ("street_address", "expected_lat"),
    [
        pytest.param("Las Acacias 500", -33.426, id="past the last number"),
        pytest.param("Av. Limítrofe 1400", -33.430, id="avenue listed under two comunas"),
    ],
)
def test_unknown_number_is_estimated(api, street_address, expected_lat):
    answer = api.fetch("/geocode", q=f"{street_address}, Providencia")

    assert (answer["precision"], answer["lat"]) == ("street", expected_lat)


@pytest.mark.parametrize(
    "street_address",
    [
        pytest.param("Lagos 300", id="surname of two streets"),
        pytest.param("El Molino 800", id="inside another comuna"),
        pytest.param("Larga 150", id="two stretches"),
        pytest.param("Central 0700", id="leading zero"),
        pytest.param("Av. Mirador 650", id="avenue that resembles a calle"),
        pytest.param("Las Acacias 600", id="far past the last number"),
        pytest.param("Av. Central lote 5 manzana 700", id="block number"),
        pytest.param("Av. Central oficinas 699-700", id="range of units"),
    ],
)
def test_ambiguous_address_is_approximate(api, street_address):
    answer = api.fetch("/geocode", q=f"{street_address}, Providencia")

    assert answer["precision"] == "locality"
