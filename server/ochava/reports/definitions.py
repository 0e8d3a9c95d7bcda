"""A report is a declaration over a dataset. docs/reports.md shows how to add one."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from enum import StrEnum
from functools import cached_property

from sqlalchemy import FromClause, String, bindparam

from ochava.core.permissions import Permission
from ochava.reports.dates import DateBasis
from ochava.reports.fields import ColumnType, Condition, Expression, Field, Measure

# For the subqueries of a dataset that are not correlated with its rows.
AGENCY_ID = bindparam("agency_id", type_=String)


class Filter(StrEnum):
    """The values are query parameters."""

    OPERATION = "operation"
    TYPE = "type"
    ZONE = "zone"
    AGENT = "agentId"
    DIRECTION = "direction"
    CATEGORY = "category"
    CURRENCY = "currency"


class RangePreset(StrEnum):
    ALL = "all"
    THIS_MONTH = "thisMonth"
    LAST_6_MONTHS = "last6Months"
    LAST_12_MONTHS = "last12Months"
    NEXT_30_DAYS = "next30Days"
    NEXT_90_DAYS = "next90Days"


@dataclass(frozen=True, eq=False)
class Dataset:
    """One row per fact. Related values are subqueries, so that they cannot multiply a sum."""

    # Has an agency_id column, which the executor always filters, and a unique row_id.
    table: FromClause
    permission: Permission
    date: DateBasis
    count: Measure
    # The record that a row opens: its type and its id.
    record: tuple[str | Expression, Expression]
    where: Sequence[Condition] = ()
    currency: Expression | None = None
    filters: Mapping[Filter, Expression] = field(default_factory=dict)

    def restrict(self, name: Filter, value: str) -> "Dataset":
        """Fix the value of a filter, which the app then no longer offers."""
        filters = dict(self.filters)
        return replace(self, where=[*self.where, filters.pop(name) == value], filters=filters)


@dataclass(frozen=True, eq=False)
class Report:
    """With `group_by`, one row per group and `columns` are measures; otherwise one per record."""

    id: str
    dataset: Dataset
    columns: Sequence[Field | Measure]
    group_by: Field | None = None
    where: Sequence[Condition] = ()
    # Descending unless `ascending`. Defaults to the date, an ordinal group or the first measure.
    order_by: Field | Measure | None = None
    ascending: bool = False
    default_range: RangePreset = RangePreset.LAST_12_MONTHS
    # These default to the first measure, and to the dataset's date and permission.
    headline: Measure | None = None
    date: DateBasis | None = None
    permission: Permission | None = None

    @property
    def date_basis(self) -> DateBasis:
        return self.date or self.dataset.date

    @property
    def required_permission(self) -> Permission:
        return self.permission or self.dataset.permission

    @cached_property
    def visible_columns(self) -> list[Field | Measure]:
        return [*([self.group_by] if self.group_by else []), *self.columns]

    @cached_property
    def column_measures(self) -> list[Measure]:
        return [column for column in self.columns if isinstance(column, Measure)]

    @cached_property
    def headline_measure(self) -> Measure:
        return self.headline or next(iter(self.column_measures), self.dataset.count)

    @cached_property
    def measures(self) -> list[Measure]:
        return list(dict.fromkeys([*self.column_measures, self.headline_measure]))

    @cached_property
    def currency(self) -> Expression | None:
        """The currency column, if the report shows an amount."""
        has_amounts = any(column.type is ColumnType.MONEY for column in self.columns)
        return self.dataset.currency if has_amounts else None

    @cached_property
    def filters(self) -> dict[Filter, Expression]:
        currency_filter = {} if self.currency is None else {Filter.CURRENCY: self.currency}
        return {**self.dataset.filters, **currency_filter}
