from ochava.core.schemas import ResponseSchema
from ochava.properties.enums import LocationPrecision


class GeocodedLocation(ResponseSchema):
    lat: float
    lng: float
    precision: LocationPrecision
    label: str
    zone: str | None


class GeocodeResponse(GeocodedLocation):
    alternatives: list[GeocodedLocation]
