"""Base classes and field types of request and response schemas."""

from datetime import UTC, date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar, cast

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    create_model,
)
from pydantic.alias_generators import to_camel

from ochava.core.errors import build_validator_error
from ochava.core.money import MAX_AMOUNT


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        # A validation alias would cost a failed attribute lookup for each field of each row.
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


SchemaT = TypeVar("SchemaT", bound=RequestSchema)
ItemT = TypeVar("ItemT")


class ItemList(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]


def make_partial(schema: type[SchemaT]) -> type[SchemaT]:
    """Make every field of a PATCH body optional; read it with model_dump(exclude_unset=True).

    An explicit null is still refused for a field that cannot be null.
    """
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for name, field in schema.model_fields.items()
    }
    return cast(type[SchemaT], create_model(schema.__name__, __base__=schema, **fields))


# An import validates each address twice in a row, and validation is slow.
@lru_cache(maxsize=16)
def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise build_validator_error(code="invalid_email", message=str(error)) from error


UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"

Id = Annotated[str, StringConstraints(pattern=UUID_PATTERN)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=200)]
ShortText = Annotated[str, StringConstraints(max_length=200)]
LongText = Annotated[str, StringConstraints(max_length=10_000)]
Email = Annotated[str, StringConstraints(max_length=254), AfterValidator(normalize_email)]
Phone = Annotated[str, StringConstraints(max_length=40, pattern=r"([^0-9]*[0-9]){3}")]
Count = Annotated[int, Field(ge=0, le=1_000)]
Area = Annotated[float, Field(ge=0, le=10**10)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, Field(ge=date(1950, 1, 1), le=date(2100, 12, 31))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1950, 1, 1, tzinfo=UTC), lt=datetime(2101, 1, 1, tzinfo=UTC)),
]

# JSON numbers are exact here: an amount has at most 15 significant digits.
AS_JSON_NUMBER = PlainSerializer(float, return_type=float, when_used="json")
Number = Annotated[Decimal, AS_JSON_NUMBER, WithJsonSchema({"type": "number"})]
Amount = Annotated[Decimal, Field(ge=0, le=MAX_AMOUNT, decimal_places=4), AS_JSON_NUMBER]
PositiveAmount = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=4), AS_JSON_NUMBER]
Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=6), AS_JSON_NUMBER]
