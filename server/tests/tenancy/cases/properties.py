from ochava.core.permissions import Permission
from tests.support.records import (
    build_interest,
    build_property,
    create_client,
    create_photo,
    create_property,
    encode_image,
)
from tests.tenancy.case import Case

REFERENCES = {"ownerClientId": "{owner_client_id}", "agentId": "{agent_id}"}

CASES = {
    "GET /properties": Case(),
    "GET /properties/compact": Case(),
    "GET /zones": Case(),
    "POST /properties": Case(body=build_property(**REFERENCES)),
    "GET /properties/{property_id}": Case(),
    "PATCH /properties/{property_id}": Case(body=REFERENCES),
    "POST /properties/{property_id}/status": Case(body={"status": "reserved"}),
    "DELETE /properties/{property_id}": Case(Permission.DELETE_PROPERTY),
    "POST /properties/{property_id}/photos": Case(files={"file": encode_image()}),
    "PUT /properties/{property_id}/photo-order": Case(
        body={"photoIds": ["{photo_id}"]}, ignores_unknown_ids=True
    ),
    "DELETE /properties/{property_id}/photos/{photo_id}": Case(),
    "GET /photos/{photo_id}": Case(),
    "GET /photos/{photo_id}/thumbnail": Case(),
    "GET /matches": Case(),
    "POST /matches/seen": Case(body={"propertyId": "{property_id}", "clientId": "{client_id}"}),
    "PATCH /matches/{match_id}": Case(body={"dismissed": True}),
    "GET /news": Case(),
    "POST /news/read": Case(body={}),
    "GET /today": Case(),
}


def create_records(api, marker):
    owner = create_client(api, name=marker)
    create_client(api, name=marker, interests=[build_interest()])
    record = create_property(api, address=marker, zone=marker, ownerClientId=owner["id"])
    return {
        "owner_client_id": owner["id"],
        "property_id": record["id"],
        "photo_id": create_photo(api, record)["id"],
        "match_id": api.list_items("/matches", propertyId=record["id"])[0]["id"],
    }
