"""Resolves place names to the agency's zones, bundled localities and loaded cities."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from rapidfuzz import fuzz, process

from ochava.core.context import AgencyContext
from ochava.geocoding import pins
from ochava.geocoding.address_queries import AddressIndex
from ochava.geocoding.localities import Place, build_place_key, load_localities
from ochava.geocoding.position import Position
from ochava.search.text_index import list_zone_names

# Within this distance of a listing, a place is in the area where the agency works.
WORKING_AREA_KM = 60
SAME_PLACE_KM = 15
MIN_NAME_SIMILARITY = 88


@dataclass
class PlaceResolver:
    context: AgencyContext
    index: AddressIndex

    @cached_property
    def stock(self) -> list[Position]:
        return pins.list_stock_positions(self.context)

    @cached_property
    def zones_by_key(self) -> dict[str, str]:
        return {build_place_key(name): name for name in list_zone_names(self.context)}

    def measure_stock_km(self, position: Position) -> float:
        """Return the distance to the nearest recent listing, or 0 when none has a position."""
        return min((position.measure_km(listing) for listing in self.stock), default=0)

    def list_homonyms(self, key: str) -> list[Place]:
        zone_name = self.zones_by_key.get(key)
        zone = pins.find_zone_place(self.context, zone_name) if zone_name else None
        localities = load_localities(self.context.country).get(key, [])
        places: list[Place] = []
        for place in [*([zone] if zone else []), *localities, *self.index.find_cities(key)]:
            twin = next(
                (
                    item
                    for item in places
                    if item.position.measure_km(place.position) < SAME_PLACE_KM
                ),
                None,
            )
            if twin is None:
                places.append(place)
            elif twin is zone:
                # The agency's pins give the position, and the locality its region and size.
                places[0] = Place(twin.name, twin.position, place.region, place.population)
        return places

    def find_places(self, key: str) -> list[Place]:
        """Return the places named `key`, by distance to the stock and then by population."""
        places = self.list_homonyms(key)
        if not places:
            known_keys = [*self.zones_by_key, *load_localities(self.context.country)]
            match = process.extractOne(
                key, known_keys, scorer=fuzz.ratio, score_cutoff=MIN_NAME_SIMILARITY
            )
            places = self.list_homonyms(match[0]) if match else []
        return sorted(
            places,
            key=lambda place: (self.measure_stock_km(place.position) // 10, -place.population),
        )

    def is_within(self, place: Place, outer_key: str) -> bool:
        """Tell whether `place` can lie in `outer_key`. An unknown name rules nothing out."""
        if build_place_key(place.region or "") == outer_key:
            return True
        localities = load_localities(self.context.country).get(outer_key, [])
        distances = [place.position.measure_km(outer.position) for outer in localities]
        return min(distances, default=0) <= WORKING_AREA_KM

    def list_places_within(self, key: str, outer_keys: Sequence[str]) -> list[Place]:
        return [
            place
            for place in self.find_places(key)
            if not outer_keys or any(self.is_within(place, outer) for outer in outer_keys)
        ]

    def resolve(self, keys: Sequence[str]) -> list[Place]:
        """Return the places for the most specific of `keys` that fits the ones after it."""
        for index, key in enumerate(keys):
            if places := self.list_places_within(key, keys[index + 1 :]):
                return places
        return []
