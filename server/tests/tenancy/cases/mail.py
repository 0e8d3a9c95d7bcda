from tests.support.mail import enqueue_message
from tests.tenancy.case import Case

CASES = {
    "GET /mail/availability": Case(),
    "GET /mail/messages": Case(),
    "POST /mail/messages/{message_id}/retry": Case(),
    "DELETE /mail/messages/{message_id}": Case(),
}


def create_records(api, marker):
    message_id = enqueue_message(api, subject=marker)
    # Otherwise the outbox job would change the row in the middle of a test.
    api.server.deliver_mail()
    return {"message_id": message_id}
