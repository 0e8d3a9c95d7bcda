"""Valid agenda items and calls. The test clock starts on 2025-03-10 at 12:00 in Buenos Aires."""


def build_agenda_item(**fields):
    return {"type": "visit", "start": "2025-03-10T10:30:00-03:00", **fields}


def build_call(**fields):
    return {"direction": "out", "result": "Interesado", **fields}


def create_agenda_item(api, **fields):
    return api.create("/agenda", build_agenda_item(**fields))


def create_call(api, **fields):
    return api.create("/calls", build_call(**fields))


def list_timeline_details(api, kind, **filters):
    entries = api.list_items("/timeline", **filters)
    return [entry["details"] for entry in entries if entry["kind"] == kind]
