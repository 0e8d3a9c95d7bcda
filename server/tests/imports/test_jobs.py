import pytest
from sqlalchemy import update

from ochava.imports import runner
from ochava.imports.jobs import fail_interrupted_imports
from ochava.imports.models import ImportJob
from tests.support.api import get_field_errors
from tests.support.imports import (
    DEFAULTS,
    encode_csv,
    import_file,
    list_records,
    upload_file,
)
from tests.support.records import create_interest, create_property

HEADER = ["Dirección", "Precio"]
CONTENT = encode_csv(HEADER, ["Sucre 10", "90.000"], ["Sucre 12", "95.000"])
LONG_CONTENT = encode_csv(HEADER, *([f"Sucre {number}", "90.000"] for number in range(70)))


def test_bad_price_rejects_only_its_row(api):
    content = encode_csv(HEADER, ["A 1", "250.000"], ["B 2", "abc"], ["C 3", "US$350,000"])

    job = import_file(api, content, defaults={**DEFAULTS, "currency": "ARS"})

    assert list_records(api, "/properties", "price", "currency") == [
        (250_000, "ARS"),
        (350_000, "USD"),
    ]
    assert job["rowErrors"] == [
        {
            "row": 3,
            "column": "Precio",
            "field": "price",
            "value": "abc",
            "code": "import_invalid_amount",
            "reason": "'abc' is not one amount in a known currency.",
        }
    ]


def test_upload_answers_202_with_the_running_job(api):
    response = upload_file(api, CONTENT, defaults=DEFAULTS)

    assert (response.status_code, response.json()["status"]) == (202, "running")
    assert response.json()["columnMapping"] == {"address": "Dirección", "price": "Precio"}


def test_dry_run_stores_no_records(api):
    job = import_file(api, CONTENT, dryRun=True, defaults=DEFAULTS)

    assert (job["validCount"], job["importedCount"], len(job["previewRows"])) == (2, 0, 2)
    assert [api.list_items(path) for path in ("/properties", "/news", "/imports")] == [[], [], []]


def test_imported_properties_are_numbered_and_private(api):
    create_property(api)

    import_file(api, CONTENT, defaults=DEFAULTS)

    assert list_records(api, "/properties", "referenceNumber", "publishWeb", "shared")[1:] == [
        (2, False, False),
        (3, False, False),
    ]


def test_summary_counts_appraisals_and_properties_without_location(api):
    rows = [["A 1", "", "-34.6", "-58.4"], ["B 2", "900", "-346", "-584"], ["C 3", "900", "", ""]]

    job = import_file(api, encode_csv([*HEADER, "lat", "lng"], *rows), defaults=DEFAULTS)

    assert (job["appraisalCount"], job["withoutLocationCount"]) == (1, 2)


@pytest.mark.parametrize("mapping", [{"price": "Pedido"}, {"Pedido": "price"}])
def test_column_mapping_corrects_the_automatic_one_in_either_direction(api, mapping):
    content = encode_csv([*HEADER, "Pedido"], ["Sucre 10", "1", "90.000"])

    import_file(api, content, columnMapping=mapping, defaults=DEFAULTS)

    assert list_records(api, "/properties", "address", "price") == [("Sucre 10", 90_000)]


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        (
            {"columnMapping": {"price": "Valor"}},
            {"options.columnMapping": "import_invalid_mapping"},
        ),
        ({"defaults": {"currency": "EUR"}}, {"options.defaults.currency": "invalid"}),
    ],
)
def test_upload_refuses_invalid_options(api, options, expected):
    assert get_field_errors(upload_file(api, CONTENT, **options)) == expected


def test_same_file_adds_nothing_the_second_time(api):
    import_file(api, LONG_CONTENT, defaults=DEFAULTS)

    job = import_file(api, LONG_CONTENT, defaults=DEFAULTS)

    assert (job["importedCount"], job["skippedCount"]) == (0, 70)


def test_another_agency_imports_the_same_file(server, api):
    import_file(server.create_agency(), CONTENT, defaults=DEFAULTS)

    assert import_file(api, CONTENT, defaults=DEFAULTS)["importedCount"] == 2


@pytest.mark.parametrize(("row_id", "expected"), [("A7", 1), ("", 2), ("1,92E+08", 2)])
def test_rows_with_different_cells_are_duplicates_only_by_a_valid_id(api, row_id, expected):
    content = encode_csv(["ID", *HEADER], [row_id, "Sucre 10", "900"], [row_id, "Sucre 10", "950"])

    assert import_file(api, content, defaults=DEFAULTS)["importedCount"] == expected


def test_deleted_property_can_be_imported_again(api):
    import_file(api, CONTENT, defaults=DEFAULTS)
    api.delete(f"/properties/{api.list_items('/properties')[0]['id']}")

    assert import_file(api, CONTENT, defaults=DEFAULTS)["importedCount"] == 1


def test_repeated_idempotency_key_returns_the_same_job(api):
    responses = [upload_file(api, CONTENT, headers={"Idempotency-Key": "a"}) for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


def test_import_of_several_batches_publishes_one_news_entry(api):
    create_interest(api)

    import_file(api, LONG_CONTENT, defaults=DEFAULTS)

    assert list_records(api, "/news", "kind", "details") == [
        ("newMatch", {"resourceType": "properties", "importedCount": 70, "matchCount": 70})
    ]


def test_failed_import_keeps_its_batches_and_is_completed_by_repeating_it(api, monkeypatch):
    def write_first_batch(*arguments):
        monkeypatch.setattr(runner, "write_properties", None)
        return write_properties(*arguments)

    write_properties = runner.write_properties
    monkeypatch.setattr(runner, "write_properties", write_first_batch)
    upload_file(api, LONG_CONTENT, defaults=DEFAULTS)
    monkeypatch.undo()

    import_file(api, LONG_CONTENT, defaults=DEFAULTS)

    assert list_records(api, "/imports", "status", "importedCount") == [
        ("failed", 20),
        ("completed", 50),
    ]


def test_startup_fails_the_job_that_was_running(isolated_server):
    api = isolated_server.create_agency()
    import_file(api, CONTENT, defaults=DEFAULTS)
    with isolated_server.engine.begin() as connection:
        connection.execute(update(ImportJob).values(status="running"))

    isolated_server.http.portal.call(fail_interrupted_imports, isolated_server.runtime)

    assert list_records(api, "/imports", "status", "failureCode") == [
        ("failed", "import_interrupted")
    ]


def test_imported_property_has_the_timeline_of_one_typed_by_hand(api):
    create_property(api)

    import_file(api, CONTENT, defaults=DEFAULTS)

    timelines = [
        list_records(api, f"/timeline?propertyId={record['id']}", "kind", "memberName", "details")
        for record in api.list_items("/properties")
    ]
    assert (
        timelines
        == [[("propertyCreated", "Lucía", {"previousStatus": None, "status": "available"})]] * 3
    )
