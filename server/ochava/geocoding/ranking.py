"""Weighs candidates by where they are, and demotes an answer that is not clearly the best."""

from collections.abc import Iterable, Sequence
from dataclasses import replace

from ochava.core.countries import Country
from ochava.geocoding.candidates import Candidate
from ochava.geocoding.localities import Place, build_place_key
from ochava.geocoding.places import WORKING_AREA_KM, PlaceResolver
from ochava.properties.enums import LocationPrecision

MIN_SURE_SCORE = 0.62
MIN_SCORE_MARGIN = 0.025
SAME_ANSWER_KM = 0.6
OTHER_CITY_PENALTY = 0.22
OTHER_CITY_PENALTY_PER_KM = 0.04
EDGE_OF_PLACE_PENALTY = 0.12
EDGE_OF_STOCK_PENALTY = 0.15
REMOTE_PENALTY = 0.5
NEAR_STOCK_KM = 10


def measure_place_penalty(candidate: Candidate, place: Place, *, is_city: bool) -> float | None:
    """Return None if `candidate` is outside `place`. `is_city`: the address files name it."""
    names = {build_place_key(name) for name in (candidate.city, candidate.zone) if name}
    distance_km = candidate.position.measure_km(place.position)
    if build_place_key(place.name) in names and distance_km <= WORKING_AREA_KM:
        return 0
    if distance_km > place.radius_km:
        return None
    if is_city and candidate.city:
        return OTHER_CITY_PENALTY + OTHER_CITY_PENALTY_PER_KM * distance_km
    return EDGE_OF_PLACE_PENALTY * distance_km / place.radius_km


def weigh_by_places(
    candidates: Iterable[Candidate], places: Sequence[Place], resolver: PlaceResolver
) -> list[Candidate]:
    # In Chile a place is a comuna, and each comuna has its own street names.
    is_city = resolver.context.country is Country.CL or bool(
        resolver.index.find_cities(build_place_key(places[0].name))
    )
    weighed = []
    for candidate in candidates:
        penalties = (measure_place_penalty(candidate, place, is_city=is_city) for place in places)
        penalty = min((value for value in penalties if value is not None), default=None)
        if penalty is not None:
            weighed.append(replace(candidate, score=candidate.score - penalty))
    return weighed


def weigh_by_stock(candidates: Iterable[Candidate], resolver: PlaceResolver) -> list[Candidate]:
    """Without a named place, an address is taken to be where the agency works."""
    weighed = []
    for candidate in candidates:
        distance_km = resolver.measure_stock_km(candidate.position)
        penalty = EDGE_OF_STOCK_PENALTY * min(distance_km / NEAR_STOCK_KM, 1)
        is_remote = distance_km > WORKING_AREA_KM and candidate.city is not None
        weighed.append(
            replace(candidate, score=candidate.score - (REMOTE_PENALTY if is_remote else penalty))
        )
    return weighed


def mark_unsure(ranked: list[Candidate]) -> list[Candidate]:
    """Answer with locality precision, and keep the position as an alternative to confirm."""
    if ranked[0].precision is LocationPrecision.LOCALITY:
        return ranked
    return [replace(ranked[0], precision=LocationPrecision.LOCALITY), *ranked]


def rank_candidates(
    candidates: Iterable[Candidate], places: Sequence[Place], resolver: PlaceResolver
) -> list[Candidate]:
    """Return distinct positions, the best first. An unsure best one gets locality precision."""
    if places:
        weighed = weigh_by_places(candidates, places, resolver)
    else:
        weighed = weigh_by_stock(candidates, resolver)
    ranked: list[Candidate] = []
    for candidate in sorted(weighed, key=lambda item: -item.score):
        if all(candidate.position.measure_km(item.position) > SAME_ANSWER_KM for item in ranked):
            ranked.append(candidate)
    if not ranked:
        return []
    best = ranked[0]
    is_contested = len(ranked) > 1 and best.score - ranked[1].score < MIN_SCORE_MARGIN
    return mark_unsure(ranked) if is_contested or best.score < MIN_SURE_SCORE else ranked
