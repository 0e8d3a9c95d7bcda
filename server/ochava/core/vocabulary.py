"""The Spanish terms that differ between countries, for mail and public pages."""

from dataclasses import dataclass

from ochava.core.countries import Country


@dataclass(frozen=True)
class Terms:
    rent: str = "alquiler"
    apartment: str = "departamento"
    garage: str = "cochera"
    building_fee: str = "expensas"
    zone: str = "barrio"


TERMS_BY_COUNTRY = {
    Country.AR: Terms(),
    Country.UY: Terms(apartment="apartamento", garage="garaje", building_fee="gastos comunes"),
    Country.CL: Terms(
        rent="arriendo", garage="estacionamiento", building_fee="gastos comunes", zone="comuna"
    ),
    Country.PY: Terms(),
}


def get_terms(country: Country) -> Terms:
    return TERMS_BY_COUNTRY[country]
