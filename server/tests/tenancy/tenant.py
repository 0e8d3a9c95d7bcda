"""An agency with one record of every kind."""

from dataclasses import dataclass

from tests.support.api import Api
from tests.tenancy.routes import CASE_MODULES


@dataclass
class Tenant:
    api: Api
    ids: dict


def create_tenant(server, marker):
    api = server.create_agency(name=marker)
    ids = {}
    for module in CASE_MODULES:
        ids |= module.create_records(api, marker)
    return Tenant(api, ids)
