"""Column types: exact decimals as integers, and timestamps in UTC."""

from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import DateTime, Dialect, Integer, TypeDecorator


class ScaledDecimal(TypeDecorator[Decimal]):
    """A Decimal stored as an integer, so that SQL sums and comparisons are exact."""

    impl = Integer
    cache_ok = True
    scale: int

    @property
    def python_type(self) -> type[Decimal]:
        return Decimal

    def process_bind_param(self, value: Decimal | None, dialect: Dialect) -> int | None:
        if value is None:
            return None
        return int((Decimal(value) * self.scale).to_integral_value(ROUND_HALF_UP))

    def process_result_value(self, value: int | None, dialect: Dialect) -> Decimal | None:
        return None if value is None else Decimal(value) / self.scale


class MoneyColumn(ScaledDecimal):
    cache_ok = True
    scale = 10_000


class RateColumn(ScaledDecimal):
    """Percentages, exchange rates and index values."""

    cache_ok = True
    scale = 1_000_000


class TimestampColumn(TypeDecorator[datetime]):
    impl = DateTime
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)
