"""A marker in every private field must reach no partner, feed or public response."""

import pytest

from ochava.listings.schemas import Listing
from tests.support.records import build_interest, create_client, create_photo, create_property
from tests.support.sharing import (
    create_key_headers,
    create_link,
    create_partnership,
    enable_catalog,
)

MARKER = "privatemarker"
MARKER_NUMBER = 987_654
PUBLIC_ADDRESS = "Honduras 5540"


def add_private_records(api, record, owner):
    references = {"propertyId": record["id"], "clientId": owner["id"]}
    money = {"propertyId": record["id"], "currency": "USD"}
    comparable = {"address": MARKER, "m2": 1, "price": MARKER_NUMBER}
    buyer = create_client(api, name=MARKER, interests=[build_interest()])
    signboard = api.create("/signboards", {"code": MARKER, "size": MARKER})
    bodies = {
        f"/signboards/{signboard['id']}/moves": {"propertyId": record["id"]},
        "/notes": {"clientId": owner["id"], "text": MARKER},
        "/calls": {**references, "direction": "in", "result": MARKER, "notes": MARKER},
        "/agenda": {**references, "type": "visit", "start": "2027-02-01T12:00Z", "notes": MARKER},
        "/costs": {**money, "concept": MARKER, "amount": MARKER_NUMBER},
        "/ads": {**money, "medium": MARKER, "start": "2027-01-01", "cost": MARKER_NUMBER},
        "/appraisals": {**money, "comparables": [comparable], "adjustmentPct": 0},
        "/deals": {**money, "clientId": buyer["id"], "price": MARKER_NUMBER},
    }
    return [buyer["id"], *(api.create(path, body)["id"] for path, body in bodies.items())]


@pytest.fixture
def outside_responses(server, api):
    """Every response that shows the property to outsiders, and the values that must not appear."""
    partner = server.create_agency(name="Norte")
    create_partnership(api, partner)
    api.update("/me", {"name": MARKER})
    owner = create_client(
        api,
        name=MARKER,
        phones=[f"11 {MARKER_NUMBER}"],
        email=f"{MARKER}@example.com",
        notes=MARKER,
        taxId=MARKER,
    )
    record = create_property(
        api, unitNumber=MARKER, ownerClientId=owner["id"], coveredM2=1, shared=True, publishWeb=True
    )
    create_photo(api, record)
    private_ids = add_private_records(api, record, owner)
    headers, catalog, link = create_key_headers(api), enable_catalog(api), create_link(api, record)
    seeker = create_client(partner, interests=[build_interest()])
    inquiry = {"name": "Visitante", "phone": f"11{MARKER_NUMBER}"}
    http = server.http

    listings = [
        partner.get("/shared-properties"),
        partner.get("/shared-properties", clientId=seeker["id"]),
        partner.get(f"/shared-properties/{record['id']}"),
        partner.get("/search", includePartners=True),
        partner.get("/search", includePartners=True, q="honduras", order="lowestPrice"),
        http.get("/website/properties", headers=headers),
        http.get(f"/website/properties/{record['id']}", headers=headers),
        *(http.get(path) for path in (catalog, f"{catalog}/1", link)),
        *(http.post(path, data=inquiry) for path in (f"{catalog}/1", link)),
    ]
    others = [
        *(partner.get(path) for path in ("/partnerships", "/news", "/today", "/matches")),
        http.post("/website/inquiries", headers=headers, json=inquiry),
    ]
    secrets = [
        *(MARKER, "987654", "987.654", owner["id"], *private_ids),
        *(api.member["id"], api.member["email"], api.agency["code"], headers["X-Website-Key"]),
    ]
    return listings, others, secrets


def test_no_outside_response_contains_a_private_value(outside_responses):
    listings, others, secrets = outside_responses

    assert all(PUBLIC_ADDRESS in response.text for response in listings)
    assert all(response.is_success for response in others)
    assert [
        (str(response.url), secret)
        for response in [*listings, *others]
        for secret in secrets
        if secret.lower() in f"{response.text} {response.headers}".lower()
    ] == []


def test_text_filters_do_not_match_private_fields(server, api):
    partner = server.create_agency()
    create_partnership(api, partner)
    create_property(api, unitNumber=MARKER, shared=True, publishWeb=True)

    responses = [
        partner.get("/shared-properties", q=MARKER),
        partner.get("/search", includePartners=True, q=MARKER),
        server.http.get(f"/website/properties?q={MARKER}", headers=create_key_headers(api)),
    ]

    assert [response.json()["items"] for response in responses] == [[], [], []]


def test_listing_has_only_the_reviewed_fields():
    assert " ".join(Listing.model_fields) == (
        "id reference_number address zone lat lng location_precision type operation status rooms "
        "bedroom_count bathroom_count covered_m2 total_m2 price currency building_fee "
        "building_fee_currency description photos cover_thumbnail_url agency updated_at"
    )
