from collections import OrderedDict
from datetime import timedelta

from pyrate_limiter import InMemoryBucket, Rate, RateItem

from ochava.core.clock import Clock
from ochava.core.errors import RateLimitError

MAX_TRACKED_KEYS = 50_000


class RateLimiter:
    """Allows `limit` attempts per key in a sliding window. Call it from the event loop."""

    def __init__(self, *, limit: int, window: timedelta, clock: Clock) -> None:
        self._rate = Rate(limit, int(window.total_seconds() * 1000))
        self._clock = clock
        self._buckets: OrderedDict[str, InMemoryBucket] = OrderedDict()

    def consume(self, key: str) -> None:
        bucket = self._buckets.setdefault(key, InMemoryBucket([self._rate]))
        self._buckets.move_to_end(key)
        if len(self._buckets) > MAX_TRACKED_KEYS:
            self._buckets.popitem(last=False)

        timestamp_ms = int(self._clock().timestamp() * 1000)
        bucket.leak(timestamp_ms)
        if not bucket.put(RateItem(key, timestamp_ms)):
            raise RateLimitError(code="rate_limited", message="Too many attempts; retry later.")

    def refund(self, key: str) -> None:
        """Return one attempt, for limits that count failures only."""
        bucket = self._buckets.get(key)
        if bucket is not None and bucket.items:
            bucket.items.pop()
