"""Gives a workbook's number the text that the parsers of CSV cells understand."""

import re
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from openpyxl.styles.numbers import is_date_format
from openpyxl.utils.datetime import from_excel

from ochava.core.amounts import CURRENCIES_BY_MARKER
from ochava.core.text import fold_text

UNIT_WORDS = {*CURRENCIES_BY_MARKER, "$", "€", "ha"}
# The "$" of the locales of the United States, which is how Excel's menu offers dollars.
US_DOLLAR_PATTERN = re.compile(r"\[\$\$-(?:0?409|540A|e[ns]-US)\]", re.IGNORECASE)
# 31 December 9999. A phone in a cell that is formatted as a date is larger.
MAX_DATE_SERIAL = 2_958_465


@dataclass(frozen=True, slots=True)
class NumberFormat:
    is_date: bool = False
    # The currency or unit that is displayed beside the number.
    unit: str = ""


def parse_number_format(code: str) -> NumberFormat:
    positive_code = US_DOLLAR_PATTERN.sub("[$USD]", code.split(";")[0])
    # [$USD-409] shows USD, [$$-2C0A] shows $ and [$-409] only names a locale.
    literal = re.sub(r"\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]", r" \1 ", positive_code)
    literal = re.sub(r'[_*].|["\\]', "", literal)
    words = re.findall(r"[^\s#0?.,()-]+", fold_text(literal))
    unit = " ".join(word for word in words if word in UNIT_WORDS)
    return NumberFormat(is_date=not unit and is_date_format(code), unit=unit)


def format_numeric_cell(text: str, number_format: NumberFormat, epoch: datetime) -> str:
    if number_format.is_date and 0 <= float(text) <= MAX_DATE_SERIAL:
        return str(from_excel(float(text), epoch))
    if not text.isdecimal():
        text = f"{Decimal(f'{float(text):.15g}'):f}"
        # A fourth decimal keeps 3.125 from being read as 3125.
        text = f"{text}0" if text[-4:-3] == "." else text
    return f"{text} {number_format.unit}" if number_format.unit else text
