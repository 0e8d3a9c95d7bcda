from ochava.core.permissions import Permission
from tests.support.imports import DEFAULTS, encode_csv, import_file
from tests.tenancy.case import Case

CASES = {
    "POST /imports": Case(
        Permission.ADMINISTRATION,
        files={"file": b"Nombre,Celular\nAna,1155550100", "resourceType": (None, "clients")},
    ),
    "GET /imports": Case(Permission.ADMINISTRATION),
    "GET /imports/template": Case(Permission.ADMINISTRATION, query={"resourceType": "clients"}),
    "GET /imports/{import_id}": Case(Permission.ADMINISTRATION),
    # tests/exports reads the compressed workbook for other agencies' records.
    "GET /export": Case(Permission.ADMINISTRATION),
}


def create_records(api, marker):
    content = encode_csv(["Dirección", "Precio"], [marker, ""])
    return {"import_id": import_file(api, content, defaults=DEFAULTS)["id"]}
