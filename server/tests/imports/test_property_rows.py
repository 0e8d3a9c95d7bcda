"""What the cells of one property row mean."""

import pytest

from tests.support.imports import (
    DEFAULTS,
    encode_csv,
    import_file,
    list_errors,
    list_records,
    list_warnings,
    preview_row,
)

ADDRESS = {"Dirección": "Sucre 10"}


@pytest.fixture(scope="module")
def api(shared_server):
    """Dry runs store no records, so these tests can share an agency."""
    return shared_server.create_agency()


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Precio": "250.000"}, (250_000, "USD")),
        ({"Precio": "$ 250.000"}, (250_000, "ARS")),
        ({"Precio": "U.F. 2.396,13"}, (2396.13, "CLF")),
        ({"Precio": "1490000000", "Moneda": "Gs."}, (1_490_000_000, "PYG")),
        ({"Precio": "28.000", "Moneda": "Pesos uruguayos"}, (28_000, "UYU")),
        ({"Precio": "$ 90.000", "Moneda": "Dólares"}, (90_000, "USD")),
        ({"Precio (UF)": "3.100"}, (3_100, "CLF")),
        ({"price_usd": "100", "price": "750000", "currency": "PYG"}, (750_000, "PYG")),
        ({"Precio USD": "", "Precio $": "450.000"}, (450_000, "ARS")),
        ({"Precio": "$ 450.000 por mes + expensas"}, (450_000, "ARS")),
        ({"Precio": "103162.33333333"}, (103_162.33, "USD")),
        ({"Precio m2": "2.000", "Precio": "Consultar"}, (None, None)),
        ({"Precio": "0"}, (None, None)),
    ],
)
def test_price_and_currency(api, cells, expected):
    (row,) = preview_row(api, ADDRESS | cells, defaults=DEFAULTS)["previewRows"]

    assert (row["price"], row["currency"]) == expected


@pytest.mark.parametrize(
    ("cells", "field", "expected"),
    [
        ({"Tipo": "Lote / Terreno"}, "type", "land"),
        ({"Tipo": "Casa de campo"}, "type", "house"),
        ({"Tipo": "Casa dúplex"}, "type", "house"),
        ({"Tipología/Producto": "Oficina"}, "type", "office"),
        ({"Precio/m2": "2.000"}, "price", None),
        ({"price_value": "900", "price_type": "UF"}, "currency", "CLF"),
        ({"features": "72 m² tot. 3 amb. 2 dorm. 1 baño"}, "bedroomCount", 2),
        ({"Tipo": "Galpones"}, "type", "commercial"),
        ({"Título": "Vendo hermosa casa con cochera"}, "type", "house"),
        ({"Título": "Vista al río con cochera"}, "type", "apartment"),
        ({"type": "Oficina en Arriendo"}, "operation", "rent"),
        ({"Tipo": "Alquiler"}, "operation", "rent"),
        ({"Título": "Local en alquiler"}, "operation", "rent"),
        ({"Título": "Ideal para alquiler, con renta"}, "operation", "sale"),
        ({"Precio venta": "", "Precio alquiler": "900"}, "operation", "rent"),
        ({"Precio": "900", "Estado": "VENDIDA"}, "status", "sold"),
        ({"Precio": "900", "Disponible": "No"}, "status", "withdrawn"),
        ({"Precio": "900", "Estado": "A estrenar"}, "status", "available"),
        ({"Precio": ""}, "status", "appraisal"),
        ({"size": "\xa055 m² totales"}, "totalM2", 55),
        ({"Superficie": "48,5 m2 útiles"}, "coveredM2", 48.5),
        ({"Superficie": "1 200,5"}, "totalM2", 1_200.5),
        ({"Superficie (ha)": "2,5"}, "totalM2", 25_000),
        ({"Sup. cubierta (m²)": "1.200"}, "coveredM2", 1_200),
        ({"Superficie descubierta": "30"}, "coveredM2", None),
        ({"rooms": "2 dormitorios, 1 baño"}, "rooms", None),
        ({"rooms": "2 dormitorios, 1 baño"}, "bedroomCount", 2),
        ({"Dormitorios": "3D2B"}, "bathroomCount", 2),
        ({"Cant. de baños": "2.0"}, "bathroomCount", 2),
        ({"Características": "Agua | Área Construida: 170 m²"}, "coveredM2", 170),
        ({"Gastos comunes": "Gastos comunes aprox. $ 75.000"}, "buildingFee", 75_000),
        ({"Precio": "$ 450.000 + $ 80.000 de expensas"}, "buildingFee", 80_000),
        ({"Piso": "3", "Departamento": "B"}, "unitNumber", "3 B"),
        ({"Departamento": "Canelones"}, "unitNumber", None),
        ({"Latitud": "-34,603", "Longitud": "-58,381"}, "lat", -34.603),
        ({"Coordenadas": "-34.603, -58.381"}, "lng", -58.381),
    ],
)
def test_field_value(api, cells, field, expected):
    (row,) = preview_row(api, ADDRESS | cells, defaults=DEFAULTS)["previewRows"]

    assert row[field] == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Calle": "Sucre", "Número": "2410"}, "Sucre 2410"),
        ({"Calle": "Calle 12", "Altura": "12"}, "Calle 12 12"),
        ({"N°": "1", "Calle": "Sucre 2410", "Precio": "900"}, "Sucre 2410"),
        ({"Calle": "", "Barrio": "Pocitos", "Ciudad": "Montevideo"}, "Pocitos, Montevideo"),
        ({"Direcion": "Sucre 2410", "Precio": "900"}, "Sucre 2410"),
    ],
)
def test_address(api, cells, expected):
    (row,) = preview_row(api, cells, defaults=DEFAULTS)["previewRows"]

    assert row["address"] == expected


