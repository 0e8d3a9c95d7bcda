import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from ochava.core.pagination import PageQuery
from ochava.core.schemas import CalendarDate, Id, Number, RequestSchema, ResponseSchema
from ochava.rentals.columns import LeaseSubject
from ochava.rentals.enums import IndexFrequency
from ochava.rentals.units import Rate

IndexName = Annotated[str, StringConstraints(min_length=1, max_length=30, to_upper=True)]


class IndexValueUpdate(RequestSchema):
    value: Rate


class IndexValueCreate(IndexValueUpdate):
    id: Id | None = None
    index_name: IndexName
    date: CalendarDate


class IndexValueQuery(PageQuery):
    index_name: IndexName | None = None


class IndexValueResponse(ResponseSchema):
    id: str
    index_name: str
    date: datetime.date
    value: Number


class MissingValue(ResponseSchema):
    index_name: str
    frequency: IndexFrequency
    date: datetime.date


class WaitingLease(LeaseSubject):
    id: str


class AgencyMissingValue(MissingValue):
    lease_count: int
    leases: list[WaitingLease] = Field(description="The first few.")
