"""Turns an address into a position: own pins, then loaded address points, then localities."""

from collections.abc import Sequence
from dataclasses import replace

from sqlalchemy import Connection

from ochava.core.context import AgencyContext
from ochava.core.countries import Country
from ochava.core.errors import NotFoundError
from ochava.geocoding import pins
from ochava.geocoding.address import Address, clean_place_name, parse_address
from ochava.geocoding.address_queries import AddressIndex
from ochava.geocoding.candidates import (
    Candidate,
    StreetFinder,
    iterate_pin_estimates,
    iterate_pin_matches,
)
from ochava.geocoding.localities import Place, build_place_key
from ochava.geocoding.places import PlaceResolver
from ochava.geocoding.ranking import mark_unsure, rank_candidates
from ochava.geocoding.schemas import GeocodedLocation, GeocodeResponse
from ochava.properties.enums import LocationPrecision

MAX_ALTERNATIVE_COUNT = 4
COORDINATE_DECIMALS = 6
# A larger place is a city, which says too little to be a property's zone.
MAX_ZONE_POPULATION = 600_000


def convert_places(places: Sequence[Place]) -> list[Candidate]:
    return [
        Candidate(
            place.position,
            LocationPrecision.LOCALITY,
            place.name,
            score=1,
            city=place.region,
            zone=place.name if place.population <= MAX_ZONE_POPULATION else None,
        )
        for place in places
    ]


def locate_place_name(address: Address, resolver: PlaceResolver) -> list[Candidate]:
    """Read a text without a number as a place: "Palermo", "San Martín, Mendoza"."""
    if address.number is not None or address.cross_street:
        return []
    key = clean_place_name(address.street.split())
    return convert_places(resolver.list_places_within(key, address.place_names))


def has_unknown_comuna(address: Address, resolver: PlaceResolver) -> bool:
    """In "…, Cerro Navia, Santiago", Santiago is the metropolis and not the comuna of that name."""
    names = address.place_names
    is_in_santiago = resolver.context.country is Country.CL and names[1:2] == ("santiago",)
    return is_in_santiago and not resolver.list_places_within(names[0], names[1:])


def has_mirrored_number(address: Address, resolver: PlaceResolver) -> bool:
    """In Chile, 0193 and 193 lie on opposite sides of a street's origin. Points omit the 0."""
    return resolver.context.country is Country.CL and address.has_leading_zero


def locate_address(address: Address, resolver: PlaceResolver) -> list[Candidate]:
    context = resolver.context
    places = resolver.resolve(address.place_names)
    if own_pins := rank_candidates(iterate_pin_matches(context, address), places, resolver):
        return own_pins
    if places:
        finder = StreetFinder(resolver.index, places[0].position, is_bounded=len(places) == 1)
    else:
        center = pins.compute_center(resolver.stock) if resolver.stock else None
        finder = StreetFinder(resolver.index, center, is_bounded=False)
    # Generators: a source is read only if those before it found nothing.
    sources = (
        finder.iterate_matches(address),
        iterate_pin_estimates(context, address),
        finder.iterate_streets(address.street, address.number),
    )
    for candidates in sources:
        if ranked := rank_candidates(candidates, places, resolver):
            if has_unknown_comuna(address, resolver) or has_mirrored_number(address, resolver):
                ranked = mark_unsure(ranked)
            return [name_zone(ranked[0], address, resolver), *ranked[1:]]
    return convert_places(places)


def name_zone(candidate: Candidate, address: Address, resolver: PlaceResolver) -> Candidate:
    """Prefer the zone that was typed, then the file's, then that of the agency's nearest pin."""
    typed_zones = (resolver.zones_by_key.get(name) for name in address.place_names)
    zone = next(filter(None, typed_zones), None) or get_source_zone(candidate, resolver)
    if zone is None and candidate.precision is not LocationPrecision.LOCALITY:
        zone = pins.find_nearest_zone(resolver.context, candidate.position)
    return replace(candidate, zone=zone)


def get_source_zone(candidate: Candidate, resolver: PlaceResolver) -> str | None:
    # Chile's zones are comunas, which its address files give as the city.
    is_comuna = resolver.context.country is Country.CL
    return candidate.zone or (candidate.city if is_comuna else None)


def describe_candidate(candidate: Candidate) -> GeocodedLocation:
    area = candidate.city or candidate.zone
    has_area = area is None or build_place_key(candidate.label).endswith(build_place_key(area))
    return GeocodedLocation(
        lat=round(candidate.position.lat, COORDINATE_DECIMALS),
        lng=round(candidate.position.lng, COORDINATE_DECIMALS),
        precision=candidate.precision,
        label=candidate.label if has_area else f"{candidate.label}, {area}",
        zone=candidate.zone,
    )


def geocode_address(
    context: AgencyContext, address_connection: Connection, text: str
) -> GeocodeResponse:
    address = parse_address(text)
    resolver = PlaceResolver(context, AddressIndex(address_connection, context.country))
    candidates = locate_place_name(address, resolver) or locate_address(address, resolver)
    if not candidates:
        raise NotFoundError(code="address_not_found", message="No position is known for q.")
    best, *alternatives = map(describe_candidate, candidates[: MAX_ALTERNATIVE_COUNT + 1])
    return GeocodeResponse(**dict(best), alternatives=alternatives)
