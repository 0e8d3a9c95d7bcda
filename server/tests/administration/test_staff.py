import pytest

from tests.support.agenda import create_agenda_item
from tests.support.api import get_error, get_field_errors
from tests.support.records import create_client, create_property, encode_image
from tests.support.sales import create_deal, set_stage


def get_member_path(api):
    return f"/members/{api.member['id']}"


@pytest.mark.parametrize("changes", [{"role": "agent"}, {"active": False}])
def test_last_admin_cannot_lose_access(api, changes):
    assert get_error(api.patch(get_member_path(api), changes)) == (409, "last_admin")


def test_role_change_applies_to_an_unexpired_token(api):
    colleague = api.add_member("admin")

    api.update(get_member_path(colleague), {"role": "agent"})

    assert colleague.get("/invites").status_code == 403


def test_deactivation_refuses_the_token_and_the_password(api, server):
    agent = api.add_member("agent")

    api.update(get_member_path(agent), {"active": False})

    assert agent.get("/today").status_code == 401
    assert server.login(agent.member["email"]).status_code == 401


def test_successor_receives_the_records(api):
    agent = api.add_member("agent")
    create_property(agent)
    create_client(agent)

    api.update(get_member_path(agent), {"active": False, "successorId": api.member["id"]})

    agent_ids = [api.list_items(path)[0]["agentId"] for path in ("/properties", "/clients")]
    assert agent_ids == [api.member["id"]] * 2


def test_default_currency_must_stay_enabled(api):
    response = api.patch("/agency", {"enabledCurrencies": ["ARS"]})

    assert get_field_errors(response) == {"enabledCurrencies": "default_currency_disabled"}


def test_time_zone_must_exist(api):
    assert get_field_errors(api.patch("/agency", {"timeZone": "../etc"})) == {"timeZone": "invalid"}


def test_new_logo_replaces_the_previous_one(api, server):
    urls = [
        api.request("PUT", "/agency/logo", files={"file": encode_image()}).json()["logoUrl"]
        for _ in range(2)
    ]

    assert [server.http.get(url).status_code for url in urls] == [404, 200]


def test_successor_receives_only_open_agenda_items(api):
    colleague = api.add_member("agent")
    items = [create_agenda_item(colleague), create_agenda_item(colleague)]
    colleague.update(f"/agenda/{items[1]['id']}", {"done": True})

    api.update(get_member_path(colleague), {"active": False, "successorId": api.member["id"]})

    member_ids = [api.fetch(f"/agenda/{item['id']}")["memberId"] for item in items]
    assert member_ids == [api.member["id"], colleague.member["id"]]


def test_successor_receives_only_open_deals(api):
    colleague = api.add_member("agent")
    deals = [create_deal(colleague), create_deal(colleague)]
    set_stage(colleague, deals[1], "cancelled", reason="Desistió")

    api.update(get_member_path(colleague), {"active": False, "successorId": api.member["id"]})

    agent_ids = [api.fetch(f"/deals/{deal['id']}")["agentId"] for deal in deals]
    assert agent_ids == [api.member["id"], colleague.member["id"]]


@pytest.mark.parametrize("changes", [{"role": "agent"}, {"active": False}])
def test_losing_admin_access_revokes_own_invites(api, changes):
    colleague = api.add_member("admin")
    colleague.create("/invites", {"role": "admin"})
    kept_invite = api.create("/invites", {"role": "agent"})

    api.update(get_member_path(colleague), changes)

    assert [invite["id"] for invite in api.list_items("/invites")] == [kept_invite["id"]]


@pytest.mark.parametrize("changes", [{"role": "agent"}, {"active": False}])
def test_losing_admin_access_revokes_pending_reset_codes(api, changes):
    colleague = api.add_member("admin")
    code = colleague.post(f"{get_member_path(api)}/reset-code").json()["code"]

    api.update(get_member_path(colleague), changes)

    body = {"email": api.member["email"], "code": code, "newPassword": "another-password"}
    response = api.server.http.post("/auth/password-reset/confirm", json=body)
    assert get_field_errors(response) == {"code": "invalid_reset_code"}


def test_admin_cannot_issue_own_reset_code(api):
    response = api.post(f"{get_member_path(api)}/reset-code")

    assert get_error(response) == (409, "reset_code_not_allowed")
