import smtplib

import pytest

from tests.support.agenda import list_timeline_details
from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, create_photo, create_property
from tests.support.server import start_server


def send_sheet(api, record, **fields):
    body = {"recipient": "ana@example.com", **fields}
    return api.post(f"/properties/{record['id']}/sheet-mails", body)


def deliver_sheet(api, record, **fields):
    assert send_sheet(api, record, **fields).status_code == 201
    return api.server.deliver_mail()[-1]


def read_body(message, subtype):
    return message.get_body((subtype,)).get_content()


def test_sheet_has_the_listing_and_replies_to_the_agent(api):
    message = deliver_sheet(api, create_property(api, zone="Palermo", rooms=3), message="Hola, Ana")

    assert (message["To"], message["Reply-To"]) == ("ana@example.com", api.member["email"])
    assert message["Subject"] == "Departamento en venta: Honduras 5540, Palermo"
    assert read_body(message, "plain").splitlines()[:6] == [
        "Hola, Ana",
        "",
        "Departamento en venta · Ref. 1",
        "Honduras 5540, Palermo",
        "USD 185.000",
        "- 3 ambientes",
    ]


def test_sheet_uses_the_vocabulary_of_the_country(server):
    api = server.create_agency(country="CL", currency="CLP")
    fields = {"price": 15.5, "currency": "CLF", "buildingFee": 90_000, "buildingFeeCurrency": "CLP"}

    message = deliver_sheet(api, create_property(api, operation="rent", **fields))

    assert read_body(message, "plain").splitlines()[:4] == [
        "Departamento en arriendo · Ref. 1",
        "Honduras 5540",
        "UF 15,5",
        "Gastos comunes $90.000",
    ]


def test_sheet_embeds_at_most_five_photos(api):
    record = create_property(api)
    for _ in range(6):
        create_photo(api, record)

    message = deliver_sheet(api, record)

    content_ids = [part["Content-ID"] for part in message.walk() if part["Content-ID"]]
    assert content_ids == [f"<photo-{index}@ochava>" for index in range(5)]
    assert 'src="cid:photo-4@ochava"' in read_body(message, "html")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_sheet_has_no_private_field(api, subtype):
    owner = create_client(api, name="Raúl Giménez")
    record = create_property(api, ownerClientId=owner["id"], unitNumber="PB-9Z")

    body = read_body(deliver_sheet(api, record), subtype)

    assert [text for text in ("Giménez", "5555-0100", "PB-9Z") if text in body] == []


def test_html_in_the_description_and_the_message_stays_text(api):
    record = create_property(api, description="<script>x</script>\nPatio")

    body = read_body(deliver_sheet(api, record, message="<b>Hola</b>"), "html")

    assert "&lt;script&gt;x&lt;/script&gt;<br>Patio" in body
    assert "&lt;b&gt;Hola&lt;/b&gt;" in body


def test_line_break_in_the_subject_stays_text(api):
    message = deliver_sheet(api, create_property(api), subject="Ficha\r\nBcc: otro@example.com")

    assert (message["Subject"], message["Bcc"]) == ("Ficha Bcc: otro@example.com", None)


def test_invalid_recipient_is_refused(api):
    response = send_sheet(api, create_property(api), recipient="a@example.com, b@example.com")

    assert get_field_errors(response) == {"recipient": "invalid_email"}


def test_mailed_sheet_enters_the_timeline_of_the_client(api):
    client = create_client(api)

    send_sheet(api, create_property(api), clientId=client["id"])

    assert list_timeline_details(api, "sheetSent", clientId=client["id"]) == [{"channel": "mail"}]


def test_sheet_sent_from_the_phone_enters_the_timeline_of_the_client(api):
    client, record = create_client(api), create_property(api)

    body = {"clientId": client["id"], "channel": "whatsApp"}
    api.create(f"/properties/{record['id']}/sheet-deliveries", body)

    assert list_timeline_details(api, "sheetSent", clientId=client["id"]) == [
        {"channel": "whatsApp"}
    ]


def test_sheet_is_refused_without_smtp_settings(tmp_path, migrated_database_path):
    with start_server(tmp_path, migrated_database_path, mail_transport=None) as server:
        api = server.create_agency()

        assert get_error(send_sheet(api, create_property(api))) == (409, "mail_not_configured")


@pytest.fixture
def refused_sheet(tmp_path, migrated_database_path):
    def refuse_message(message):
        raise smtplib.SMTPRecipientsRefused({message["To"]: (550, b"No such user")})

    with start_server(tmp_path, migrated_database_path, mail_transport=refuse_message) as server:
        api = server.create_agency()
        client = create_client(api)
        message = send_sheet(api, create_property(api), clientId=client["id"]).json()
        server.deliver_mail()
        yield api, client, message


def test_refused_sheet_appears_only_on_the_today_of_its_sender(refused_sheet):
    api, _, message = refused_sheet

    assert [item["id"] for item in api.fetch("/today")["failedMail"]] == [message["id"]]
    assert api.add_member("agent").fetch("/today")["failedMail"] == []


def test_dismissing_a_refused_sheet_removes_its_timeline_entry(refused_sheet):
    api, client, message = refused_sheet

    api.delete(f"/mail/messages/{message['id']}")

    assert list_timeline_details(api, "sheetSent", clientId=client["id"]) == []
