"""Finds clients by text, phone or e-mail, ignoring case, accents and phone formatting."""

import re
from collections.abc import Sequence

from sqlalchemy import Select

from ochava.clients.models import Client, clients_fts
from ochava.core.context import AgencyContext
from ochava.core.countries import Country
from ochava.core.phones import extract_digits, normalize_phone
from ochava.core.text import fold_text, quote_fts_phrase

TRIGRAM_LENGTH = 3
PHONE_QUERY_PATTERN = re.compile(r"[0-9+()./ -]+")
MAX_DUPLICATE_COUNT = 5


def build_contact_keys(phones: Sequence[str], email: str | None, country: Country) -> list[str]:
    """Delimit each contact value, so that the substring index also serves exact lookups."""
    values = [*(normalize_phone(phone, country) for phone in phones), fold_text(email or "")]
    return [f"|{value}|" for value in values if value]


def build_search_text(client: Client, country: Country) -> str:
    typed_numbers = [extract_digits(number) for number in [*client.phones, client.tax_id or ""]]
    contact_keys = build_contact_keys(client.phones, client.email, country)
    return " ".join([fold_text(client.name), *contact_keys, *typed_numbers])


def build_fts_query(text: str, country: Country) -> str:
    """Return the FTS5 query for the parts of `text` that are long enough for the index."""
    if PHONE_QUERY_PATTERN.fullmatch(text):
        operator, terms = " OR ", [extract_digits(text), normalize_phone(text, country)]
    else:
        operator, terms = " AND ", fold_text(text).split()
    return operator.join(quote_fts_phrase(term) for term in terms if len(term) >= TRIGRAM_LENGTH)


def get_short_terms(text: str) -> list[str]:
    terms = (
        [extract_digits(text)] if PHONE_QUERY_PATTERN.fullmatch(text) else fold_text(text).split()
    )
    return [term for term in terms if len(term) < TRIGRAM_LENGTH]


def join_fts_matches(statement: Select[Client], fts_query: str) -> Select[Client]:
    # "+ 0" hides the rowid from the planner, which makes the FTS index drive the join.
    return statement.join(clients_fts, Client.row_id == clients_fts.c.rowid + 0).where(
        clients_fts.c.search_text.match(fts_query)
    )


def find_clients_by_contact(
    context: AgencyContext, *, phones: Sequence[str], email: str | None
) -> Sequence[Client]:
    contact_keys = build_contact_keys(phones, email, context.country)
    if not contact_keys:
        return []
    fts_query = " OR ".join(quote_fts_phrase(key) for key in contact_keys)
    statement = join_fts_matches(context.select(Client), fts_query)
    return context.session.scalars(
        statement.order_by(clients_fts.c.rowid).limit(MAX_DUPLICATE_COUNT)
    ).all()
