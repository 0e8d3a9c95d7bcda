"""The ways in which people and programs save one table."""

from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import load_workbook

from tests.support.api import get_error, get_field_errors
from tests.support.imports import (
    DEFAULTS,
    build_workbook,
    encode_csv,
    encode_workbook,
    import_file,
    list_errors,
    list_records,
    list_warnings,
    upload_file,
)

HEADER = ["Dirección", "Tipo", "Operación", "Precio"]
ROWS = [
    ["Güemes 4120, 3° B", "Depto", "Venta", "U$S 185.000"],
    ["Ñandú 77", "Casa", "Alquiler", "$ 1.250,50"],
]
FILES = {
    "comma": encode_csv(HEADER, *ROWS),
    "semicolon_cp1252": encode_csv(HEADER, *ROWS, delimiter=";", encoding="cp1252"),
    "tab_utf16": encode_csv(HEADER, *ROWS, delimiter="\t", encoding="utf-16"),
    "byte_order_mark": encode_csv(HEADER, *ROWS, encoding="utf-8-sig"),
    "separator_hint": b"sep=;\r\n" + encode_csv(HEADER, *ROWS, delimiter=";"),
    "title": encode_csv(["Propiedades, venta y alquiler"], [], HEADER, *ROWS, delimiter=";"),
    "empty_rows": encode_csv(HEADER, [], ROWS[0], [""] * 4, ROWS[1], []),
    "upper_case": encode_csv([header.upper() for header in HEADER], *ROWS),
    "repeated_header": encode_csv(HEADER, ROWS[0], HEADER, ROWS[1]),
    "workbook": encode_workbook(build_workbook(["Cartera"], [], HEADER, *ROWS)),
}


@pytest.mark.parametrize("name", FILES)
def test_import_reads_the_same_records_from_every_form(api, name):
    job = import_file(api, FILES[name])

    assert job["rowErrors"] == []
    assert list_records(api, "/properties", "address", "type", "price", "currency") == [
        ("Güemes 4120, 3° B", "apartment", 185_000, "USD"),
        ("Ñandú 77", "house", 1250.5, "ARS"),
    ]


def test_row_error_has_the_row_number_that_a_spreadsheet_shows(api):
    content = encode_csv(
        ["Cartera"], [], HEADER, ["Dos\nlíneas 1", *ROWS[0][1:]], [], ["A", "Casa", "Venta", "x"]
    )

    assert list_errors(import_file(api, content)) == [(6, "Precio", "import_invalid_amount")]


@pytest.mark.parametrize(
    ("line", "code"),
    [
        ("Sucre 10,Casa,Venta,1250,50", "import_too_many_cells"),
        ('"Sucre 10,Casa,Venta,1000', "import_unbalanced_quotes"),
        ("TOTAL,,,370000", "import_not_a_record"),
        ("ALQUILERES,,,", "import_not_a_record"),
    ],
)
def test_malformed_line_is_rejected_without_affecting_others(api, line, code):
    content = encode_csv(HEADER) + f"{line}\r\n".encode() + encode_csv(*ROWS)

    job = import_file(api, content, defaults=DEFAULTS)

    assert (job["importedCount"], list_errors(job)) == (2, [(2, None, code)])


def test_file_without_a_header_keeps_its_first_row(api):
    mapping = {"address": "(A)", "price": "(D)"}

    job = import_file(api, encode_csv(*ROWS), columnMapping=mapping, defaults=DEFAULTS)

    assert job["importedCount"] == 2


def test_workbook_number_is_not_read_as_thousands(api):
    workbook = build_workbook(["Dirección", "Precio UF"], ["Prat 1", 3.125])

    import_file(api, encode_workbook(workbook), defaults=DEFAULTS)

    assert list_records(api, "/properties", "price", "currency") == [(3.125, "CLF")]


@pytest.mark.parametrize(
    ("number_format", "currency"),
    [
        ('"U$S" #,##0', "USD"),
        ("[$USD-409]\\ #,##0", "USD"),
        ('_-"$"\\ * #,##0_-', "ARS"),
        ("#,##0", "PYG"),
    ],
)
def test_workbook_number_format_gives_the_currency(api, number_format, currency):
    workbook = build_workbook(["Dirección", "Precio"], ["Prat 1", 90_000])
    workbook.active["B2"].number_format = number_format

    import_file(api, encode_workbook(workbook), defaults={**DEFAULTS, "currency": "PYG"})

    assert list_records(api, "/properties", "price", "currency") == [(90_000, currency)]


def test_workbook_date_cell_sets_the_creation_date(api):
    workbook = build_workbook([*HEADER, "Fecha de alta"], [*ROWS[0], date(2021, 3, 4)])

    import_file(api, encode_workbook(workbook))

    assert list_records(api, "/properties", "createdAt") == [("2021-03-04T15:00:00Z",)]


def test_workbook_import_names_its_other_sheets_and_reads_the_chosen_one(api):
    workbook = build_workbook(HEADER, ROWS[0])
    rental_sheet = workbook.create_sheet("Alquileres")
    rental_sheet.append(HEADER)
    rental_sheet.append(ROWS[1])

    job = import_file(api, encode_workbook(workbook), sheetName="Alquileres")

    assert job["sheetNames"] == ["Sheet", "Alquileres"]
    assert list_records(api, "/properties", "address") == [("Ñandú 77",)]


@pytest.mark.parametrize("language", ["es", "en"])
@pytest.mark.parametrize("resource_type", ["properties", "clients"])
def test_every_template_column_is_mapped(api, resource_type, language):
    response = api.get("/imports/template", resourceType=resource_type, language=language)
    workbook = load_workbook(BytesIO(response.content))
    headers = [cell.value for cell in workbook.active[1]]
    workbook.active.append(["Ana"])

    job = import_file(api, encode_workbook(workbook), resource_type, dryRun=True)

    assert sorted(job["columnMapping"].values()) == sorted(headers)


def test_short_row_is_imported_with_a_warning(api):
    job = import_file(api, encode_csv(HEADER, *ROWS, ["Sucre 10", "Casa", "Venta"]))

    assert list_warnings(job) == [(None, "import_too_few_cells")]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "import_empty_file"),
        (encode_csv(HEADER), "import_empty_file"),
        (b"\xd0\xcf\x11\xe0 an old workbook", "import_unreadable_file"),
        (b"<html><table></table></html>", "import_unreadable_file"),
        (b"\x89PNG\r\n\x1a\n\x00\x00\x00\x81", "import_unreadable_file"),
        (FILES["workbook"][:500], "import_unreadable_file"),
    ],
    ids=["empty", "header_only", "xls", "html", "image", "truncated_workbook"],
)
def test_upload_refuses_a_file_without_a_table(api, content, code):
    assert get_field_errors(upload_file(api, content)) == {"file": code}


def test_upload_refuses_more_than_20000_rows(api):
    response = upload_file(api, encode_csv(HEADER, *[ROWS[1]] * 20_001))

    assert get_error(response) == (413, "import_too_many_rows")


def test_upload_refuses_more_than_10_megabytes(api):
    response = upload_file(api, b"x" * (10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "request_too_large")


def test_upload_refuses_a_workbook_that_unpacks_past_the_limit(api):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(81 * 1024 * 1024))

    assert get_error(upload_file(api, output.getvalue())) == (413, "import_workbook_too_large")
