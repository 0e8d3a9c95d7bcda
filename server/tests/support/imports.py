"""Uploads files. The test client returns once the background job has ended."""

import csv
import json
from io import BytesIO, StringIO

from openpyxl import Workbook

from tests.support.api import read_success

DEFAULTS = {"operation": "sale", "type": "apartment", "currency": "USD"}


def encode_csv(*rows, delimiter=",", encoding="utf-8"):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def encode_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def upload_file(api, content, resource_type="properties", headers=None, **options):
    data = {"resourceType": resource_type, "options": json.dumps(options)}
    files = {"file": ("cartera.csv", content)}
    return api.request("POST", "/imports", headers, data=data, files=files)


def import_file(api, content, resource_type="properties", **options):
    job = read_success(upload_file(api, content, resource_type, **options))
    job = api.fetch(f"/imports/{job['id']}")
    assert job["status"] == "completed"
    return job


def preview_row(api, cells, resource_type="properties", **options):
    """Dry-run a file of one row, given as cells by header."""
    content = encode_csv(cells.keys(), cells.values())
    return import_file(api, content, resource_type, dryRun=True, **options)


def list_records(api, path, *fields):
    return [tuple(item[name] for name in fields) for item in reversed(api.list_items(path))]


def list_errors(job):
    return [(item["row"], item["column"], item["code"]) for item in job["rowErrors"]]


def list_warnings(job):
    return [(item["column"], item["code"]) for item in job["warnings"]]
