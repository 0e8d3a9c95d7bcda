import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped

from ochava.core.models import TenantRecord, tenant_index
from ochava.core.money import Currency


class Expense(TenantRecord):
    __tablename__ = "expenses"
    __table_args__ = (
        tenant_index("date"),
        tenant_index("category_key", "category"),
        # Answers totals and reports without reading the table.
        tenant_index("date", "currency", "category", "amount"),
    )

    category: Mapped[str]
    # The category without case or accents.
    category_key: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
