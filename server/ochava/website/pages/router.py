"""The public pages. They take no key and no token, and work without JavaScript."""

from functools import partial

from fastapi import Request, Response
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.core.dependencies import ClientAddress, RuntimeDependency
from ochava.core.routing import create_router
from ochava.listings.photos import serve_public_photo
from ochava.website.links import select_linked_property
from ochava.website.pages.catalog import render_catalog
from ochava.website.pages.inquiry_form import InquiryForm, SubmittedForm
from ochava.website.pages.property_page import (
    find_catalog_page,
    find_link_page,
    serve_property_page,
    submit_inquiry,
)
from ochava.website.pages.rendering import render_not_found
from ochava.website.service import find_catalog_agency
from ochava.website.urls import Origin, build_catalog_path, build_link_path

CATALOG_PATH = build_catalog_path("{slug}")
LINK_PATH = build_link_path("{token}")

router = create_router(include_in_schema=False)


def build_empty_form(request: Request) -> InquiryForm:
    return InquiryForm(is_sent="enviada" in request.query_params)


@router.get(CATALOG_PATH)
async def show_catalog(
    request: Request, runtime: RuntimeDependency, origin: Origin, slug: str
) -> Response:
    def render(session: Session) -> Response:
        agency = find_catalog_agency(session, slug)
        if agency is None:
            return render_not_found()
        context = build_agency_context(session, agency, runtime.clock())
        parameters = dict(request.query_params)
        return render_catalog(context, build_catalog_path(slug), parameters, origin=origin)

    return await runtime.database.run_read(render)


@router.get(CATALOG_PATH + "/{reference}")
async def show_catalog_property(
    request: Request, runtime: RuntimeDependency, origin: Origin, slug: str, reference: str
) -> Response:
    find_page = partial(find_catalog_page, slug=slug, reference=reference)
    return await serve_property_page(runtime, find_page, build_empty_form(request), origin=origin)


@router.post(CATALOG_PATH + "/{reference}")
async def submit_catalog_inquiry(
    runtime: RuntimeDependency,
    origin: Origin,
    address: ClientAddress,
    form: SubmittedForm,
    slug: str,
    reference: str,
) -> Response:
    find_page = partial(find_catalog_page, slug=slug, reference=reference)
    return await submit_inquiry(runtime, find_page, form, origin=origin, address=address)


@router.get(LINK_PATH)
async def show_linked_property(
    request: Request, runtime: RuntimeDependency, origin: Origin, token: str
) -> Response:
    find_page = partial(find_link_page, token=token)
    return await serve_property_page(runtime, find_page, build_empty_form(request), origin=origin)


@router.post(LINK_PATH)
async def submit_link_inquiry(
    runtime: RuntimeDependency,
    origin: Origin,
    address: ClientAddress,
    form: SubmittedForm,
    token: str,
) -> Response:
    find_page = partial(find_link_page, token=token)
    return await submit_inquiry(runtime, find_page, form, origin=origin, address=address)


@router.get(LINK_PATH + "/photos/{photo_id}")
async def get_link_photo(request: Request, token: str, photo_id: str) -> Response:
    visible = select_linked_property(token)
    return await serve_public_photo(request, visible, photo_id, is_thumbnail=False)


@router.get(LINK_PATH + "/photos/{photo_id}/thumbnail")
async def get_link_thumbnail(request: Request, token: str, photo_id: str) -> Response:
    visible = select_linked_property(token)
    return await serve_public_photo(request, visible, photo_id, is_thumbnail=True)
