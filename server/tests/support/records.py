"""Valid request bodies, and shortcuts that create them. Tests override what they are about."""

from io import BytesIO

from PIL import Image


def build_property(**fields):
    return {
        "address": "Honduras 5540",
        "type": "apartment",
        "operation": "sale",
        "price": 185_000,
        "currency": "USD",
        **fields,
    }


def build_client(**fields):
    return {"name": "Ana Núñez", "phones": ["11 5555-0100"], **fields}


def build_interest(**fields):
    return {"operation": "sale", "currency": "USD", **fields}


def create_property(api, **fields):
    return api.create("/properties", build_property(**fields))


def create_client(api, **fields):
    return api.create("/clients", build_client(**fields))


def create_interest(api, **fields):
    return api.create("/interests", build_interest(clientId=create_client(api)["id"], **fields))


def set_statuses(api, record, *statuses):
    for status in statuses:
        record = api.create(f"/properties/{record['id']}/status", {"status": status})
    return record


def encode_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def create_photo(api, record, content=None):
    files = {"file": content or encode_image()}
    return api.create(f"/properties/{record['id']}/photos", files=files)
