"""The one read path and the one write path of authenticated requests."""

import hashlib
from collections.abc import Awaitable, Callable, Coroutine
from functools import wraps
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from starlette.concurrency import run_in_threadpool

from ochava.core.context import MemberContext
from ochava.core.database import mark_changed
from ochava.core.dependencies import get_access_token, get_runtime, require_permission
from ochava.core.error_handlers import ErrorResponse
from ochava.core.errors import FieldError
from ochava.core.idempotency import IdempotentRequest, find_stored_response, store_response
from ochava.core.permissions import Permission
from ochava.core.runtime import Runtime

MAX_IDEMPOTENCY_KEY_LENGTH = 128

ContextHandler = Callable[[MemberContext], Awaitable[Response]]


def read_idempotent_request(request: Request, content: bytes) -> IdempotentRequest | None:
    key = request.headers.get("idempotency-key")
    if key is None:
        return None
    if not 0 < len(key) <= MAX_IDEMPOTENCY_KEY_LENGTH:
        raise FieldError(
            "Idempotency-Key",
            code="invalid",
            message=f"The key must have 1 to {MAX_IDEMPOTENCY_KEY_LENGTH} characters.",
        )
    request_line = f"{request.method} {request.url.path}?{request.url.query}\n".encode()
    return IdempotentRequest(key, hashlib.sha256(request_line + content).digest())


async def execute_read(
    request: Request, handle: ContextHandler, *, is_long: bool = False
) -> Response:
    runtime = await get_runtime(request)
    token = get_access_token(request)
    async with runtime.database.begin_read(is_long=is_long) as session:
        return await handle(await run_in_threadpool(runtime.authenticate, session, token))


async def execute_write(request: Request, handle: ContextHandler, *, content: bytes) -> Response:
    """Run `handle` once per Idempotency-Key, and commit before the response is sent.

    `content` identifies the request: its body, or for an upload the file's bytes.
    """
    runtime = await get_runtime(request)
    token = get_access_token(request)
    idempotent_request = read_idempotent_request(request, content)
    async with runtime.database.begin_write() as session:
        # The writer holds the database, so these indexed statements cannot block the event loop.
        context = runtime.authenticate(session, token)
        if idempotent_request and (stored := find_stored_response(context, idempotent_request)):
            return stored
        response = await handle(context)
        if idempotent_request and response.headers.get("cache-control") != "no-store":
            store_response(context, idempotent_request, response)
        mark_changed(session, context.agency_id, request.url.path.split("/")[1])
    return response


async def authenticate_token(runtime: Runtime, token: str) -> MemberContext:
    return await runtime.database.run_read(lambda session: runtime.authenticate(session, token))


async def authorize_request(request: Request, permission: Permission) -> MemberContext:
    """Check the caller before slow work that must stay outside a transaction.

    The returned context identifies the caller; its session is closed.
    """
    runtime = await get_runtime(request)
    context = await authenticate_token(runtime, get_access_token(request))
    context.require_permission(permission)
    return context


def wrap_in_thread(endpoint: Callable[..., Any]) -> Callable[..., Awaitable[Any]]:
    """FastAPI switches threads twice for a sync endpoint: to run it, and to check its result."""

    @wraps(endpoint)
    async def run_endpoint(**arguments: Any) -> Any:
        return await run_in_threadpool(endpoint, **arguments)

    return run_endpoint


class TenantRoute(APIRoute):
    """Runs a sync endpoint in a transaction, with the caller's `Context`."""

    has_long_reads = False

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        super().__init__(path, wrap_in_thread(endpoint), **options)

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        run_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            async def handle(context: MemberContext) -> Response:
                request.state.context = context
                return await run_endpoint(request)

            if request.method == "GET":
                return await execute_read(request, handle, is_long=self.has_long_reads)
            # Reading the body first keeps a slow sender from holding the write lock.
            return await execute_write(request, handle, content=await request.body())

        return handle_request


class LongReadRoute(TenantRoute):
    has_long_reads = True


def create_router(**options: Any) -> APIRouter:
    """A router whose endpoints authenticate and open transactions themselves."""
    return APIRouter(
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        **options,
    )


def create_tenant_router(
    permission: Permission, *, tag: str, route_class: type[TenantRoute] = TenantRoute
) -> APIRouter:
    return create_router(
        route_class=route_class, tags=[tag], dependencies=[Depends(require_permission(permission))]
    )
