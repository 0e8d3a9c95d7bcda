import re

import pytest

from tests.support.api import PASSWORD, Api, generate_email, get_error, get_field_errors
from tests.support.records import create_client
from tests.support.server import start_server

NEW_PASSWORD = "another password"


@pytest.fixture
def server(isolated_server):
    return isolated_server


def request_reset(server, email):
    return server.http.post("/auth/password-reset", json={"email": email})


def issue_code(api):
    colleague = api.add_member("admin")
    return colleague.create(f"/members/{api.member['id']}/reset-code")["code"]


def confirm_reset(api, code):
    body = {"email": api.member["email"], "code": code, "newPassword": NEW_PASSWORD}
    return api.server.http.post("/auth/password-reset/confirm", json=body)


def test_change_password_ends_other_sessions_only(api, server):
    other_device = Api(server, server.login(api.member["email"]).json())

    api.create("/me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert (api.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)
    assert server.login(api.member["email"], NEW_PASSWORD).status_code == 200


def test_change_password_needs_the_current_one(api):
    response = api.post("/me/password", {"currentPassword": "wrong", "newPassword": NEW_PASSWORD})

    assert get_field_errors(response) == {"currentPassword": "wrong_password"}


def test_mailed_code_sets_the_password_once(api, server):
    request_reset(server, api.member["email"])
    code = re.search(r"\w{4}-\w{4}", server.deliver_mail()[0].get_content())[0]

    assert [confirm_reset(api, code).status_code for _ in range(2)] == [200, 422]
    assert server.login(api.member["email"], NEW_PASSWORD).status_code == 200


def test_reset_request_does_not_reveal_an_account(api, server):
    known, unknown = (
        request_reset(server, api.member["email"]),
        request_reset(server, generate_email()),
    )

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_reset_code_is_void_after_five_wrong_attempts(api):
    code = issue_code(api)
    for _ in range(5):
        confirm_reset(api, "AAAA-AAAA")

    assert get_field_errors(confirm_reset(api, code)) == {"code": "invalid_reset_code"}


def test_reset_code_expires_after_an_hour(api, clock):
    code = issue_code(api)
    clock.advance(hours=1)

    assert get_field_errors(confirm_reset(api, code)) == {"code": "invalid_reset_code"}


def test_reset_request_reports_a_server_without_mail(tmp_path_factory, migrated_database_path):
    directory = tmp_path_factory.mktemp("without-mail")
    with start_server(directory, migrated_database_path, mail_transport=None) as server:
        assert request_reset(server, generate_email()).json() == {"mailEnabled": False}


def test_deleted_account_frees_its_email_and_leaves_the_staff(api, server):
    agent = api.add_member("agent")

    agent.create("/me/deletion", {"password": PASSWORD})

    code = api.create("/invites", {"role": "agent"})["code"]
    assert len(api.list_items("/members")) == 1
    assert server.register(email=agent.member["email"], inviteCode=code).status_code == 201


def test_deleted_account_leaves_its_records_to_an_admin(api):
    agent = api.add_member("agent")
    client = create_client(agent)

    agent.create("/me/deletion", {"password": PASSWORD})

    assert api.fetch(f"/clients/{client['id']}")["agentId"] == api.member["id"]


def test_deleted_account_receives_no_queued_reset_mail(api, server):
    agent = api.add_member("agent")
    request_reset(server, agent.member["email"])

    agent.create("/me/deletion", {"password": PASSWORD})

    assert server.deliver_mail() == []


def test_last_admin_cannot_delete_only_the_account(api):
    assert get_error(api.post("/me/deletion", {"password": PASSWORD})) == (409, "last_admin")


def test_agency_deletion_needs_its_name(api):
    response = api.post("/me/deletion", {"password": PASSWORD, "agencyName": "Ferreyra"})

    assert get_field_errors(response) == {"agencyName": "confirmation_mismatch"}
