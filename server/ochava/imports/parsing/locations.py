"""Reads a property's address, unit and coordinates."""

import re
from typing import Any

from ochava.core.text import fold_text
from ochava.imports.parsing.row import Row, RowError
from ochava.properties.enums import LocationPrecision

# Argentina, Uruguay, Chile and Paraguay. A point elsewhere has lost a sign or swapped its axes.
LATITUDE_RANGE = (-56.0, -17.0)
LONGITUDE_RANGE = (-110.0, -53.0)
COORDINATE_PATTERN = re.compile(r"-?\d+(?:[.,]\d+)?")
COORDINATE_PAIR_PATTERN = re.compile(r"[(\[]?(-?\d+[.,]\d+)[,; ]+(-?\d+[.,]\d+)[)\]]?")


def remove_zero_fraction(text: str) -> str:
    """Undo a data frame's 5540.0 for 5540."""
    return text[:-2] if text.endswith((".0", ",0")) and text[:-2].isdecimal() else text


def read_address(row: Row) -> tuple[str, str]:
    """Return the field that gives the address, and the address."""
    if street := row.get_line("address"):
        number = remove_zero_fraction(row.get_line("streetNumber"))
        has_number = number in ("", "0") or (len(number) > 2 and street.endswith(f" {number}"))
        return "address", street if has_number else f"{street} {number}"

    localities = {fold_text(name): name for name in map(row.get_line, ("zone", "city")) if name}
    field = next(filter(row.get, ("zone", "city", "title", "region")), None)
    if field is None:
        raise RowError(
            "address",
            code="import_address_required",
            message="The row has no address, locality or title.",
        )
    if field == "title":
        row.warn(field, code="import_title_as_address")
    else:
        row.warn(field, code="import_locality_as_address")
    return field, ", ".join(localities.values()) or row.get_line(field)


def read_zone(row: Row) -> str | None:
    """Keep the last level of a path such as "Argentina | Capital Federal | Palermo"."""
    path = row.get_line("zone") or row.get_line("city")
    return path.replace(">", "|").strip("| ").rpartition("|")[2].strip() or None


def read_unit_number(row: Row) -> str | None:
    parts = (remove_zero_fraction(row.get_line(field)) for field in ("floor", "unitNumber"))
    return " ".join(filter(None, parts)) or None


def parse_coordinate(text: str, valid_range: tuple[float, float]) -> float | None:
    text = text.replace("−", "-").removesuffix("°")
    if not COORDINATE_PATTERN.fullmatch(text):
        return None
    value = float(text.replace(",", "."))
    return value if valid_range[0] <= value <= valid_range[1] else None


def read_location(row: Row) -> dict[str, Any]:
    field = next(filter(row.get, ("lat", "lng", "coordinates")), None)
    if field is None:
        return {}
    lat_text, lng_text = row.get("lat"), row.get("lng")
    if field == "coordinates" and (pair := COORDINATE_PAIR_PATTERN.fullmatch(row.get(field))):
        lat_text, lng_text = pair.groups()
    lat = parse_coordinate(lat_text, LATITUDE_RANGE)
    lng = parse_coordinate(lng_text, LONGITUDE_RANGE)
    if lat is None or lng is None:
        row.warn(field, code="import_invalid_coordinates")
        return {}
    precision = row.get("locationPrecision").lower()
    is_known_precision = precision in tuple(LocationPrecision)
    return {"lat": lat, "lng": lng, "locationPrecision": precision if is_known_precision else None}
