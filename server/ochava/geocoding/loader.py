"""Loads an OpenAddresses file: one GeoJSON feature per line."""

import json
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice

from sqlalchemy import Connection, Engine, func, select
from sqlalchemy.dialects.sqlite import insert

from ochava.core.countries import Country
from ochava.geocoding.address_tables import cities, points, street_keys, streets
from ochava.geocoding.localities import build_place_key, find_nearest_locality
from ochava.geocoding.position import Position
from ochava.geocoding.street_names import parse_street_name

BATCH_SIZE = 5_000
HOUSE_NUMBER_PATTERN = re.compile(r"\s*([0-9]{1,6})(?![0-9])")
# South, north, west and east. They reject corrupt points and most of a wrong --country.
COUNTRY_BOUNDS = {
    Country.AR: (-56, -21, -74, -53),
    Country.UY: (-35.1, -30, -58.5, -53),
    Country.CL: (-56, -17, -110, -66),
    Country.PY: (-28, -19, -63, -54),
}


@dataclass(frozen=True)
class Feature:
    city: str
    region: str
    street: str
    number: int
    district: str | None
    position: Position


@dataclass
class LoadSummary:
    added_count: int = 0
    duplicate_count: int = 0
    invalid_count: int = 0


def clean_name(value: object) -> str:
    name = " ".join(str(value or "").split())
    return name.title() if name.isupper() else name


@lru_cache(maxsize=10_000)
def guess_city(country: Country, rounded_position: Position) -> str:
    return find_nearest_locality(country, rounded_position).name


def parse_feature(line: bytes, country: Country) -> Feature | None:
    try:
        feature = json.loads(line)
        lng, lat = map(float, feature["geometry"]["coordinates"][:2])
        fields = feature["properties"]
        street = clean_name(fields.get("street"))
    except (ValueError, KeyError, TypeError, AttributeError):
        return None
    number = HOUSE_NUMBER_PATTERN.match(str(fields.get("number")))
    south, north, west, east = COUNTRY_BOUNDS[country]
    is_in_country = south <= lat <= north and west <= lng <= east
    if not (number and int(number[1]) and is_in_country and parse_street_name(street).keys):
        return None
    return Feature(
        city=clean_name(fields.get("city"))
        or guess_city(country, Position(round(lat, 1), round(lng, 1))),
        region=clean_name(fields.get("region")),
        street=street,
        number=int(number[1]),
        district=clean_name(fields.get("district")) or None,
        position=Position(lat, lng),
    )


FIND_STREET = "SELECT id FROM streets WHERE country = ? AND city = ? AND region = ? AND name = ?"


def store_street(connection: Connection, country: Country, feature: Feature) -> int:
    identity = (country, feature.city, feature.region, feature.street)
    street_id: int | None = connection.exec_driver_sql(FIND_STREET, identity).scalar()
    if street_id is not None:
        return street_id
    keys = set(parse_street_name(feature.street).index_keys)
    row = {
        "country": country,
        "city": feature.city,
        "region": feature.region,
        "name": feature.street,
        "key_count": len(keys),
        **feature.position._asdict(),
    }
    new_id: int = connection.execute(insert(streets).returning(streets.c.id), row).scalar_one()
    key_rows = [{"country": country, "key": key, "street_id": new_id} for key in keys]
    connection.execute(insert(street_keys), key_rows)
    return new_id


def store_features(connection: Connection, country: Country, features: Sequence[Feature]) -> int:
    """Return how many of `features` were new."""
    street_ids: dict[tuple[str, str, str], int] = {}
    rows = []
    for feature in features:
        identity = (feature.city, feature.region, feature.street)
        if identity not in street_ids:
            street_ids[identity] = store_street(connection, country, feature)
        lat, lng = feature.position
        rows.append(
            {
                "street_id": street_ids[identity],
                "number": feature.number,
                "cell": round(lat * 100) * 100_000 + round(lng * 100),
                "lat": lat,
                "lng": lng,
                "district": feature.district,
            }
        )
    return connection.execute(insert(points).on_conflict_do_nothing(), rows).rowcount if rows else 0


def store_cities(connection: Connection, country: Country) -> None:
    statement = (
        select(streets.c.city, streets.c.region, func.avg(streets.c.lat), func.avg(streets.c.lng))
        .where(streets.c.country == country)
        .group_by(streets.c.city, streets.c.region)
    )
    for name, region, lat, lng in connection.execute(statement).all():
        row = {"key": build_place_key(name), "region": region, "name": name, "lat": lat, "lng": lng}
        connection.execute(insert(cities).prefix_with("OR REPLACE"), {"country": country, **row})


def load_addresses(engine: Engine, country: Country, lines: Iterable[bytes]) -> LoadSummary:
    """Commit a batch at a time, so that memory stays bounded and a stopped load can be repeated."""
    summary = LoadSummary()
    content_lines = (line for line in lines if line.strip())
    with engine.connect() as connection:
        while batch := list(islice(content_lines, BATCH_SIZE)):
            features = [feature for line in batch if (feature := parse_feature(line, country))]
            connection.exec_driver_sql("BEGIN IMMEDIATE")
            added_count = store_features(connection, country, features)
            connection.commit()
            summary.added_count += added_count
            summary.duplicate_count += len(features) - added_count
            summary.invalid_count += len(batch) - len(features)
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        store_cities(connection, country)
        connection.commit()
    return summary
