import pytest

from tests.support.api import get_error, get_field_errors

AGENCY = {"name": "Ferreyra", "country": "AR", "defaultCurrency": "ARS"}


def test_register_creates_an_agency_with_its_country_defaults(server):
    api = server.create_agency(country="CL", currency="CLP")

    assert api.member["role"] == "admin"
    assert api.agency["timeZone"] == "America/Santiago"
    assert api.agency["enabledCurrencies"] == ["CLP", "CLF", "USD"]


def test_register_rejects_a_taken_email_in_any_case(server, api):
    response = server.register(email=api.member["email"].upper(), agency=AGENCY)

    assert get_field_errors(response) == {"email": "email_taken"}


@pytest.mark.parametrize(("password", "code"), [("short", "too_short"), ("ñ" * 37, "too_long")])
def test_register_rejects_a_password_outside_the_size_limits(server, password, code):
    assert get_field_errors(server.register(password=password, agency=AGENCY)) == {"password": code}


def test_register_needs_an_agency_or_an_invite(server):
    assert get_field_errors(server.register()) == {"agency": "required"}


def test_invite_code_is_accepted_as_typed(server, api):
    code = api.create("/invites", {"role": "rentals"})["code"]

    session = server.register(inviteCode=code.lower().replace("-", " ")).json()

    assert (session["agency"]["id"], session["member"]["role"]) == (api.agency["id"], "rentals")


def test_invite_code_is_single_use(server, api):
    code = api.create("/invites", {"role": "agent"})["code"]
    server.register(inviteCode=code)

    assert get_field_errors(server.register(inviteCode=code)) == {
        "inviteCode": "invalid_invite_code"
    }


def test_invite_code_expires_after_seven_days(server, api, clock):
    code = api.create("/invites", {"role": "agent"})["code"]
    clock.advance(days=7)

    assert get_field_errors(server.register(inviteCode=code)) == {
        "inviteCode": "invalid_invite_code"
    }


def test_failed_registration_does_not_use_up_the_invite(server, api):
    code = api.create("/invites", {"role": "agent"})["code"]
    server.register(inviteCode=code, email=api.member["email"])

    assert server.register(inviteCode=code).status_code == 201


def test_revoked_invite_is_refused(server, api):
    invite = api.create("/invites", {"role": "agent"})
    api.delete(f"/invites/{invite['id']}")

    assert get_error(server.register(inviteCode=invite["code"])) == (422, "validation_failed")
