"""The words of addresses, in lower case and without accents."""

from ochava.search.parser.vocabulary import index_words, split_words

STREET_TYPES = index_words(
    {
        "avenida": "avenida av avda avd ave aven",
        "calle": "calle cl",
        "pasaje": "pasaje pje psje pasj psj",
        "camino": "camino cno cam",
        "bulevar": "bulevar boulevard bv bvar blvd bvard br",
        "rambla": "rambla rbla",
        "peatonal": "peatonal",
        # The service lane, underpass or overpass of an avenue.
        "ramal": "caletera bajonivel sobrenivel",
    }
)
# Ranks and professions, which people and address files add or omit freely.
TITLES = index_words(
    {
        "general": "general gral grl",
        "coronel": "coronel cnel",
        "teniente": "teniente tte",
        "capitan": "capitan cap",
        "almirante": "almirante alte almte",
        "mariscal": "mariscal mcal",
        "sargento": "sargento sgto",
        "comandante": "comandante cte cmte",
        "brigadier": "brigadier brig",
        "presidente": "presidente pte pres pdte",
        "gobernador": "gobernador gob gdor",
        "intendente": "intendente",
        "doctor": "doctor dr dra doctora",
        "ingeniero": "ingeniero ing",
        "arquitecto": "arquitecto arq",
        "profesor": "profesor prof profesora",
        "maestro": "maestro mtro maestra mtra",
        "comodoro": "comodoro cdro",
        "alcalde": "alcalde",
        "diputado": "diputado dip",
        "senador": "senador",
        "cardenal": "cardenal",
        "obispo": "obispo",
        "continuacion": "continuacion cont",
        "monsenor": "monsenor mons",
        "padre": "padre pbro presbitero reverendo",
    }
)
ABBREVIATIONS = index_words(
    {
        "santa": "sta", "santo": "sto", "francisco": "fco", "republica": "rep rca",
        "diagonal": "diag", "nuestra": "ntra", "senora": "sra",
        "hermanos": "hnos", "bartolome": "bme", "fernandez": "fdez", "punta": "pta",
        "libertador": "lib", "bernardo": "bdo", "vicuna": "vic", "oriente": "ote",
        "1": "uno primero primera", "2": "dos segundo segunda ii", "3": "tres tercera iii",
        "4": "cuatro cuarta", "5": "cinco", "6": "seis", "7": "siete", "8": "ocho", "9": "nueve",
        "10": "diez", "11": "once", "12": "doce", "13": "trece", "14": "catorce", "15": "quince",
        "16": "dieciseis", "17": "diecisiete", "18": "dieciocho", "19": "diecinueve",
        "20": "veinte", "21": "veintiuno", "25": "veinticinco",
    }
)  # fmt: skip
PARTICLES = split_words("de del la las el los lo y don")
# With one of these, a name is another street: "Nueva Providencia", "Los Aromos Sur".
DIRECTIONS = split_words("norte sur este oeste oriente poniente")
DISTINGUISHING_WORDS = DIRECTIONS | split_words("nueva nuevo interior san santa santo")
# Everyday names of streets whose official name is different.
STREET_ALIASES = {
    "alameda": "avenida libertador bernardo ohiggins",
    "gran avenida": "avenida gran avenida jose miguel carrera",
    "propios": "bulevar jose batlle y ordonez",
}

UNIT_WORDS = split_words(
    "piso depto dpto dto dep departamento apto ap apartamento of oficina unidad uf torre block "
    "local casa lote pb bis timbre pisos oficinas locales"
)
CORNER_WORDS = split_words("esq esquina casi con")
BETWEEN_WORDS = split_words("entre")
NUMBER_MARKERS = split_words("n no nro num numero al altura")

PLACE_PREFIXES = split_words("barrio bo comuna provincia pcia prov region departamento de zona")
PLACE_ALIASES = {
    **dict.fromkeys(
        ("caba", "c a b a", "capital federal", "cap fed", "bs as", "bsas"), "buenos aires"
    ),
    "ciudad de buenos aires": "buenos aires",
    "ciudad autonoma de buenos aires": "buenos aires",
    "mvd": "montevideo",
    "mdeo": "montevideo",
    "stgo": "santiago",
    "santiago centro": "santiago",
    "santiago de chile": "santiago",
    "pte alto": "puente alto",
    "est central": "estacion central",
    "pac": "pedro aguirre cerda",
    "cde": "ciudad del este",
    "bariloche": "san carlos de bariloche",
    "tucuman": "san miguel de tucuman",
}
COUNTRY_NAMES = split_words("argentina uruguay chile paraguay")
