"""The public text of a property, in Spanish. Templates receive this and never the record."""

from dataclasses import dataclass

from ochava.core.countries import Country
from ochava.core.formatting import format_money, format_number
from ochava.core.vocabulary import get_terms
from ochava.listings.schemas import Listing
from ochava.properties.enums import Operation, PropertyType
from ochava.properties.models import Property


@dataclass(frozen=True)
class Fact:
    value: str
    label: str


@dataclass(frozen=True)
class ListingText:
    reference_number: int
    heading: str
    location: str
    price: str
    building_fee: str | None
    facts: list[Fact]
    description: str | None


def format_property_type(property_type: PropertyType, country: Country) -> str:
    terms = get_terms(country)
    names = {
        PropertyType.APARTMENT: terms.apartment,
        PropertyType.HOUSE: "casa",
        PropertyType.LAND: "terreno",
        PropertyType.COMMERCIAL: "local",
        PropertyType.OFFICE: "oficina",
        PropertyType.GARAGE: terms.garage,
        PropertyType.OTHER: "propiedad",
    }
    return names[property_type].capitalize()


def format_operation(operation: Operation, country: Country) -> str:
    return "venta" if operation == Operation.SALE else get_terms(country).rent


def list_facts(record: Property | Listing) -> list[Fact]:
    figures = (
        (record.rooms, "ambiente", "ambientes"),
        (record.bedroom_count, "dormitorio", "dormitorios"),
        (record.bathroom_count, "baño", "baños"),
        (record.covered_m2, "m² cubierto", "m² cubiertos"),
        (record.total_m2, "m² total", "m² totales"),
    )
    return [
        Fact(format_number(value), singular if value == 1 else plural)
        for value, singular, plural in figures
        if value
    ]


def describe_listing(record: Property | Listing, country: Country) -> ListingText:
    price, building_fee = "Consultar precio", None
    if record.price and record.currency:
        price = format_money(record.price, record.currency, country)
    if record.building_fee and record.building_fee_currency:
        amount = format_money(record.building_fee, record.building_fee_currency, country)
        building_fee = f"{get_terms(country).building_fee.capitalize()} {amount}"
    type_name = format_property_type(record.type, country)
    return ListingText(
        reference_number=record.reference_number,
        heading=f"{type_name} en {format_operation(record.operation, country)}",
        location=", ".join(part for part in (record.address, record.zone) if part),
        price=price,
        building_fee=building_fee,
        facts=list_facts(record),
        description=record.description,
    )
