import json
from pathlib import Path

import pytest

from tests.support.api import get_field_errors
from tests.support.records import create_property
from tests.support.sales import build_appraisal

VECTORS = json.loads((Path(__file__).parents[3] / "test-vectors/appraisals.json").read_text())


def send_appraisal(api, **fields):
    record = create_property(api, coveredM2=60)
    return api.post("/appraisals", build_appraisal(record["id"], **fields))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_suggested_value_matches_vector(api, vector):
    fields = {name: vector[name] for name in ("comparables", "areaM2", "adjustmentPct")}

    response = send_appraisal(api, **fields)

    assert response.json()["suggestedValue"] == vector["expected"]


@pytest.mark.parametrize(("property_type", "expected"), [("house", 114_000), ("land", 380_000)])
def test_area_depends_on_property_type(api, property_type, expected):
    record = create_property(api, type=property_type, coveredM2=60, totalM2=200)

    appraisal = api.create("/appraisals", build_appraisal(record["id"]))

    assert appraisal["suggestedValue"] == expected


def test_area_is_required_when_property_has_none(api):
    response = api.post("/appraisals", build_appraisal(create_property(api)["id"]))

    assert get_field_errors(response) == {"areaM2": "required"}


def test_area_is_saved_on_property(api):
    appraisal = send_appraisal(api, areaM2=64.5).json()

    assert api.fetch(f"/properties/{appraisal['propertyId']}")["coveredM2"] == 64.5


@pytest.mark.parametrize(
    ("comparables", "expected"),
    [
        ([], {"comparables": "required"}),
        ([{"m2": 0, "price": 1}], {"comparables.0.m2": "must_be_positive"}),
        ([{"m2": 1e-9, "price": 1}], {"comparables.0.m2": "too_small"}),
        ([{"m2": 50, "price": 0}], {"comparables.0.price": "must_be_positive"}),
        (
            [{"m2": 50, "price": 1, "currency": "ARS"}],
            {"comparables.0.currency": "comparable_currency_mismatch"},
        ),
        ([{"m2": 1, "price": 10**11}], {"areaM2": "appraisal_out_of_range"}),
    ],
)
def test_create_appraisal_rejects_invalid_comparables(api, comparables, expected):
    assert get_field_errors(send_appraisal(api, comparables=comparables)) == expected


def test_update_recomputes_with_the_stored_area(api):
    appraisal = send_appraisal(api).json()
    api.update(f"/properties/{appraisal['propertyId']}", {"coveredM2": 90})

    updated = api.update(f"/appraisals/{appraisal['id']}", {"adjustmentPct": 10})

    assert updated["suggestedValue"] == 125_400


def test_delete_removes_timeline_event(api):
    appraisal = send_appraisal(api).json()

    api.delete(f"/appraisals/{appraisal['id']}")

    events = api.list_items("/timeline", propertyId=appraisal["propertyId"])
    assert [event["kind"] for event in events] == ["propertyCreated"]


def test_timeline_hides_appraisal_from_rentals_role(api):
    appraisal = send_appraisal(api).json()

    events = api.add_member("rentals").list_items("/timeline", propertyId=appraisal["propertyId"])

    assert [event["kind"] for event in events] == ["propertyCreated"]
