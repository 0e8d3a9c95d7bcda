import re

from tests.support.api import get_error
from tests.support.records import create_photo, create_property, set_statuses
from tests.support.sharing import create_link


def read_open_graph(response):
    return dict(re.findall('property="og:([a-z_]+)" content="(.*?)"', response.text))


def test_link_shows_an_unpublished_property_with_a_preview(server, api):
    record = create_property(api, zone="Palermo", rooms=3)
    create_photo(api, record)

    response = server.http.get(create_link(api, record))

    tags = read_open_graph(response)
    assert tags["title"] == "Departamento en venta · Honduras 5540, Palermo"
    assert tags["description"] == "USD 185.000 · 3 amb."
    assert server.http.get(tags["image"]).headers["content-type"] == "image/jpeg"
    assert '<meta name="robots" content="noindex">' in response.text


def test_link_is_reused_until_it_is_revoked(api):
    record = create_property(api)
    first_link, second_link = create_link(api, record), create_link(api, record)

    api.delete(f"/properties/{record['id']}/link")

    assert re.fullmatch("/ficha/[0-9a-f]{32}", first_link)
    assert first_link == second_link != create_link(api, record)


def test_revoked_link_refuses_the_page_photos_and_form(server, api):
    record = create_property(api)
    photo = create_photo(api, record)
    link = create_link(api, record)

    api.delete(f"/properties/{record['id']}/link")

    responses = [
        server.http.get(link),
        server.http.get(link + photo["url"]),
        server.http.post(link, data={"name": "Sofía", "phone": "555"}),
    ]
    assert [response.status_code for response in responses] == [404, 404, 404]


def test_link_serves_no_photo_of_another_property(server, api):
    photo = create_photo(api, create_property(api))

    response = server.http.get(create_link(api, create_property(api)) + photo["url"])

    assert response.status_code == 404


def test_link_of_a_sold_property_shows_only_the_agency(server, api):
    record = create_property(api)
    link = create_link(api, record)

    set_statuses(api, record, "reserved", "sold")

    page = server.http.get(link).text
    assert ("Ferreyra Propiedades" in page, "Honduras" in page) == (True, False)


def test_appraisal_has_no_link(api):
    record = create_property(api, status="appraisal")

    response = api.put(f"/properties/{record['id']}/link", None)

    assert get_error(response) == (409, "property_not_on_market")
