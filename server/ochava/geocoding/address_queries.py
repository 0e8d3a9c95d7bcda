"""Reads the loaded address points."""

import json
from dataclasses import dataclass

from sqlalchemy import Connection, text

from ochava.core.countries import Country
from ochava.geocoding.interpolation import AddressPoint
from ochava.geocoding.localities import Place
from ochava.geocoding.position import Position
from ochava.geocoding.street_names import MIN_TYPO_LENGTH, StreetName, is_typo

# The streets that share most of their words with the name come first, then the nearest ones.
# Around a named place, 4 km weigh as much as a word: a common surname fills the limit.
STREETS_SQL = text("""
    SELECT id, name, city FROM streets JOIN (
        SELECT street_id, count(*) AS shared_count FROM street_keys
        WHERE country = :country AND key IN (SELECT value FROM json_each(:keys))
        GROUP BY street_id
    ) ON id = street_id
    WHERE :span IS NULL OR (abs(lat - :lat) < :span AND abs(lng - :lng) < :span)
    ORDER BY
        shared_count - 0.4 * key_count
            - iif(:span IS NULL, 0, 10 * (abs(lat - :lat) + abs(lng - :lng))) DESC,
        abs(lat - :lat) + abs(lng - :lng), id
    LIMIT 120
""")
# A typo is sought after the second letter, or in that letter alone.
SIMILAR_KEYS_SQL = text("""
    SELECT DISTINCT key FROM street_keys
    WHERE country = :country AND key >= :prefix AND key < :prefix || '~'
        AND (substr(key, 2, 1) = substr(:key, 2, 1) OR substr(key, 3) = substr(:key, 3))
""")
NEIGHBOURS_SQL = text("""
    SELECT * FROM (
        SELECT number, lat, lng, district FROM points
        WHERE street_id = :street_id AND number <= :number ORDER BY number DESC LIMIT 10
    ) UNION ALL SELECT * FROM (
        SELECT number, lat, lng, district FROM points
        WHERE street_id = :street_id AND number > :number ORDER BY number LIMIT 10
    )
""")
POINTS_SQL = text(
    "SELECT number, lat, lng, district FROM points WHERE street_id = :street_id LIMIT 5000"
)
CITIES_SQL = text(
    "SELECT name, lat, lng, region FROM cities WHERE country = :country AND key = :key"
)
NEARBY_STREET_SQL = text("""
    SELECT 1 FROM streets
    WHERE country = :country
        AND city IN (SELECT name FROM cities WHERE country = :country AND key = :key)
        AND abs(lat - :lat) < :span AND abs(lng - :lng) < :span
    LIMIT 1
""")
# Degrees, about 300 m.
BORDER_SPAN = 0.003
# Degrees around a named place. It is wide because a long street is indexed by its first point.
PLACE_SPAN = 0.5


@dataclass(frozen=True)
class Street:
    id: int
    name: str
    city: str


@dataclass(frozen=True)
class AddressIndex:
    connection: Connection
    country: Country

    def find_cities(self, key: str) -> list[Place]:
        rows = self.connection.execute(CITIES_SQL, {"country": self.country, "key": key})
        return [Place(name, Position(lat, lng), region or None) for name, lat, lng, region in rows]

    def is_beside_city(self, key: str, position: Position) -> bool:
        """Tell whether a street of the city `key` starts within a few blocks of `position`."""
        parameters = {"country": self.country, "key": key, "span": BORDER_SPAN}
        return bool(self.connection.scalar(NEARBY_STREET_SQL, parameters | position._asdict()))

    def list_similar_keys(self, key: str) -> list[str]:
        if len(key) < MIN_TYPO_LENGTH:
            return []
        parameters = {"country": self.country, "prefix": key[0], "key": key}
        known_keys = self.connection.scalars(SIMILAR_KEYS_SQL, parameters).all()
        return [known_key for known_key in known_keys if is_typo(key, known_key)]

    def find_streets(
        self, name: StreetName, *, center: Position | None, is_bounded: bool
    ) -> list[Street]:
        keys = [
            variant for key in name.index_keys for variant in (key, *self.list_similar_keys(key))
        ]
        lat, lng = center or (None, None)
        parameters = {
            "country": self.country,
            "keys": json.dumps(keys),
            "lat": lat,
            "lng": lng,
            "span": PLACE_SPAN if is_bounded else None,
        }
        return [Street(*row) for row in self.connection.execute(STREETS_SQL, parameters).all()]

    def list_points(self, street: Street, *, number: int | None = None) -> list[AddressPoint]:
        """Return the points on either side of `number`, or without it the whole street."""
        rows = self.connection.execute(
            POINTS_SQL if number is None else NEIGHBOURS_SQL,
            {"street_id": street.id, "number": number},
        ).all()
        return [AddressPoint(row[0], Position(row[1], row[2]), row[3]) for row in rows]
