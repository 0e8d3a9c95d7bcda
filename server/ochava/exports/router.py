from dataclasses import replace
from typing import Literal

from anyio import Semaphore
from fastapi import Request

from ochava.core.dependencies import RuntimeDependency
from ochava.core.permissions import Permission
from ochava.core.routing import authorize_request, create_router
from ochava.core.workbooks import WorkbookResponse
from ochava.exports.workbook import build_export

# Exports wait here, so that they never take more than one of the database's read slots.
EXPORT_SEMAPHORE = Semaphore(1)

router = create_router(tags=["exports"])


@router.get("/export", response_class=WorkbookResponse)
async def export_records(
    request: Request, runtime: RuntimeDependency, language: Literal["es", "en"] = "es"
) -> WorkbookResponse:
    caller = await authorize_request(request, Permission.ADMINISTRATION)
    async with EXPORT_SEMAPHORE:
        content = await runtime.database.run_read(
            lambda session: build_export(replace(caller, session=session), language)
        )
    return WorkbookResponse(content, file_name=f"ochava-{caller.today}.xlsx")
