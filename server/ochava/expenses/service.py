from sqlalchemy import Select, func

from ochava.core.context import AgencyContext, apply_changes
from ochava.core.filters import build_equality_filters
from ochava.core.money import validate_precision
from ochava.core.text import fold_text
from ochava.expenses.models import Expense
from ochava.expenses.schemas import CategoryTotal, ExpenseCreate, ExpenseQuery, ExpenseUpdate

MAX_LISTED_CATEGORIES = 200


def select_expenses(context: AgencyContext, query: ExpenseQuery) -> Select[Expense]:
    filters = build_equality_filters(
        {
            Expense.category_key: query.category and fold_text(query.category),
            Expense.currency: query.currency,
        }
    )
    if query.from_date:
        filters.append(Expense.date >= query.from_date)
    if query.to_date:
        filters.append(Expense.date <= query.to_date)
    return context.select(Expense).where(*filters)


def sum_by_category(context: AgencyContext, query: ExpenseQuery) -> list[CategoryTotal]:
    amount = func.sum(Expense.amount).label("amount")
    statement = (
        select_expenses(context, query)
        .with_only_columns(Expense.currency, Expense.category, amount, func.count().label("count"))
        .group_by(Expense.currency, Expense.category)
        .order_by(Expense.currency, amount.desc())
    )
    return [CategoryTotal(**row) for row in context.session.execute(statement).mappings()]


def list_categories(context: AgencyContext) -> list[str]:
    """Return the categories in use, the most frequent first."""
    statement = (
        context.select(Expense)
        .with_only_columns(Expense.category)
        .group_by(Expense.category_key)
        .order_by(func.count().desc(), Expense.category_key)
        .limit(MAX_LISTED_CATEGORIES)
    )
    return list(context.session.scalars(statement))


def resolve_category(context: AgencyContext, name: str, expense_id: str | None) -> dict[str, str]:
    """Reuse the spelling of the other expenses, so that "luz" and "Luz" add up together."""
    key = fold_text(name)
    statement = (
        context.select(Expense)
        .with_only_columns(Expense.category)
        .where(Expense.category_key == key, Expense.id != expense_id)
        .limit(1)
    )
    return {"category": context.session.scalar(statement) or name, "category_key": key}


def create_expense(context: AgencyContext, body: ExpenseCreate) -> Expense:
    validate_precision(body.amount, body.currency, field="amount")
    expense = Expense(
        **body.model_dump(exclude={"date", "category"}),
        **resolve_category(context, body.category, body.id),
        date=body.date or context.today,
    )
    return context.add(expense)


def update_expense(context: AgencyContext, expense: Expense, body: ExpenseUpdate) -> None:
    changes = body.model_dump(exclude_unset=True)
    if "category" in changes:
        changes |= resolve_category(context, body.category, expense.id)
    apply_changes(expense, changes)
    validate_precision(expense.amount, expense.currency, field="amount")
