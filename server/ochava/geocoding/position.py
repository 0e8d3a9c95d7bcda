from typing import NamedTuple

from ochava.core.geo import compute_distance_km


class Position(NamedTuple):
    lat: float
    lng: float

    def measure_km(self, other: "Position") -> float:
        return compute_distance_km(*self, *other)

    def interpolate(self, other: "Position", fraction: float) -> "Position":
        return Position(
            self.lat + (other.lat - self.lat) * fraction,
            self.lng + (other.lng - self.lng) * fraction,
        )
