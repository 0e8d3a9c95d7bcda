from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.costs.schemas import CostResponse
from ochava.rentals.settlements import deductions, queries, statements
from ochava.rentals.settlements.models import Deduction, Settlement, Statement
from ochava.rentals.settlements.schemas import (
    DeductionCreate,
    DeductionResponse,
    DraftKey,
    DraftSummary,
    OwnerQuery,
    SettlementQuery,
    SettlementResponse,
    StatementContent,
    StatementCreate,
    StatementDetail,
    StatementPayout,
    StatementQuery,
    StatementSummary,
)

router = create_tenant_router(Permission.RENTALS, tag="settlements")


@router.get("/settlements")
def list_settlements(
    context: Context, query: Annotated[SettlementQuery, Query()]
) -> Page[SettlementResponse]:
    return queries.list_settlements(context, query)


@router.get("/settlements/{settlement_id}")
def get_settlement(context: Context, settlement_id: str) -> SettlementResponse:
    return queries.get_settlement(context, settlement_id)


@router.get("/settlements/{settlement_id}/deductible-costs")
def list_deductible_costs(context: Context, settlement_id: str) -> ItemList[CostResponse]:
    costs = deductions.list_deductible_costs(context, context.get(Settlement, settlement_id))
    return ItemList(items=[CostResponse.model_validate(cost) for cost in costs])


@router.post("/settlements/{settlement_id}/issue")
def issue_settlement(context: Context, settlement_id: str) -> SettlementResponse:
    statements.issue_settlement(context, context.get(Settlement, settlement_id))
    return queries.get_settlement(context, settlement_id)


@router.post("/deductions", status_code=201)
def create_deduction(context: Context, body: DeductionCreate) -> DeductionResponse:
    return DeductionResponse.model_validate(deductions.create_deduction(context, body))


@router.delete("/deductions/{deduction_id}", status_code=204)
def delete_deduction(context: Context, deduction_id: str) -> None:
    deductions.delete_deduction(context, context.get(Deduction, deduction_id))


@router.get("/statements")
def list_statements(
    context: Context, query: Annotated[StatementQuery, Query()]
) -> Page[StatementSummary]:
    return queries.list_statements(context, query)


@router.get("/statements/drafts")
def list_draft_summaries(
    context: Context, query: Annotated[OwnerQuery, Query()]
) -> Page[DraftSummary]:
    return queries.list_draft_summaries(context, query)


@router.get("/statements/draft")
def get_draft_statement(context: Context, key: Annotated[DraftKey, Query()]) -> StatementContent:
    return queries.get_draft_statement(context, key)


@router.post("/statements", status_code=201)
def issue_statement(context: Context, body: StatementCreate) -> StatementDetail:
    return queries.get_statement_detail(context, statements.issue_owner_drafts(context, body))


@router.get("/statements/{statement_id}")
def get_statement(context: Context, statement_id: str) -> StatementDetail:
    return queries.get_statement_detail(context, context.get(Statement, statement_id))


@router.post("/statements/{statement_id}/payout")
def record_payout(context: Context, statement_id: str, body: StatementPayout) -> StatementDetail:
    statement = context.get(Statement, statement_id)
    statements.record_payout(context, statement, body)
    return queries.get_statement_detail(context, statement)
