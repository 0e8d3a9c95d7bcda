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


class LocationPrecision(StrEnum):
    EXACT = "exact"
    STREET = "street"
    LOCALITY = "locality"
