import html
import re

import pytest

from tests.support.records import create_property
from tests.support.sharing import enable_catalog

INQUIRY = {"name": "Sofía Lema", "phone": "11 5555-0100", "email": "", "message": "¿Tiene patio?"}


@pytest.fixture
def catalog(api):
    return enable_catalog(api)


def list_addresses(response):
    return re.findall("<h3>(.*?)</h3>", response.text)


def test_catalog_is_off_by_default(api):
    api.create("/website/key")

    website = api.fetch("/website")

    assert (website["catalogEnabled"], website["catalogUrl"]) == (False, None)


def test_disabled_catalog_serves_nothing_and_keeps_its_address(server, api, catalog):
    create_property(api, publishWeb=True)

    api.update("/website", {"catalogEnabled": False})

    responses = [
        server.http.get(catalog),
        server.http.get(f"{catalog}/1"),
        server.http.post(f"{catalog}/1", data=INQUIRY),
    ]
    assert [response.status_code for response in responses] == [404, 404, 404]
    assert enable_catalog(api) == catalog


@pytest.mark.parametrize("reference", ["1", "2", "x", "²", "9" * 30])
def test_catalog_has_no_page_outside_the_feed(server, api, catalog, reference):
    create_property(api)

    response = server.http.get(f"{catalog}/{reference}")

    assert (response.status_code, "Honduras" in response.text) == (404, False)


@pytest.mark.parametrize(
    ("query", "expected_addresses"),
    [
        ("type=&zone=&maxPrice=&currency=ARS", ["Cheap", "Expensive"]),
        ("maxPrice=100.000&currency=USD", ["Cheap"]),
        ("maxPrice=100 mil", ["Cheap"]),
        ("maxPrice=100.000&currency=ARS", []),
        ("maxPrice=mucho", ["Cheap", "Expensive"]),
        ("maxPrice=-1", ["Cheap", "Expensive"]),
        ("operation=rent", []),
    ],
)
def test_catalog_reads_the_filter_form(server, api, catalog, query, expected_addresses):
    create_property(api, address="Expensive", publishWeb=True)
    create_property(api, address="Cheap", price=90_000, publishWeb=True)

    response = server.http.get(f"{catalog}?{query}")

    assert (response.status_code, list_addresses(response)) == (200, expected_addresses)


@pytest.mark.parametrize("query", ["type=castle", "cursor=broken", "minBedrooms=1e99"])
def test_malformed_catalog_address_gets_a_page_with_a_way_back(server, catalog, query):
    response = server.http.get(f"{catalog}?{query}")

    assert (response.status_code, "Ver otras propiedades" in response.text) == (404, True)


def test_next_page_keeps_the_filters(server, api, catalog):
    create_property(api, address="House", type="house", publishWeb=True)
    for index in range(25):
        create_property(api, address=f"Apartment {index}", publishWeb=True)

    first_page = server.http.get(f"{catalog}?type=apartment")

    next_path = html.unescape(re.search('rel="next" href="(.*?)"', first_page.text)[1])
    assert list_addresses(server.http.get(next_path)) == ["Apartment 0"]


def test_pages_escape_the_text_of_members_and_visitors(server):
    markup = "\"'><b>{{7*7}}"
    api = server.create_agency(name=markup)
    api.update("/agency", {"phone": f"555 {markup}", "licenceNumber": markup})
    create_property(api, address=markup, zone=markup, description=markup, publishWeb=True)
    catalog = enable_catalog(api)

    responses = [
        server.http.get(catalog, params={"maxPrice": markup, "zone": markup}),
        server.http.post(f"{catalog}/1", data=dict.fromkeys(INQUIRY, markup)),
    ]

    assert [("<b>" in item.text, "&lt;b&gt;{{7*7}}" in item.text) for item in responses] == [
        (False, True)
    ] * 2


def test_pages_forbid_scripts_and_other_origins(server, catalog):
    assert server.http.get(catalog).headers["content-security-policy"] == (
        "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'"
    )


@pytest.mark.parametrize(
    ("country", "currency", "phone", "expected_texts"),
    [
        ("AR", "ARS", "011 15 5555-0100", ["$ 4.500.000", "en alquiler", "wa.me/5491155550100"]),
        ("UY", "UYU", "099 555 010", ["Apartamento en", "Gastos comunes", "wa.me/59899555010"]),
        ("CL", "CLP", "+56 9 5555 0100", ["$4.500.000", "en arriendo", "wa.me/56955550100"]),
        ("PY", "PYG", "0981 555 010", ["Gs. 4.500.000", "Consultá", "wa.me/595981555010"]),
    ],
)
def test_property_page_follows_the_country(server, country, currency, phone, expected_texts):
    api = server.create_agency(country, currency)
    api.update("/agency", {"phone": phone})
    create_property(
        api, operation="rent", price=4_500_000, currency=currency, buildingFee=1, publishWeb=True
    )

    page = server.http.get(f"{enable_catalog(api)}/1").text

    assert [text for text in expected_texts if text not in page] == []


def test_form_error_keeps_the_typed_text(server, api, catalog):
    create_property(api, publishWeb=True)

    response = server.http.post(f"{catalog}/1", data={**INQUIRY, "email": "sofia@"})

    assert response.status_code == 422
    assert "El correo no es válido." in response.text
    assert "¿Tiene patio?</textarea>" in response.text


def test_form_keeps_the_lead_of_a_property_that_was_just_unpublished(server, api, catalog):
    create_property(api)

    response = server.http.post(f"{catalog}/1", data=INQUIRY)

    assert "Recibimos tu consulta" in response.text
    assert [item["propertyId"] for item in api.list_items("/agenda")] == [None]


def test_form_discards_a_filled_honeypot(server, api, catalog):
    create_property(api, publishWeb=True)

    server.http.post(f"{catalog}/1", data={**INQUIRY, "subject": "Oferta"})

    assert api.list_items("/clients") == []


def test_discarded_spam_does_not_count_against_the_rate_limit(server, api, catalog):
    create_property(api, publishWeb=True)
    for _ in range(10):
        server.http.post(f"{catalog}/1", data={**INQUIRY, "subject": "Oferta"})

    assert server.http.post(f"{catalog}/1", data=INQUIRY).status_code == 200


def test_form_says_that_the_phone_is_the_invalid_field(server, api, catalog):
    create_property(api, publishWeb=True)

    response = server.http.post(f"{catalog}/1", data={**INQUIRY, "phone": "no tengo"})

    assert "Escribí el teléfono en números, con el código de área." in response.text


@pytest.mark.parametrize("path_suffix", ["", "?type=house", "/99"])
def test_page_without_properties_offers_the_agency_contact(server, api, catalog, path_suffix):
    api.update("/agency", {"email": "hola@example.com"})

    main_html = server.http.get(catalog + path_suffix).text.partition("</main>")[0]

    assert 'href="mailto:hola%40example.com"' in main_html


def test_form_is_rate_limited_per_visitor(server, api, catalog):
    create_property(api, publishWeb=True)

    responses = [server.http.post(f"{catalog}/1", data=INQUIRY) for _ in range(11)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
    assert "¿Tiene patio?</textarea>" in responses[-1].text
