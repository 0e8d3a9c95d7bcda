"""Writes the demo data through the API, as its members would have over the past months."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from fastapi.testclient import TestClient

Record = dict[str, Any]

TIME_ZONE = ZoneInfo("America/Argentina/Buenos_Aires")
OFFICE_HOUR = 11


class DemoClock:
    def __init__(self) -> None:
        self.offset = timedelta()
        self.hours_after_office_hour = datetime.now(TIME_ZONE).hour - OFFICE_HOUR

    def __call__(self) -> datetime:
        return datetime.now(UTC) - self.offset


@dataclass
class DemoAgency:
    http: TestClient
    clock: DemoClock
    # The responses of /auth/register, by role.
    sessions: dict[str, Record] = field(default_factory=dict)
    # What earlier steps created, for later ones: clients by name, properties by address.
    clients: dict[str, Record] = field(default_factory=dict)
    properties: dict[str, Record] = field(default_factory=dict)
    random: Random = field(default_factory=lambda: Random(1))

    @contextmanager
    def backdate(self, *, days: float = 0, minutes: float = 0) -> Iterator[None]:
        """Set the server's clock back while the block runs. A past day starts at OFFICE_HOUR."""
        hours = self.clock.hours_after_office_hour if days >= 1 else 0
        previous_offset = self.clock.offset
        self.clock.offset = timedelta(days=days, hours=hours, minutes=minutes)
        yield
        self.clock.offset = previous_offset

    def get_date(self, day_offset: int = 0) -> date:
        """Return the agency's real date plus `day_offset`, also inside `backdate`."""
        return datetime.now(TIME_ZONE).date() + timedelta(days=day_offset)

    def format_timestamp(self, day_offset: int, local_time: str) -> str:
        day = self.get_date(day_offset)
        return datetime.combine(day, time.fromisoformat(local_time), TIME_ZONE).isoformat()

    def get_member_id(self, role: str) -> str:
        return self.sessions[role]["member"]["id"]

    def register(self, role: str, body: Record) -> None:
        """Call it outside `backdate`: a token issued in the past would have expired."""
        self.sessions[role] = self.http.post("/auth/register", json=body).raise_for_status().json()

    def request(self, method: str, path: str, *, role: str = "admin", **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.sessions[role]['accessToken']}"}
        response = self.http.request(method, path, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def get(self, path: str, *, role: str = "admin", **params: Any) -> Any:
        return self.request("GET", path, role=role, params=params)

    def post(self, path: str, body: Record, *, role: str = "admin") -> Any:
        return self.request("POST", path, role=role, json=body)

    def patch(self, path: str, body: Record, *, role: str = "admin") -> Any:
        return self.request("PATCH", path, role=role, json=body)
