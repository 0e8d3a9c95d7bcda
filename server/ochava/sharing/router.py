from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Query
from fastapi.responses import FileResponse

from ochava.core.dependencies import Context, RuntimeDependency, mark_secret, require_permission
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.listings.photos import build_listing_photo_response
from ochava.listings.queries import get_listing_photo
from ochava.listings.schemas import Listing
from ochava.sharing import partnerships, received
from ochava.sharing.access import select_received_properties
from ochava.sharing.schemas import (
    PartnershipCreate,
    PartnershipQuery,
    PartnershipResponse,
    SharedPropertyQuery,
)

HOURLY_INVITATION_LIMIT = 60
PHOTO_HEADERS = {"Cache-Control": "no-store"}

router = create_tenant_router(Permission.SALES, tag="sharing")
require_administration = Depends(require_permission(Permission.ADMINISTRATION))


async def limit_invitations(context: Context, runtime: RuntimeDependency) -> None:
    """Keeps an agency from finding others by trying codes."""
    runtime.get_rate_limiter(
        "partner_invitations", limit=HOURLY_INVITATION_LIMIT, window=timedelta(hours=1)
    ).consume(context.agency_id)


@router.get("/partnerships")
def list_partnerships(
    context: Context, query: Annotated[PartnershipQuery, Query()]
) -> Page[PartnershipResponse]:
    return partnerships.list_partnerships(context, query)


@router.post(
    "/partnerships",
    status_code=201,
    dependencies=[require_administration, Depends(limit_invitations)],
)
def invite_partner(context: Context, body: PartnershipCreate) -> PartnershipResponse:
    return partnerships.describe_partnership(context, partnerships.invite_partner(context, body))


@router.post("/partnerships/{partnership_id}/accept", dependencies=[require_administration])
def accept_partnership(context: Context, partnership_id: str) -> PartnershipResponse:
    partnership = partnerships.get_partnership(context, partnership_id)
    partnerships.accept_partnership(context, partnership)
    return partnerships.describe_partnership(context, partnership)


@router.post("/partnerships/{partnership_id}/revoke", dependencies=[require_administration])
def revoke_partnership(context: Context, partnership_id: str) -> PartnershipResponse:
    partnership = partnerships.get_partnership(context, partnership_id)
    partnerships.revoke_partnership(context, partnership)
    return partnerships.describe_partnership(context, partnership)


@router.get("/shared-properties", dependencies=[Depends(mark_secret)])
def list_shared_properties(
    context: Context, query: Annotated[SharedPropertyQuery, Query()]
) -> Page[Listing]:
    return received.list_shared_properties(context, query)


@router.get("/shared-properties/{shared_property_id}", dependencies=[Depends(mark_secret)])
def get_shared_property(context: Context, shared_property_id: str) -> Listing:
    return received.get_shared_property(context, shared_property_id)


@router.get("/shared/photos/{shared_photo_id}")
def get_shared_photo(
    context: Context, runtime: RuntimeDependency, shared_photo_id: str
) -> FileResponse:
    photo = get_listing_photo(context.session, select_received_properties(context), shared_photo_id)
    return build_listing_photo_response(runtime, photo, is_thumbnail=False, headers=PHOTO_HEADERS)


@router.get("/shared/photos/{shared_photo_id}/thumbnail")
def get_shared_thumbnail(
    context: Context, runtime: RuntimeDependency, shared_photo_id: str
) -> FileResponse:
    photo = get_listing_photo(context.session, select_received_properties(context), shared_photo_id)
    return build_listing_photo_response(runtime, photo, is_thumbnail=True, headers=PHOTO_HEADERS)
