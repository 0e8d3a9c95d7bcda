import stat

from tests.support.api import generate_email, get_error


def refresh(server, refresh_token):
    return server.http.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_identity(server, access_token):
    return server.http.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def test_login_answers_alike_for_a_wrong_password_and_an_unknown_email(isolated_server):
    email = isolated_server.create_agency().member["email"]

    wrong_password = isolated_server.login(email, "wrong password")
    unknown_email = isolated_server.login(generate_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.text) == (401, wrong_password.text)


def test_login_is_throttled_per_account_until_the_window_passes(isolated_server):
    email = isolated_server.create_agency().member["email"]
    for _ in range(10):
        isolated_server.login(email, "wrong password")

    throttled = isolated_server.login(email)
    isolated_server.clock.advance(minutes=16)

    assert get_error(throttled) == (429, "rate_limited")
    assert isolated_server.login(email).status_code == 200


def test_login_is_throttled_per_address(isolated_server):
    for _ in range(50):
        isolated_server.login(generate_email())

    assert get_error(isolated_server.login(generate_email())) == (429, "rate_limited")


def test_successful_logins_are_not_throttled(server, api):
    assert {server.login(api.member["email"]).status_code for _ in range(12)} == {200}


def test_access_token_expires_after_fifteen_minutes(server, api, clock):
    access_token = api.access_token
    clock.advance(minutes=15)

    assert get_error(get_identity(server, access_token)) == (401, "unauthenticated")


def test_refresh_token_is_not_an_access_token(server, api):
    assert get_identity(server, api.refresh_token).status_code == 401


def test_refresh_token_stays_valid_while_its_successor_is_unused(server, api):
    refresh(server, api.refresh_token)

    assert refresh(server, api.refresh_token).status_code == 200


def test_refresh_token_is_invalid_once_its_successor_is_used(server, api):
    refresh(server, refresh(server, api.refresh_token).json()["refreshToken"])

    assert refresh(server, api.refresh_token).status_code == 401


def test_logout_invalidates_both_tokens(server, api):
    server.http.post("/auth/logout", json={"refreshToken": api.refresh_token})

    assert api.get("/me").status_code == 401
    assert refresh(server, api.refresh_token).status_code == 401


def test_signing_key_is_readable_only_by_its_owner(server):
    assert stat.S_IMODE(server.runtime.settings.signing_key_path.stat().st_mode) == 0o600
