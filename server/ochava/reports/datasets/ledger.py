"""The agency's income and outgoings, one row per amount."""

from dataclasses import replace
from enum import StrEnum
from typing import Any

from sqlalchemy import Date, Select, case, func, literal, null, select, type_coerce, union_all

from ochava.advertising.models import Ad
from ochava.core.permissions import Permission
from ochava.costs.models import PropertyCost
from ochava.deals.models import Deal, DealStage
from ochava.expenses.models import Expense
from ochava.properties.enums import Operation
from ochava.rentals.settlements.models import Settlement
from ochava.reports.datasets.costs import IS_UNRECOVERED
from ochava.reports.datasets.lookups import (
    define_property,
    select_address,
    select_by_row_id,
)
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import AGENCY_ID, Dataset
from ochava.reports.fields import (
    Expression,
    define_choice,
    define_count,
    define_sum,
    define_text,
    get_stored_value,
)


class EntryKind(StrEnum):
    SALE_COMMISSION = "saleCommission"
    RENTAL_COMMISSION = "rentalCommission"
    MANAGEMENT_FEE = "managementFee"
    EXPENSE = "expense"
    ADVERTISING = "advertising"
    PROPERTY_COST = "propertyCost"


SOURCE_MODELS = (Deal, Ad, PropertyCost, Expense, Settlement)


def select_entries(
    model: Any, kind: Expression, date: Expression, amount: Expression, property_id: Expression
) -> Select[*tuple[Any, ...]]:
    return select(
        (model.row_id * len(SOURCE_MODELS) + SOURCE_MODELS.index(model)).label("row_id"),
        model.agency_id,
        kind.label("kind"),
        type_coerce(date, Date).label("date"),
        model.currency,
        get_stored_value(amount).label("amount"),
        property_id.label("property_id"),
    ).where(model.agency_id == AGENCY_ID)


commission_kind = case(
    (Deal.operation == Operation.SALE, EntryKind.SALE_COMMISSION), else_=EntryKind.RENTAL_COMMISSION
)
commissions = select_entries(
    Deal, commission_kind, Deal.closed_on, Deal.commission, Deal.property_id
).where(Deal.stage == DealStage.CLOSED)
ads = select_entries(Ad, literal(EntryKind.ADVERTISING), Ad.start, Ad.cost, Ad.property_id)
costs = select_entries(
    PropertyCost,
    literal(EntryKind.PROPERTY_COST),
    PropertyCost.date,
    PropertyCost.amount,
    PropertyCost.property_id,
).where(IS_UNRECOVERED)
expenses = select_entries(Expense, literal(EntryKind.EXPENSE), Expense.date, Expense.amount, null())
# The fees of a period are one entry, on its first day.
fees = select_entries(
    Settlement,
    literal(EntryKind.MANAGEMENT_FEE),
    Settlement.period + "-01",
    func.total(Settlement.commission),
    null(),
).group_by(Settlement.period, Settlement.currency)

entries = union_all(commissions, ads, costs, expenses, fees).subquery()

source_row_id = entries.c.row_id // len(SOURCE_MODELS)
IS_EXPENSE = entries.c.kind == EntryKind.EXPENSE
# The fees of a period come from many leases, so they have no record.
record_type = case((IS_EXPENSE, "expense"), else_="property")
record_id = case(
    (IS_EXPENSE, select_by_row_id(Expense.id, source_row_id)), else_=entries.c.property_id
)

DATE = DateBasis("date", entries.c.date)
COUNT = define_count("entries")
DATASET = Dataset(
    entries,
    Permission.ADMINISTRATION,
    DATE,
    COUNT,
    currency=entries.c.currency,
    record=(record_type, record_id),
)

IS_INCOME = entries.c.kind.in_(
    [EntryKind.SALE_COMMISSION, EntryKind.RENTAL_COMMISSION, EntryKind.MANAGEMENT_FEE]
)
HAS_PROPERTY = entries.c.property_id.is_not(None)

KIND = define_choice("entryKind", entries.c.kind, EntryKind)
PROPERTY = define_property(entries.c.property_id)
DETAIL = define_text(
    "detail",
    case(
        (IS_EXPENSE, select_by_row_id(Expense.category, source_row_id)),
        else_=select_address(entries.c.property_id),
    ),
)

INCOME = define_sum("income", entries.c.amount, IS_INCOME)
OUTGOINGS = define_sum("outgoings", entries.c.amount, ~IS_INCOME)
RESULT = define_sum("result", case((IS_INCOME, entries.c.amount), else_=-entries.c.amount))
COMMISSION = replace(INCOME, key="commission")
COST = replace(OUTGOINGS, key="cost")
