from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import Field, StringConstraints, model_validator

from ochava.core.pagination import MAX_TOTAL_COUNT
from ochava.core.schemas import Email, Id, Name, Phone, RequestSchema, ResponseSchema

MAX_MESSAGE_LENGTH = 1_400


class WebsiteUpdate(RequestSchema):
    catalog_enabled: bool


class WebsiteResponse(ResponseSchema):
    key_created_at: datetime | None = Field(description="Null when the agency has no key.")
    catalog_enabled: bool
    catalog_url: str | None = Field(description="Null while the catalogue is off.")
    published_count: int = Field(description=f"At most {MAX_TOTAL_COUNT}.")


class WebsiteKeyResponse(ResponseSchema):
    key: str


class PropertyLinkResponse(ResponseSchema):
    url: str | None = Field(description="Null when the property has no link.")
    created_at: datetime | None


class InquiryCreate(RequestSchema):
    """It needs `phone` or `email`."""

    name: Name
    phone: Phone | None = None
    email: Email | None = None
    message: Annotated[str, StringConstraints(max_length=MAX_MESSAGE_LENGTH)] | None = None
    property_id: Id | None = None

    @model_validator(mode="before")
    @classmethod
    def drop_blank_fields(cls, values: Any) -> Any:
        """An HTML form submits the fields that were left empty."""
        if not isinstance(values, dict):
            return values
        return {name: value for name, value in values.items() if str(value).strip()}


class InquiryReceipt(ResponseSchema):
    """The same for a new and an existing client."""

    status: Literal["received"] = "received"
