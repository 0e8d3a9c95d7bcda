"""Sheets that state a value once, in a heading or a header, instead of in each row."""

import pytest

from tests.support.imports import (
    DEFAULTS,
    build_workbook,
    encode_csv,
    encode_workbook,
    import_file,
    list_errors,
    list_warnings,
    preview_row,
)

HEADER = ["Dirección", "Barrio", "Ambientes", "Precio"]
ROW = ["Sucre 10", "Belgrano", "2", "USD 900"]


@pytest.fixture(scope="module")
def api(shared_server):
    return shared_server.create_agency()


def list_previewed(job, *fields):
    return [tuple(row[name] for name in fields) for row in job["previewRows"]]


def preview_sheet(api, name, rows, resource_type="properties"):
    workbook = build_workbook(*rows)
    workbook.active.title = name
    content = encode_workbook(workbook)
    return import_file(api, content, resource_type, dryRun=True, defaults=DEFAULTS)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("ALQUILERES", ("rent", "apartment", "available")),
        ("Casas en arriendo 2026", ("rent", "house", "available")),
        ("Vendidas", ("sale", "apartment", "sold")),
        ("Villa Crespo", ("sale", "apartment", "available")),
        ("Ventas y alquileres", ("sale", "apartment", "available")),
    ],
)
def test_sheet_name_outranks_the_defaults(api, name, expected):
    job = preview_sheet(api, name, [HEADER, ROW])

    assert list_previewed(job, "operation", "type", "status") == [expected]


def test_row_outranks_the_sheet_name(api):
    job = preview_sheet(api, "Alquileres", [[*HEADER, "Operación"], [*ROW, "Venta"]])

    assert list_previewed(job, "operation") == [("sale",)]


def test_title_gives_the_operation_with_a_warning(api):
    job = preview_sheet(api, "Hoja1", [["Gómez Negocios - Cartera en alquiler"], HEADER, ROW])

    assert list_previewed(job, "operation", "type") == [("rent", "apartment")]
    assert list_warnings(job) == [(None, "import_operation_from_heading")]


def test_letterhead_that_lists_both_operations_gives_none(api):
    job = preview_sheet(api, "Hoja1", [["Gómez | Ventas | Alquileres"], HEADER, ROW])

    assert list_previewed(job, "operation") == [("sale",)]


def test_section_heading_applies_until_another_replaces_it(api):
    rows = [HEADER]
    for number, heading in enumerate(["VENDIDAS", "EN VENTA", "EN ALQUILER", "Casas", "Varios"]):
        rows += [[heading], [f"Sucre {number}", *ROW[1:]]]

    job = preview_sheet(api, "Hoja1", rows)

    assert list_previewed(job, "operation", "type", "status") == [
        ("sale", "apartment", "sold"),
        ("sale", "apartment", "available"),
        ("rent", "apartment", "available"),
        ("rent", "house", "available"),
        ("rent", "apartment", "available"),
    ]


def test_sheet_name_gives_the_role_of_clients(api):
    rows = [["Nombre", "Teléfono"], ["Marta Díaz", 1144445555]]

    job = preview_sheet(api, "Propietarios", rows, "clients")

    assert list_previewed(job, "roles", "phones") == [(["owner"], ["1144445555"])]


def test_header_of_two_rows_is_joined(api):
    rows = [
        ["Dirección", "Barrio", "Precio", None, "Superficie", None],
        [None, None, "U$S", "$", "Cubierta", "Total"],
        ["Sucre 10", "Belgrano", None, 450_000, 40, 45],
    ]

    job = preview_sheet(api, "Hoja1", rows)

    assert list_previewed(job, "price", "currency", "coveredM2", "totalM2") == [
        (450_000, "ARS", 40, 45)
    ]


def test_row_counter_is_not_the_street_number(api):
    rows = [["N°", "Calle", "N°", "Precio"], [7, "Yerbal", 880, "USD 900"]]

    assert list_previewed(preview_sheet(api, "Hoja1", rows), "address") == [("Yerbal 880",)]


@pytest.mark.parametrize(
    "rows",
    [
        (["Venta", "Moneda", "Alquiler", "Moneda"], ["", "USD", "650.000", "ARS"]),
        (["Moneda", "Venta", "Moneda", "Alquiler"], ["USD", "", "ARS", "650.000"]),
    ],
)
def test_each_currency_column_belongs_to_the_amount_beside_it(api, rows):
    content = encode_csv(["Dirección", *rows[0]], ["Sucre 10", *rows[1]])

    job = import_file(api, content, dryRun=True, defaults=DEFAULTS)

    assert list_previewed(job, "operation", "price", "currency") == [("rent", 650_000, "ARS")]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Precio (miles de USD)": "85,5"}, {"price": 85_500, "currency": "USD"}),
        ({"Precio (millones Gs.)": "950 millones"}, {"price": 950_000_000, "currency": "PYG"}),
        ({"Valor MM$": "120"}, {"price": 120_000_000, "currency": "ARS"}),
        ({"Valor $": "163.323.590", "Valor UF": "4.250"}, {"price": 4_250, "currency": "CLF"}),
        ({"Valor UF": "2.862,42", "Valor $": "110.000.000"}, {"price": 110_000_000}),
        ({"Alquiler $": "", "Alq. U$S": "2.500"}, {"operation": "rent", "currency": "USD"}),
        ({"Venta": "", "Alquiler": "X", "Precio": "900"}, {"operation": "rent", "price": 900}),
        ({"Precio": "900", "Vendida": "Sí"}, {"status": "sold"}),
        ({"Precio": "900", "Vendida": "No"}, {"status": "available"}),
        ({"Ubicación": "Argentina | Capital Federal | Palermo"}, {"zone": "Palermo"}),
        ({"Terreno": "8,66 x 30"}, {"totalM2": 259.8}),
    ],
)
def test_header_changes_the_meaning_of_its_cells(api, cells, expected):
    (row,) = preview_row(api, {"Dirección": "Sucre 10"} | cells, defaults=DEFAULTS)["previewRows"]

    assert {name: row[name] for name in expected} == expected


def test_sale_marked_as_rented_does_not_become_a_rental_at_its_sale_price(api):
    cells = {"Título": "Casa en venta", "Precio": "UF 8.950", "Estado": "Arrendada"}

    assert list_errors(preview_row(api, cells)) == [(2, "Estado", "import_operation_conflict")]


def test_area_code_column_completes_only_local_numbers(api):
    cells = {"Nombre": "Ana", "Cód. área": "351", "Celular": "152345678", "Fijo": "011 4771-2233"}

    job = preview_row(api, cells, "clients")

    assert list_previewed(job, "phones") == [(["351 152345678", "011 4771-2233"],)]
