from pathlib import Path
from typing import Annotated

from fastapi import Form, Request, Response, UploadFile
from fastapi.responses import FileResponse, JSONResponse

from ochava.core.context import MemberContext
from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.errors import build_not_found_error
from ochava.core.permissions import Permission
from ochava.core.routing import create_router, create_tenant_router
from ochava.core.schemas import Id
from ochava.properties import photos
from ochava.properties.models import Photo, Property
from ochava.properties.photo_upload import execute_upload
from ochava.properties.queries import build_property_detail
from ochava.properties.schemas import PhotoOrder, PhotoResponse, PropertyDetail

router = create_tenant_router(Permission.RECORDS, tag="photos")
# An upload enters the write path itself, after the image has been processed.
upload_router = create_router(tags=["photos"])


def build_photo_response(path: Path) -> FileResponse:
    headers = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)


@upload_router.post(
    "/properties/{property_id}/photos", status_code=201, response_model=PhotoResponse
)
async def upload_photo(
    request: Request,
    property_id: str,
    file: UploadFile,
    photo_id: Annotated[Id | None, Form(alias="id")] = None,
) -> Response:
    def insert_photo(context: MemberContext, file_key: str) -> Response:
        record = context.get(Property, property_id)
        photo = photos.add_photo(context, record, file_key=file_key, photo_id=photo_id)
        return JSONResponse(PhotoResponse.model_validate(photo).model_dump(), 201)

    return await execute_upload(request, file, Permission.RECORDS, insert_photo)


@router.put("/properties/{property_id}/photo-order")
def reorder_photos(context: Context, property_id: str, body: PhotoOrder) -> PropertyDetail:
    record = context.get(Property, property_id)
    photos.reorder_photos(context, record, body.photo_ids)
    return build_property_detail(context, record)


@router.delete("/properties/{property_id}/photos/{photo_id}", status_code=204)
def delete_photo(
    context: Context, runtime: RuntimeDependency, property_id: str, photo_id: str
) -> None:
    record = context.get(Property, property_id)
    photo = context.get(Photo, photo_id)
    if photo.property_id != record.id:
        raise build_not_found_error("Photo")
    photos.delete_photo(context, record, photo, runtime.settings.photo_directory)


@router.get("/photos/{photo_id}")
def get_photo(context: Context, runtime: RuntimeDependency, photo_id: str) -> FileResponse:
    files = photos.get_photo_files(runtime.settings.photo_directory, context.get(Photo, photo_id))
    return build_photo_response(files.full_path)


@router.get("/photos/{photo_id}/thumbnail")
def get_thumbnail(context: Context, runtime: RuntimeDependency, photo_id: str) -> FileResponse:
    files = photos.get_photo_files(runtime.settings.photo_directory, context.get(Photo, photo_id))
    return build_photo_response(files.thumbnail_path)
