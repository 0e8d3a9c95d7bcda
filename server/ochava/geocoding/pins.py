"""What the agency's own properties tell about addresses and zones. No other agency's are read."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median
from typing import Any

from sqlalchemy import Select, select

from ochava.core.context import AgencyContext
from ochava.core.text import fold_text, quote_fts_phrase
from ochava.geocoding import vocabulary
from ochava.geocoding.localities import Place
from ochava.geocoding.position import Position
from ochava.matching.condition import PRECISE_LOCATIONS
from ochava.properties.enums import LocationPrecision
from ochava.properties.models import Property
from ochava.search.conditions import build_bounding_box, build_distance_key
from ochava.search.text_index import join_text_matches, properties_fts
from ochava.search.text_query import split_words

SAMPLE_SIZE = 40
SAME_ZONE_KM = 0.4


@dataclass(frozen=True)
class Pin:
    address: str
    zone: str | None
    position: Position


def select_positions(context: AgencyContext) -> Select[*tuple[Any, ...]]:
    return select(Property.lat, Property.lng).where(
        Property.agency_id == context.agency_id, Property.lat.is_not(None)
    )


def list_stock_positions(context: AgencyContext) -> list[Position]:
    statement = select_positions(context).order_by(Property.reference_number.desc())
    return [Position(*row) for row in context.session.execute(statement.limit(SAMPLE_SIZE)).all()]


def compute_center(positions: Sequence[Position]) -> Position:
    """Use the median, which one misplaced pin does not move."""
    return Position(median(item.lat for item in positions), median(item.lng for item in positions))


def find_zone_place(context: AgencyContext, zone_name: str) -> Place | None:
    statement: Select[*tuple[Any, ...]] = (
        select(Property.lat, Property.lng, Property.location_precision)
        .where(Property.agency_id == context.agency_id, Property.zone_key == fold_text(zone_name))
        .limit(SAMPLE_SIZE * 5)
    )
    rows = context.session.execute(statement).all()
    positions = [Position(*row[:2]) for row in rows if row[2] in PRECISE_LOCATIONS]
    return Place(zone_name, compute_center(positions)) if positions else None


def find_nearest_zone(context: AgencyContext, position: Position) -> str | None:
    nearest_row_id = (
        select(Property.row_id)
        .where(
            Property.agency_id == context.agency_id,
            Property.location_precision.in_(PRECISE_LOCATIONS),
            *build_bounding_box(*position, SAME_ZONE_KM),
        )
        .order_by(build_distance_key(*position))
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    return context.session.scalar(select(Property.zone).where(Property.row_id == nearest_row_id))


def list_confirmed_pins(context: AgencyContext, street: str, number: int | None) -> list[Pin]:
    """Return the latest pins whose address has `number` and the last word of `street`."""
    words = [word for word in split_words(street) if word not in vocabulary.PARTICLES][-1:]
    if not words:
        return []
    terms = words if number is None else [*words, str(number)]
    statement = select(Property.address, Property.zone, Property.lat, Property.lng).where(
        Property.agency_id == context.agency_id,
        Property.location_precision == LocationPrecision.EXACT,
    )
    expression = f"address:({' AND '.join(map(quote_fts_phrase, terms))})"
    statement = join_text_matches(statement, expression).order_by(properties_fts.c.rowid.desc())
    rows = context.session.execute(statement.limit(SAMPLE_SIZE)).all()
    return [Pin(row.address, row.zone, Position(row.lat, row.lng)) for row in rows]
