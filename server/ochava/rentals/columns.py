"""Column sets for lists. Selecting columns instead of entities keeps a page to one cheap query."""

from typing import Any

from sqlalchemy import ColumnElement, Label, ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.orm import Bundle

from ochava.clients.models import Client
from ochava.core.models import TenantRecord
from ochava.core.schemas import ResponseSchema
from ochava.core.text import fold_text
from ochava.properties.models import Property
from ochava.rentals.models import Lease


def select_property_column(column: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    return select(column).where(Property.id == Lease.property_id).scalar_subquery()


def select_client_column(
    column: SQLColumnExpression[Any], client_id: SQLColumnExpression[str]
) -> ScalarSelect[Any]:
    return select(column).where(Client.id == client_id).scalar_subquery()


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


def build_lease_search_filters(text: str) -> list[ColumnElement[bool]]:
    """Each word of `text` must be in the address, the tenant or the owner."""
    search_text = (
        select_property_column(Property.search_text)
        .concat(" ")
        .concat(select_client_column(Client.search_text, Lease.tenant_client_id))
        .concat(" ")
        .concat(select_client_column(Client.search_text, Lease.owner_client_id))
    )
    return [func.instr(search_text, term) > 0 for term in fold_text(text).split()]
