"""The real app on its own database file, with a fake clock."""

import asyncio
import shutil
from contextlib import contextmanager

from fastapi.testclient import TestClient
from sqlalchemy import event

from ochava.app import create_app
from ochava.core.engine import create_file_engine
from ochava.jobs import run_hourly_jobs
from ochava.mail.delivery import deliver_due_mail
from ochava.settings import Settings
from tests.support.api import PASSWORD, Api, generate_email, read_success
from tests.support.clock import FakeClock


class Server:
    def __init__(self, http, clock, mailbox):
        self.mailbox = mailbox
        self.http = http
        self.clock = clock
        self.runtime = http.app.state.runtime
        self.engine = self.runtime.database.engine

    def register(self, **fields):
        body = {"email": generate_email(), "password": PASSWORD, "name": "Lucía", **fields}
        return self.http.post("/auth/register", json=body)

    def login(self, email, password=PASSWORD):
        return self.http.post("/auth/login", json={"email": email, "password": password})

    def create_agency(self, country="AR", currency="ARS", name="Ferreyra Propiedades"):
        agency = {"name": name, "country": country, "defaultCurrency": currency}
        return Api(self, read_success(self.register(agency=agency)))

    def run_jobs(self):
        self.http.portal.call(run_hourly_jobs, self.runtime)

    def deliver_mail(self):
        """Run the outbox, and return every message that has been delivered so far."""
        self.http.portal.call(deliver_due_mail, self.runtime)
        return self.mailbox

    @contextmanager
    def capture_statements(self):
        """Collect the (SQL, parameters) pairs that run inside the block."""
        statements = []

        def record_statement(_connection, _cursor, statement, parameters, *_):
            # The outbox job polls at its own pace.
            if "next_attempt_at <=" not in statement and statement != "BEGIN":
                statements.append((statement, parameters))

        event.listen(self.engine, "before_cursor_execute", record_statement)
        yield statements
        event.remove(self.engine, "before_cursor_execute", record_statement)


@contextmanager
def start_server(data_directory, migrated_database_path, **app_options):
    settings = Settings(data_dir=data_directory, bcrypt_rounds=4, hourly_registration_limit=10_000)
    shutil.copy(migrated_database_path, settings.database_path)
    engine = create_file_engine(settings.database_path)
    clock = FakeClock()
    mailbox = []
    app_options = {"clock": clock, "mail_transport": mailbox.append, **app_options}
    with TestClient(create_app(settings, engine, **app_options)) as http:
        http.portal.call(asyncio.wait, [http.app_state["startup_task"]])
        yield Server(http, clock, mailbox)
    engine.dispose()
