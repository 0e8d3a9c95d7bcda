from tests.tenancy.case import Case

CASES = {
    "GET /search": Case(),
    "GET /geocode": Case(query={"q": "Rosario"}),
}


def create_records(api, marker):
    return {}
