"""Limits inquiries. The API and the forms count apart, so that one cannot block the other."""

from datetime import timedelta

from ochava.core.runtime import Runtime

WINDOW = timedelta(hours=1)
MAX_API_INQUIRIES_PER_AGENCY = 60
MAX_FORM_INQUIRIES_PER_AGENCY = 120
MAX_FORM_INQUIRIES_PER_VISITOR = 10


def limit_api_inquiries(runtime: Runtime, agency_id: str) -> None:
    """All of a website's visitors arrive from its server, so the address tells nothing."""
    runtime.get_rate_limiter(
        "api_inquiries", limit=MAX_API_INQUIRIES_PER_AGENCY, window=WINDOW
    ).consume(agency_id)


def limit_form_inquiries(runtime: Runtime, agency_id: str, address: str) -> None:
    runtime.get_rate_limiter(
        "visitor_inquiries", limit=MAX_FORM_INQUIRIES_PER_VISITOR, window=WINDOW
    ).consume(f"{agency_id} {address}")
    runtime.get_rate_limiter(
        "form_inquiries", limit=MAX_FORM_INQUIRIES_PER_AGENCY, window=WINDOW
    ).consume(agency_id)
