def build_expense(**fields):
    return {"category": "Servicios", "amount": 45_000, "currency": "ARS", **fields}


def create_expense(api, **fields):
    return api.create("/expenses", build_expense(**fields))
