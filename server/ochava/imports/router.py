import hashlib
from typing import Annotated
from urllib.parse import unquote

from anyio.to_thread import run_sync
from fastapi import Form, Query, Request, Response, UploadFile
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.background import BackgroundTask

from ochava.core.context import MemberContext
from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.pagination import Page, PageQuery, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import (
    authorize_request,
    create_router,
    create_tenant_router,
    execute_write,
)
from ochava.core.workbooks import WorkbookResponse
from ochava.imports.models import ImportJob, ResourceType
from ochava.imports.runner import PARSER_LIMITER, ImportRunner
from ochava.imports.schemas import ImportOptions, ImportResponse, ImportSummary, TemplateQuery
from ochava.imports.template import build_template
from ochava.imports.upload import build_job, read_upload

router = create_tenant_router(Permission.ADMINISTRATION, tag="imports")
# An upload enters the write path itself, after the file has been read.
upload_router = create_router(tags=["imports"])


def parse_options(text: str) -> ImportOptions:
    try:
        return ImportOptions.model_validate_json(text)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", "options", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from error


@upload_router.post("/imports", status_code=202, response_model=ImportResponse)
async def create_import(
    request: Request,
    runtime: RuntimeDependency,
    file: UploadFile,
    resource_type: Annotated[ResourceType, Form(alias="resourceType")],
    options: Annotated[
        str, Form(description="JSON: {dryRun, columnMapping, defaults, sheetName}.")
    ] = "{}",
) -> Response:
    await authorize_request(request, Permission.ADMINISTRATION)
    content = await file.read()
    upload = await run_sync(
        read_upload, content, resource_type, parse_options(options), limiter=PARSER_LIMITER
    )
    # React Native percent-encodes the name.
    job = await run_sync(build_job, upload, unquote(file.filename or ""))

    def insert_job(context: MemberContext) -> Response:
        context.add(job)
        # A replayed response has no background task, so a retried upload imports once.
        task = BackgroundTask(ImportRunner(runtime, context, job.id, upload).run)
        body = ImportResponse.model_validate(job).model_dump(mode="json")
        return JSONResponse(body, 202, background=task)

    return await execute_write(
        request,
        lambda context: run_sync(insert_job, context),
        content=hashlib.sha256(content).digest() + f"{resource_type} {options}".encode(),
    )


@router.get("/imports")
def list_imports(context: Context, query: Annotated[PageQuery, Query()]) -> Page[ImportSummary]:
    """Confirmed imports, newest first."""
    statement = context.select(ImportJob).where(ImportJob.dry_run.is_(False))
    return paginate(
        context.session, statement, query, schema=ImportSummary, order_by=[ImportJob.row_id]
    )


@router.get("/imports/template", response_class=WorkbookResponse)
def get_import_template(query: Annotated[TemplateQuery, Query()]) -> WorkbookResponse:
    content = build_template(query.resource_type, query.language)
    return WorkbookResponse(content, file_name=f"ochava-{query.resource_type}.xlsx")


@router.get("/imports/{import_id}")
def get_import(context: Context, import_id: str) -> ImportResponse:
    return ImportResponse.model_validate(context.get(ImportJob, import_id))
