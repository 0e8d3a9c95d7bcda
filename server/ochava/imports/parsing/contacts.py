"""Reads phones and e-mail addresses, of which a cell may hold several."""

import re
from dataclasses import dataclass, field

from ochava.core.phones import extract_digits
from ochava.core.schemas import normalize_email
from ochava.imports.parsing.locations import remove_zero_fraction
from ochava.imports.parsing.row import Row

MIN_PHONE_DIGITS = 3
MAX_PHONE_DIGITS = 20
MAX_PHONE_LENGTH = 40
MIN_SEPARATE_PHONE_DIGITS = 7
MAX_LOCAL_PHONE_DIGITS = 8
PHONE_SEPARATOR_PATTERN = re.compile(r"[/,|]|:::| - | [yo] ")
# 5.49116E+12: a spreadsheet has dropped the last digits.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"-?\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
EMAIL_PATTERN = re.compile(r"[^\s,;:/<>|()]+@[^\s,;/<>|()]+")


@dataclass
class Contact:
    phones: list[str] = field(default_factory=list)
    emails: list[str] = field(default_factory=list)
    unreadable_fields: list[str] = field(default_factory=list)


def split_phones(text: str) -> list[str]:
    """Split a list of phones, but not "4555-1234/35" or "0351 - 4221234"."""
    phones = []
    for item in re.split(r"[;\n]", text):
        parts = PHONE_SEPARATOR_PATTERN.split(item)
        is_list = len(parts) == 1 or all(
            len(extract_digits(part)) >= MIN_SEPARATE_PHONE_DIGITS for part in parts
        )
        phones += parts if is_list else [item]
    return [remove_zero_fraction(phone.strip()) for phone in phones if phone.strip(" /,|-")]


def extract_emails(text: str) -> tuple[list[str], str]:
    """Return the addresses in `text`, and the rest of it. One invalid address spoils all."""
    if "@" not in text:
        return [], text
    try:
        emails = [normalize_email(email) for email in EMAIL_PATTERN.findall(text)]
    except ValueError:
        return [], text
    return emails, EMAIL_PATTERN.sub("", text)


def is_phone(text: str) -> bool:
    digits = extract_digits(text)
    return (
        MIN_PHONE_DIGITS <= len(digits) <= MAX_PHONE_DIGITS
        and len(text) <= MAX_PHONE_LENGTH
        and not SCIENTIFIC_NOTATION_PATTERN.fullmatch(text)
    )


def add_area_code(phone: str, area_code: str) -> str:
    """Complete a local number. A longer one, or one that starts with 0 or +, has its own code."""
    digit_count = len(extract_digits(phone).removeprefix("15"))
    is_local = digit_count <= MAX_LOCAL_PHONE_DIGITS and not phone.startswith(("0", "+", "("))
    return f"{area_code} {phone}" if is_local else phone


def read_contact(row: Row, phone_fields: tuple[str, ...], email_field: str) -> Contact:
    contact = Contact()
    for field_name in filter(row.get, (email_field, *phone_fields)):
        text = row.get(field_name)[:1_000]
        emails, remainder = extract_emails(text)
        if field_name == email_field:
            # "juan perez@example.com" must not become perez@example.com.
            is_readable = bool(emails) and ("<" in text or not re.search(r"\w\w", remainder))
            contact.emails += emails if is_readable else []
        else:
            candidates = split_phones(remainder)
            phones = [phone for phone in candidates if is_phone(phone)]
            if area_code := row.get("areaCode"):
                phones = [add_area_code(phone, area_code) for phone in phones]
            is_readable = len(phones) == len(candidates)
            contact.emails += emails
            contact.phones += [phone for phone in phones if phone not in contact.phones]
        if not is_readable:
            contact.unreadable_fields.append(field_name)
    return contact
