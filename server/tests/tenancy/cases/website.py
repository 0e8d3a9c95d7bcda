from ochava.core.permissions import Permission
from tests.support.records import create_photo, create_property
from tests.support.sharing import create_partnership
from tests.tenancy.case import PUBLIC, Case

CASES = {
    "GET /partnerships": Case(Permission.SALES),
    "POST /partnerships": Case(Permission.ADMINISTRATION, body={"agencyCode": "2222-2222"}),
    "POST /partnerships/{partnership_id}/accept": Case(Permission.ADMINISTRATION),
    "POST /partnerships/{partnership_id}/revoke": Case(Permission.ADMINISTRATION),
    "GET /shared-properties": Case(Permission.SALES),
    "GET /shared-properties/{shared_property_id}": Case(Permission.SALES),
    "GET /shared/photos/{shared_photo_id}": Case(Permission.SALES),
    "GET /shared/photos/{shared_photo_id}/thumbnail": Case(Permission.SALES),
    "GET /website": Case(Permission.ADMINISTRATION),
    "PATCH /website": Case(Permission.ADMINISTRATION, body={"catalogEnabled": True}),
    "POST /website/key": Case(Permission.ADMINISTRATION),
    "DELETE /website/key": Case(Permission.ADMINISTRATION),
    "GET /properties/{property_id}/link": Case(),
    "PUT /properties/{property_id}/link": Case(),
    "DELETE /properties/{property_id}/link": Case(),
    "GET /website/properties": PUBLIC,
    "GET /website/properties/{property_id}": PUBLIC,
    "POST /website/inquiries": PUBLIC,
    "GET /website/photos/{photo_id}": PUBLIC,
    "GET /website/photos/{photo_id}/thumbnail": PUBLIC,
}


def create_records(api, marker):
    api.update("/website", {"catalogEnabled": True})
    partner = api.server.create_agency(name=marker)
    partnership = create_partnership(api, partner)
    record = create_property(partner, address=marker, shared=True)
    return {
        "partnership_id": partnership["id"],
        "agency_id": partner.agency["id"],
        "shared_property_id": record["id"],
        "shared_photo_id": create_photo(partner, record)["id"],
    }
