from email.message import EmailMessage

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.models import Agency
from ochava.mail.outbox import enqueue_mail


def enqueue_message(api, subject="Ficha", recipient="ana@example.com"):
    """Queue a message from `api`'s member, and return its id."""
    server = api.server

    def insert_message(session):
        agency = session.get_one(Agency, api.agency["id"])
        context = build_agency_context(session, agency, server.clock(), api.member["id"])
        message = EmailMessage()
        message.set_content("Hola")
        return enqueue_mail(
            context, server.runtime, message, recipient=recipient, subject=subject
        ).id

    return server.http.portal.call(server.runtime.database.run_write, insert_message)
