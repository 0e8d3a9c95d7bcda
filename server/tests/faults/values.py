"""Seeded values for an OpenAPI schema: mostly valid ones at its bounds, and some of any kind."""

from pydantic.alias_generators import to_snake

from ochava.core.schemas import UUID_PATTERN
from tests.tenancy.routes import OPENAPI

TEXTS = (
    *(
        "",
        " ",
        "a",
        "Ñuñoa 1200",
        "😀",
        "\0",
        "\ud800",
        "a\r\nb",
        "²٣",
        "-",
        "0",
        "9" * 30,
        "x" * 200,
    ),
    *(
        "' OR 1=1 --",
        '"a*',
        "%_\\",
        "<b>",
        "=1+1",
        "../..",
        "{0}",
        "a@example.com",
        "ñ@example.com",
    ),
    *("2025-03", "0000-01", "9999-12", "2025-13", "1.250,50", "depto 2 amb hasta 9e99 mil"),
)
DATES = ("2025-03-10", "2024-02-29", "2025-01-31", "2026-03-31", "1950-01-01", "2100-12-31")
TIMESTAMPS = ("2025-03-10T12:00:00-03:00", "1950-01-01T00:00:00Z", "2100-12-31T23:59:59Z")
NUMBERS = (0, 1, 2, 12, 100, 0.0001, 0.000001, 0.5, 1000.005, 10**11)
ANY_VALUES = (
    *TEXTS,
    *(None, True, [], {}, [None], -1, 2**63, 1e308, float("nan"), float("inf")),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+14:00", "2025-03-10T12:00:00"),
)
BOUND_KEYS = ("minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum")
INVALID_VALUE_PROBABILITY = 0.15


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def generate_number(random, schema):
    bounds = [schema[key] for key in BOUND_KEYS if key in schema]
    number = random.choice([*NUMBERS, *bounds, *bounds])
    return int(number) if schema["type"] == "integer" else number


def generate_text(random, schema, name, ids):
    if schema.get("pattern") == UUID_PATTERN:
        return ids.get(to_snake(name)) or random.choice(list(ids.values()))
    return random.choice({"date": DATES, "date-time": TIMESTAMPS}.get(schema.get("format"), TEXTS))


def generate_value(random, schema, name, ids):
    if random.random() < INVALID_VALUE_PROBABILITY:
        return random.choice(ANY_VALUES)
    schema = resolve_schema(random.choice(schema.get("anyOf", [schema])))
    if "enum" in schema:
        return random.choice(schema["enum"])
    match schema.get("type"):
        case "object":
            required_names = schema.get("required", [])
            fields = {key: schema["properties"][key] for key in required_names}
            return {key: generate_value(random, field, key, ids) for key, field in fields.items()}
        case "array":
            item_count = random.randrange(3)
            return [generate_value(random, schema["items"], name, ids) for _ in range(item_count)]
        case "integer" | "number":
            return generate_number(random, schema)
        case "string":
            return generate_text(random, schema, name, ids)
        case "boolean":
            return random.random() < 0.5
    return None


def mutate_fields(random, values, schemas_by_name, ids):
    """Return `values` with up to three fields generated anew."""
    names = random.sample(sorted(schemas_by_name), min(len(schemas_by_name), random.randint(1, 3)))
    return values | {
        name: generate_value(random, schemas_by_name[name], name, ids) for name in names
    }
