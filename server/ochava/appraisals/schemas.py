import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from ochava.appraisals.formula import to_fraction
from ochava.core.errors import build_validator_error
from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    AS_JSON_NUMBER,
    CalendarDate,
    Id,
    LongText,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    ShortText,
    make_partial,
)
from ochava.properties.enums import PropertyStatus, PropertyType

MAX_COMPARABLE_COUNT = 20


def validate_divisor(area: float) -> float:
    if to_fraction(area) == 0:
        raise build_validator_error(code="too_small", message="The area rounds to zero.")
    return area


PositiveArea = Annotated[float, Field(gt=0, le=10**10), AfterValidator(validate_divisor)]
Adjustment = Annotated[Decimal, Field(gt=-100, le=100, decimal_places=4), AS_JSON_NUMBER]


class Comparable(RequestSchema):
    address: ShortText | None = None
    m2: PositiveArea
    price: PositiveAmount
    currency: Currency | None = Field(default=None, description="Must be the appraisal's.")
    is_closing_price: bool = False


class AppraisalFields(RequestSchema):
    comparables: Annotated[list[Comparable], Field(min_length=1, max_length=MAX_COMPARABLE_COUNT)]
    adjustment_pct: Adjustment = Decimal(0)
    currency: Currency
    notes: LongText | None = None


class AppraisalCreate(AppraisalFields):
    id: Id | None = None
    property_id: Id
    date: CalendarDate | None = Field(default=None, description="Defaults to today.")
    area_m2: PositiveArea | None = Field(
        default=None, description="Defaults to the property's area; otherwise it replaces it."
    )


@make_partial
class AppraisalUpdate(AppraisalFields):
    date: CalendarDate
    area_m2: PositiveArea


class AppraisalQuery(PageQuery):
    property_id: Id | None = None


class ComparableQuery(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    currency: Currency
    q: ShortText = ""


class ComparableResponse(ResponseSchema):
    address: str | None
    m2: float
    price: Number
    is_closing_price: bool


class StockComparable(ComparableResponse):
    id: str
    zone: str | None
    type: PropertyType
    status: PropertyStatus
    distance_km: float | None


class AppraisalResponse(ResponseSchema):
    id: str
    property_id: str
    date: datetime.date
    comparables: list[ComparableResponse]
    area_m2: float
    adjustment_pct: Number
    suggested_value: Number
    currency: Currency
    notes: str | None
    member_name: str | None
