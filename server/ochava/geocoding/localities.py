"""The bundled localities: GeoNames data (geonames.org), CC BY 4.0.

scripts/build_localities.py builds the file.
"""

import csv
from dataclasses import dataclass
from functools import cache
from math import sqrt
from pathlib import Path

from ochava.core.countries import Country
from ochava.geocoding.position import Position
from ochava.search.text_query import split_words

LOCALITIES_PATH = Path(__file__).with_name("localities.csv")
MIN_PLACE_RADIUS_KM = 6


@dataclass(frozen=True)
class Place:
    """A named area: a locality, a city of the address files or one of the agency's zones."""

    name: str
    position: Position
    region: str | None = None
    population: int = 0

    @property
    def radius_km(self) -> float:
        """How far its addresses may lie: 24 km for Buenos Aires, 6 km for a town."""
        return max(MIN_PLACE_RADIUS_KM, sqrt(self.population) / 70)


def build_place_key(name: str) -> str:
    return " ".join(split_words(name))


@cache
def load_localities(country: Country) -> dict[str, list[Place]]:
    """Return the country's localities by place key."""
    places_by_key: dict[str, list[Place]] = {}
    with LOCALITIES_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            if row["country"] == country:
                position = Position(float(row["lat"]), float(row["lng"]))
                place = Place(row["name"], position, row["region"], int(row["population"]))
                places_by_key.setdefault(build_place_key(place.name), []).append(place)
    return places_by_key


def find_nearest_locality(country: Country, position: Position) -> Place:
    places = (place for homonyms in load_localities(country).values() for place in homonyms)
    return min(places, key=lambda place: position.measure_km(place.position) / place.radius_km)
