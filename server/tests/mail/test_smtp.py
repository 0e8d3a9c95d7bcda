"""The SMTP transport against a real SMTP server on loopback."""

import json
import socket
import ssl
import subprocess
from contextlib import contextmanager
from email.message import EmailMessage
from pathlib import Path

import pytest

from ochava.mail.smtp import create_smtp_transport
from ochava.settings import Settings
from tests.support.records import create_photo, create_property
from tests.support.server import start_server

SMTP_SERVER_SCRIPT = Path(__file__).parents[3] / "dev" / "scripts" / "startSmtpServer.mjs"


@pytest.fixture
def port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(port):
    command = ["node", SMTP_SERVER_SCRIPT, str(port)]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            assert process.stdout.readline() == "ready\n"
            yield lambda: json.loads(process.stdout.readline())
        finally:
            process.kill()


def create_transport(port, security):
    return create_smtp_transport(
        Settings(
            smtp_host="127.0.0.1", smtp_port=port, smtp_security=security, mail_from="a@example.com"
        )
    )


def test_sheet_arrives_after_the_server_was_down(tmp_path, migrated_database_path, port):
    transport = create_transport(port, "none")
    with start_server(tmp_path, migrated_database_path, mail_transport=transport) as server:
        api = server.create_agency()
        record = create_property(api)
        create_photo(api, record)
        api.create(f"/properties/{record['id']}/sheet-mails", {"recipient": "ana@example.com"})
        server.deliver_mail()

        with run_smtp_server(port) as read_message:
            server.clock.advance(minutes=1)
            server.deliver_mail()

            state = api.list_items("/mail/messages")[0]
            assert (state["status"], state["attemptCount"]) == ("sent", 2)
            assert read_message()["recipients"] == ["ana@example.com"]


def test_untrusted_certificate_is_refused(port):
    with run_smtp_server(port), pytest.raises(ssl.SSLCertVerificationError):
        create_transport(port, "starttls")(EmailMessage())


def test_plain_smtp_is_refused_outside_loopback():
    with pytest.raises(ValueError, match="loopback"):
        Settings(smtp_host="smtp.example.com", smtp_security="none", mail_from="a@example.com")
