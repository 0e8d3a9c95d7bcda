"""The WebSocket that tells an open app which resources to refetch."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from ochava.core.dependencies import RuntimeDependency
from ochava.core.errors import UnauthenticatedError
from ochava.core.routing import authenticate_token, create_router
from ochava.core.runtime import Runtime
from ochava.core.schemas import RequestSchema

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401

router = create_router()


class Handshake(RequestSchema):
    """The first message. A token in the URL would end up in access logs."""

    token: str


async def send_changes(websocket: WebSocket, runtime: Runtime, token: str) -> None:
    caller = await authenticate_token(runtime, token)
    with runtime.database.changes.subscribe(caller.agency_id) as subscription:
        await websocket.send_json({"type": "ready"})
        while True:
            resources: list[str] = []
            with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
                resources = await subscription.wait_for_changes()
            # An expired token or a deactivated member gets no further message.
            await authenticate_token(runtime, token)
            message = {"type": "change", "resources": resources} if resources else {"type": "ping"}
            await websocket.send_json(message)


async def cancel_on_disconnect(websocket: WebSocket, scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    scope.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    await websocket.accept()
    async with anyio.create_task_group() as tasks:
        with suppress(WebSocketDisconnect):
            try:
                message = await asyncio.wait_for(websocket.receive(), HANDSHAKE_TIMEOUT_SECONDS)
                if message["type"] == "websocket.disconnect":
                    return
                token = Handshake.model_validate_json(message.get("text") or "").token
                tasks.start_soon(cancel_on_disconnect, websocket, tasks.cancel_scope)
                await send_changes(websocket, runtime, token)
            except (TimeoutError, UnauthenticatedError, ValidationError):
                await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        tasks.cancel_scope.cancel()
