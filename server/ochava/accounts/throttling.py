"""Limits password guessing per account and per address."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from ochava.core.runtime import Runtime

FAILURE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_ACCOUNT = 10
MAX_FAILURES_PER_ADDRESS = 50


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
