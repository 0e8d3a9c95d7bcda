from tests.support.records import build_client, build_interest, create_client
from tests.tenancy.case import Case

CASES = {
    "GET /clients": Case(query={"q": "5555"}),
    "GET /clients/compact": Case(),
    "GET /clients/duplicates": Case(query={"phone": "11 5555-0100"}),
    "POST /clients": Case(body=build_client(agentId="{agent_id}")),
    "GET /clients/{client_id}": Case(),
    "PATCH /clients/{client_id}": Case(body={"agentId": "{agent_id}"}),
    "DELETE /clients/{client_id}": Case(),
    "GET /interests": Case(),
    "POST /interests": Case(body=build_interest(clientId="{client_id}")),
    "GET /interests/{interest_id}": Case(),
    "PATCH /interests/{interest_id}": Case(body={"active": False}),
    "DELETE /interests/{interest_id}": Case(),
    "GET /timeline": Case(query={"clientId": "{client_id}"}),
    "POST /notes": Case(body={"clientId": "{client_id}", "text": "Note"}),
    "PATCH /notes/{note_id}": Case(body={"text": "Note"}),
    "DELETE /notes/{note_id}": Case(),
}


def create_records(api, marker):
    client = create_client(api, name=marker, interests=[build_interest()])
    return {
        "client_id": client["id"],
        "exclude_id": client["id"],
        "interest_id": client["interests"][0]["id"],
        "note_id": api.create("/notes", {"clientId": client["id"], "text": marker})["id"],
    }
