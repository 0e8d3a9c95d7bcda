"""Shortcuts for partners, the website key, the catalogue and property links."""

from urllib.parse import urlsplit

from tests.support.api import read_success


def invite_partner(api, partner):
    return api.create("/partnerships", {"agencyCode": partner.agency["code"]})


def create_partnership(api, partner):
    return partner.create(f"/partnerships/{invite_partner(api, partner)['id']}/accept")


def create_key_headers(api):
    return {"X-Website-Key": api.create("/website/key")["key"]}


def enable_catalog(api):
    """Return the catalogue's path."""
    return urlsplit(api.update("/website", {"catalogEnabled": True})["catalogUrl"]).path


def create_link(api, record):
    """Return the path of the property's page."""
    return urlsplit(read_success(api.put(f"/properties/{record['id']}/link", None))["url"]).path
