import pytest

from tests.support.api import get_error
from tests.support.records import (
    build_interest,
    create_client,
    create_photo,
    create_property,
    set_statuses,
)
from tests.support.sharing import create_partnership
from tests.test_events import open_socket


@pytest.fixture
def partner(server, api):
    partner = server.create_agency(name="Norte")
    create_partnership(api, partner)
    return partner


def list_addresses(api, path="/shared-properties", **params):
    return [item["address"] for item in api.list_items(path, **params)]


def revoke_partnership(api):
    api.create(f"/partnerships/{api.list_items('/partnerships')[0]['id']}/revoke")


def read_access(api, listing):
    """Return what `api` gets from each way of reading a partner's property."""
    photo = listing["photos"][0]
    paths = [f"/shared-properties/{listing['id']}", photo["url"], photo["thumbnailUrl"]]
    return {
        "list": list_addresses(api),
        "search": list_addresses(api, "/search", includePartners=True),
        "text_search": list_addresses(api, "/search", includePartners=True, q="honduras"),
        "news": [item for item in api.list_items("/news") if item["refId"] == listing["id"]] != [],
        "statuses": [api.get(path).status_code for path in paths],
    }


def test_partner_sees_shared_properties_that_are_available_or_reserved(api, partner):
    create_property(partner, address="Private")
    create_property(partner, address="Appraisal", shared=True, status="appraisal")
    create_property(partner, address="Available", shared=True)
    set_statuses(partner, create_property(partner, address="Reserved", shared=True), "reserved")
    create_property(api, address="Own", shared=True)

    assert list_addresses(api) == ["Reserved", "Available"]


ACCESS_ENDINGS = {
    "revoked_by_sender": lambda api, partner, record: revoke_partnership(partner),
    "revoked_by_receiver": lambda api, partner, record: revoke_partnership(api),
    "unshared": lambda api, partner, record: partner.update(
        f"/properties/{record['id']}", {"shared": False}
    ),
    "sold": lambda api, partner, record: set_statuses(partner, record, "reserved", "sold"),
    "withdrawn": lambda api, partner, record: set_statuses(partner, record, "withdrawn"),
    "deleted": lambda api, partner, record: partner.delete(f"/properties/{record['id']}"),
}


@pytest.mark.parametrize("ending", ACCESS_ENDINGS)
def test_list_detail_search_and_photos_are_refused_once_access_ends(api, partner, ending):
    record = create_property(partner, shared=True)
    create_photo(partner, record)
    [listing] = api.list_items("/shared-properties")
    assert read_access(api, listing) == {
        "list": ["Honduras 5540"],
        "search": ["Honduras 5540"],
        "text_search": ["Honduras 5540"],
        "news": True,
        "statuses": [200, 200, 200],
    }

    ACCESS_ENDINGS[ending](api, partner, record)

    assert read_access(api, listing) == {
        "list": [],
        "search": [],
        "text_search": [],
        "news": False,
        "statuses": [404, 404, 404],
    }


def test_shared_property_is_read_only(api, partner):
    record = create_property(partner, shared=True)
    path = f"/properties/{record['id']}"

    responses = [api.get(path), api.patch(path, {"price": 1}), api.delete(path)]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_shared_photo_is_not_cacheable(api, partner):
    create_photo(partner, create_property(partner, shared=True))

    response = api.get(api.list_items("/shared-properties")[0]["coverThumbnailUrl"])

    assert response.headers["cache-control"] == "no-store"


def test_share_is_announced_once_and_names_only_the_agency(api, partner):
    path = f"/properties/{create_property(partner)['id']}"

    partner.update(path, {"shared": True})
    partner.update(path, {"price": 170_000})

    entries = api.list_items("/news", kind="shareReceived")
    assert [entry["details"] for entry in entries] == [{"agencyName": "Norte"}]


def test_only_changes_of_shared_properties_reach_the_partner_socket(api, partner):
    record = create_property(partner, shared=True)
    with open_socket(api) as socket:
        create_property(partner)
        partner.update(f"/properties/{record['id']}", {"price": 170_000})

        assert socket.receive_json() == {"type": "change", "resources": ["shared-properties"]}


def test_revocation_reaches_the_partner_socket(api, partner):
    with open_socket(api) as socket:
        revoke_partnership(partner)

        assert socket.receive_json()["resources"] == ["partnerships", "revoked-shares"]


def test_unsharing_reaches_the_partner_socket(api, partner):
    record = create_property(partner, shared=True)
    with open_socket(api) as socket:
        partner.update(f"/properties/{record['id']}", {"shared": False})

        assert "revoked-shares" in socket.receive_json()["resources"]


def test_client_filter_applies_the_matcher(api, partner):
    client = create_client(api, interests=[build_interest(maxPrice=200_000, zones=["Núñez"])])
    create_property(partner, address="Fits", zone="NUNEZ", shared=True)
    create_property(partner, address="Expensive", zone="Núñez", price=250_000, shared=True)
    create_property(partner, address="Elsewhere", zone="Palermo", shared=True)
    create_property(partner, address="Private", zone="Núñez")

    assert list_addresses(api, clientId=client["id"]) == ["Fits"]


def test_client_filter_ignores_the_partners_own_clients(api, partner):
    client = create_client(partner, interests=[build_interest()])
    create_property(partner, shared=True)

    assert list_addresses(api, clientId=client["id"]) == []


def test_search_omits_partners_by_default(api, partner):
    create_property(partner, shared=True)

    assert list_addresses(api, "/search") == []


def test_search_pages_through_own_and_then_partners_equal_reference_numbers(server, api, partner):
    other_partner = server.create_agency(name="Sur")
    create_partnership(api, other_partner)
    for agency in (api, partner, other_partner):
        create_property(agency, shared=True)

    pages = [api.fetch("/search", includePartners=True, limit=1)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(api.fetch("/search", includePartners=True, limit=1, cursor=cursor))

    agencies = [item.get("agency") for page in pages for item in page["items"]]
    assert [agency and agency["name"] for agency in agencies] == [None, "Sur", "Norte"]
    assert pages[0]["totalCount"] == 3


def test_filtered_search_reads_partners_from_the_index_of_shared_properties(server, api, partner):
    with server.capture_statements() as statements:
        api.fetch("/search", includePartners=True, preferAvailable=True, q="depto en venta")
    statement, parameters = next(item for item in statements if "partnerships" in item[0])

    with server.engine.connect() as connection:
        plan = str(connection.exec_driver_sql(f"EXPLAIN QUERY PLAN {statement}", parameters).all())

    assert "COVERING INDEX ix_properties_agency_id_shared_row_id" in plan


def test_search_cannot_filter_a_partner_by_owner(api, partner):
    owner = create_client(partner)
    create_property(partner, shared=True, ownerClientId=owner["id"])

    assert list_addresses(api, "/search", includePartners=True, ownerClientId=owner["id"]) == []


def test_search_with_partners_refuses_the_rentals_role(api):
    response = api.add_member("rentals").get("/search", includePartners=True)

    assert get_error(response) == (403, "forbidden")
