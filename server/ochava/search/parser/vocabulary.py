"""The words that the query parser knows, in lower case and without accents."""

from decimal import Decimal
from typing import TypeVar

from ochava.core import amounts
from ochava.core.money import Currency
from ochava.properties.enums import Operation, PropertyType

ValueT = TypeVar("ValueT")


def index_words(words_by_value: dict[ValueT, str]) -> dict[str, ValueT]:
    return {word: value for value, words in words_by_value.items() for word in words.split()}


def split_words(words: str) -> frozenset[str]:
    return frozenset(words.split())


def split_phrases(phrases: str) -> tuple[tuple[str, ...], ...]:
    """Split comma-separated phrases into words, the longest phrase first."""
    word_tuples = (tuple(phrase.split()) for phrase in phrases.split(","))
    return tuple(sorted(word_tuples, key=len, reverse=True))


OPERATIONS = index_words(
    {
        Operation.SALE: "venta ventas vta vende venden vendo vender compra comprar compro",
        Operation.RENT: "alquiler alquileres alq alquila alquilan alquilo alquilar arriendo "
        "arriendos arrienda arriendan arrendar arrendamiento rentar",
    }
)

STUDIO_WORDS = split_words("monoambiente monoambientes monoamb mono studio")
PROPERTY_TYPES: dict[str, tuple[PropertyType, ...]] = index_words(
    {
        (PropertyType.APARTMENT,): "departamento departamentos depto deptos dpto dptos dto dtos "
        "depa depas dep depart apartamento apartamentos apto aptos apart aparto semipiso "
        "penthouse loft " + " ".join(STUDIO_WORDS),
        (PropertyType.HOUSE,): "casa casas casita casona casaquinta chalet chalets residencia "
        "quinta cabana duplex triplex townhouse",
        (PropertyType.APARTMENT, PropertyType.HOUSE): "ph vivienda viviendas",
        (PropertyType.LAND,): "terreno terrenos lote lotes parcela parcelas sitio sitios solar "
        "chacra campo fraccion",
        (PropertyType.COMMERCIAL,): "local locales salon salones galpon galpones deposito "
        "depositos tinglado bodega bodegas nave",
        (PropertyType.OFFICE,): "oficina oficinas ofi ofic consultorio consultorios",
        (PropertyType.GARAGE,): "cochera cocheras garage garaje estacionamiento estacionamientos",
    }
)
# Beside another type, these describe the property: "depto cochera", "casa terreno grande".
AMENITY_WORDS = split_words(
    "cochera cocheras garage garaje estacionamiento estacionamientos bodega bodegas deposito "
    "salon terreno lote parcela sitio solar campo quinta duplex triplex chacra"
)
AMENITY_PREPOSITIONS = split_phrases("con, c, c /, tenga, incluya")
TYPE_QUALIFIERS = split_words("comercial comerciales industrial quinta")
# Phrases in which a type word names something else.
NON_TYPE_PHRASES = split_phrases(
    "apto credito, apto creditos, apto banco, apto bancos, apto prestamo, apto profesional, "
    "apto prof, apto mascota, apto mascotas, apto comercial, apto para, quinta normal, "
    "quinta region, campo grande, campo de mayo, casa blanca, casa de gobierno, "
    "departamento central, vivienda promovida, vivienda social, vivienda de interes social"
)
# Only after an apartment word: by itself an "estudio" is as often an office or a room.
STUDIO_QUALIFIERS = split_phrases("estudio, tipo estudio")

COUNT_UNITS = index_words(
    {
        "min_rooms": "ambiente ambientes amb ambs",
        "min_bedrooms": "dormitorio dormitorios dorm dorms dor dormi dormis d habitacion "
        "habitaciones hab habs pieza piezas cuarto cuartos suite suites recamaras",
        "min_bathrooms": "bano banos b",
    }
)
AREA_UNITS = split_words("m2 mt2 mts2 m mt mts metros")
AREA_QUALIFIERS = split_words("cuadrados cubiertos cub construidos edificados utiles propios")
# After metres, these make the number a distance or a frontage.
LENGTH_PHRASES = split_phrases("de frente, de fondo, del, de la, de el")

NUMBER_WORDS = {
    word: Decimal(value)
    for word, value in index_words(
        {
            "0.5": "medio media", "1": "un uno una", "2": "dos", "3": "tres", "4": "cuatro",
            "5": "cinco", "6": "seis", "7": "siete", "8": "ocho", "9": "nueve", "10": "diez",
            "11": "once", "12": "doce", "13": "trece", "14": "catorce", "15": "quince",
            "16": "dieciseis", "17": "diecisiete", "18": "dieciocho", "19": "diecinueve",
            "20": "veinte", "21": "veintiun veintiuno", "22": "veintidos", "23": "veintitres",
            "24": "veinticuatro", "25": "veinticinco", "26": "veintiseis", "27": "veintisiete",
            "28": "veintiocho", "29": "veintinueve", "30": "treinta", "40": "cuarenta",
            "50": "cincuenta", "60": "sesenta", "70": "setenta", "80": "ochenta", "90": "noventa",
            "100": "cien ciento", "200": "doscientos doscientas", "300": "trescientos trescientas",
            "400": "cuatrocientos cuatrocientas", "500": "quinientos quinientas",
            "600": "seiscientos seiscientas", "700": "setecientos setecientas",
            "800": "ochocientos ochocientas", "900": "novecientos novecientas",
        }
    ).items()
}  # fmt: skip
MULTIPLIERS = {
    **amounts.MULTIPLIERS,
    **index_words({1_000: "lks lk lukas luka luquitas", 1_000_000: "mill mills melones"}),
}
CURRENCIES = {
    **amounts.CURRENCIES_BY_MARKER,
    **index_words({Currency.USD: "verdes us dol", Currency.CLF: "ufs", Currency.PYG: "guarani"}),
}
LOCAL_CURRENCY_WORDS = frozenset({*amounts.LOCAL_CURRENCY_MARKERS, "peso", "mangos"})