@pytest.mark.parametrize(
    ("cells", "column", "code"),
    [
        ({"Precio": "1.49E+09"}, "Precio", "import_invalid_amount"),
        ({"Precio": "€ 90.000"}, "Precio", "import_invalid_amount"),
        ({"Precio": "USD 80 por noche"}, "Precio", "import_invalid_amount"),
        ({"Precio": "USD 90.000 a 120.000"}, "Precio", "import_invalid_amount"),
        ({"Precio": "-900"}, "Precio", "must_be_positive"),
        ({"Precio": "900,5", "Moneda": "CLP"}, "Precio", "too_many_decimals"),
        ({"Precio": "900", "Moneda": "BRL"}, "Moneda", "import_unknown_currency"),
        ({"Precio": "USD 900", "Moneda": "ARS"}, "Precio", "import_currency_conflict"),
        ({"Tipo de propiedad": "Castillo"}, "Tipo de propiedad", "import_unknown_type"),
        ({"Operación": "Permuta"}, "Operación", "import_unknown_operation"),
        ({"Operación": "Venta y alquiler"}, "Operación", "import_two_operations"),
        ({"Operación": "Venta", "Alquiler": "900"}, "Alquiler", "import_operation_conflict"),
        ({"Superficie": "-40"}, "Superficie", "must_not_be_negative"),
        ({"Dirección": "", "Precio": "900"}, "Dirección", "import_address_required"),
    ],
)
def test_rejected_row(api, cells, column, code):
    job = preview_row(api, ADDRESS | cells, defaults=DEFAULTS)

    assert list_errors(job) == [(2, column, code)]


@pytest.mark.parametrize(
    ("cells", "column", "code"),
    [
        ({"lat": "-31631442", "lon": "-60700858"}, "lat", "import_invalid_coordinates"),
        ({"lat": "-58.38", "lon": "-34.60"}, "lat", "import_invalid_coordinates"),
        ({"Superficie": "45 a 60 m²"}, "Superficie", "import_value_ignored"),
        ({"Fecha de alta": "hace 9 meses"}, "Fecha de alta", "import_value_ignored"),
        ({"Precio": "Desde UF 3.100"}, "Precio", "import_starting_price"),
        ({"Propietario": "Ana Núñez"}, "Propietario", "import_owner_without_contact"),
    ],
)
def test_row_is_accepted_with_a_warning(api, cells, column, code):
    job = preview_row(api, ADDRESS | cells, defaults=DEFAULTS)

    assert (job["validCount"], list_warnings(job)) == (1, [(column, code)])


def test_price_without_any_currency_takes_the_agency_default_with_a_warning(api):
    job = preview_row(api, ADDRESS | {"Tipo": "Casa en venta", "Precio": "250.000"})

    assert job["previewRows"][0]["currency"] == "USD"
    assert list_warnings(job) == [("Precio", "import_currency_assumed")]


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["02/01/2020"], "2020-01-02"),
        (["43832"], "2020-01-02"),
        (["2-1-20"], "2020-01-02"),
        (["2 de enero de 2020"], "2020-01-02"),
        (["2020-01-02 10:30:00"], "2020-01-02"),
        (["02/01/2020", "02/25/2020"], "2020-02-01"),
    ],
)
def test_dates_are_day_first_unless_the_column_proves_otherwise(server, texts, expected):
    api = server.create_agency()
    content = encode_csv(["Dirección", "Fecha"], *(["Sucre 10", text] for text in texts))

    import_file(api, content, defaults=DEFAULTS)

    assert list_records(api, "/properties", "createdAt")[0] == (f"{expected}T15:00:00Z",)
