from fastapi import Request, Response
from fastapi.responses import FileResponse
from sqlalchemy import Select

from ochava.core.dependencies import get_runtime
from ochava.core.etags import matches_etag
from ochava.core.runtime import Runtime
from ochava.listings.queries import get_listing_photo
from ochava.properties.models import Photo, Property
from ochava.properties.photos import get_photo_files


def build_listing_photo_response(
    runtime: Runtime, photo: Photo, *, is_thumbnail: bool, headers: dict[str, str]
) -> FileResponse:
    files = get_photo_files(runtime.settings.photo_directory, photo)
    path = files.thumbnail_path if is_thumbnail else files.full_path
    return FileResponse(path, media_type="image/jpeg", headers=headers)


async def serve_public_photo(
    request: Request, visible: Select[Property], photo_id: str, *, is_thumbnail: bool
) -> Response:
    """A browser revalidates its copy on each use, so it stops showing it when access ends."""
    runtime = await get_runtime(request)
    photo = await runtime.database.run_read(
        lambda session: get_listing_photo(session, visible, photo_id)
    )
    # The files of a file_key never change.
    headers = {"ETag": f'"{photo.file_key}"', "Cache-Control": "private, no-cache"}
    if matches_etag(request, headers["ETag"]):
        return Response(status_code=304, headers=headers)
    return build_listing_photo_response(runtime, photo, is_thumbnail=is_thumbnail, headers=headers)
