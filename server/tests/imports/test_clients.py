import pytest

from tests.support.imports import (
    DEFAULTS,
    encode_csv,
    import_file,
    list_errors,
    list_records,
    preview_row,
)
from tests.support.records import create_client, create_property

OWNER_HEADER = ["Dirección", "Propietario", "Teléfono del propietario"]


@pytest.mark.parametrize(
    ("cells", "field", "expected"),
    [
        ({"Apellido": "Núñez"}, "name", "Ana Núñez"),
        ({"Celular": "094 231 234 / 2408 1122"}, "phones", ["094 231 234", "2408 1122"]),
        ({"Celular": "0351 - 4221234/35"}, "phones", ["0351 - 4221234/35"]),
        (
            {"Celular": '="094231234"', "Teléfono fijo": "24081122"},
            "phones",
            ["094231234", "24081122"],
        ),
        ({"E-mail": "Ana <Ana@Example.com>"}, "email", "ana@example.com"),
        ({"E-mail": "ana nunez@example.com"}, "email", None),
        ({"Tipo": "Dueña e inquilina"}, "roles", ["owner", "tenant"]),
        ({"Estado": "Contactada"}, "stage", "contacted"),
        ({"Origen": "Zonaprop"}, "leadSource", "portal"),
        ({"Nro. de documento": "30.111.222"}, "taxId", "30.111.222"),
    ],
)
def test_field_value(api, cells, field, expected):
    job = preview_row(api, {"Nombre": "Ana", "Celular": "11 5555-0100"} | cells, "clients")

    assert job["previewRows"][0][field] == expected


@pytest.mark.parametrize(
    ("row", "column", "code"),
    [
        (["", "11 5555-0100", ""], "Nombre", "required"),
        (["Ana", "", ""], "Teléfono", "contact_required"),
        (["Ana", "5,49116E+12", ""], "Teléfono", "import_invalid_phone"),
        (["Ana", "", "ana@"], "Correo", "invalid_email"),
    ],
)
def test_rejected_row(api, row, column, code):
    job = import_file(api, encode_csv(["Nombre", "Teléfono", "Correo"], row), "clients")

    assert list_errors(job) == [(2, column, code)]


def test_unreadable_email_is_kept_in_the_notes(api):
    content = encode_csv(["Nombre", "Teléfono", "Correo"], ["Ana", "11 5555-0100", "ana@gmail"])

    import_file(api, content, "clients")

    assert list_records(api, "/clients", "email", "notes") == [(None, "Correo: ana@gmail")]


def test_imported_client_is_found_by_search(api):
    import_file(api, encode_csv(["Nombre", "Teléfono"], ["Ana Núñez", "11 5555-0100"]), "clients")

    assert len(api.list_items("/clients", q="nunez")) == 1


def test_search_columns_become_an_interest_that_is_matched(api):
    create_property(api, zone="Palermo", price=185_000)
    header = ["Nombre", "Teléfono", "Busca", "Zonas", "Presupuesto"]
    row = ["Ana", "11 5555-0100", "Comprar depto", "Palermo, Núñez", "hasta USD 200 mil"]

    job = import_file(api, encode_csv(header, row), "clients")

    (interest,) = api.list_items("/interests")
    assert (interest["types"], interest["zones"]) == (["apartment"], ["Palermo", "Núñez"])
    assert (interest["maxPrice"], job["matchCount"]) == (200_000, 1)


def test_owner_of_two_properties_is_created_once(api):
    rows = [["Sucre 10", "Ana Núñez", "11 5555-0100"], ["Sucre 12", "NUÑEZ, ANA", "1155550100"]]

    import_file(api, encode_csv(OWNER_HEADER, *rows), defaults=DEFAULTS)

    assert list_records(api, "/clients", "name", "roles", "propertyCount") == [
        ("Ana Núñez", ["owner"], 2)
    ]


@pytest.mark.parametrize("phone", ["+54 9 11 5555-0100", ""])
def test_owner_is_linked_to_an_existing_client(api, phone):
    create_client(api, roles=["buyer"])

    import_file(api, encode_csv(OWNER_HEADER, ["Sucre 10", "Ana Núñez", phone]), defaults=DEFAULTS)

    assert list_records(api, "/clients", "roles", "propertyCount") == [(["buyer", "owner"], 1)]


def test_namesake_with_another_phone_is_another_owner(api):
    create_client(api)
    content = encode_csv(OWNER_HEADER, ["Sucre 10", "Ana Núñez", "11 4444-0200"])

    import_file(api, content, defaults=DEFAULTS)

    assert list_records(api, "/clients", "propertyCount") == [(0,), (1,)]


def test_client_row_completes_the_owner_that_a_property_row_created(api):
    properties = encode_csv(OWNER_HEADER, ["Sucre 10", "Ana Núñez", "11 5555-0100"])
    import_file(api, properties, defaults=DEFAULTS)
    clients = encode_csv(["Nombre", "Tel", "Mail"], ["Ana Núñez", "1155550100", "ana@example.com"])

    import_file(api, clients, "clients")

    assert list_records(api, "/clients", "phones", "email", "propertyCount") == [
        (["11 5555-0100"], "ana@example.com", 1)
    ]
