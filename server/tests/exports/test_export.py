import re
from io import BytesIO

import pytest
from openpyxl import load_workbook

from ochava.core.models import Base
from ochava.exports.tables import EXCLUDED_TABLES, list_exported_columns, list_exported_tables
from tests.support.imports import import_file, list_records
from tests.support.records import create_client, create_property, set_statuses
from tests.tenancy.routes import CASE_MODULES

PROPERTY_FIELDS = (
    *("address", "unitNumber", "zone", "type", "operation", "status", "price", "currency"),
    *("buildingFee", "buildingFeeCurrency", "rooms", "bedroomCount", "coveredM2", "totalM2"),
    *("lat", "lng", "locationPrecision", "description"),
)
CLIENT_FIELDS = ("name", "phones", "email", "roles", "stage", "notes", "leadSource", "taxId")


def export_workbook(api):
    return load_workbook(BytesIO(api.get("/export").content))


def read_all_text(workbook):
    return " ".join(str(value) for sheet in workbook for row in sheet.values for value in row)


def test_every_table_is_exported_or_deliberately_excluded():
    """A table that names no agency must be added to EXCLUDED_TABLES."""
    exported_names = {table.name for table in list_exported_tables()}

    assert set(Base.metadata.tables) - exported_names == EXCLUDED_TABLES


def test_no_exported_column_is_named_like_a_secret():
    names = [c.name for table in list_exported_tables() for c in list_exported_columns(table)]

    assert [name for name in names if re.search("hash|token|secret|password|key$", name)] == []


def test_export_holds_no_other_agency_and_no_password_hash(server, api):
    for tenant, marker in [
        (server.create_agency(name="Foreignmarker"), "Foreignmarker"),
        (api, "Ownmarker"),
    ]:
        for module in CASE_MODULES:
            module.create_records(tenant, marker)

    text = read_all_text(export_workbook(api))

    assert [word in text for word in ("Ownmarker", "Foreignmarker", "$2b$")] == [True, False, False]


@pytest.mark.parametrize("name", ["=1+1", "#N/A", "+54", "007"])
def test_text_stays_text(api, name):
    create_client(api, name=name)

    cell = export_workbook(api)["Clientes"]["C2"]

    assert (cell.value, cell.data_type) == (name, "s")


def test_control_character_does_not_break_the_export(api):
    create_client(api, name="Ana\x0b Núñez")

    assert export_workbook(api)["Clientes"]["C2"].value == "Ana Núñez"


@pytest.mark.parametrize("language", ["es", "en"])
@pytest.mark.parametrize("order", [("properties", "clients"), ("clients", "properties")])
def test_property_and_client_sheets_import_into_a_new_agency(server, api, language, order):
    owner = create_client(
        api, phones=["094 231 234", "4555-1234/35"], taxId="007", stage="visiting"
    )
    create_client(api, name="=Luis", phones=[], email="luis@example.com", leadSource="walkIn")
    create_property(
        api,
        ownerClientId=owner["id"],
        unitNumber="3 B",
        zone="Ñuñoa",
        price=3.125,
        currency="CLF",
        buildingFee=75_000,
        coveredM2=65.125,
        rooms=2,
        lat=-34.603,
        lng=-58.381,
        locationPrecision="locality",
        description="Luminoso.\nCon balcón.",
    )
    create_property(
        api, address="Ruta 2", type="land", price=None, currency=None, status="appraisal"
    )
    set_statuses(
        api, create_property(api, price=12_500_000_000, currency="PYG"), "reserved", "sold"
    )
    content = api.get("/export", language=language).content
    new_api = server.create_agency()

    for resource_type in order:
        import_file(new_api, content, resource_type)

    for path, fields in [
        ("/properties", PROPERTY_FIELDS),
        ("/clients", (*CLIENT_FIELDS, "propertyCount")),
    ]:
        assert list_records(new_api, path, *fields) == list_records(api, path, *fields)
