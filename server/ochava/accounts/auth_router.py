"""Routes that take no access token. They hash passwords before taking the write lock."""

from contextlib import suppress
from datetime import timedelta

from fastapi import Depends
from sqlalchemy.orm import Session

from ochava.accounts import sessions
from ochava.accounts.passwords import hash_password, verify_password
from ochava.accounts.registration import find_member_by_email, register_member
from ochava.accounts.schemas import Credentials, RefreshRequest, Registration, SessionResponse
from ochava.accounts.throttling import limit_failures
from ochava.core.dependencies import ClientAddress, RuntimeDependency, mark_secret
from ochava.core.errors import UnauthenticatedError
from ochava.core.routing import create_router

router = create_router(prefix="/auth", tags=["accounts"], dependencies=[Depends(mark_secret)])


@router.post("/register", status_code=201)
async def register(
    body: Registration, runtime: RuntimeDependency, address: ClientAddress
) -> SessionResponse:
    runtime.get_rate_limiter(
        "registrations", limit=runtime.settings.hourly_registration_limit, window=timedelta(hours=1)
    ).consume(address)
    password_hash = await hash_password(runtime, body.password)

    def create_account(session: Session) -> SessionResponse:
        member = register_member(session, body, password_hash=password_hash, now=runtime.clock())
        return sessions.start_session(session, runtime, member)

    return await runtime.database.run_write(create_account)


@router.post("/login")
async def login(
    body: Credentials, runtime: RuntimeDependency, address: ClientAddress
) -> SessionResponse:
    with limit_failures(runtime, email=body.email, address=address):
        member = await runtime.database.run_read(
            lambda session: find_member_by_email(session, body.email)
        )
        password_hash = member.password_hash if member else None
        is_valid = await verify_password(runtime, body.password, password_hash)
        if member is None or not member.active or not is_valid:
            raise UnauthenticatedError(
                code="invalid_credentials", message="The e-mail address or password is wrong."
            )
    return await runtime.database.run_write(
        lambda session: sessions.start_session(session, runtime, member)
    )


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, runtime: RuntimeDependency) -> SessionResponse:
    return await runtime.database.run_write(
        lambda session: sessions.refresh_session(session, runtime, body.refresh_token)
    )


@router.post("/logout", status_code=204)
async def logout(body: RefreshRequest, runtime: RuntimeDependency) -> None:
    with suppress(UnauthenticatedError):
        await runtime.database.run_write(
            lambda session: sessions.end_session(session, runtime, body.refresh_token)
        )
