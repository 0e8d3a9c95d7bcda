from importlib.metadata import version
from pathlib import Path
from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from ochava.accounts.models import Agency
from ochava.listings.schemas import AgencyContact
from ochava.website.pages.contact_urls import build_call_url, build_whatsapp_url
from ochava.website.pages.wording import Wording
from ochava.website.schemas import MAX_MESSAGE_LENGTH

STATIC_DIRECTORY = Path(__file__).parent / "static"
# Any site may frame the pages: they have no session, so a click on them has no authority.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    # A property link's address is its secret.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "private, no-cache",
}

environment = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.globals.update(
    build_call_url=build_call_url,
    build_whatsapp_url=build_whatsapp_url,
    max_message_length=MAX_MESSAGE_LENGTH,
    server_version=version("ochava"),
)


def render_page(
    template_name: str, agency: Agency | None, *, status_code: int = 200, **values: Any
) -> HTMLResponse:
    """Templates receive allowlist schemas only, never a model."""
    content = environment.get_template(template_name).render(
        agency=agency and AgencyContact.model_validate(agency),
        wording=agency and Wording(agency.country),
        **values,
    )
    return HTMLResponse(content, status_code, headers=PAGE_HEADERS)


def render_not_found(
    agency: Agency | None = None, catalog_path: str | None = None, *, is_inquiry_sent: bool = False
) -> HTMLResponse:
    return render_page(
        "not_found.html",
        agency,
        status_code=404,
        catalog_path=catalog_path,
        is_inquiry_sent=is_inquiry_sent,
    )
