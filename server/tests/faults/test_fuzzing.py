"""Sends seeded mutations of every route's valid request. FUZZ_SEED chooses another run."""

import json
import os
import traceback
from random import Random
from urllib.parse import urlencode

from tests.faults.values import mutate_fields, resolve_schema
from tests.tenancy.routes import CASES, OPERATIONS, fill_placeholders
from tests.tenancy.tenant import create_tenant

SEED = int(os.environ.get("FUZZ_SEED", "1"))
REQUESTS_PER_ROUTE = 15


class IdsWithDefault(dict):
    def __missing__(self, _name):
        return "unknown"


def build_request(random, route, ids):
    operation, case = OPERATIONS[route], CASES[route]
    method, path = fill_placeholders(route, IdsWithDefault(ids)).split()
    path = path.format_map(IdsWithDefault(case.path))
    parameters = [item for item in operation.get("parameters", []) if item["in"] == "query"]
    query_schemas = {item["name"]: item["schema"] for item in parameters}
    query = mutate_fields(random, fill_placeholders(case.query, ids), query_schemas, ids)
    url = f"{path}?{urlencode(query, doseq=True, errors='surrogatepass')}"

    content_types = operation.get("requestBody", {}).get("content", {})
    if "multipart/form-data" in content_types:
        return method, url, {"files": {"file": random.randbytes(random.choice([0, 3, 300]))}}
    if "application/json" not in content_types:
        return method, url, {}
    field_schemas = resolve_schema(content_types["application/json"]["schema"]).get(
        "properties", {}
    )
    body = mutate_fields(random, fill_placeholders(case.body or {}, ids), field_schemas, ids)
    return (
        method,
        url,
        {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}},
    )


def find_failure(random, tenant, route):
    has_input = any(key in OPERATIONS[route] for key in ("requestBody", "parameters"))
    for _ in range(REQUESTS_PER_ROUTE if has_input else 1):
        method, url, options = build_request(random, route, tenant.ids)
        try:
            tenant.api.request(method, url, **options)
        except Exception as error:
            # The test client raises what the server would have answered with a 500.
            return f"{method} {url} {options}\n{''.join(traceback.format_exception(error)[-4:])}"
    return None


def test_no_route_fails_on_mutated_input(isolated_server):
    random, tenant = Random(SEED), create_tenant(isolated_server, "Fuzzing")
    # The reads see what the writes stored, and the deletions come last.
    routes = [
        route
        for method in ("GET", "POST", "PATCH", "PUT", "GET", "DELETE")
        for route in sorted(OPERATIONS)
        if route.startswith(method)
    ]

    failures = [failure for route in routes if (failure := find_failure(random, tenant, route))]

    assert not failures, "\n".join(failures)
    assert tenant.api.get("/me").status_code == 200
