from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from ochava.core.countries import Country
from ochava.core.errors import build_validator_error
from ochava.core.money import Currency
from ochava.core.permissions import Permission, Role
from ochava.core.schemas import Email, Name, RequestSchema, ResponseSchema, ShortText

MAX_PASSWORD_BYTES = 72  # bcrypt's limit


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise build_validator_error(
            code="too_long", message=f"A password has at most {MAX_PASSWORD_BYTES} bytes."
        )
    return password


Password = Annotated[
    str, StringConstraints(strip_whitespace=False), AfterValidator(validate_password_size)
]
NewPassword = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=8),
    AfterValidator(validate_password_size),
]


class AgencyCreate(RequestSchema):
    name: Name
    country: Country
    default_currency: Currency


class Registration(RequestSchema):
    email: Email
    password: NewPassword
    name: Name
    agency: AgencyCreate | None = None
    invite_code: ShortText | None = None


class Credentials(RequestSchema):
    email: Email
    password: Password


class RefreshRequest(RequestSchema):
    refresh_token: str = Field(max_length=1_000)


class ProfileUpdate(RequestSchema):
    name: Name


class InviteCreate(RequestSchema):
    role: Role


class InviteResponse(ResponseSchema):
    id: str
    role: Role
    expires_at: datetime


class InviteCreated(InviteResponse):
    code: str


class AgencyResponse(ResponseSchema):
    id: str
    name: str
    country: Country
    time_zone: str
    code: str
    local_currency: Currency
    default_currency: Currency
    default_sale_currency: Currency
    default_rent_currency: Currency
    enabled_currencies: list[Currency]
    phone: str | None
    email: str | None
    licence_number: str | None
    logo_url: str | None
    created_at: datetime


class MemberResponse(ResponseSchema):
    id: str
    agency_id: str
    name: str
    email: str
    role: Role
    active: bool
    permissions: list[Permission]


class Identity(ResponseSchema):
    member: MemberResponse
    agency: AgencyResponse


class SessionResponse(Identity):
    access_token: str
    refresh_token: str
