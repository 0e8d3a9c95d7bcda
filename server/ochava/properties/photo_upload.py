from collections.abc import Callable
from contextlib import ExitStack

from anyio.to_thread import run_sync
from fastapi import Request, Response, UploadFile

from ochava.core.context import MemberContext
from ochava.core.database import run_after_commit
from ochava.core.dependencies import get_runtime
from ochava.core.images import IMAGE_WORKER_LIMITER
from ochava.core.models import generate_id
from ochava.core.permissions import Permission
from ochava.core.routing import authorize_request, execute_write
from ochava.properties.photo_files import PhotoFiles


async def execute_upload(
    request: Request,
    file: UploadFile,
    permission: Permission,
    store_file_key: Callable[[MemberContext, str], Response],
) -> Response:
    """Write the image's files outside the write lock, then run `store_file_key` inside it."""
    runtime = await get_runtime(request)
    caller = await authorize_request(request, permission)
    content = await file.read()
    files = PhotoFiles(runtime.settings.photo_directory, caller.agency_id, generate_id())

    with ExitStack() as cleanup:
        # The files stay only if their row commits; a replay or a refusal leaves none behind.
        cleanup.callback(files.delete)

        def store_row(context: MemberContext) -> Response:
            run_after_commit(context.session, cleanup.pop_all)
            return store_file_key(context, files.file_key)

        await run_sync(files.write, content, limiter=IMAGE_WORKER_LIMITER)
        return await execute_write(
            request, lambda context: run_sync(store_row, context), content=content
        )
