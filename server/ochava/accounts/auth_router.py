"""Routes that take no access token. They hash passwords before taking the write lock."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta

from fastapi import APIRouter, Depends
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from ochava.accounts import sessions
from ochava.accounts.passwords import hash_password, verify_password
from ochava.accounts.registration import find_member_by_email, register_member
from ochava.accounts.schemas import Credentials, RefreshRequest, Registration, SessionResponse
from ochava.core.dependencies import ClientAddress, RuntimeDependency, mark_secret
from ochava.core.errors import UnauthenticatedError
from ochava.core.runtime import Runtime

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_ACCOUNT = 10
MAX_FAILURES_PER_ADDRESS = 50

router = APIRouter(prefix="/auth", tags=["accounts"], dependencies=[Depends(mark_secret)])


@contextmanager
def limit_failures(runtime: Runtime, *, email: str, address: str) -> Iterator[None]:
    """Count the attempt before it runs, so that parallel guesses cannot exceed the limits."""
    account_limiter = runtime.get_rate_limiter(
        "account_failures", limit=MAX_FAILURES_PER_ACCOUNT, window=FAILURE_WINDOW
    )
    address_limiter = runtime.get_rate_limiter(
        "address_failures", limit=MAX_FAILURES_PER_ADDRESS, window=FAILURE_WINDOW
    )
    address_limiter.consume(address)
    account_limiter.consume(email)
    yield
    address_limiter.refund(address)
    account_limiter.refund(email)


@router.post("/register", status_code=201)
async def register(
    body: Registration, runtime: RuntimeDependency, address: ClientAddress
) -> SessionResponse:
    settings = runtime.settings
    runtime.get_rate_limiter(
        "registrations", limit=settings.hourly_registration_limit, window=timedelta(hours=1)
    ).consume(address)
    password_hash = await run_in_threadpool(
        hash_password, body.password, rounds=settings.bcrypt_rounds
    )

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
        is_valid = await run_in_threadpool(
            verify_password,
            body.password,
            member.password_hash if member else None,
            rounds=runtime.settings.bcrypt_rounds,
        )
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
