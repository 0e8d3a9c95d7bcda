from collections import defaultdict

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, func, or_, select
from sqlalchemy.orm import aliased, selectinload

from ochava.clients.models import Client, clients_fts
from ochava.clients.schemas import ClientCompact, ClientQuery, ClientResponse, InterestCompact
from ochava.clients.search import build_fts_query, get_short_terms, join_fts_matches
from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters, build_json_contains
from ochava.core.pagination import COMPACT_LIST_SIZE, Page, paginate
from ochava.interests.models import Interest

LaterInterest = aliased(Interest)


def build_interest_filters(
    interest: type[Interest], query: ClientQuery
) -> list[ColumnElement[bool]]:
    filters = [
        interest.agency_id == Client.agency_id,
        interest.client_id == Client.id,
        *build_equality_filters({interest.active: True, interest.operation: query.operation}),
    ]
    if query.type:
        accepts_any_type = func.json_array_length(interest.types) == 0
        filters.append(or_(accepts_any_type, build_json_contains(interest.types, query.type)))
    return filters


def join_latest_interest(statement: Select[Client], query: ClientQuery) -> Select[Client]:
    """Join each client's latest fitting interest: there are far fewer interests than clients."""
    later_interests = select(LaterInterest.row_id).where(
        LaterInterest.row_id > Interest.row_id, *build_interest_filters(LaterInterest, query)
    )
    return statement.join(Interest, and_(*build_interest_filters(Interest, query))).where(
        ~later_interests.exists()
    )


def list_clients(context: AgencyContext, query: ClientQuery) -> Page[ClientResponse]:
    statement = context.select(Client).where(
        *build_equality_filters({Client.stage: query.stage, Client.agent_id: query.agent_id}),
        *(func.instr(Client.search_text, term) > 0 for term in get_short_terms(query.q) if term),
    )
    if query.role:
        statement = statement.where(build_json_contains(Client.roles, query.role))
    sort_column: SQLColumnExpression[int] = Client.row_id
    if query.operation or query.type:
        statement, sort_column = join_latest_interest(statement, query), Interest.row_id
    fts_query = build_fts_query(query.q, context.country)
    if fts_query:
        statement, sort_column = join_fts_matches(statement, fts_query), clients_fts.c.rowid
    return paginate(
        context.session,
        statement,
        query,
        schema=ClientResponse,
        order_by=[sort_column],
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
