from dataclasses import dataclass, field
from decimal import Decimal

from ochava.core.money import Currency
from ochava.properties.enums import Operation, PropertyType

# Token groups that are not named after a field.
PRICE_GROUP = "price"
# Understood, but no filter can express it: "hasta 80 m2", "expensas hasta 90 mil".
UNSUPPORTED_GROUP = "unsupported"


@dataclass
class ParsedQuery:
    """What a query says. A field is None where the query is silent."""

    operation: Operation | None = None
    types: list[PropertyType] | None = None
    min_rooms: int | None = None
    min_bedrooms: int | None = None
    min_bathrooms: int | None = None
    min_price: Decimal | None = None
    max_price: Decimal | None = None
    currency: Currency | None = None
    min_covered_m2: float | None = None
    residual_query: str | None = None
    unsupported_phrases: list[str] = field(default_factory=list)
    # For each group of words, the query without them.
    queries_without: dict[str, str] = field(default_factory=dict)
