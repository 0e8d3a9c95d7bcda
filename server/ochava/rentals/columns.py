"""Column sets for lists. Selecting columns instead of entities keeps a page to one cheap query."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    SQLColumnExpression,
    and_,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Bundle

from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.core.models import TenantRecord
from ochava.core.schemas import ResponseSchema
from ochava.core.text import fold_text
from ochava.properties.models import Property
from ochava.rentals.models import Lease
from ochava.search.text_index import interpret_text, join_text_matches


def select_property_column(column: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    return select(column).where(Property.id == Lease.property_id).scalar_subquery()


def select_client_column(
    column: SQLColumnExpression[Any], client_id: SQLColumnExpression[str]
) -> ScalarSelect[Any]:
    return select(column).where(Client.id == client_id).correlate_except(Client).scalar_subquery()


# They need Lease in the statement's FROM clause.
LEASE_SUBJECT_COLUMNS: tuple[Label[Any], ...] = (
    select_property_column(Property.address).label("property_address"),
    select_property_column(Property.unit_number).label("unit_number"),
    select_client_column(Client.name, Lease.tenant_client_id).label("tenant_name"),
)


class LeaseSubject(ResponseSchema):
    property_address: str
    unit_number: str | None
    tenant_name: str


def build_bundle(
    schema: type[ResponseSchema], model: type[TenantRecord], *columns: SQLColumnExpression[Any]
) -> Bundle[Any]:
    """Return the columns of `model` that `schema` has, plus `columns`, as one row object."""
    names = [name for name in schema.model_fields if name in model.__table__.c]
    return Bundle(model.__tablename__, *(getattr(model, name) for name in names), *columns)


def build_client_search_filter(
    client_id: SQLColumnExpression[str], text: str
) -> ColumnElement[bool]:
    search_text = select_client_column(Client.search_text, client_id)
    return and_(true(), *(func.instr(search_text, term) > 0 for term in fold_text(text).split()))


def build_lease_search_filter(context: AgencyContext, text: str) -> ColumnElement[bool]:
    """`text` names the address, the tenant or the owner."""
    if not text:
        return true()
    filters = [
        build_client_search_filter(Lease.tenant_client_id, text),
        build_client_search_filter(Lease.owner_client_id, text),
    ]
    properties = context.select(Property).with_only_columns(Property.id)
    if text_query := interpret_text(context, properties, text):
        matches = join_text_matches(properties, text_query.build_expression())
        filters.append(Lease.property_id.in_(matches))
    return or_(*filters)
