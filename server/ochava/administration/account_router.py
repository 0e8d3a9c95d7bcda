"""Routes that check or set a password. They run bcrypt before taking the write lock."""

from datetime import timedelta

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from ochava.accounts.models import Member
from ochava.accounts.passwords import hash_password, verify_password
from ochava.accounts.schemas import SessionResponse
from ochava.accounts.sessions import start_session
from ochava.accounts.throttling import limit_failures
from ochava.administration import deletion, password_resets
from ochava.administration.schemas import (
    AccountDeletion,
    PasswordChange,
    ResetConfirmation,
    ResetRequest,
    ResetRequestResult,
)
from ochava.core.dependencies import (
    ClientAddress,
    RuntimeDependency,
    get_access_token,
    get_client_address,
    mark_secret,
)
from ochava.core.errors import FieldError
from ochava.core.routing import create_router
from ochava.core.runtime import Runtime

RESET_WINDOW = timedelta(hours=1)
MAX_RESET_REQUESTS_PER_ACCOUNT = 3
MAX_RESET_CALLS_PER_ADDRESS = 30

router = create_router(tags=["accounts"], dependencies=[Depends(mark_secret)])


async def confirm_password(
    request: Request, runtime: Runtime, password: str, *, field: str
) -> None:
    def load_caller(session: Session) -> Member:
        context = runtime.authenticate(session, get_access_token(request))
        return context.get(Member, context.member_id)

    member = await runtime.database.run_read(load_caller)
    with limit_failures(runtime, email=member.email, address=await get_client_address(request)):
        if not await verify_password(runtime, password, member.password_hash):
            raise FieldError(field, code="wrong_password", message="The password is wrong.")


def limit_reset_calls(runtime: Runtime, address: str) -> None:
    runtime.get_rate_limiter(
        "reset_calls", limit=MAX_RESET_CALLS_PER_ADDRESS, window=RESET_WINDOW
    ).consume(address)


@router.post("/me/password", status_code=204)
async def change_password(
    request: Request, runtime: RuntimeDependency, body: PasswordChange
) -> None:
    await confirm_password(request, runtime, body.current_password, field="currentPassword")
    password_hash = await hash_password(runtime, body.new_password)

    def store_password(session: Session) -> None:
        context = runtime.authenticate(session, get_access_token(request))
        member = context.get(Member, context.member_id)
        password_resets.set_password(
            session, member, password_hash, kept_session_id=context.auth_session_id
        )

    await runtime.database.run_write(store_password)


@router.post("/me/deletion", status_code=204)
async def delete_account(
    request: Request, runtime: RuntimeDependency, body: AccountDeletion
) -> None:
    await confirm_password(request, runtime, body.password, field="password")

    def delete_caller(session: Session) -> None:
        context = runtime.authenticate(session, get_access_token(request))
        deletion.delete_account(context, body.agency_name, runtime.settings.photo_directory)

    await runtime.database.run_write(delete_caller)


@router.post("/auth/password-reset", status_code=202)
async def request_password_reset(
    runtime: RuntimeDependency, address: ClientAddress, body: ResetRequest
) -> ResetRequestResult:
    """Answers alike for every e-mail address."""
    if runtime.mail_transport is None:
        return ResetRequestResult(mail_enabled=False)
    limit_reset_calls(runtime, address)
    runtime.get_rate_limiter(
        "reset_requests", limit=MAX_RESET_REQUESTS_PER_ACCOUNT, window=RESET_WINDOW
    ).consume(body.email)
    await runtime.database.run_write(
        lambda session: password_resets.send_reset_code(session, runtime, body)
    )
    return ResetRequestResult(mail_enabled=True)


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    runtime: RuntimeDependency, address: ClientAddress, body: ResetConfirmation
) -> SessionResponse:
    limit_reset_calls(runtime, address)
    password_hash = await hash_password(runtime, body.new_password)

    def reset_password(session: Session) -> SessionResponse | None:
        member = password_resets.redeem_reset_code(
            session, body, password_hash=password_hash, now=runtime.clock()
        )
        return start_session(session, runtime, member) if member else None

    response = await runtime.database.run_write(reset_password)
    if response is None:
        raise FieldError("code", code="invalid_reset_code", message="The code is wrong or expired.")
    return response
