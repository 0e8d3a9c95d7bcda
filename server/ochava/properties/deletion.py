"""Deletes a property: what blocks it and what it unlinks. The database cascades the rest."""

from pathlib import Path

from ochava.agenda.references import unlink_property_activity
from ochava.core.context import AgencyContext
from ochava.core.database import run_after_commit
from ochava.deals.constraints import validate_property_has_no_deal
from ochava.news.service import delete_news
from ochava.properties.models import Property
from ochava.properties.photos import get_photo_files
from ochava.rentals.guards import validate_property_has_no_lease
from ochava.sharing.access import is_visible_to_partners
from ochava.sharing.notifications import retract_share
from ochava.signboards.moves import return_signboards
from ochava.timeline.service import unlink_property_events


def delete_property(context: AgencyContext, record: Property, photo_directory: Path) -> None:
    validate_property_has_no_lease(context, record.id)
    validate_property_has_no_deal(context, record.id)
    return_signboards(context, record.id)
    for photo in record.photos:
        run_after_commit(context.session, get_photo_files(photo_directory, photo).delete)
    unlink_property_activity(context, record.id)
    unlink_property_events(context, record.id)
    delete_news(context, record.id)
    if is_visible_to_partners(record):
        retract_share(context, record)
    context.delete(record)
