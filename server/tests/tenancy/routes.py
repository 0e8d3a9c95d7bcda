"""Joins the app's route table with the cases in tests/tenancy/cases."""

import json
import pkgutil
import re
from dataclasses import dataclass
from importlib import import_module

from pydantic.alias_generators import to_snake

from ochava.app import create_api
from ochava.core.schemas import UUID_PATTERN
from tests.tenancy import cases
from tests.tenancy.case import Case

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+_id)\}")

OPENAPI = create_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
CASE_MODULES = [
    import_module(f"{cases.__name__}.{module.name}")
    for module in pkgutil.iter_modules(cases.__path__)
]
CASES = {route: case for module in CASE_MODULES for route, case in module.CASES.items()}
PRIVATE_ROUTES = [route for route in OPERATIONS if route in CASES and CASES[route].permission]


@dataclass(frozen=True)
class Probe:
    """A request whose `id_name` is replaced by another agency's id."""

    route: str
    location: str
    id_name: str
    query_parameter: str | None = None

    def __str__(self):
        return f"{self.route} {self.location} {self.id_name}"


def is_id_schema(schema):
    return json.dumps(UUID_PATTERN) in json.dumps(schema)


def list_id_fields(schema):
    """Return the names of the fields that reference a record, at any depth of `schema`."""
    names = set()
    for reference in re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(schema)):
        component = OPENAPI["components"]["schemas"][reference]
        fields = component.get("properties", {})
        names |= {name for name, field in fields.items() if is_id_schema(field)}
        names |= list_id_fields(component)
    return names - {"id"}


def list_probes(route):
    case: Case = CASES[route]
    parameters = OPERATIONS[route].get("parameters", [])
    query_names = [p["name"] for p in parameters if p["in"] == "query" and is_id_schema(p)]
    body_names = sorted(set(PLACEHOLDER_PATTERN.findall(json.dumps(case.body))))
    return [
        *(Probe(route, "path", name) for name in PLACEHOLDER_PATTERN.findall(route)),
        *(Probe(route, "body", name) for name in body_names),
        *(Probe(route, "query", to_snake(name), name) for name in query_names),
    ]


def fill_placeholders(template, ids):
    return json.loads(PLACEHOLDER_PATTERN.sub(lambda match: ids[match[1]], json.dumps(template)))


def send_case(api, route, ids, extra_query=None):
    case = CASES[route]
    method, path = fill_placeholders(route, ids).format(**case.path).split()
    return api.request(
        method,
        path,
        params={**fill_placeholders(case.query, ids), **(extra_query or {})},
        json=fill_placeholders(case.body, ids),
        files=case.files,
    )
