from enum import StrEnum


class Operation(StrEnum):
    SALE = "sale"
    RENT = "rent"


class PropertyType(StrEnum):
    HOUSE = "house"
    APARTMENT = "apartment"
    LAND = "land"
    COMMERCIAL = "commercial"
    OFFICE = "office"
    GARAGE = "garage"
    OTHER = "other"


class PropertyStatus(StrEnum):
    APPRAISAL = "appraisal"
    AVAILABLE = "available"
    RESERVED = "reserved"
    SOLD = "sold"
    RENTED = "rented"
    WITHDRAWN = "withdrawn"


ON_MARKET_STATUSES = (PropertyStatus.AVAILABLE, PropertyStatus.RESERVED)
OFF_MARKET_STATUSES = (PropertyStatus.SOLD, PropertyStatus.RENTED, PropertyStatus.WITHDRAWN)


class LocationPrecision(StrEnum):
    EXACT = "exact"
    STREET = "street"
    LOCALITY = "locality"
