from ochava.core.permissions import Permission
from tests.tenancy.case import Case

CASES = {
    "POST /properties/{property_id}/sheet-mails": Case(
        body={
            "recipient": "ana@example.com",
            "clientId": "{client_id}",
            "subject": "Ficha",
            "message": "Hola",
        }
    ),
    "POST /properties/{property_id}/sheet-deliveries": Case(
        body={"clientId": "{client_id}", "channel": "whatsApp"}
    ),
    "GET /properties/{property_id}/owner-report": Case(Permission.SALES),
}


def create_records(api, marker):
    return {}
