import gzip

import pytest
from typer.testing import CliRunner

from ochava.cli import cli
from tests.geocoding.features import encode_feature

FEATURE = encode_feature("LAS TIPAS", 50, -34.602, -58.4)


@pytest.fixture
def load_file(tmp_path):
    def run_command(content, country="AR"):
        path = tmp_path / "addresses.geojson.gz"
        path.write_bytes(content)
        arguments = ["load-addresses", "--country", country, str(path)]
        return CliRunner().invoke(cli, arguments, env={"OCHAVA_DATA_DIR": str(tmp_path)})

    return run_command


def test_running_server_uses_addresses_as_soon_as_they_are_loaded(isolated_server, load_file):
    api = isolated_server.create_agency()
    assert api.get("/geocode", q="Las Tipas 50").status_code == 404

    load_file(gzip.compress(FEATURE))

    assert api.fetch("/geocode", q="Las Tipas 50")["label"] == "Las Tipas 50, Buenos Aires"


def test_feature_without_a_city_gets_the_nearest_locality(isolated_server, load_file):
    load_file(gzip.compress(encode_feature("Pinto", 700, -37.32, -59.13, city="")))

    answer = isolated_server.create_agency().fetch("/geocode", q="Pinto 700")

    assert answer["label"] == "Pinto 700, Tandil"


def test_repeated_load_adds_nothing(load_file):
    load_file(gzip.compress(FEATURE))

    assert "Added 0 addresses; 1 were already loaded" in load_file(gzip.compress(FEATURE)).output


def test_invalid_lines_are_skipped_and_counted(load_file):
    lines = [b"{\n", b"[]\n", b'{"geometry": null}\n', encode_feature("Ombú", "S/N", -34, -58)]

    output = load_file(gzip.compress(b"".join([*lines, FEATURE]))).output

    assert "Added 1 addresses; 0 were already loaded; skipped 4 lines" in output


def test_file_of_another_country_fails(load_file):
    assert load_file(gzip.compress(FEATURE), country="PY").exit_code == 1


@pytest.mark.parametrize("content", [FEATURE, gzip.compress(FEATURE)[:-12]], ids=["plain", "cut"])
def test_invalid_gzip_file_is_a_usage_error(load_file, content):
    assert load_file(content).exit_code == 2
