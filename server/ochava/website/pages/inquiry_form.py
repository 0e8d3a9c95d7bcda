"""The inquiry form of a property page, which is shown again with its text after an error."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Form
from pydantic import ValidationError

from ochava.core.error_handlers import get_field_code
from ochava.core.errors import FieldError
from ochava.website.inquiries import validate_contact
from ochava.website.schemas import InquiryCreate


@dataclass
class InquiryForm:
    values: dict[str, str] = field(default_factory=dict)
    # Error codes by field name, or under "form".
    errors: dict[str, str] = field(default_factory=dict)
    # Set when the values are valid.
    inquiry: InquiryCreate | None = None
    is_automated: bool = False
    is_sent: bool = False


async def read_inquiry_form(
    name: Annotated[str, Form()] = "",
    phone: Annotated[str, Form()] = "",
    email: Annotated[str, Form()] = "",
    message: Annotated[str, Form()] = "",
    honeypot: Annotated[str, Form(alias="subject")] = "",
) -> InquiryForm:
    # A browser counts a line break as one character for maxlength, and submits it as two.
    values = {"name": name, "phone": phone, "email": email, "message": message.replace("\r", "")}
    form = InquiryForm(values, is_automated=bool(honeypot))
    try:
        inquiry = InquiryCreate.model_validate(values)
        validate_contact(inquiry)
    except ValidationError as error:
        form.errors = {str(item["loc"][0]): get_field_code(item) for item in error.errors()}
    except FieldError as error:
        form.errors = {error.field: error.code}
    else:
        form.inquiry = inquiry
    return form


SubmittedForm = Annotated[InquiryForm, Depends(read_inquiry_form)]
