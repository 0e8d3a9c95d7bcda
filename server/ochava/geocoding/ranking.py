"""Weighs candidates by where they are, and demotes an answer that is not clearly the best."""

from collections.abc import Iterable, Sequence
from dataclasses import replace

from ochava.core.countries import Country
from ochava.geocoding.address_queries import AddressIndex
from ochava.geocoding.candidates import Candidate
from ochava.geocoding.localities import Place, build_place_key
from ochava.geocoding.places import WORKING_AREA_KM, PlaceResolver
from ochava.properties.enums import LocationPrecision

MIN_SURE_SCORE = 0.77
MIN_SCORE_MARGIN = 0.025
SAME_ANSWER_KM = 0.6
# These lower the score, and so make an answer unsure.
OTHER_CITY_PENALTY = 0.25
BORDER_PENALTY = 0.14
REMOTE_PENALTY = 0.5
# These only decide between candidates.
EDGE_OF_PLACE_PENALTY = 0.12
EDGE_OF_STOCK_PENALTY = 0.15
NEAR_STOCK_KM = 10


def penalize_other_city(candidate: Candidate, place: Place, index: AddressIndex) -> float:
    """A street along the border of two cities is often listed under only one of them."""
    is_on_border = candidate.score >= MIN_SURE_SCORE and index.is_beside_city(
        build_place_key(place.name), candidate.position
    )
    return BORDER_PENALTY if is_on_border else OTHER_CITY_PENALTY


def weigh_by_place(
    candidate: Candidate, place: Place, index: AddressIndex, *, is_city: bool
) -> Candidate | None:
    """Return None if `candidate` is outside `place`. `is_city`: streets are listed under it."""
    names = {build_place_key(name) for name in (candidate.city, candidate.zone) if name}
    distance_km = candidate.position.measure_km(place.position)
    if build_place_key(place.name) in names and distance_km <= WORKING_AREA_KM:
        return candidate
    if distance_km > place.radius_km:
        return None
    penalty = penalize_other_city(candidate, place, index) if is_city and candidate.city else 0
    return replace(
        candidate,
        score=candidate.score - penalty,
        distance_penalty=EDGE_OF_PLACE_PENALTY * distance_km / place.radius_km,
    )


def weigh_by_places(
    candidates: Iterable[Candidate], places: Sequence[Place], resolver: PlaceResolver
) -> list[Candidate]:
    # In Chile a place is a comuna, and each comuna has its own street names.
    is_city = resolver.context.country is Country.CL or bool(
        resolver.index.find_cities(build_place_key(places[0].name))
    )
    weighed = (
        weigh_by_place(candidate, place, resolver.index, is_city=is_city)
        for candidate in candidates
        for place in places
    )
    return [candidate for candidate in weighed if candidate]


def weigh_by_stock(candidate: Candidate, resolver: PlaceResolver) -> Candidate:
    """Without a named place, an address is taken to be where the agency works."""
    distance_km = resolver.measure_stock_km(candidate.position)
    is_remote = distance_km > WORKING_AREA_KM and candidate.city is not None
    return replace(
        candidate,
        score=candidate.score - (REMOTE_PENALTY if is_remote else 0),
        distance_penalty=EDGE_OF_STOCK_PENALTY * min(distance_km / NEAR_STOCK_KM, 1),
    )


def mark_unsure(ranked: list[Candidate]) -> list[Candidate]:
    """Answer with locality precision, and keep the position as an alternative to confirm."""
    if ranked[0].precision is LocationPrecision.LOCALITY:
        return ranked
    return [replace(ranked[0], precision=LocationPrecision.LOCALITY), *ranked]


def is_close_rival(best: Candidate, rival: Candidate) -> bool:
    # Within a city a partial name needs a wider lead: "Perón" may be Eva or Juan Domingo.
    name_margin = 1 - best.name_score if rival.city == best.city else 0
    return best.priority - rival.priority < MIN_SCORE_MARGIN + name_margin


def rank_candidates(
    candidates: Iterable[Candidate], places: Sequence[Place], resolver: PlaceResolver
) -> list[Candidate]:
    """Return distinct positions, the best first. An unsure best one gets locality precision."""
    if places:
        weighed = weigh_by_places(candidates, places, resolver)
    else:
        weighed = [weigh_by_stock(candidate, resolver) for candidate in candidates]
    ranked: list[Candidate] = []
    for candidate in sorted(weighed, key=lambda item: -item.priority):
        if all(candidate.position.measure_km(item.position) > SAME_ANSWER_KM for item in ranked):
            ranked.append(candidate)
    if not ranked:
        return []
    best = ranked[0]
    is_contested = any(is_close_rival(best, rival) for rival in ranked[1:])
    return mark_unsure(ranked) if is_contested or best.score < MIN_SURE_SCORE else ranked
