"""The route fuzzer has no website key and skips the pages, so their inputs are tried here."""

import json

import pytest

from tests.support.records import create_property
from tests.support.sharing import create_key_headers, enable_catalog

TEXTS = ["\0", '"*', "%s {0}", "NaN", "1e999", "9" * 400, "١٢٣", "1" + " mil" * 300, "a\r\nb"]
FILTER_NAMES = ["q", "zone", "maxPrice", "currency", "minBedrooms", "cursor"]


@pytest.mark.parametrize("text", TEXTS, ids=lambda text: ascii(text[:10]))
def test_public_routes_answer_unusual_text_without_a_server_error(server, api, text):
    create_property(api, publishWeb=True)
    headers, catalog = create_key_headers(api), enable_catalog(api)
    inquiries = [
        {"name": "Sofía", "phone": "555", name: text}
        for name in ("name", "phone", "email", "message")
    ]

    responses = [
        *(
            server.http.get(path, params={name: text}, headers=headers)
            for path in (catalog, "/website/properties")
            for name in FILTER_NAMES
        ),
        *(server.http.post(f"{catalog}/1", data=body) for body in inquiries),
        *(server.http.post("/website/inquiries", json=body, headers=headers) for body in inquiries),
    ]

    assert {response.status_code for response in responses} <= {200, 201, 404, 422}


def test_inquiry_rejects_a_lone_surrogate(server, api):
    headers = {**create_key_headers(api), "Content-Type": "application/json"}
    content = json.dumps({"name": "\ud800", "phone": "555"})

    response = server.http.post("/website/inquiries", content=content, headers=headers)

    assert response.status_code == 422
