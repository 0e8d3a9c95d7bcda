from tests.support.agenda import build_agenda_item, build_call, create_agenda_item, create_call
from tests.tenancy.case import Case

REFERENCES = {"clientId": "{client_id}", "propertyId": "{property_id}", "memberId": "{member_id}"}

CASES = {
    "GET /agenda": Case(),
    "GET /agenda/upcoming": Case(),
    "POST /agenda": Case(body=build_agenda_item(**REFERENCES)),
    "GET /agenda/{agenda_item_id}": Case(),
    "PATCH /agenda/{agenda_item_id}": Case(body=REFERENCES),
    "DELETE /agenda/{agenda_item_id}": Case(),
    "GET /calls": Case(),
    "POST /calls": Case(body=build_call(**REFERENCES)),
    "GET /calls/{call_id}": Case(),
    "PATCH /calls/{call_id}": Case(body=REFERENCES),
    "DELETE /calls/{call_id}": Case(),
}


def create_records(api, marker):
    return {
        "agenda_item_id": create_agenda_item(api, notes=marker)["id"],
        "call_id": create_call(api, result=marker, followUp="2025-03-11")["id"],
    }
