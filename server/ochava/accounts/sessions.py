"""Starts, refreshes, verifies and ends the session of a device."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from ochava.accounts.models import Agency, AuthSession, Member
from ochava.accounts.schemas import AgencyResponse, MemberResponse, SessionResponse
from ochava.accounts.tokens import build_invalid_token_error, decode_token, encode_token
from ochava.core.clock import Clock
from ochava.core.context import MemberContext
from ochava.core.database import mark_changed
from ochava.core.runtime import Runtime

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)

SELECT_CALLER = (
    select(Member.id, Member.role, Member.agency_id, Agency.country, Agency.time_zone)
    .join(AuthSession, AuthSession.member_id == Member.id)
    .join(Agency, Agency.id == Member.agency_id)
    .where(AuthSession.id == bindparam("auth_session_id"), Member.active)
)


def authenticate_member(
    session: Session, access_token: str, *, signing_key: bytes, clock: Clock
) -> MemberContext:
    """Load the member on every request, so that a deactivation or role change applies at once."""
    now = clock()
    claims = decode_token("access", access_token, signing_key=signing_key, now=now)
    caller = session.connection().execute(SELECT_CALLER, {"auth_session_id": claims["sid"]}).first()
    if caller is None:
        raise build_invalid_token_error()
    return MemberContext(
        session=session,
        agency_id=caller.agency_id,
        country=caller.country,
        time_zone=ZoneInfo(caller.time_zone),
        now=now,
        member_id=caller.id,
        role=caller.role,
        auth_session_id=claims["sid"],
    )


def issue_tokens(
    session: Session, runtime: Runtime, member: Member, auth_session: AuthSession
) -> SessionResponse:
    access_token = encode_token(
        "access",
        {
            "sub": member.id,
            "sid": auth_session.id,
            "agencyId": member.agency_id,
            "role": member.role,
        },
        signing_key=runtime.signing_key,
        expires_at=runtime.clock() + ACCESS_TOKEN_LIFETIME,
    )
    refresh_token = encode_token(
        "refresh",
        {"sid": auth_session.id, "generation": auth_session.generation + 1},
        signing_key=runtime.signing_key,
        expires_at=auth_session.expires_at,
    )
    return SessionResponse(
        access_token=access_token,
        refresh_token=refresh_token,
        member=MemberResponse.model_validate(member),
        agency=AgencyResponse.model_validate(session.get_one(Agency, member.agency_id)),
    )


def start_session(session: Session, runtime: Runtime, member: Member) -> SessionResponse:
    expires_at = runtime.clock() + REFRESH_TOKEN_LIFETIME
    auth_session = AuthSession(member_id=member.id, expires_at=expires_at)
    session.add(auth_session)
    session.flush()
    return issue_tokens(session, runtime, member, auth_session)


def load_session(
    session: Session, runtime: Runtime, refresh_token: str
) -> tuple[Member, AuthSession]:
    """Accept a refresh token until its successor is used, because responses get lost."""
    claims = decode_token(
        "refresh", refresh_token, signing_key=runtime.signing_key, now=runtime.clock()
    )
    row = session.execute(
        select(Member, AuthSession)
        .join(AuthSession, AuthSession.member_id == Member.id)
        .where(
            AuthSession.id == claims["sid"],
            AuthSession.generation <= claims["generation"],
            Member.active,
        )
    ).first()
    if row is None:
        raise build_invalid_token_error()
    member, auth_session = row
    auth_session.generation = claims["generation"]
    return member, auth_session


def refresh_session(session: Session, runtime: Runtime, refresh_token: str) -> SessionResponse:
    member, auth_session = load_session(session, runtime, refresh_token)
    auth_session.expires_at = runtime.clock() + REFRESH_TOKEN_LIFETIME
    return issue_tokens(session, runtime, member, auth_session)


def end_session(session: Session, runtime: Runtime, refresh_token: str) -> None:
    member, auth_session = load_session(session, runtime, refresh_token)
    session.delete(auth_session)
    mark_changed(session, member.agency_id, "members")


def end_member_sessions(session: Session, member: Member, *, kept_id: str | None = None) -> None:
    session.execute(
        delete(AuthSession).where(AuthSession.member_id == member.id, AuthSession.id != kept_id)
    )
    mark_changed(session, member.agency_id, "members")


async def delete_expired_sessions(runtime: Runtime) -> None:
    statement = delete(AuthSession).where(AuthSession.expires_at < runtime.clock())
    await runtime.database.run_write(lambda session: session.execute(statement))
