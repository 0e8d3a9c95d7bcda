"""Tells open apps which resources changed."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager


class Subscription:
    """Changed resource names, merged until read so that a slow socket holds no backlog."""

    def __init__(self) -> None:
        self._resources: set[str] = set()
        self._has_changes = asyncio.Event()

    def add_resource(self, resource: str) -> None:
        self._resources.add(resource)
        self._has_changes.set()

    async def wait_for_changes(self) -> list[str]:
        await self._has_changes.wait()
        self._has_changes.clear()
        resources, self._resources = self._resources, set()
        return sorted(resources)


class ChangeBroker:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, agency_id: str) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[agency_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[agency_id].remove(subscription)

    def publish(self, agency_id: str, resource: str) -> None:
        for subscription in self._subscriptions.get(agency_id, ()):
            subscription.add_resource(resource)
