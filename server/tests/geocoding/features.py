import json


def encode_feature(street, number, lat, lng, city="Buenos Aires", **fields):
    feature = {
        "type": "Feature",
        "properties": {"number": str(number), "street": street, "city": city, **fields},
        "geometry": {"type": "Point", "coordinates": [lng, lat]},
    }
    return json.dumps(feature).encode() + b"\n"
