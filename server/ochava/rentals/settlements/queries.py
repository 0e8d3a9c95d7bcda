from typing import Any

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Bundle

from ochava.clients.models import Client
from ochava.clients.schemas import ClientContact
from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.rentals.columns import (
    LEASE_SUBJECT_COLUMNS,
    build_bundle,
    build_client_search_filter,
    select_client_column,
)
from ochava.rentals.models import Lease
from ochava.rentals.settlements.models import Deduction, Settlement, Statement
from ochava.rentals.settlements.schemas import (
    DeductionResponse,
    DraftKey,
    DraftSummary,
    OwnerQuery,
    SettlementQuery,
    SettlementResponse,
    StatementContent,
    StatementDetail,
    StatementQuery,
    StatementRecord,
    StatementSummary,
)
from ochava.rentals.settlements.statements import build_draft_filter, sum_totals

SETTLEMENT_BUNDLE = build_bundle(SettlementResponse, Settlement, *LEASE_SUBJECT_COLUMNS)
STATEMENT_BUNDLE = build_bundle(
    StatementSummary,
    Statement,
    select_client_column(Client.name, Statement.owner_client_id).label("owner_name"),
)


def select_settlements(context: AgencyContext) -> Select[Any]:
    return (
        select(SETTLEMENT_BUNDLE)
        .join_from(Settlement, Lease, Lease.id == Settlement.lease_id)
        .where(Settlement.agency_id == context.agency_id)
    )


def attach_deductions(context: AgencyContext, settlements: list[SettlementResponse]) -> None:
    settlements_by_id = {item.id: item for item in settlements if item.deduction_total}
    if not settlements_by_id:
        return
    statement = context.select(Deduction).where(Deduction.settlement_id.in_(settlements_by_id))
    for deduction in context.session.scalars(statement.order_by(Deduction.row_id)):
        settlement = settlements_by_id[deduction.settlement_id]
        settlement.deductions.append(DeductionResponse.model_validate(deduction))


def load_settlements(
    context: AgencyContext, condition: ColumnElement[bool]
) -> list[SettlementResponse]:
    rows = context.session.scalars(select_settlements(context).where(condition))
    settlements = [SettlementResponse.model_validate(row) for row in rows]
    attach_deductions(context, settlements)
    return sorted(settlements, key=lambda item: (item.property_address, item.lease_id, item.period))


def get_settlement(context: AgencyContext, settlement_id: str) -> SettlementResponse:
    settlement = context.get(Settlement, settlement_id)
    return load_settlements(context, Settlement.id == settlement.id)[0]


def list_settlements(context: AgencyContext, query: SettlementQuery) -> Page[SettlementResponse]:
    filters = build_equality_filters(
        {
            Settlement.lease_id: query.lease_id,
            Settlement.owner_client_id: query.owner_client_id,
            Settlement.period: query.period,
            Settlement.status: query.status,
        }
    )
    page = paginate(
        context.session,
        select_settlements(context).where(*filters),
        query,
        schema=SettlementResponse,
        order_by=[Settlement.period, Settlement.row_id],
    )
    attach_deductions(context, page.items)
    return page


def list_draft_summaries(context: AgencyContext, query: OwnerQuery) -> Page[DraftSummary]:
    """Return one row per owner and currency, by owner name."""
    groups = (
        select(
            Settlement.owner_client_id,
            Settlement.currency,
            func.count().label("settlement_count"),
            func.sum(Settlement.payout).label("payout"),
        )
        .where(Settlement.agency_id == context.agency_id, Settlement.statement_id.is_(None))
        .group_by(Settlement.owner_client_id, Settlement.currency)
        .subquery()
    )
    statement: Select[Any] = (
        select(Bundle("draft", *groups.c, Client.name.label("owner_name")))
        .join_from(groups, Client, Client.id == groups.c.owner_client_id)
        .where(build_client_search_filter(groups.c.owner_client_id, query.q))
    )
    return paginate(
        context.session,
        statement,
        query,
        schema=DraftSummary,
        order_by=[Client.name, Client.row_id, groups.c.currency],
        descending=False,
    )


def get_draft_statement(context: AgencyContext, key: DraftKey) -> StatementContent:
    owner = context.get(Client, key.owner_client_id)
    drafts = load_settlements(context, build_draft_filter(owner.id, key.currency))
    return StatementContent(
        owner_client_id=owner.id,
        owner=ClientContact.model_validate(owner),
        currency=key.currency,
        settlements=drafts,
        **sum_totals(drafts),
    )


def list_statements(context: AgencyContext, query: StatementQuery) -> Page[StatementSummary]:
    statement = select(STATEMENT_BUNDLE).where(
        Statement.agency_id == context.agency_id,
        *build_equality_filters(
            {Statement.owner_client_id: query.owner_client_id, Statement.status: query.status}
        ),
        build_client_search_filter(Statement.owner_client_id, query.q),
    )
    return paginate(
        context.session, statement, query, schema=StatementSummary, order_by=[Statement.number]
    )


def get_statement_detail(context: AgencyContext, statement: Statement) -> StatementDetail:
    return StatementDetail(
        **dict(StatementRecord.model_validate(statement)),
        owner=ClientContact.model_validate(statement.owner),
        settlements=load_settlements(context, Settlement.statement_id == statement.id),
    )
