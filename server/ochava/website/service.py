"""The website key and the catalogue switch."""

import hashlib
import re
import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import get_agency
from ochava.accounts.codes import generate_code
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.errors import UnauthenticatedError
from ochava.core.pagination import MAX_TOTAL_COUNT, count_rows
from ochava.core.text import fold_text
from ochava.website.feed import select_published_properties
from ochava.website.models import Website
from ochava.website.schemas import WebsiteResponse
from ochava.website.urls import build_catalog_path

KEY_PREFIX = "ochava_"
KEY_BYTES = 32
MAX_SLUG_NAME_LENGTH = 40


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def generate_slug(session: Session, agency_name: str) -> str:
    """The random suffix keeps an agency from taking the address of another with its name."""
    words = re.findall("[a-z0-9]+", fold_text(agency_name)[:MAX_SLUG_NAME_LENGTH])
    while True:
        slug = "-".join([*words, generate_code(group_count=1).lower()])
        if session.scalar(select(Website.id).where(Website.slug == slug)) is None:
            return slug


def find_website(context: AgencyContext) -> Website | None:
    return context.session.scalar(context.select(Website))


def get_or_create_website(context: AgencyContext) -> Website:
    return find_website(context) or context.add(
        Website(slug=generate_slug(context.session, get_agency(context).name))
    )


def describe_website(context: AgencyContext, origin: str) -> WebsiteResponse:
    website = find_website(context) or Website(catalog_enabled=False)
    published = select_published_properties(context)
    return WebsiteResponse(
        key_created_at=website.key_created_at,
        catalog_enabled=website.catalog_enabled,
        catalog_url=origin + build_catalog_path(website.slug) if website.catalog_enabled else None,
        published_count=count_rows(context.session, published, limit=MAX_TOTAL_COUNT),
    )


def regenerate_key(context: AgencyContext) -> str:
    key = KEY_PREFIX + secrets.token_urlsafe(KEY_BYTES)
    website = get_or_create_website(context)
    website.key_hash, website.key_created_at = hash_key(key), context.now
    return key


def revoke_key(context: AgencyContext) -> None:
    if website := find_website(context):
        website.key_hash = website.key_created_at = None


def authenticate_website(session: Session, key: str) -> Agency:
    agency = session.scalar(select(Agency).join(Website).where(Website.key_hash == hash_key(key)))
    if agency is None:
        raise UnauthenticatedError(
            code="invalid_website_key", message="X-Website-Key is missing or not current."
        )
    return agency


def find_catalog_agency(session: Session, slug: str) -> Agency | None:
    return session.scalar(
        select(Agency).join(Website).where(Website.slug == slug, Website.catalog_enabled)
    )
