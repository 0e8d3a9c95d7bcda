"""The tenant scope: services read and write an agency's records through it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from ochava.core.countries import COUNTRY_PROFILES, Country
from ochava.core.errors import (
    FieldError,
    ForbiddenError,
    build_duplicate_id_error,
    build_not_found_error,
)
from ochava.core.models import TenantRecord
from ochava.core.money import Currency
from ochava.core.permissions import PERMISSIONS_BY_ROLE, Permission, Role

RecordT = TypeVar("RecordT", bound=TenantRecord)


@dataclass(frozen=True)
class AgencyContext:
    """One transaction on behalf of an agency. `member_id` is None in jobs and public requests."""

    session: Session
    agency_id: str
    country: Country
    time_zone: ZoneInfo
    now: datetime
    member_id: str | None

    @property
    def today(self) -> date:
        return self.get_local_date(self.now)

    @property
    def local_currency(self) -> Currency:
        return COUNTRY_PROFILES[self.country].local_currency

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(self.time_zone).date()

    def resolve_event_time(self, reported_time: datetime | None) -> datetime:
        """Return when a queued write happened. A phone's clock may be ahead of the server's."""
        return min(reported_time or self.now, self.now)

    def select(self, model: type[RecordT]) -> Select[RecordT]:
        return select(model).where(model.agency_id == self.agency_id)

    def exists(self, statement: Select[Any]) -> bool:
        return bool(self.session.scalar(select(statement.exists())))

    def find(self, model: type[RecordT], record_id: str, *options: ORMOption) -> RecordT | None:
        statement = self.select(model).where(model.id == record_id).options(*options)
        return self.session.scalar(statement)

    def get(self, model: type[RecordT], record_id: str, *options: ORMOption) -> RecordT:
        """Look up an id from a path. A foreign id gets the same 404 as a missing one."""
        record = self.find(model, record_id, *options)
        if record is None:
            raise build_not_found_error(model.__name__)
        return record

    def get_reference(self, model: type[RecordT], record_id: str, *, field: str) -> RecordT:
        """Look up an id from a body. A foreign id gets the same 422 as a missing one."""
        record = self.find(model, record_id)
        if record is None:
            raise FieldError(
                field, code="reference_not_found", message=f"{model.__name__} does not exist."
            )
        return record

    def validate_reference(
        self, model: type[TenantRecord], record_id: str | None, *, field: str
    ) -> None:
        if record_id is not None:
            self.get_reference(model, record_id, field=field)

    def add(self, record: RecordT) -> RecordT:
        """Insert `record` into this agency. An id that exists in any agency gets 409."""
        record.agency_id = self.agency_id
        record.created_at = record.created_at or self.now
        self.session.add(record)
        try:
            self.session.flush()
        except IntegrityError as error:
            if f"UNIQUE constraint failed: {record.__tablename__}.id" not in str(error.orig):
                raise
            raise build_duplicate_id_error() from error
        return record

    def delete(self, record: TenantRecord) -> None:
        self.session.delete(record)
        self.session.flush()


@dataclass(frozen=True)
class MemberContext(AgencyContext):
    """One transaction on behalf of a signed-in member."""

    member_id: str
    role: Role
    auth_session_id: str

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS_BY_ROLE[self.role]

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(
                code="forbidden", message=f"Role {self.role} lacks the {permission} permission."
            )


def apply_changes(record: object, changes: Mapping[str, Any]) -> None:
    """Set attributes of `record`. Validate references first: the next query flushes them."""
    for name, value in changes.items():
        setattr(record, name, value)
