import asyncio
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta
from email.message import EmailMessage

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from ochava.core.clock import Clock
from ochava.core.context import MemberContext
from ochava.core.database import Database
from ochava.core.rate_limits import RateLimiter
from ochava.settings import Settings

# Delivers one message, or raises OSError (which includes smtplib's exceptions).
MailTransport = Callable[[EmailMessage], None]


@dataclass(frozen=True)
class Runtime:
    """What one running server shares among its requests and jobs."""

    settings: Settings
    database: Database
    # The geocoder's address points, which all agencies share.
    address_engine: Engine
    clock: Clock
    signing_key: bytes
    mail_transport: MailTransport | None
    # Turns an access token into its member's context, or raises UnauthenticatedError.
    authenticate: Callable[[Session, str], MemberContext]
    # Keeps two deliveries from sending the same message.
    mail_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    _rate_limiters: dict[str, RateLimiter] = field(default_factory=dict)

    def get_rate_limiter(self, name: str, *, limit: int, window: timedelta) -> RateLimiter:
        if name not in self._rate_limiters:
            self._rate_limiters[name] = RateLimiter(limit=limit, window=window, clock=self.clock)
        return self._rate_limiters[name]
