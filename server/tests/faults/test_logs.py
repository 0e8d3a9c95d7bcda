"""Reads everything that a real server process prints."""

from contextlib import closing

from benchmarks.speed.server_process import run_server
from ochava.settings import Settings
from tests.support.api import PASSWORD
from tests.support.records import build_property
from tests.support.server import start_server


def test_log_holds_no_secret_after_requests_and_a_database_error(tmp_path, migrated_database_path):
    with start_server(tmp_path, migrated_database_path) as server:
        email = server.create_agency().member["email"]
        with server.engine.begin() as connection:
            connection.exec_driver_sql(
                "CREATE TRIGGER refuse BEFORE UPDATE OF password_hash ON members "
                "BEGIN SELECT RAISE(ABORT, 'refused by trigger'); END"
            )
    settings = Settings(data_dir=tmp_path)

    with run_server(settings) as running_server, closing(running_server.create_client()) as http:
        session = http.post("/auth/login", json={"email": email, "password": PASSWORD}).json()
        website_key = http.post("/website/key").json()["key"]
        http.get("/website/properties", headers={"X-Website-Key": website_key})
        http.post("/properties", json=build_property(price=0))
        http.post("/me/password", json={"currentPassword": PASSWORD, "newPassword": "new secret"})

    log_text = (tmp_path / "server.log").read_text()
    secrets = [PASSWORD, "new secret", "$2b$", website_key, session["refreshToken"], "Bearer"]
    assert "refused by trigger" in log_text
    assert [secret for secret in secrets if secret in log_text] == []
