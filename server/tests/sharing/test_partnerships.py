import pytest

from tests.support.api import PASSWORD, get_error, get_field_errors
from tests.support.records import create_property
from tests.support.sharing import create_partnership, invite_partner


@pytest.fixture
def partner(server):
    return server.create_agency(name="Norte")


def list_statuses(api):
    return [
        (item["agency"]["name"], item["direction"], item["status"])
        for item in api.list_items("/partnerships")
    ]


def list_news(api):
    entries = api.list_items("/news")
    return [(item["kind"], item["details"]) for item in entries if item["refType"] != "property"]


def test_invitation_is_pending_for_both_agencies(api, partner):
    api.create("/partnerships", {"agencyCode": partner.agency["code"].lower().replace("-", " ")})

    assert list_statuses(api) == [("Norte", "outgoing", "pending")]
    assert list_statuses(partner) == [("Ferreyra Propiedades", "incoming", "pending")]
    assert list_news(partner) == [("partnershipRequest", {"agencyName": "Ferreyra Propiedades"})]


def test_pending_partnership_shares_nothing(api, partner):
    create_property(api, shared=True)
    create_property(partner, shared=True)

    invite_partner(api, partner)

    assert api.list_items("/shared-properties") == partner.list_items("/shared-properties") == []


def test_invitation_rejects_unknown_code(api):
    response = api.post("/partnerships", {"agencyCode": "0000-0000"})

    assert get_field_errors(response) == {"agencyCode": "unknown_agency_code"}


def test_invitation_rejects_own_code(api):
    response = api.post("/partnerships", {"agencyCode": api.agency["code"]})

    assert get_field_errors(response) == {"agencyCode": "own_agency_code"}


def test_invitation_rejects_an_agency_that_already_invited_the_caller(api, partner):
    invite_partner(partner, api)

    response = api.post("/partnerships", {"agencyCode": partner.agency["code"]})

    assert get_error(response) == (409, "partnership_exists")


def test_invitations_are_rate_limited(api):
    responses = [api.post("/partnerships", {"agencyCode": "0"}) for _ in range(61)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]


def test_inviter_cannot_accept(api, partner):
    response = api.post(f"/partnerships/{invite_partner(api, partner)['id']}/accept")

    assert get_error(response) == (403, "forbidden")


def test_acceptance_announces_what_each_agency_receives(api, partner):
    create_property(api, shared=True)

    create_partnership(api, partner)

    assert list_news(api) == [("partnershipAccepted", {"agencyName": "Norte", "propertyCount": 0})]
    assert list_news(partner) == [
        ("shareReceived", {"agencyName": "Ferreyra Propiedades", "propertyCount": 1})
    ]


def test_cancelled_request_cannot_be_accepted(api, partner):
    partnership = invite_partner(api, partner)
    api.create(f"/partnerships/{partnership['id']}/revoke")

    response = partner.post(f"/partnerships/{partnership['id']}/accept")

    assert get_error(response) == (409, "partnership_not_pending")


def test_declined_agency_can_be_invited_again(api, partner):
    partner.create(f"/partnerships/{invite_partner(api, partner)['id']}/revoke")

    invite_partner(api, partner)

    assert list_statuses(api) == [("Norte", "outgoing", "pending")]


def test_sharing_is_not_transitive(server, api, partner):
    third_agency = server.create_agency()
    create_partnership(api, partner)
    create_partnership(partner, third_agency)

    create_property(api, shared=True)

    assert third_agency.list_items("/shared-properties") == []


def test_agency_deletion_leaves_nothing_with_its_partner(api, partner):
    create_partnership(api, partner)
    create_property(partner, shared=True)

    partner.create("/me/deletion", {"password": PASSWORD, "agencyName": "Norte"})

    assert (list_statuses(api), list_news(api)) == ([], [])
