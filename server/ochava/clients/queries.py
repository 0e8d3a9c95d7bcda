from collections import defaultdict

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import selectinload

from ochava.clients.models import Client, clients_fts
from ochava.clients.schemas import ClientCompact, ClientQuery, ClientResponse, InterestCompact
from ochava.clients.search import build_fts_query, get_short_terms, join_fts_matches
from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters, build_json_contains
from ochava.core.pagination import COMPACT_LIST_SIZE, Page, paginate
from ochava.interests.models import Interest


def build_interest_filter(query: ClientQuery) -> ColumnElement[bool]:
    interests = select(Interest.row_id).where(
        Interest.agency_id == Client.agency_id,
        Interest.client_id == Client.id,
        Interest.active,
        *build_equality_filters({Interest.operation: query.operation}),
    )
    if query.type:
        accepts_any_type = func.json_array_length(Interest.types) == 0
        interests = interests.where(
            or_(accepts_any_type, build_json_contains(Interest.types, query.type))
        )
    return interests.exists()


def list_clients(context: AgencyContext, query: ClientQuery) -> Page[ClientResponse]:
    statement = context.select(Client).where(
        *build_equality_filters({Client.stage: query.stage, Client.agent_id: query.agent_id}),
        *(func.instr(Client.search_text, term) > 0 for term in get_short_terms(query.q) if term),
    )
    if query.role:
        statement = statement.where(build_json_contains(Client.roles, query.role))
    if query.operation or query.type:
        statement = statement.where(build_interest_filter(query))
    fts_query = build_fts_query(query.q, context.country)
    if fts_query:
        statement = join_fts_matches(statement, fts_query)
    return paginate(
        context.session,
        statement,
        query,
        schema=ClientResponse,
        order_by=[clients_fts.c.rowid if fts_query else Client.row_id],
        options=[selectinload(Client.interests)],
    )


def list_compact_clients(context: AgencyContext) -> list[ClientCompact]:
    recent_clients = context.select(Client).order_by(Client.row_id.desc()).limit(COMPACT_LIST_SIZE)
    interests = (
        context.select(Interest)
        .with_only_columns(
            Interest.client_id, Interest.id, Interest.operation, Interest.types, Interest.active
        )
        .where(Interest.client_id.in_(recent_clients.with_only_columns(Client.id)))
        .order_by(Interest.client_id, Interest.row_id)
    )
    interests_by_client_id = defaultdict(list)
    for row in context.session.execute(interests).mappings():
        interests_by_client_id[row["client_id"]].append(InterestCompact.model_validate(row))

    clients = recent_clients.with_only_columns(
        Client.id,
        Client.name,
        Client.phones,
        Client.email,
        Client.roles,
        Client.stage,
        Client.agent_id,
    )
    return [
        ClientCompact.model_validate({**row, "interests": interests_by_client_id[row["id"]]})
        for row in context.session.execute(clients).mappings()
    ]
