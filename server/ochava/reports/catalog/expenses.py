from ochava.reports.datasets import costs, expenses, ledger
from ochava.reports.definitions import RangePreset, Report

RESULT_COLUMNS = [ledger.RESULT, ledger.INCOME, ledger.OUTGOINGS]

REPORTS = [
    Report(
        "expenses-monthly",
        expenses.DATASET,
        [expenses.CATEGORY, expenses.AMOUNT, expenses.DATE.day, expenses.NOTE],
        default_range=RangePreset.THIS_MONTH,
    ),
    Report(
        "expenses-trend",
        expenses.DATASET,
        [expenses.AMOUNT, expenses.COUNT],
        group_by=expenses.DATE.month,
        default_range=RangePreset.LAST_6_MONTHS,
    ),
    Report(
        "expenses-by-category",
        expenses.DATASET,
        [expenses.AMOUNT, expenses.COUNT, expenses.AVERAGE],
        group_by=expenses.CATEGORY,
    ),
    Report(
        "expenses-by-year",
        expenses.DATASET,
        [expenses.AMOUNT, expenses.COUNT],
        group_by=expenses.DATE.year,
        default_range=RangePreset.ALL,
    ),
    Report("expenses-against-income", ledger.DATASET, RESULT_COLUMNS, group_by=ledger.DATE.month),
    Report(
        "expenses-annual-result",
        ledger.DATASET,
        RESULT_COLUMNS,
        group_by=ledger.DATE.year,
        default_range=RangePreset.ALL,
    ),
    Report(
        "expenses-income-sources",
        ledger.DATASET,
        [ledger.INCOME],
        group_by=ledger.KIND,
        where=[ledger.IS_INCOME],
    ),
    Report(
        "expenses-outgoings-by-kind",
        ledger.DATASET,
        [ledger.OUTGOINGS],
        group_by=ledger.KIND,
        where=[~ledger.IS_INCOME],
    ),
    Report(
        "expenses-property-costs",
        costs.DATASET,
        [costs.PROPERTY, costs.AMOUNT, costs.CONCEPT, costs.DATE.day],
    ),
    Report(
        "expenses-costs-by-property",
        costs.DATASET,
        [costs.AMOUNT, costs.COUNT],
        group_by=costs.PROPERTY,
    ),
    Report(
        "expenses-costs-by-concept",
        costs.DATASET,
        [costs.AMOUNT, costs.COUNT],
        group_by=costs.CONCEPT,
    ),
    Report(
        "expenses-costs-by-month",
        costs.DATASET,
        [costs.AMOUNT, costs.COUNT],
        group_by=costs.DATE.month,
    ),
]
