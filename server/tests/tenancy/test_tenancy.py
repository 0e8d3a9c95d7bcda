"""Every route, called by one agency while another agency has records of every kind."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from ochava.core.models import Base
from ochava.core.permissions import PERMISSIONS_BY_ROLE, Role
from tests.support.api import PASSWORD, get_error
from tests.support.server import start_server
from tests.tenancy.routes import (
    CASES,
    OPERATIONS,
    PRIVATE_ROUTES,
    list_id_fields,
    list_probes,
    send_case,
)
from tests.tenancy.tenant import create_tenant

FOREIGN_MARKER = "Foreignmarker"
PROBES = [probe for route in PRIVATE_ROUTES for probe in list_probes(route)]
FORBIDDEN_CALLS = [
    (route, role)
    for route in PRIVATE_ROUTES
    for role in Role
    if CASES[route].permission not in PERMISSIONS_BY_ROLE[role]
]


def dump_agency_rows(tenant):
    tables = [table for table in Base.metadata.sorted_tables if "agency_id" in table.c]
    agency_id = tenant.api.agency["id"]
    with tenant.api.server.engine.connect() as connection:
        return [
            connection.execute(select(table).where(table.c.agency_id == agency_id)).all()
            for table in tables
        ]


@pytest.fixture(scope="module")
def tenancy_server(tmp_path_factory, migrated_database_path):
    with start_server(tmp_path_factory.mktemp("tenancy"), migrated_database_path) as server:
        yield server


@pytest.fixture(scope="module")
def foreign(tenancy_server):
    return create_tenant(tenancy_server, FOREIGN_MARKER)


@pytest.fixture(scope="module")
def own(tenancy_server):
    return create_tenant(tenancy_server, "Ownmarker")


@pytest.fixture(scope="module")
def staff(own):
    return {role: own.api.add_member(role) for role in (Role.AGENT, Role.RENTALS)}


def test_every_route_has_a_case():
    assert sorted(CASES) == sorted(OPERATIONS)


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_case_covers_every_id_field_of_the_body(route):
    body_text = json.dumps(CASES[route].body)
    id_fields = list_id_fields(OPERATIONS[route].get("requestBody"))

    assert [name for name in id_fields if f'"{name}"' not in body_text] == []


@pytest.mark.parametrize("probe", PROBES, ids=str)
def test_foreign_id_gets_the_same_answer_as_a_missing_id(own, foreign, probe):
    def send_with_id(record_id):
        query = {probe.query_parameter: record_id} if probe.query_parameter else None
        return send_case(own.api, probe.route, {**own.ids, probe.id_name: record_id}, query)

    rows_before = dump_agency_rows(foreign)

    response = send_with_id(foreign.ids[probe.id_name])

    missing_response = send_with_id(str(uuid4()))
    assert (response.status_code, response.text) == (
        missing_response.status_code,
        missing_response.text,
    )
    assert dump_agency_rows(foreign) == rows_before
    if probe.location == "path":
        assert get_error(response) == (404, "not_found")
    if probe.location == "body" and not CASES[probe.route].ignores_unknown_ids:
        assert "reference_not_found" in response.text


@pytest.mark.parametrize("route", [route for route in PRIVATE_ROUTES if route.startswith("GET")])
def test_read_returns_nothing_of_another_agency(own, foreign, route):
    response = send_case(own.api, route, own.ids)

    assert response.status_code == 200
    assert [text for text in [FOREIGN_MARKER, *foreign.ids.values()] if text in response.text] == []


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_requires_a_token(own, route):
    response = send_case(own.api.server.http, route, own.ids)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("route", "role"), FORBIDDEN_CALLS)
def test_route_refuses_a_role_without_its_permission(own, staff, route, role):
    response = send_case(staff[role], route, own.ids)

    assert get_error(response) == (403, "forbidden")


def test_agency_deletion_removes_its_own_rows_and_files_only(tenancy_server, foreign):
    tenant = create_tenant(tenancy_server, "Closing")
    foreign_rows = dump_agency_rows(foreign)

    tenant.api.create("/me/deletion", {"password": PASSWORD, "agencyName": "Closing"})

    assert not any(dump_agency_rows(tenant))
    assert not (tenancy_server.runtime.settings.photo_directory / tenant.api.agency["id"]).exists()
    assert dump_agency_rows(foreign) == foreign_rows
