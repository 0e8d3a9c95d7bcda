"""Feeds the parsers seeded mixtures of their own vocabulary and awkward characters."""

from contextlib import suppress
from random import Random

import pytest

from ochava.core.amounts import parse_amount
from ochava.core.money import Currency
from tests.support.imports import (
    DEFAULTS,
    build_workbook,
    encode_csv,
    encode_workbook,
    import_file,
    upload_file,
)
from tests.support.records import create_property

FRAGMENTS = (
    *("0", "1", "2", "55", "1.250", ",50", "850.000.000", "9" * 25, "1e9", "-34.6", "31/02/2024"),
    *(
        "U$S",
        "$",
        "UF",
        "Gs.",
        "mil",
        "palos",
        "k",
        "m²",
        "ha",
        "x",
        "amb",
        "2D2B",
        "hasta",
        "entre",
    ),
    *("y", "Av.", "esq.", "piso", "N°", "km", "Palermo", "Honduras", "venta", "alquiler", "depto"),
    *(
        '"',
        "'",
        "*",
        "(",
        ")",
        "-",
        "/",
        ",",
        ".",
        ";",
        "@",
        "%",
        "=",
        "²",
        "٣",
        "½",
        "😀",
        "\n",
        "\xa0",
    ),
)
HEADERS_BY_RESOURCE_TYPE = {
    "properties": (
        *(
            "Dirección",
            "Barrio",
            "Tipo",
            "Operación",
            "Precio",
            "Moneda",
            "Ambientes",
            "m² cubiertos",
        ),
        *(
            "Expensas",
            "Latitud",
            "Longitud",
            "Fecha de alta",
            "Propietario",
            "Teléfono propietario",
        ),
    ),
    "clients": (
        "Nombre",
        "Teléfono",
        "Email",
        "Busca",
        "Presupuesto",
        "Zona",
        "Ambientes",
        "Fecha",
    ),
}
ROW_COUNT = 300


def generate_text(random):
    return random.choice(("", " ")).join(random.choices(FRAGMENTS, k=random.randint(1, 6)))


def test_amount_parser_returns_a_finite_number_or_raises_value_error():
    random, results = Random(1), []

    for _ in range(20_000):
        with suppress(ValueError):
            results.append(parse_amount(generate_text(random), Currency.ARS))

    assert {result.amount.is_finite() for result in results if result} == {True}


@pytest.mark.parametrize(
    ("path", "expected_statuses"), [("/search", {200}), ("/geocode", {200, 404, 422})]
)
def test_text_route_answers_any_text(api, path, expected_statuses):
    create_property(api, zone="Palermo", lat=-34.58, lng=-58.43)
    random = Random(1)

    statuses = {api.get(path, q=generate_text(random)).status_code for _ in range(200)}

    assert statuses <= expected_statuses


@pytest.mark.parametrize("resource_type", HEADERS_BY_RESOURCE_TYPE)
def test_import_accounts_for_every_row_of_arbitrary_cells(api, resource_type):
    headers, random = HEADERS_BY_RESOURCE_TYPE[resource_type], Random(1)
    rows = [
        [
            f"Ana {index}",
            "11 5555-0100",
            *(generate_text(random) if random.random() < 0.2 else "" for _ in headers[2:]),
        ]
        for index in range(ROW_COUNT)
    ]

    job = import_file(api, encode_csv(headers, *rows), resource_type, defaults=DEFAULTS)

    rejected_count = len({error["row"] for error in job["rowErrors"]})
    assert job["importedCount"] + job["skippedCount"] + rejected_count == ROW_COUNT


def test_import_refuses_or_reads_a_corrupted_workbook(api):
    content, random = (
        encode_workbook(build_workbook(["Dirección", "Precio"], ["Soler 1", 5])),
        Random(1),
    )
    statuses = set()

    for _ in range(40):
        corrupted = bytearray(content)
        corrupted[random.randrange(len(content))] = random.randrange(256)
        statuses.add(upload_file(api, bytes(corrupted), dryRun=True).status_code)

    assert statuses <= {202, 413, 422}
