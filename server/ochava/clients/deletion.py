"""Deletes a client: what blocks it and what it unlinks. The database cascades the rest."""

from ochava.agenda.references import unlink_client_activity
from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.deals.constraints import validate_client_has_no_deal
from ochava.news.service import delete_news
from ochava.rentals.guards import validate_client_has_no_lease
from ochava.timeline.service import unlink_client_events


def delete_client(context: AgencyContext, client: Client) -> None:
    if client.property_count > 0:
        raise ConflictError(code="client_owns_property", message="The client owns a property.")
    validate_client_has_no_lease(context, client.id)
    validate_client_has_no_deal(context, client.id)

    unlink_client_activity(context, client.id)
    unlink_client_events(context, client.id)
    delete_news(context, client.id)
    context.delete(client)
