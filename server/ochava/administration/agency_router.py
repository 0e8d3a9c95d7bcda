from fastapi import Request, Response, UploadFile
from fastapi.responses import FileResponse, JSONResponse
from sqlalchemy import select

from ochava.accounts.models import Agency
from ochava.accounts.schemas import AgencyResponse
from ochava.administration import agency_settings
from ochava.administration.schemas import AgencyUpdate
from ochava.core.context import MemberContext
from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.errors import build_not_found_error
from ochava.core.permissions import Permission
from ochava.core.routing import create_router, create_tenant_router
from ochava.properties.photo_files import PhotoFiles
from ochava.properties.photo_upload import execute_upload

router = create_tenant_router(Permission.ADMINISTRATION, tag="agency")
logo_router = create_router(tags=["agency"])


@router.patch("/agency")
def update_agency(context: Context, body: AgencyUpdate) -> AgencyResponse:
    return AgencyResponse.model_validate(agency_settings.update_agency(context, body))


@router.delete("/agency/logo", status_code=204)
def delete_logo(context: Context, runtime: RuntimeDependency) -> None:
    agency_settings.replace_logo(context, None, runtime.settings.photo_directory)


@logo_router.put("/agency/logo", response_model=AgencyResponse)
async def upload_logo(request: Request, runtime: RuntimeDependency, file: UploadFile) -> Response:
    def store_logo(context: MemberContext, file_key: str) -> Response:
        agency = agency_settings.replace_logo(context, file_key, runtime.settings.photo_directory)
        return JSONResponse(AgencyResponse.model_validate(agency).model_dump(mode="json"))

    return await execute_upload(request, file, Permission.ADMINISTRATION, store_logo)


@logo_router.get("/logos/{file_key}")
async def get_logo(runtime: RuntimeDependency, file_key: str) -> FileResponse:
    """A logo is public: printed documents and web pages load it without a token."""
    statement = select(Agency.id).where(Agency.logo_file_key == file_key)
    agency_id = await runtime.database.run_read(lambda session: session.scalar(statement))
    if agency_id is None:
        raise build_not_found_error("Logo")
    files = PhotoFiles(runtime.settings.photo_directory, agency_id, file_key)
    return FileResponse(files.thumbnail_path, headers={"Cache-Control": "public, max-age=86400"})
