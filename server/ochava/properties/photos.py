"""A property's ordered photos. The first is the cover."""

from collections.abc import Sequence
from pathlib import Path

from ochava.core.context import AgencyContext
from ochava.core.database import run_after_commit
from ochava.core.errors import ConflictError
from ochava.properties.models import Photo, Property
from ochava.properties.photo_files import PhotoFiles
from ochava.properties.schemas import MAX_PHOTO_COUNT
from ochava.sharing.access import is_visible_to_partners
from ochava.sharing.notifications import notify_partners


def get_photo_files(photo_directory: Path, photo: Photo) -> PhotoFiles:
    return PhotoFiles(photo_directory, photo.agency_id, photo.file_key)


def store_order(context: AgencyContext, record: Property, photos: Sequence[Photo]) -> None:
    for position, photo in enumerate(photos):
        photo.position = position
    record.cover_photo_id = photos[0].id if photos else None
    record.updated_at = context.now
    context.session.expire(record, ["photos"])
    notify_partners(context, record, was_visible=is_visible_to_partners(record))


def add_photo(
    context: AgencyContext, record: Property, *, file_key: str, photo_id: str | None = None
) -> Photo:
    photos = list(record.photos)
    if len(photos) >= MAX_PHOTO_COUNT:
        raise ConflictError(
            code="too_many_photos", message=f"A property has at most {MAX_PHOTO_COUNT} photos."
        )
    photo = Photo(id=photo_id, property_id=record.id, position=len(photos), file_key=file_key)
    store_order(context, record, [*photos, context.add(photo)])
    return photo


def reorder_photos(context: AgencyContext, record: Property, photo_ids: Sequence[str]) -> None:
    """Put `photo_ids` first. A queued order may predate a colleague's additions and removals."""
    positions = {photo_id: position for position, photo_id in enumerate(photo_ids)}
    photos = sorted(record.photos, key=lambda photo: positions.get(photo.id, len(photo_ids)))
    store_order(context, record, photos)


def delete_photo(
    context: AgencyContext, record: Property, photo: Photo, photo_directory: Path
) -> None:
    store_order(context, record, [item for item in record.photos if item is not photo])
    run_after_commit(context.session, get_photo_files(photo_directory, photo).delete)
    context.delete(photo)
