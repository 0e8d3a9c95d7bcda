from tests.tenancy.case import Case

# tests/reports/test_catalog.py checks the scope and the permission of every report.
CASES = {
    "GET /reports": Case(),
    "GET /reports/{id}": Case(path={"id": "stock-without-photos"}),
    "GET /reports/{id}/records": Case(path={"id": "stock-by-status"}, query={"group": "available"}),
}


def create_records(_api, _marker):
    return {}
