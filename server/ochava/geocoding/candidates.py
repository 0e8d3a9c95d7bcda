"""Finds the positions that an address may have, each with a score of at most 1."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass

from ochava.core.context import AgencyContext
from ochava.geocoding import pins
from ochava.geocoding.address import Address, parse_address
from ochava.geocoding.address_queries import AddressIndex, Street
from ochava.geocoding.interpolation import (
    BLOCK_KM,
    AddressPoint,
    Estimate,
    estimate_positions,
    find_nearest_number,
    is_continuous,
)
from ochava.geocoding.position import Position
from ochava.geocoding.street_names import (
    OFFICIAL_NAMES_BY_KEYS,
    compare_street_names,
    parse_street_name,
)
from ochava.properties.enums import LocationPrecision

MIN_NAME_SCORE = 0.55
MIN_PIN_NAME_SCORE = 0.85
MAX_STREET_COUNT = 30
MAX_CORNER_STREET_COUNT = 4
MAX_CORNER_KM = 0.08
CORNER_CELL_DEGREES = 0.002
PENALTY_PER_UNCERTAINTY = 0.0015


@dataclass(frozen=True)
class Candidate:
    position: Position
    precision: LocationPrecision
    label: str
    score: float
    city: str | None = None
    zone: str | None = None
    distance_penalty: float = 0
    # How well the street's name alone fits.
    name_score: float = 1

    @property
    def priority(self) -> float:
        return self.score - self.distance_penalty


def compare_names(typed_name: str, known_name: str) -> float:
    return compare_street_names(parse_street_name(typed_name), parse_street_name(known_name))


def build_candidate(estimate: Estimate, label: str, score: float, city: str | None) -> Candidate:
    return Candidate(
        position=estimate.position,
        precision=LocationPrecision.STREET if estimate.uncertainty else LocationPrecision.EXACT,
        label=label,
        score=score - estimate.uncertainty * PENALTY_PER_UNCERTAINTY,
        city=city,
        zone=estimate.zone,
        name_score=score,
    )


def iterate_pin_matches(context: AgencyContext, address: Address) -> Iterator[Candidate]:
    """Yield the agency's pins at this very address. Without a number, that takes a corner."""
    if address.number is None and address.cross_street is None and " y " not in address.street:
        return
    for pin in pins.list_confirmed_pins(context, address.street, address.number):
        known = parse_address(pin.address)
        score = compare_names(address.street, known.street)
        is_same_corner = address.number is not None or known.cross_street == address.cross_street
        if known.number == address.number and is_same_corner and score >= MIN_PIN_NAME_SCORE:
            yield Candidate(
                pin.position, LocationPrecision.EXACT, pin.address, score, zone=pin.zone
            )


def iterate_pin_estimates(context: AgencyContext, address: Address) -> Iterator[Candidate]:
    """Interpolate between the agency's pins on the street, where no address file covers it."""
    if address.number is None:
        return
    points = []
    street_name = ""
    for pin in pins.list_confirmed_pins(context, address.street, None):
        known = parse_address(pin.address)
        if known.number and compare_names(address.street, known.street) >= MIN_PIN_NAME_SCORE:
            points.append(AddressPoint(known.number, pin.position, pin.zone))
            street_name = pin.address.partition(str(known.number))[0].strip(" ,#")
    for estimate in estimate_positions(points, address.number):
        yield build_candidate(estimate, f"{street_name} {address.number}", 1, None)


