"""Signs and verifies access and refresh tokens."""

import secrets
from datetime import datetime
from functools import lru_cache
from pathlib import Path
from typing import Any, Literal

import jwt

from ochava.core.errors import UnauthenticatedError

ALGORITHM = "HS256"

TokenKind = Literal["access", "refresh"]


def load_signing_key(path: Path) -> bytes:
    """Return the server's key, which is generated on first start."""
    if not path.exists():
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        temporary_path = path.with_suffix(".tmp")
        temporary_path.touch(mode=0o600)
        temporary_path.write_text(secrets.token_hex(32))
        temporary_path.replace(path)
    return path.read_bytes()


def build_invalid_token_error() -> UnauthenticatedError:
    return UnauthenticatedError(code="unauthenticated", message="The token is invalid or expired.")


def encode_token(
    kind: TokenKind, claims: dict[str, Any], *, signing_key: bytes, expires_at: datetime
) -> str:
    return jwt.encode({**claims, "aud": kind, "exp": expires_at}, signing_key, ALGORITHM)


# A device repeats one access token for minutes.
@lru_cache(maxsize=1_024)
def verify_signature(kind: TokenKind, token: str, signing_key: bytes) -> dict[str, Any]:
    # PyJWT would compare `exp` with the system clock instead of the injected one.
    return jwt.decode(token, signing_key, [ALGORITHM], audience=kind, options={"verify_exp": False})


def decode_token(
    kind: TokenKind, token: str, *, signing_key: bytes, now: datetime
) -> dict[str, Any]:
    try:
        claims = verify_signature(kind, token, signing_key)
    except jwt.InvalidTokenError as error:
        raise build_invalid_token_error() from error
    if claims["exp"] <= now.timestamp():
        raise build_invalid_token_error()
    return claims
