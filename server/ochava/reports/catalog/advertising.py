from ochava.advertising.models import Ad
from ochava.core.permissions import Permission
from ochava.reports.datasets import ads, ledger, properties
from ochava.reports.definitions import RangePreset, Report

COSTS = [ads.COST, ads.COUNT, ads.AVERAGE_COST]

REPORTS = [
    Report("advertising-cost-by-medium", ads.DATASET, COSTS, group_by=ads.MEDIUM),
    Report("advertising-cost-by-month", ads.DATASET, COSTS, group_by=ads.START.month),
    Report("advertising-cost-by-property", ads.DATASET, COSTS, group_by=ads.PROPERTY),
    Report("advertising-cost-by-zone", ads.DATASET, COSTS, group_by=ads.ZONE),
    Report("advertising-cost-by-type", ads.DATASET, COSTS, group_by=ads.TYPE),
    Report("advertising-cost-by-agent", ads.DATASET, COSTS, group_by=ads.AGENT),
    Report(
        "advertising-calls-by-medium",
        ads.DATASET,
        [ads.CALLS_PER_AD, ads.COUNT],
        group_by=ads.MEDIUM,
    ),
    Report(
        "advertising-running",
        ads.DATASET,
        [ads.PROPERTY, ads.COST, ads.MEDIUM, ads.START.day, ads.END.day],
        where=[ads.IS_RUNNING],
        default_range=RangePreset.ALL,
    ),
    Report(
        "advertising-ending",
        ads.DATASET,
        [ads.PROPERTY, ads.COST, ads.MEDIUM, ads.END.day],
        where=[ads.IS_RUNNING, Ad.end.is_not(None)],
        date=ads.END,
        ascending=True,
        headline=ads.COUNT,
        default_range=RangePreset.NEXT_30_DAYS,
    ),
    Report(
        "advertising-on-sold-properties",
        ads.DATASET,
        [ads.PROPERTY, ads.COST, ads.MEDIUM, ads.PROPERTY_STATUS],
        where=[ads.IS_RUNNING, ads.IS_OFF_MARKET],
        headline=ads.COUNT,
        default_range=RangePreset.ALL,
    ),
    Report(
        "advertising-unadvertised-stock",
        properties.DATASET,
        [
            properties.ADDRESS,
            properties.DAYS_LISTED,
            properties.OPERATION,
            properties.PRICE,
            properties.AGENT,
        ],
        where=[properties.IS_AVAILABLE, properties.HAS_NO_RUNNING_AD],
        ascending=True,
        permission=Permission.SALES,
        default_range=RangePreset.ALL,
    ),
    # Entries with a property are commissions, ads and costs, which an agent may read.
    Report(
        "advertising-cost-against-commission",
        ledger.DATASET,
        [ledger.RESULT, ledger.COMMISSION, ledger.COST],
        group_by=ledger.PROPERTY,
        where=[ledger.HAS_PROPERTY],
        order_by=ledger.PROPERTY,
        permission=Permission.SALES,
        default_range=RangePreset.ALL,
    ),
]
