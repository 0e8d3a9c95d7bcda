"""Valid bodies for appraisals, deals, signboards, ads and costs, and shortcuts that create them."""

from tests.support.records import create_client, create_property

COMPARABLES = [
    {"address": "Thames 1720", "m2": 50, "price": 100_000},
    {"address": "Gorriti 4820", "m2": 100, "price": 180_000},
]


def build_appraisal(property_id, **fields):
    return {"propertyId": property_id, "comparables": COMPARABLES, "currency": "USD", **fields}


def build_deal(property_id, client_id, **fields):
    terms = {"price": 115_000, "currency": "USD"}
    return {"propertyId": property_id, "clientId": client_id, **terms, **fields}


def build_ad(property_id, **fields):
    terms = {"medium": "Zonaprop", "start": "2025-03-01", "cost": 30_000, "currency": "ARS"}
    return {"propertyId": property_id, **terms, **fields}


def build_cost(property_id, **fields):
    terms = {"concept": "Fotografías", "amount": 45_000, "currency": "ARS"}
    return {"propertyId": property_id, **terms, **fields}


def create_deal(api, record=None, client=None, **fields):
    record, client = record or create_property(api), client or create_client(api)
    return api.create("/deals", build_deal(record["id"], client["id"], **fields))


def send_stage(api, deal, stage, **fields):
    return api.post(f"/deals/{deal['id']}/stage", {"stage": stage, **fields})


def set_stage(api, deal, stage, **fields):
    return api.create(f"/deals/{deal['id']}/stage", {"stage": stage, **fields})


def create_signboard(api, code="S-01", **fields):
    return api.create("/signboards", {"code": code, **fields})


def send_move(api, signboard, record, **fields):
    body = {"propertyId": record and record["id"], **fields}
    return api.post(f"/signboards/{signboard['id']}/moves", body)
