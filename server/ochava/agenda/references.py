"""The client, property and member that both agenda items and calls refer to."""

from typing import Protocol

from sqlalchemy import update

from ochava.accounts.models import Member
from ochava.agenda.models import AgendaItem
from ochava.calls.models import Call
from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.properties.models import Property


class References(Protocol):
    @property
    def client_id(self) -> str | None: ...
    @property
    def property_id(self) -> str | None: ...
    @property
    def member_id(self) -> str | None: ...


def validate_references(context: AgencyContext, body: References) -> None:
    context.validate_reference(Client, body.client_id, field="clientId")
    context.validate_reference(Property, body.property_id, field="propertyId")
    context.validate_reference(Member, body.member_id, field="memberId")


def unlink_client_activity(context: AgencyContext, client_id: str) -> None:
    for model in (AgendaItem, Call):
        context.session.execute(
            update(model)
            .where(model.agency_id == context.agency_id, model.client_id == client_id)
            .values(client_id=None)
        )


def unlink_property_activity(context: AgencyContext, property_id: str) -> None:
    for model in (AgendaItem, Call):
        context.session.execute(
            update(model)
            .where(model.agency_id == context.agency_id, model.property_id == property_id)
            .values(property_id=None)
        )
