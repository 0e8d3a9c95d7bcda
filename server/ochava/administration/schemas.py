from datetime import datetime
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from ochava.accounts.schemas import NewPassword, Password
from ochava.core.errors import build_validator_error
from ochava.core.money import Currency
from ochava.core.permissions import Role
from ochava.core.schemas import (
    Email,
    Id,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
    ShortText,
    make_partial,
)

get_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise build_validator_error(code="invalid", message="timeZone must be an IANA name.")
    return name


@make_partial
class AgencyUpdate(RequestSchema):
    name: Name
    phone: Phone | None
    email: Email | None
    licence_number: ShortText | None
    time_zone: Annotated[ShortText, AfterValidator(validate_time_zone)]
    enabled_currencies: list[Currency] = Field(min_length=1, max_length=len(Currency))
    default_currency: Currency
    default_sale_currency: Currency
    default_rent_currency: Currency


@make_partial
class MemberUpdate(RequestSchema):
    role: Role
    active: bool
    # Receives the member's properties, clients, open deals and open agenda items.
    successor_id: Id | None


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(RequestSchema):
    password: Password
    agency_name: ShortText | None = Field(
        default=None, description="Sent by the last admin to confirm deleting the whole agency."
    )


class ResetRequest(RequestSchema):
    email: Email
    language: Literal["es", "en"] = "es"


class ResetRequestResult(ResponseSchema):
    mail_enabled: bool = Field(description="False when an admin has to issue the code.")


class ResetConfirmation(RequestSchema):
    email: Email
    code: Name
    new_password: NewPassword


class ResetCode(ResponseSchema):
    code: str
    expires_at: datetime
