"""A property's page, reached from the catalogue or through its link."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from fastapi import Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.models import Agency
from ochava.core.errors import RateLimitError
from ochava.core.runtime import Runtime
from ochava.listings.queries import load_listings
from ochava.properties.models import Property
from ochava.website.feed import IS_PUBLISHED
from ochava.website.inquiries import receive_inquiry
from ochava.website.links import select_linked_property
from ochava.website.models import PropertyLink, Website
from ochava.website.pages.inquiry_form import InquiryForm
from ochava.website.pages.rendering import render_not_found, render_page
from ochava.website.service import find_catalog_agency
from ochava.website.throttling import limit_form_inquiries
from ochava.website.urls import WEBSITE_URL_PREFIX, build_catalog_path, build_link_path


@dataclass(frozen=True)
class PropertyPage:
    agency: Agency
    # Selects the property for as long as the visitor may see it.
    statement: Select[Property]
    path: str
    photo_url_prefix: str
    catalog_path: str | None
    is_indexable: bool


PageFinder = Callable[[Session], PropertyPage | None]


def find_catalog_page(session: Session, slug: str, reference: str) -> PropertyPage | None:
    agency = find_catalog_agency(session, slug)
    if agency is None or not re.fullmatch("[0-9]{1,9}", reference):
        return None
    catalog_path = build_catalog_path(slug)
    statement = select(Property).where(
        Property.agency_id == agency.id, Property.reference_number == int(reference), IS_PUBLISHED
    )
    return PropertyPage(
        agency=agency,
        statement=statement,
        path=f"{catalog_path}/{reference}",
        photo_url_prefix=WEBSITE_URL_PREFIX,
        catalog_path=catalog_path,
        is_indexable=True,
    )


def find_link_page(session: Session, token: str) -> PropertyPage | None:
    agency = session.scalar(select(Agency).join(PropertyLink).where(PropertyLink.token == token))
    if agency is None:
        return None
    slug = session.scalar(
        select(Website.slug).where(Website.agency_id == agency.id, Website.catalog_enabled)
    )
    return PropertyPage(
        agency=agency,
        statement=select_linked_property(token),
        path=build_link_path(token),
        photo_url_prefix=build_link_path(token),
        catalog_path=build_catalog_path(slug) if slug else None,
        is_indexable=False,
    )


def render_property(
    session: Session, page: PropertyPage, form: InquiryForm, *, origin: str, status_code: int
) -> HTMLResponse:
    listings = load_listings(session, page.statement, page.photo_url_prefix)
    if not listings:
        return render_not_found(page.agency, page.catalog_path, is_inquiry_sent=form.is_sent)
    return render_page(
        "property.html",
        page.agency,
        status_code=status_code,
        listing=listings[0],
        form=form,
        origin=origin,
        page_path=page.path,
        catalog_path=page.catalog_path,
        is_indexable=page.is_indexable,
    )


async def serve_property_page(
    runtime: Runtime,
    find_page: PageFinder,
    form: InquiryForm,
    *,
    origin: str,
    status_code: int = 200,
) -> HTMLResponse:
    def render(session: Session) -> HTMLResponse:
        page = find_page(session)
        if page is None:
            return render_not_found()
        return render_property(session, page, form, origin=origin, status_code=status_code)

    return await runtime.database.run_read(render)


async def submit_inquiry(
    runtime: Runtime, find_page: PageFinder, form: InquiryForm, *, origin: str, address: str
) -> Response:
    page = await runtime.database.run_read(find_page)
    inquiry = form.inquiry
    if page is None or inquiry is None:
        return await serve_property_page(runtime, find_page, form, origin=origin, status_code=422)
    confirmation = RedirectResponse(f"{page.path}?enviada=1#consulta", 303)
    # Before the rate limit, so that discarded spam does not lock real visitors out.
    if form.is_automated:
        return confirmation
    try:
        limit_form_inquiries(runtime, page.agency.id, address)
    except RateLimitError as error:
        form.errors = {"form": error.code}
        return await serve_property_page(runtime, find_page, form, origin=origin, status_code=429)

    def store_inquiry(session: Session) -> None:
        context = build_agency_context(session, page.agency, runtime.clock())
        # The lead is kept even if the property left the market while the visitor was typing.
        receive_inquiry(context, inquiry, session.scalar(page.statement))

    await runtime.database.run_write(store_inquiry)
    return confirmation