def find_corner(
    points: Iterable[AddressPoint], cross_points: Iterable[AddressPoint]
) -> AddressPoint | None:
    """Return where two streets meet. A grid keeps long avenues from comparing every pair."""

    def get_cell(position: Position) -> tuple[int, int]:
        return int(position.lat // CORNER_CELL_DEGREES), int(position.lng // CORNER_CELL_DEGREES)

    positions_by_cell: dict[tuple[int, int], list[Position]] = {}
    for point in cross_points:
        positions_by_cell.setdefault(get_cell(point.position), []).append(point.position)
    corner, corner_km = None, MAX_CORNER_KM
    for point in points:
        row, column = get_cell(point.position)
        for cell in ((row + i, column + j) for i in (-1, 0, 1) for j in (-1, 0, 1)):
            for position in positions_by_cell.get(cell, ()):
                if (distance_km := point.position.measure_km(position)) < corner_km:
                    corner, corner_km = point, distance_km
    return corner


def join_avenue_points(
    street: Street, points_by_street: Mapping[Street, list[AddressPoint]], number: int
) -> list[AddressPoint]:
    """Add the stretches of an avenue that are listed under another city or street type."""
    name = parse_street_name(street.name)
    points = points_by_street[street]
    if name.street_type != "avenida" or not points:
        return points
    nearest = find_nearest_number(points, number)
    return points + [
        point
        for other, other_points in points_by_street.items()
        if other != street and parse_street_name(other.name).keys == name.keys
        for point in other_points
        if is_continuous(nearest, point)
    ]


@dataclass(frozen=True)
class StreetFinder:
    """Looks addresses up in the loaded points, around `center` first."""

    index: AddressIndex
    center: Position | None
    is_bounded: bool

    def list_streets(self, name: str) -> list[tuple[float, Street]]:
        official_name = OFFICIAL_NAMES_BY_KEYS.get(parse_street_name(name).keys)
        official_matches = self.match_name(official_name) if official_name else []
        return official_matches + self.match_name(name)

    def match_name(self, name: str) -> list[tuple[float, Street]]:
        streets = self.index.find_streets(
            parse_street_name(name), center=self.center, is_bounded=self.is_bounded
        )
        matches = ((compare_names(name, street.name), street) for street in streets)
        return [match for match in matches if match[0] >= MIN_NAME_SCORE][:MAX_STREET_COUNT]

    def iterate_numbers(self, name: str, number: int) -> Iterator[Candidate]:
        matches = self.list_streets(name)
        points_by_street = {
            street: self.index.list_points(street, number=number) for _, street in matches
        }
        for score, street in matches:
            points = join_avenue_points(street, points_by_street, number)
            for estimate in estimate_positions(points, number):
                yield build_candidate(estimate, f"{street.name} {number}", score, street.city)

    def iterate_corners(self, name: str, cross_name: str) -> Iterator[Candidate]:
        cross_streets = [
            (score, street, self.index.list_points(street))
            for score, street in self.list_streets(cross_name)[:MAX_CORNER_STREET_COUNT]
        ]
        for score, street in self.list_streets(name)[:MAX_CORNER_STREET_COUNT]:
            points = self.index.list_points(street)
            for cross_score, cross_street, cross_points in cross_streets:
                if cross_street != street and (corner := find_corner(points, cross_points)):
                    yield Candidate(
                        position=corner.position,
                        precision=LocationPrecision.STREET,
                        label=f"{street.name} y {cross_street.name}",
                        score=(score + cross_score) / 2,
                        city=street.city,
                        zone=corner.zone,
                    )

    def iterate_streets(self, name: str, number: int | None) -> Iterator[Candidate]:
        """Yield the middle of each street, or its end that is nearest to an unknown number."""
        for score, street in self.list_streets(name)[:MAX_CORNER_STREET_COUNT]:
            points = self.index.list_points(street, number=number)
            point = points[len(points) // 2]
            if number is not None:
                point = find_nearest_number(points, number)
            yield Candidate(
                point.position, LocationPrecision.LOCALITY, street.name, score, street.city
            )

    def iterate_matches(self, address: Address) -> Iterator[Candidate]:
        corners: list[Candidate] = []
        numbers: list[Candidate] = []
        if address.cross_street:
            corners += self.iterate_corners(address.street, address.cross_street)
        elif address.number is None and " y " in address.street:
            corners += self.iterate_corners(*address.street.rsplit(" y ", 1))
        if address.number is not None:
            numbers += self.iterate_numbers(address.street, address.number)
        # The number may belong to the cross street, so it counts only near the corner.
        numbers_at_corner = [
            candidate
            for candidate in numbers
            if any(candidate.position.measure_km(item.position) < BLOCK_KM for item in corners)
        ]
        yield from numbers_at_corner or corners or numbers
