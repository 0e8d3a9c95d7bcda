from urllib.parse import quote

from ochava.core.countries import COUNTRY_PROFILES, Country
from ochava.core.phones import extract_digits, normalize_phone
from ochava.listings.schemas import AgencyContact

NATIONAL_NUMBER_LENGTHS = {Country.AR: 10, Country.UY: 8, Country.CL: 9, Country.PY: 9}


def build_whatsapp_url(agency: AgencyContact, message: str) -> str | None:
    """Return None when the agency's phone is missing or is not one complete number."""
    phone = agency.phone or ""
    calling_code = COUNTRY_PROFILES[agency.country].calling_code
    national_number = normalize_phone(phone, agency.country)
    if phone.startswith("+") and not extract_digits(phone).startswith(calling_code):
        number = extract_digits(phone)
    elif len(national_number) == NATIONAL_NUMBER_LENGTHS[agency.country]:
        # WhatsApp needs a 9 after Argentina's calling code.
        number = calling_code + ("9" if agency.country is Country.AR else "") + national_number
    else:
        return None
    return f"https://wa.me/{number}?text={quote(message, safe='')}"


def build_call_url(phone: str) -> str:
    return f"tel:{'+' if phone.startswith('+') else ''}{extract_digits(phone)}"
