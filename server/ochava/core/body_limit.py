"""Refuses an oversized request body before it is buffered."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + MAX_JSON_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        byte_limit = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > byte_limit:
                # FastAPI's body parser turns any other exception type into a 400.
                raise HTTPException(413, f"The request body exceeds {byte_limit} bytes.")
            return message

        await self.app(scope, receive_within_limit, send)