MAXIMUM_PREFIXES = split_phrases(
    "hasta, hta, max, maximo, maxima, como maximo, como mucho, tope, menos de, menor a, menor de, "
    "no mas de, no mayor a, por debajo de, debajo de, bajo, no pase de, no pase, no supere, <"
)
MINIMUM_PREFIXES = split_phrases(
    "desde, min, minimo, minima, como minimo, mas de, mayor a, mayor de, a partir de, al menos, "
    "por lo menos, no menos de, arriba de, por encima de, sobre, superior a, >, +"
)
# These announce a price without bounding it, so it becomes the maximum.
PRICE_PREFIXES = split_phrases(
    "presupuesto, ppto, precio, valor, alrededor de, aprox, aproximadamente, paga, pagar"
)
PREFIX_LINKS = split_words("de los las unos unas un")
MAXIMUM_SUFFIXES = split_phrases("max, maximo, como maximo, como mucho, tope, de tope, o menos")
MINIMUM_SUFFIXES = split_phrases("minimo, como minimo, o mas, para arriba, en adelante, +")
PRICE_SUFFIXES = split_phrases("por mes, x mes, al mes, mensual, mensuales, aprox")
RANGE_OPENERS = split_words("entre e/ de desde")
RANGE_LINKS = split_words("a y o - / hasta")
FEE_PHRASES = split_phrases("expensas, exp, gastos comunes, gasto comun, gc, ggcc")
# After "+" or "más", these are charged on top of the price.
SURCHARGE_PHRASES = FEE_PHRASES + split_phrases("iva, impuestos, imp, gastos, servicios")

# What a message says around the request, and its one-letter prepositions.
CHAT_WORDS = split_words(
    "hola holi buenas wena che porfa favor gracias urgente ok tenes tenis tienes tiene tienen hay "
    "busco busca buscan buscando quiero quiere quieren necesito necesita puedo puede cliente "
    "clienta tenga algo algun alguna q p pa x"
)
# Trimmed from the ends of the remaining text.
CONNECTORS = CHAT_WORDS | split_words(
    "a al con c de del e en o u para por que se un una unos unas y propiedad propiedades inmueble "
    "zona , - / + < >"
)
# Left out of the text search wherever they stand.
STOP_WORDS = CHAT_WORDS | split_words(
    "a al av avda avenida barrio bulevar bv bvar c calle cerca comuna con de del e el en la las "
    "los nro o para pje por que ref referencia s sobre u un una y zona"
)
# Expanded when the text as typed finds nothing.
PLACE_ABBREVIATIONS = {
    "stgo": "santiago", "cde": "ciudad del este", "mdq": "mar del plata", "pde": "punta del este",
    "mra": "mariano roque alonso", "sanber": "san bernardino", "fdo": "fernando", "pta": "punta",
    "pte": "puente", "pto": "puerto", "pque": "parque", "nva": "nueva", "vte": "vicente",
    "sta": "santa", "gral": "general", "mcal": "mariscal",
}  # fmt: skip

# Words that a typo may stand for, and real names that are one edit away from them.
CORRECTABLE_WORDS = tuple(
    word
    for words in (OPERATIONS, PROPERTY_TYPES, COUNT_UNITS, ["millones", "dolares", "guaranies"])
    for word in words
    if len(word) >= 6 and word not in ("cabana", "chacra", "casona", "casita", "quinta", "rentar")
)
PROTECTED_WORDS = split_words(
    "terrero dolores ventana vendra parcial oficio oficios cuatro cuarta puerto "
    "residencial resistencia estudio arriondo cochero salmones galeon pinzas "
    "departamental ambiental comprado habitacional"
)
KNOWN_WORDS = frozenset(
    {*OPERATIONS, *PROPERTY_TYPES, *COUNT_UNITS, *NUMBER_WORDS, *MULTIPLIERS, *PROTECTED_WORDS}
)
# Too short for the edit distance to be safe.
MISSPELLINGS = index_words(
    {
        "alq": "alk",
        "venta": "benta vneta vetna vnta",
        "casa": "csa caas kasa",
        "depto": "detpo dpeto depot",
        "hasta": "asta hata hsta hatsa",
        "local": "lcoal locla",
    }
)
