"""The pages' Spanish for one country."""

from dataclasses import dataclass

from ochava.core.countries import Country
from ochava.core.formatting import format_number, get_currency_prefix
from ochava.core.money import Currency
from ochava.core.vocabulary import Terms, get_terms
from ochava.listings.schemas import Listing
from ochava.properties.enums import Operation, PropertyType
from ochava.sheets.listing import (
    ListingText,
    describe_listing,
    format_operation,
    format_property_type,
)


@dataclass(frozen=True)
class Wording:
    country: Country

    @property
    def terms(self) -> Terms:
        return get_terms(self.country)

    def choose_variant(self, default_text: str, chilean_text: str) -> str:
        """Chile is the one country without voseo."""
        return chilean_text if self.country is Country.CL else default_text

    def describe_listing(self, listing: Listing) -> ListingText:
        return describe_listing(listing, self.country)

    def format_currency(self, currency: Currency) -> str:
        return get_currency_prefix(currency, self.country).strip()

    def format_operation(self, operation: Operation) -> str:
        return format_operation(operation, self.country)

    def format_property_type(self, property_type: PropertyType) -> str:
        return format_property_type(property_type, self.country)

    def format_size(self, listing: Listing) -> str:
        area = listing.covered_m2 or listing.total_m2
        parts = [
            listing.rooms and f"{listing.rooms} amb.",
            listing.bedroom_count and f"{listing.bedroom_count} dorm.",
            area and f"{format_number(area)} m²",
        ]
        return " · ".join(str(part) for part in parts if part)
