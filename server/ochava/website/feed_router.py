"""The API of an agency's own website. It takes the website key, except for the photos."""

import hashlib
from typing import Annotated

from fastapi import Depends, Query, Request, Response, Security
from fastapi.security import APIKeyHeader
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.models import Agency
from ochava.core.dependencies import RuntimeDependency
from ochava.core.errors import FieldError
from ochava.core.etags import matches_etag
from ochava.core.pagination import Page
from ochava.core.routing import create_router
from ochava.core.schemas import ResponseSchema
from ochava.listings.photos import serve_public_photo
from ochava.listings.schemas import Listing, ListingQuery
from ochava.properties.models import Property
from ochava.website import feed
from ochava.website.inquiries import receive_inquiry, validate_contact
from ochava.website.schemas import InquiryCreate, InquiryReceipt
from ochava.website.service import authenticate_website
from ochava.website.throttling import limit_api_inquiries
from ochava.website.urls import WEBSITE_URL_PREFIX, Origin

router = create_router(prefix=WEBSITE_URL_PREFIX, tags=["website"])
key_header = APIKeyHeader(name="X-Website-Key", auto_error=False)


async def get_website_agency(
    runtime: RuntimeDependency, key: Annotated[str | None, Security(key_header)]
) -> Agency:
    return await runtime.database.run_read(lambda session: authenticate_website(session, key or ""))


WebsiteAgency = Annotated[Agency, Depends(get_website_agency)]


def build_conditional_response(request: Request, body: ResponseSchema) -> Response:
    content = body.model_dump_json().encode()
    etag = f'"{hashlib.sha256(content).hexdigest()[:32]}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache", "Vary": "X-Website-Key"}
    if matches_etag(request, etag):
        return Response(status_code=304, headers=headers)
    return Response(content, media_type="application/json", headers=headers)


@router.get("/properties", response_model=Page[Listing])
async def list_website_properties(
    request: Request,
    runtime: RuntimeDependency,
    agency: WebsiteAgency,
    origin: Origin,
    query: Annotated[ListingQuery, Query()],
) -> Response:
    def read_page(session: Session) -> Response:
        context = build_agency_context(session, agency, runtime.clock())
        page = feed.list_published_listings(context, query, origin=origin)
        return build_conditional_response(request, page)

    return await runtime.database.run_read(read_page)


@router.get("/properties/{property_id}", response_model=Listing)
async def get_website_property(
    request: Request,
    runtime: RuntimeDependency,
    agency: WebsiteAgency,
    origin: Origin,
    property_id: str,
) -> Response:
    def read_listing(session: Session) -> Response:
        context = build_agency_context(session, agency, runtime.clock())
        listing = feed.get_published_listing(context, property_id, origin=origin)
        return build_conditional_response(request, listing)

    return await runtime.database.run_read(read_listing)


@router.post("/inquiries", status_code=201)
async def create_inquiry(
    runtime: RuntimeDependency, agency: WebsiteAgency, body: InquiryCreate
) -> InquiryReceipt:
    def store_inquiry(session: Session) -> None:
        context = build_agency_context(session, agency, runtime.clock())
        published = feed.select_published_properties(context)
        record = session.scalar(published.where(Property.id == body.property_id))
        if body.property_id and record is None:
            raise FieldError(
                "propertyId", code="reference_not_found", message="Property is not in the feed."
            )
        receive_inquiry(context, body, record)

    validate_contact(body)
    limit_api_inquiries(runtime, agency.id)
    await runtime.database.run_write(store_inquiry)
    return InquiryReceipt()


@router.get("/photos/{photo_id}")
async def get_website_photo(request: Request, photo_id: str) -> Response:
    visible = feed.select_public_properties()
    return await serve_public_photo(request, visible, photo_id, is_thumbnail=False)


@router.get("/photos/{photo_id}/thumbnail")
async def get_website_thumbnail(request: Request, photo_id: str) -> Response:
    visible = feed.select_public_properties()
    return await serve_public_photo(request, visible, photo_id, is_thumbnail=True)
