from fastapi.responses import FileResponse
from sqlalchemy import Select

from ochava.core.runtime import Runtime
from ochava.listings.queries import get_listing_photo
from ochava.properties.models import Photo, Property
from ochava.properties.photos import get_photo_files

# A visitor's browser may keep a photo, but no shared cache serves it after access has ended.
BROWSER_CACHE_CONTROL = "private, max-age=3600"


def build_listing_photo_response(
    runtime: Runtime, photo: Photo, *, is_thumbnail: bool, cache_control: str
) -> FileResponse:
    files = get_photo_files(runtime.settings.photo_directory, photo)
    path = files.thumbnail_path if is_thumbnail else files.full_path
    return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": cache_control})


async def serve_public_photo(
    runtime: Runtime, visible: Select[Property], photo_id: str, *, is_thumbnail: bool
) -> FileResponse:
    photo = await runtime.database.run_read(
        lambda session: get_listing_photo(session, visible, photo_id)
    )
    return build_listing_photo_response(
        runtime, photo, is_thumbnail=is_thumbnail, cache_control=BROWSER_CACHE_CONTROL
    )
