"""Kills a real server process while it handles writes and photo uploads."""

import multiprocessing
import socket
import sqlite3
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from random import Random
from threading import Event
from uuid import uuid4

import httpx2
from PIL import Image

from ochava.serving import serve_app
from ochava.settings import Settings
from tests.support.api import PASSWORD, generate_email
from tests.support.records import build_property, encode_image

KILL_COUNT = 20
WRITER_COUNT = 3
RETRY_DELAY_SECONDS = 0.05
TIMEOUT_SECONDS = 120


def send_until_acknowledged(http, path, **options):
    """Repeat one write under one Idempotency-Key, as the app's queue does."""
    headers = {"Idempotency-Key": str(uuid4())}
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx2.TransportError):
            return http.post(path, headers=headers, **options).raise_for_status().json()
        time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError(f"POST {path} got no response in {TIMEOUT_SECONDS} s.")


def write_records(http, has_progress, should_stop):
    acknowledged_ids = []
    while not should_stop.is_set():
        record = send_until_acknowledged(http, "/properties", json=build_property())
        has_progress.set()
        files = {"file": encode_image((640, 480))}
        photo = send_until_acknowledged(http, f"/properties/{record['id']}/photos", files=files)
        acknowledged_ids += [record["id"], photo["id"]]
    return acknowledged_ids


def start_server_process(settings, port):
    # A fork server imports the package once for all the restarts.
    processes = multiprocessing.get_context("forkserver")
    processes.set_forkserver_preload(["ochava.serving"])
    options = {"host": "127.0.0.1", "port": port, "mail_transport": None}
    process = processes.Process(target=serve_app, args=[settings], kwargs=options, daemon=True)
    process.start()
    return process


def kill_process(process):
    process.kill()
    process.join()


def sign_up(http):
    agency = {"name": "Ferreyra", "country": "AR", "defaultCurrency": "ARS"}
    body = {"email": generate_email(), "password": PASSWORD, "name": "Lucía", "agency": agency}
    session = send_until_acknowledged(http, "/auth/register", json=body)
    http.headers["Authorization"] = f"Bearer {session['accessToken']}"


def write_during_kills(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    random, has_progress, should_stop = Random(1), Event(), Event()
    process = start_server_process(settings, port)
    http = httpx2.Client(
        base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
    )
    with http, ThreadPoolExecutor(WRITER_COUNT) as executor:
        try:
            sign_up(http)
            writers = [
                executor.submit(write_records, http, has_progress, should_stop)
                for _ in range(WRITER_COUNT)
            ]
            for _ in range(KILL_COUNT):
                assert has_progress.wait(TIMEOUT_SECONDS)
                time.sleep(random.uniform(0, 0.15))
                kill_process(process)
                process = start_server_process(settings, port)
                has_progress.clear()
            should_stop.set()
            return [record_id for writer in writers for record_id in writer.result()]
        finally:
            kill_process(process)


def test_acknowledged_writes_survive_kills_exactly_once(tmp_path):
    settings = Settings(data_dir=tmp_path, bcrypt_rounds=4)

    acknowledged_ids = write_during_kills(settings)

    with closing(sqlite3.connect(settings.database_path)) as database:
        stored = database.execute("SELECT id FROM properties UNION ALL SELECT id FROM photos")
        assert sorted(record_id for (record_id,) in stored) == sorted(acknowledged_ids)
        assert database.execute("PRAGMA integrity_check").fetchall() == [("ok",)]
        assert database.execute("PRAGMA foreign_key_check").fetchall() == []
        for agency_id, file_key in database.execute("SELECT agency_id, file_key FROM photos"):
            with Image.open(settings.photo_directory / agency_id / f"{file_key}.jpg") as image:
                assert image.convert("RGB").width == 640
