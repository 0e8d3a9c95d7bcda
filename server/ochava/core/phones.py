import re
from functools import lru_cache

from ochava.core.countries import COUNTRY_PROFILES, Country

# An Argentine mobile is dialled with 15 between its area code (2 to 4 digits) and its number.
ARGENTINE_MOBILE_PATTERN = re.compile(r"^(?=\d{12}$)(\d{2,4}?)15")
MIN_INTERNATIONAL_DIGITS = 11


def extract_digits(text: str) -> str:
    return re.sub(r"[^0-9]", "", text)


@lru_cache(maxsize=4_096)
def normalize_phone(phone: str, country: Country) -> str:
    """Return the national number, which is the same for every way of writing `phone`."""
    digits = extract_digits(phone).removeprefix("00")
    if phone.lstrip().startswith("+") or len(digits) >= MIN_INTERNATIONAL_DIGITS:
        digits = digits.removeprefix(COUNTRY_PROFILES[country].calling_code)
    if country is Country.AR:
        return ARGENTINE_MOBILE_PATTERN.sub(r"\1", digits.removeprefix("9").removeprefix("0"))
    return digits.removeprefix("0")
