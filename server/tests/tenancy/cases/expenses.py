from ochava.core.permissions import Permission
from tests.support.expenses import build_expense, create_expense
from tests.tenancy.case import Case

ADMINISTRATION = Permission.ADMINISTRATION

CASES = {
    "GET /expenses": Case(ADMINISTRATION),
    "GET /expenses/totals": Case(ADMINISTRATION),
    "GET /expenses/categories": Case(ADMINISTRATION),
    "POST /expenses": Case(ADMINISTRATION, body=build_expense()),
    "GET /expenses/{expense_id}": Case(ADMINISTRATION),
    "PATCH /expenses/{expense_id}": Case(ADMINISTRATION, body={"category": "Luz", "amount": 1}),
    "DELETE /expenses/{expense_id}": Case(ADMINISTRATION),
}


def create_records(api, marker):
    return {"expense_id": create_expense(api, category=marker, note=marker)["id"]}
