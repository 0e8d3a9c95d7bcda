import smtplib

import pytest

from ochava.core.errors import RateLimitError
from tests.support.mail import enqueue_message
from tests.support.server import start_server


class FakeTransport:
    def __init__(self):
        self.error = None

    def __call__(self, _message):
        if self.error:
            raise self.error


@pytest.fixture
def transport():
    return FakeTransport()


@pytest.fixture
def server(tmp_path, migrated_database_path, transport):
    with start_server(tmp_path, migrated_database_path, mail_transport=transport) as server:
        yield server


def deliver_and_get_state(api):
    api.server.deliver_mail()
    message = api.list_items("/mail/messages")[0]
    return message["status"], message["attemptCount"]


def test_message_fails_after_six_attempts(api, clock, transport):
    transport.error = ConnectionRefusedError()
    enqueue_message(api)

    for _ in range(7):
        state = deliver_and_get_state(api)
        clock.advance(hours=2)

    assert state == ("failed", 6)


def test_rejected_recipient_fails_at_once_and_can_be_retried(api, transport):
    transport.error = smtplib.SMTPRecipientsRefused({"ana@example.com": (550, b"Unknown")})
    message_id = enqueue_message(api)
    first_state = deliver_and_get_state(api)

    transport.error = None
    api.create(f"/mail/messages/{message_id}/retry")

    assert (first_state, deliver_and_get_state(api)) == (("failed", 1), ("sent", 1))


def test_messages_are_visible_to_their_sender_only(api):
    enqueue_message(api)

    assert api.add_member("admin").list_items("/mail/messages") == []


def test_agency_has_a_daily_limit(api, server):
    server.runtime.settings.daily_mail_limit = 1
    enqueue_message(api)

    with pytest.raises(RateLimitError, match="at most 1 messages"):
        enqueue_message(api)


@pytest.mark.parametrize(
    "subject", ["Hola\r\nBcc: x@example.com", "=?utf-8?q?=0D=0ABcc:_x@example.com?="]
)
def test_subject_cannot_add_a_header(isolated_server, subject):
    enqueue_message(isolated_server.create_agency(), subject=subject)

    message = isolated_server.deliver_mail()[0]

    assert message["Bcc"] is None
    assert "x@example.com" in message["Subject"]
