from dataclasses import replace

from ochava.core.permissions import Permission
from ochava.properties.enums import Operation, PropertyStatus, PropertyType
from ochava.properties.models import Property
from ochava.reports.datasets import (
    price_changes,
    properties,
    property_exits,
)
from ochava.reports.definitions import Filter, RangePreset, Report

COUNTS = [properties.COUNT, properties.SALE_COUNT, properties.RENT_COUNT]
LISTING = [
    properties.ADDRESS,
    properties.PRICE,
    properties.TYPE,
    properties.OPERATION,
    properties.AGENT,
]
AVAILABLE = replace(properties.DATASET, where=[properties.IS_AVAILABLE])
FOR_SALE = AVAILABLE.restrict(Filter.OPERATION, Operation.SALE)
FOR_RENT = AVAILABLE.restrict(Filter.OPERATION, Operation.RENT)

REPORTS = [
    Report(
        "stock-by-status",
        properties.DATASET,
        COUNTS,
        group_by=properties.STATUS,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-by-type", AVAILABLE, COUNTS, group_by=properties.TYPE, default_range=RangePreset.ALL
    ),
    Report(
        "stock-by-zone", AVAILABLE, COUNTS, group_by=properties.ZONE, default_range=RangePreset.ALL
    ),
    Report(
        "stock-by-agent",
        AVAILABLE,
        COUNTS,
        group_by=properties.AGENT,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-by-owner",
        AVAILABLE,
        COUNTS,
        group_by=properties.OWNER,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-by-bedrooms",
        AVAILABLE,
        COUNTS,
        group_by=properties.BEDROOMS,
        where=[Property.bedroom_count.is_not(None)],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-sale-value",
        FOR_SALE,
        [properties.TOTAL_PRICE, properties.COUNT, properties.AVERAGE_PRICE],
        group_by=properties.TYPE,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-rent-by-zone",
        FOR_RENT,
        [properties.AVERAGE_PRICE, properties.COUNT],
        group_by=properties.ZONE,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-price-per-m2-by-zone",
        FOR_SALE,
        [properties.PRICE_PER_M2, properties.COUNT],
        group_by=properties.ZONE,
        where=[properties.HAS_AREA, Property.type != PropertyType.LAND],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-price-per-m2-by-type",
        FOR_SALE,
        [properties.PRICE_PER_M2, properties.COUNT],
        group_by=properties.TYPE,
        where=[properties.HAS_AREA],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-days-on-market",
        AVAILABLE,
        [
            properties.ADDRESS,
            properties.DAYS_LISTED,
            properties.OPERATION,
            properties.PRICE,
            properties.AGENT,
        ],
        order_by=properties.DAYS_LISTED,
        ascending=True,
        headline=properties.AVERAGE_DAYS,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-by-age", AVAILABLE, COUNTS, group_by=properties.AGE, default_range=RangePreset.ALL
    ),
    Report("stock-intake-by-month", properties.DATASET, COUNTS, group_by=properties.INTAKE.month),
    Report(
        "stock-exits-by-month",
        property_exits.DATASET,
        [
            property_exits.COUNT,
            property_exits.SOLD_COUNT,
            property_exits.RENTED_COUNT,
            property_exits.WITHDRAWN_COUNT,
        ],
        group_by=property_exits.DATE.month,
    ),
    Report(
        "stock-withdrawals",
        property_exits.DATASET,
        [property_exits.PROPERTY, property_exits.DATE.day, property_exits.MEMBER],
        where=[property_exits.IS_WITHDRAWN],
    ),
    Report(
        "stock-price-reductions",
        price_changes.DATASET,
        [
            price_changes.PROPERTY,
            price_changes.CHANGE,
            price_changes.PREVIOUS_PRICE,
            price_changes.PRICE,
            price_changes.DATE.day,
        ],
        where=[price_changes.IS_REDUCTION],
    ),
    Report(
        "stock-price-changes-by-month",
        price_changes.DATASET,
        [
            price_changes.COUNT,
            price_changes.REDUCTION_COUNT,
            price_changes.INCREASE_COUNT,
            price_changes.CHANGE,
        ],
        group_by=price_changes.DATE.month,
    ),
    Report(
        "stock-most-matched",
        AVAILABLE,
        [properties.ADDRESS, properties.MATCHES, properties.OPERATION, properties.PRICE],
        where=[Property.match_count > 0],
        order_by=properties.MATCHES,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-without-photos",
        AVAILABLE,
        LISTING,
        where=[Property.cover_photo_id.is_(None)],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-without-location",
        AVAILABLE,
        LISTING,
        where=[Property.lat.is_(None)],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-without-signboard",
        AVAILABLE,
        LISTING,
        where=[properties.HAS_NO_SIGNBOARD],
        permission=Permission.SALES,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-without-activity",
        AVAILABLE,
        [
            properties.ADDRESS,
            properties.DAYS_LISTED,
            properties.OPERATION,
            properties.PRICE,
            properties.AGENT,
        ],
        where=[properties.HAS_NO_RECENT_ACTIVITY],
        ascending=True,
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-unpublished",
        AVAILABLE,
        LISTING,
        where=[~Property.publish_web],
        default_range=RangePreset.ALL,
    ),
    Report(
        "stock-awaiting-intake",
        properties.DATASET,
        [
            properties.ADDRESS,
            properties.TYPE,
            properties.OWNER,
            properties.AGENT,
            properties.INTAKE.day,
        ],
        where=[Property.status == PropertyStatus.APPRAISAL],
        ascending=True,
        default_range=RangePreset.ALL,
    ),
]
