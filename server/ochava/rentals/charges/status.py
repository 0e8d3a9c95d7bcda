from datetime import date
from functools import lru_cache

from sqlalchemy import ColumnElement, case

from ochava.rentals.enums import ChargeStatus
from ochava.rentals.models import Charge


@lru_cache(maxsize=4)
def build_status_expression(today: date) -> ColumnElement[str]:
    """The status is never stored, so a charge turns overdue exactly at the agency's midnight."""
    return case(
        (Charge.voided_at.is_not(None), ChargeStatus.VOID.value),
        (Charge.balance <= 0, ChargeStatus.PAID.value),
        (Charge.due_on < today, ChargeStatus.OVERDUE.value),
        (Charge.paid > 0, ChargeStatus.PARTIAL.value),
        else_=ChargeStatus.PENDING.value,
    )
