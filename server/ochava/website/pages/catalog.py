"""The catalogue's list page."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from ochava.accounts.agencies import get_agency, get_default_currency
from ochava.accounts.models import Agency
from ochava.core.amounts import parse_amount
from ochava.core.context import AgencyContext
from ochava.core.errors import FieldError
from ochava.core.money import Currency
from ochava.core.pagination import MAX_TOTAL_COUNT
from ochava.listings.schemas import ListingQuery
from ochava.properties.enums import Operation, PropertyType
from ochava.website.feed import list_published_listings, list_published_zones
from ochava.website.pages.rendering import render_not_found, render_page

PAGE_SIZE = 24
FILTER_NAMES = ("operation", "type", "zone", "minBedrooms", "maxPrice", "currency")


@dataclass(frozen=True)
class CatalogFilters:
    """The filter form's values as they were typed."""

    catalog_path: str
    values: dict[str, str]

    @property
    def active_count(self) -> int:
        return len(self.values.keys() - {"operation", "currency"})

    def build_url(self, **changes: str | None) -> str:
        values = {name: value for name, value in (self.values | changes).items() if value}
        return f"{self.catalog_path}?{urlencode(values)}" if values else self.catalog_path


def get_filter_currency(agency: Agency, filters: CatalogFilters) -> str:
    is_rent = filters.values.get("operation") == Operation.RENT
    return filters.values.get("currency", get_default_currency(agency, is_rent=is_rent))


def parse_price_filter(agency: Agency, filters: CatalogFilters) -> dict[str, Any] | None:
    """Return the fields of a `ListingQuery`, or None when the price is unreadable."""
    try:
        price = parse_amount(filters.values.get("maxPrice", ""), agency.local_currency)
        if price is None:
            return {}
        currency = price.currency or get_filter_currency(agency, filters)
        fields = {"maxPrice": price.amount, "currency": currency}
        ListingQuery.model_validate(fields)
    except ValueError:
        return None
    return fields


def render_catalog(
    context: AgencyContext, catalog_path: str, parameters: dict[str, str], *, origin: str
) -> HTMLResponse:
    agency = get_agency(context)
    values = {name: parameters[name] for name in FILTER_NAMES if parameters.get(name)}
    filters = CatalogFilters(catalog_path, values)
    price_fields = parse_price_filter(agency, filters)
    # The currency selector belongs to the price: by itself it filters nothing.
    fields = values | {"maxPrice": None, "currency": None} | (price_fields or {})
    try:
        query = ListingQuery.model_validate(
            {**fields, "limit": PAGE_SIZE, "cursor": parameters.get("cursor")}
        )
        page = list_published_listings(context, query)
    except (ValidationError, FieldError):
        return render_not_found(agency, catalog_path)
    return render_page(
        "catalog.html",
        agency,
        catalog_path=catalog_path,
        origin=origin,
        page=page,
        query=query,
        filters=filters,
        is_price_invalid=price_fields is None,
        is_count_capped=page.total_count == MAX_TOTAL_COUNT,
        selected_currency=query.currency or get_filter_currency(agency, filters),
        currencies=[Currency(code) for code in agency.enabled_currencies],
        operations=list(Operation),
        property_types=list(PropertyType),
        zones=list_published_zones(context),
    )
