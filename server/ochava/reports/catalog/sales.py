from ochava.properties.enums import Operation
from ochava.reports.datasets import appraisals, deals
from ochava.reports.definitions import Filter, RangePreset, Report

CLOSING_COUNTS = [deals.CLOSING_COUNT, deals.SALE_COUNT, deals.RENTAL_COUNT]
COMMISSIONS = [deals.COMMISSION, deals.CLOSING_COUNT, deals.AVERAGE_COMMISSION]
VOLUMES = [deals.VOLUME, deals.CLOSING_COUNT, deals.AVERAGE_PRICE]
CLOSED_SALES = deals.CLOSINGS.restrict(Filter.OPERATION, Operation.SALE)

REPORTS = [
    Report(
        "sales-closings",
        deals.CLOSINGS,
        [
            deals.PROPERTY,
            deals.COMMISSION,
            deals.CLOSING_PRICE,
            deals.CLIENT,
            deals.AGENT,
            deals.CLOSING_DATE.day,
        ],
    ),
    Report(
        "sales-closings-by-month", deals.CLOSINGS, CLOSING_COUNTS, group_by=deals.CLOSING_DATE.month
    ),
    Report("sales-closings-by-agent", deals.CLOSINGS, CLOSING_COUNTS, group_by=deals.AGENT),
    Report(
        "sales-commission-by-month", deals.CLOSINGS, COMMISSIONS, group_by=deals.CLOSING_DATE.month
    ),
    Report("sales-commission-by-agent", deals.CLOSINGS, COMMISSIONS, group_by=deals.AGENT),
    Report("sales-commission-by-source", deals.CLOSINGS, COMMISSIONS, group_by=deals.SOURCE),
    Report(
        "sales-commission-rate",
        CLOSED_SALES,
        [deals.COMMISSION_RATE, deals.COMMISSION, deals.VOLUME],
        group_by=deals.AGENT,
    ),
    Report("sales-volume-by-zone", CLOSED_SALES, VOLUMES, group_by=deals.ZONE),
    Report("sales-volume-by-type", CLOSED_SALES, VOLUMES, group_by=deals.TYPE),
    Report(
        "sales-asking-against-closing",
        deals.CLOSINGS,
        [
            deals.PROPERTY,
            deals.ASKING_DIFFERENCE,
            deals.ASKING_PRICE,
            deals.CLOSING_PRICE,
            deals.CLOSING_DATE.day,
        ],
        where=[deals.HAS_ASKING_PRICE],
    ),
    Report(
        "sales-appraisal-against-closing",
        deals.CLOSINGS,
        [
            deals.PROPERTY,
            deals.APPRAISAL_DIFFERENCE,
            deals.APPRAISED_VALUE,
            deals.CLOSING_PRICE,
            deals.CLOSING_DATE.day,
        ],
        where=[deals.HAS_APPRAISAL],
    ),
    Report(
        "sales-time-to-close",
        deals.CLOSINGS,
        [deals.DAYS_TO_CLOSE, deals.CLOSING_COUNT],
        group_by=deals.TYPE,
    ),
    Report(
        "sales-pipeline",
        deals.DATASET,
        [deals.EXPECTED_COMMISSION, deals.COUNT],
        group_by=deals.STAGE,
        where=[deals.IS_OPEN],
        default_range=RangePreset.ALL,
    ),
    Report(
        "sales-open-deals",
        deals.DATASET,
        [deals.PROPERTY, deals.DAYS_IN_STAGE, deals.STAGE, deals.CLIENT, deals.PRICE],
        where=[deals.IS_OPEN],
        order_by=deals.DAYS_IN_STAGE,
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "sales-deposits-expiring",
        deals.DATASET,
        [deals.PROPERTY, deals.PRICE, deals.CLIENT, deals.AGENT, deals.EXPIRY_DATE.day],
        where=[deals.HAS_EXPIRING_DEPOSIT],
        date=deals.EXPIRY_DATE,
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "sales-offers-by-month",
        deals.DATASET,
        [deals.COUNT, deals.CLOSED_COUNT, deals.CANCELLED_COUNT, deals.CLOSING_RATE],
        group_by=deals.OFFER_DATE.month,
    ),
    Report(
        "sales-cancellations",
        deals.DATASET,
        [deals.PROPERTY, deals.PRICE, deals.CLIENT, deals.REASON, deals.CANCELLATION_DATE.day],
        where=[deals.IS_CANCELLED],
        date=deals.CANCELLATION_DATE,
    ),
    Report(
        "sales-appraisals-by-month",
        appraisals.DATASET,
        [appraisals.COUNT],
        group_by=appraisals.DATE.month,
    ),
    Report(
        "sales-appraisals-by-agent",
        appraisals.DATASET,
        [appraisals.COUNT, appraisals.LISTING_RATE],
        group_by=appraisals.AGENT,
    ),
    Report(
        "sales-appraisal-against-asking",
        appraisals.DATASET,
        [
            appraisals.PROPERTY,
            appraisals.DIFFERENCE,
            appraisals.VALUE,
            appraisals.ASKING_PRICE,
            appraisals.DATE.day,
        ],
        where=[appraisals.IS_LATEST, appraisals.IS_COMPARABLE],
        order_by=appraisals.DIFFERENCE,
        default_range=RangePreset.ALL,
    ),
]
