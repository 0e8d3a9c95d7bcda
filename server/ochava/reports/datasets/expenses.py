"""One row per agency expense."""

from ochava.core.permissions import Permission
from ochava.expenses.models import Expense
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import Dataset, Filter
from ochava.reports.fields import ColumnType, define_average, define_count, define_sum, define_text

DATE = DateBasis("date", Expense.date)
COUNT = define_count("expenses")
DATASET = Dataset(
    Expense.__table__,
    Permission.ADMINISTRATION,
    DATE,
    COUNT,
    currency=Expense.currency,
    filters={Filter.CATEGORY: Expense.category_key},
    record=("expense", Expense.id),
)

CATEGORY = define_text("category", Expense.category)
NOTE = define_text("note", Expense.note)

AMOUNT = define_sum("amount", Expense.amount)
AVERAGE = define_average("averageAmount", ColumnType.MONEY, Expense.amount)
