from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.expenses import service
from ochava.expenses.models import Expense
from ochava.expenses.schemas import (
    CategoryTotal,
    ExpenseCreate,
    ExpenseQuery,
    ExpenseResponse,
    ExpenseUpdate,
)

router = create_tenant_router(Permission.ADMINISTRATION, tag="expenses")

Filters = Annotated[ExpenseQuery, Query()]


@router.get("/expenses")
def list_expenses(context: Context, query: Filters) -> Page[ExpenseResponse]:
    return paginate(
        context.session,
        service.select_expenses(context, query),
        query,
        schema=ExpenseResponse,
        order_by=[Expense.date, Expense.row_id],
    )


@router.get("/expenses/totals")
def list_expense_totals(context: Context, query: Filters) -> ItemList[CategoryTotal]:
    return ItemList(items=service.sum_by_category(context, query))


@router.get("/expenses/categories")
def list_expense_categories(context: Context) -> ItemList[str]:
    return ItemList(items=service.list_categories(context))


@router.post("/expenses", status_code=201)
def create_expense(context: Context, body: ExpenseCreate) -> ExpenseResponse:
    return ExpenseResponse.model_validate(service.create_expense(context, body))


@router.get("/expenses/{expense_id}")
def get_expense(context: Context, expense_id: str) -> ExpenseResponse:
    return ExpenseResponse.model_validate(context.get(Expense, expense_id))


@router.patch("/expenses/{expense_id}")
def update_expense(context: Context, expense_id: str, body: ExpenseUpdate) -> ExpenseResponse:
    expense = context.get(Expense, expense_id)
    service.update_expense(context, expense, body)
    return ExpenseResponse.model_validate(expense)


@router.delete("/expenses/{expense_id}", status_code=204)
def delete_expense(context: Context, expense_id: str) -> None:
    context.delete(context.get(Expense, expense_id))
