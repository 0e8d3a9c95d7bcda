"""FastAPI dependencies. They are async because a sync one costs a thread switch."""

from collections.abc import Awaitable, Callable
from typing import Annotated, cast

from fastapi import Depends, Request, Response
from starlette.requests import HTTPConnection

from ochava.core.context import MemberContext
from ochava.core.errors import UnauthenticatedError
from ochava.core.permissions import Permission
from ochava.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    return cast(Runtime, connection.app.state.runtime)


async def get_context(request: Request) -> MemberContext:
    return cast(MemberContext, request.state.context)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def mark_secret(response: Response) -> None:
    """Keep the response out of caches and out of the idempotency store."""
    response.headers["Cache-Control"] = "no-store"


def get_access_token(request: Request) -> str:
    scheme, _, token = request.headers.get("authorization", "").partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise UnauthenticatedError(code="unauthenticated", message="A Bearer token is required.")
    return token


def require_permission(permission: Permission) -> Callable[[Request], Awaitable[None]]:
    async def check_permission(request: Request) -> None:
        (await get_context(request)).require_permission(permission)

    return check_permission


Context = Annotated[MemberContext, Depends(get_context)]
RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
ClientAddress = Annotated[str, Depends(get_client_address)]
