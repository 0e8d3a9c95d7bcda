import smtplib
import ssl
from email.message import EmailMessage

from ochava.core.runtime import MailTransport
from ochava.settings import Settings

TIMEOUT_SECONDS = 30


def create_smtp_transport(settings: Settings) -> MailTransport | None:
    host, port = settings.smtp_host, settings.smtp_port
    if not host:
        return None
    # smtplib verifies no certificate unless it is given a context.
    tls_context = ssl.create_default_context()

    def open_connection() -> smtplib.SMTP:
        if settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)

    def send_message(message: EmailMessage) -> None:
        with open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    return send_message
