"""Shortcuts for rental tests. The clock starts on 2025-03-10, the default lease's due date."""

from tests.support.records import create_client, create_property


def create_rental_property(api, **fields):
    if "ownerClientId" not in fields:
        fields["ownerClientId"] = create_client(api, name="Elsa Roldán")["id"]
    return create_property(api, **{"operation": "rent", "price": 1_000, **fields})


def build_terms(**fields):
    return {
        "start": "2025-03-01",
        "end": "2027-02-28",
        "monthlyRent": 1_000,
        "currency": "ARS",
        "dueDay": 10,
        **fields,
    }


def build_lease(api, **fields):
    if "propertyId" not in fields:
        fields["propertyId"] = create_rental_property(api)["id"]
    if "tenantClientId" not in fields:
        fields["tenantClientId"] = create_client(api, name="Tomás Vera")["id"]
    return build_terms(**{"commissionPct": 10, "status": "active", **fields})


def create_lease(api, **fields):
    return api.create("/leases", build_lease(api, **fields))


def fetch_lease(api, lease):
    return api.fetch(f"/leases/{lease['id']}")


def end_lease(api, lease, **fields):
    return api.create(f"/leases/{lease['id']}/end", fields)


def list_charges(api, lease, **params):
    """Return the oldest first."""
    return api.list_items("/charges", leaseId=lease["id"], limit=200, **params)[::-1]


def get_amounts(api, lease):
    return {charge["period"]: charge["amount"] for charge in list_charges(api, lease)}


def create_charge(api, **lease_fields):
    return list_charges(api, create_lease(api, **lease_fields))[-1]


def fetch_charge(api, charge):
    return api.fetch(f"/charges/{charge['id']}")


def fetch_quote(api, charge, **params):
    return api.fetch(f"/charges/{charge['id']}/quote", **params)


def add_line(api, charge, amount):
    body = {"chargeId": charge["id"], "kind": "buildingFee", "amount": amount}
    return api.create("/charge-lines", body)


def send_payment(api, charge, amount, **fields):
    return api.post("/payments", {"chargeId": charge["id"], "amount": amount, **fields})


def pay(api, charge, amount, **fields):
    return api.create("/payments", {"chargeId": charge["id"], "amount": amount, **fields})


def void(api, payment):
    return api.create(f"/payments/{payment['id']}/void", {"reason": "Cheque rechazado"})


def list_settlements(api, charge, **params):
    """Return the oldest first."""
    return api.list_items("/settlements", leaseId=charge["leaseId"], **params)[::-1]


def get_draft(api, charge):
    [draft] = list_settlements(api, charge, status="draft", period=charge["period"])
    return draft


def issue(api, settlement):
    return api.create(f"/settlements/{settlement['id']}/issue")


def add_index_value(api, index_name, day, value):
    return api.create("/index-values", {"indexName": index_name, "date": day, "value": value})


def set_day(api, day):
    api.server.clock.set(f"{day}T15:00:00+00:00")


def run_jobs_on(api, day):
    set_day(api, day)
    api.server.run_jobs()


def pick(record, *names):
    return tuple(record[name] for name in names)
