from dataclasses import dataclass
from enum import StrEnum

from ochava.core.money import Currency


class Country(StrEnum):
    AR = "AR"
    UY = "UY"
    CL = "CL"
    PY = "PY"


@dataclass(frozen=True)
class CountryProfile:
    local_currency: Currency
    sale_currency: Currency
    currencies: tuple[Currency, ...]
    time_zone: str
    calling_code: str


COUNTRY_PROFILES = {
    Country.AR: CountryProfile(
        local_currency=Currency.ARS,
        sale_currency=Currency.USD,
        currencies=(Currency.ARS, Currency.USD),
        time_zone="America/Argentina/Buenos_Aires",
        calling_code="54",
    ),
    Country.UY: CountryProfile(
        local_currency=Currency.UYU,
        sale_currency=Currency.USD,
        currencies=(Currency.UYU, Currency.USD, Currency.UYI),
        time_zone="America/Montevideo",
        calling_code="598",
    ),
    Country.CL: CountryProfile(
        local_currency=Currency.CLP,
        sale_currency=Currency.CLF,
        currencies=(Currency.CLP, Currency.CLF, Currency.USD),
        time_zone="America/Santiago",
        calling_code="56",
    ),
    Country.PY: CountryProfile(
        local_currency=Currency.PYG,
        sale_currency=Currency.USD,
        currencies=(Currency.PYG, Currency.USD),
        time_zone="America/Asuncion",
        calling_code="595",
    ),
}
