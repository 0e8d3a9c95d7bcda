"""Values of related records, as correlated subqueries that run only where a report uses them."""

from collections.abc import Callable
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute, aliased

from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.properties.enums import Operation, PropertyType
from ochava.properties.models import Property
from ochava.reports.definitions import AGENCY_ID, Filter
from ochava.reports.fields import ColumnType, Expression, Field, define_choice


def select_related(column: InstrumentedAttribute[Any], record_id: Expression) -> ColumnElement[Any]:
    """Return `column` of the record with `record_id`. Foreign keys keep it within the agency."""
    related: Any = aliased(column.class_)
    value = select(getattr(related, column.key)).where(related.id == record_id)
    return value.correlate_except(related).scalar_subquery()


def select_by_row_id(column: InstrumentedAttribute[Any], row_id: Expression) -> ColumnElement[Any]:
    """Like `select_related`, for datasets that carry only the row_id, which every index holds."""
    related: Any = aliased(column.class_)
    value = select(getattr(related, column.key)).where(related.row_id == row_id)
    return value.correlate_except(related).scalar_subquery()


def select_address(property_id: Expression) -> ColumnElement[Any]:
    related = aliased(Property)
    address = related.address + func.coalesce(", " + func.nullif(related.unit_number, ""), "")
    return (
        select(address).where(related.id == property_id).correlate_except(related).scalar_subquery()
    )


def select_zone_name(zone_key: Expression) -> ColumnElement[Any]:
    related = aliased(Property)
    name = select(func.min(related.zone)).where(
        related.agency_id == AGENCY_ID, related.zone_key == zone_key
    )
    return name.correlate_except(related).scalar_subquery()


def define_reference(
    key: str,
    record_id: Expression,
    lookup: Callable[[Expression], Expression],
    record_type: str | None = None,
) -> Field:
    return Field(key, ColumnType.TEXT, record_id, lookup=lookup, record_type=record_type)


def define_property(property_id: Expression) -> Field:
    return define_reference("property", property_id, select_address, "property")


def define_client(client_id: Expression, key: str = "client") -> Field:
    return define_reference(key, client_id, partial(select_related, Client.name), "client")


def define_member(member_id: Expression, key: str = "agent") -> Field:
    return define_reference(key, member_id, partial(select_related, Member.name))


def define_zone(zone_key: Expression) -> Field:
    return define_reference("zone", zone_key, select_zone_name)


def define_property_type(expression: Expression) -> Field:
    return define_choice("propertyType", expression, PropertyType)


def define_operation(expression: Expression) -> Field:
    return define_choice("operation", expression, Operation)


def build_property_filters(property_id: Expression) -> dict[Filter, Expression]:
    return {
        Filter.OPERATION: select_related(Property.operation, property_id),
        Filter.TYPE: select_related(Property.type, property_id),
        Filter.ZONE: select_related(Property.zone_key, property_id),
    }
