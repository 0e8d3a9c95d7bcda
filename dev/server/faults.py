"""The fake API's switch: PUT /_fake/faults forces a delay, an offline state or a refusal."""

import asyncio

from fastapi import Request, Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ochava.core.error_handlers import build_error_response
from ochava.core.schemas import RequestSchema

SWITCH_PATH = "/_fake/faults"


class Faults(RequestSchema):
    delay_ms: int = 0
    offline: bool = False
    refusal_status: int | None = None
    # The next writes commit, but their responses are lost.
    drop_response_count: int = 0


async def discard_message(_: Message) -> None:
    pass


async def break_connection(send: Send) -> None:
    """Start a response and leave it unfinished, which makes the server close the connection."""
    headers = [(b"content-length", b"1")]
    await send({"type": "http.response.start", "status": 503, "headers": headers})


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.faults = Faults()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "websocket" and self.faults.offline:
            await send({"type": "websocket.close"})
        elif scope["type"] != "http":
            await self.app(scope, receive, send)
        elif scope["path"] == SWITCH_PATH:
            self.faults = Faults.model_validate_json(await Request(scope, receive).body())
            await Response(status_code=204)(scope, receive, send)
        else:
            await self.handle_request(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        faults = self.faults
        await asyncio.sleep(faults.delay_ms / 1000)
        if faults.offline:
            await break_connection(send)
        elif faults.refusal_status:
            code = "forbidden" if faults.refusal_status == 403 else "internal_error"
            refusal = build_error_response(faults.refusal_status, code=code, message="Forced.")
            await refusal(scope, receive, send)
        elif faults.drop_response_count and scope["method"] != "GET":
            faults.drop_response_count -= 1
            await self.app(scope, receive, discard_message)
            await break_connection(send)
        else:
            await self.app(scope, receive, send)
