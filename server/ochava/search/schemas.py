from enum import StrEnum

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.pagination import Page
from ochava.core.schemas import Area, Count, Latitude, Longitude, Number, ResponseSchema
from ochava.interests.schemas import RadiusKm
from ochava.listings.schemas import Listing
from ochava.properties.enums import Operation, PropertyStatus, PropertyType
from ochava.properties.schemas import PropertyQuery, PropertySummary

MAX_RESULT_COUNT = 100


class SearchOrder(StrEnum):
    RELEVANCE = "relevance"
    DISTANCE = "distance"
    LOWEST_PRICE = "lowestPrice"
    HIGHEST_PRICE = "highestPrice"


class SearchQuery(PropertyQuery):
    """A parameter overrides what `q` says about the same filter."""

    min_rooms: Count | None = None
    min_bedrooms: Count | None = None
    min_covered_m2: Area | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_km: RadiusKm | None = None
    prefer_available: bool = Field(
        default=False,
        description="Default status to available, unless the search is text alone, which looks "
        "up a known property.",
    )
    order: SearchOrder = SearchOrder.RELEVANCE
    include_partners: bool = Field(
        default=False, description="Add what partners share. Those results have `agency`."
    )


class FilterValues(ResponseSchema):
    operation: Operation | None
    types: list[PropertyType] | None
    min_rooms: int | None
    min_bedrooms: int | None
    min_price: Number | None
    max_price: Number | None
    currency: Currency | None
    min_covered_m2: float | None


class ParsedFilters(FilterValues):
    residual_query: str | None


class AppliedFilters(FilterValues):
    min_bathrooms: int | None
    status: PropertyStatus | None = None
    zones: list[str] = Field(default=[], description="The agency's zones that the text names.")
    terms: list[str] = Field(default=[], description="The other words that were searched.")
    ignored_text: list[str] = Field(default=[], description="What could not be searched.")


class SearchPage(Page[PropertySummary | Listing]):
    total_count: int | None = Field(description=f"First page only; at most {MAX_RESULT_COUNT}.")
    filters: ParsedFilters = Field(description="As parsed from q; null where q is silent.")
    applied_filters: AppliedFilters = Field(
        description="q and the parameters combined, with the currency of an amount filled in."
    )
    queries_without: dict[str, str] = Field(
        description="For each filter that q states, and for price and text, q without its words."
    )
