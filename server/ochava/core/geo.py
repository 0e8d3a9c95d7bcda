from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = radians(1) * EARTH_RADIUS_KM


def compute_distance_km(
    first_lat: float, first_lng: float, second_lat: float, second_lng: float
) -> float:
    """Return the great-circle distance. SQL calls it as distance_km()."""
    lat_term = sin(radians(second_lat - first_lat) / 2) ** 2
    lng_term = sin(radians(second_lng - first_lng) / 2) ** 2
    haversine = lat_term + cos(radians(first_lat)) * cos(radians(second_lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))
