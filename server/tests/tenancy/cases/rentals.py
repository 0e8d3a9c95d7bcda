from ochava.core.permissions import Permission
from tests.support import rentals
from tests.support.records import create_client
from tests.tenancy.case import Case

RENTALS = Permission.RENTALS
PARTIES = {
    "propertyId": "{property_id}",
    "tenantClientId": "{tenant_client_id}",
    "ownerClientId": "{lease_owner_id}",
}
DRAFT_KEY = {"ownerClientId": "{lease_owner_id}", "currency": "ARS"}

CASES = {
    "GET /leases": Case(RENTALS),
    "GET /leases/schedule": Case(RENTALS, query=rentals.build_terms()),
    "POST /leases": Case(RENTALS, body=rentals.build_terms(commissionPct=10, **PARTIES)),
    "GET /leases/{lease_id}": Case(RENTALS),
    "PATCH /leases/{lease_id}": Case(RENTALS, body=PARTIES),
    "POST /leases/{lease_id}/activate": Case(RENTALS),
    "POST /leases/{lease_id}/end": Case(RENTALS, body={}),
    "POST /leases/{lease_id}/deposit-refund": Case(RENTALS, body={}),
    "DELETE /leases/{lease_id}": Case(RENTALS),
    "GET /charges": Case(RENTALS),
    "GET /charges/grid": Case(RENTALS),
    "GET /charges/summary": Case(RENTALS),
    "POST /charges": Case(RENTALS, body={"leaseId": "{lease_id}"}),
    "GET /charges/{charge_id}": Case(RENTALS),
    "GET /charges/{charge_id}/quote": Case(RENTALS),
    "POST /charge-lines": Case(RENTALS, body={"chargeId": "{charge_id}", "amount": 1}),
    "DELETE /charge-lines/{charge_line_id}": Case(RENTALS),
    "GET /payments": Case(RENTALS),
    "POST /payments": Case(RENTALS, body={"chargeId": "{charge_id}", "amount": 1}),
    "POST /refunds": Case(RENTALS, body={"leaseId": "{lease_id}", "amount": 1}),
    "GET /payments/{payment_id}": Case(RENTALS),
    "POST /payments/{payment_id}/void": Case(RENTALS, body={"reason": "Error"}),
    "GET /index-values": Case(RENTALS),
    "GET /index-values/missing": Case(RENTALS),
    "POST /index-values": Case(RENTALS, body={"indexName": "UF", "date": "2025-01-01", "value": 1}),
    "PATCH /index-values/{index_value_id}": Case(RENTALS, body={"value": 2}),
    "DELETE /index-values/{index_value_id}": Case(RENTALS),
    "GET /settlements": Case(RENTALS),
    "GET /settlements/{settlement_id}": Case(RENTALS),
    "GET /settlements/{settlement_id}/deductible-costs": Case(RENTALS),
    "POST /settlements/{settlement_id}/issue": Case(RENTALS),
    "POST /deductions": Case(
        RENTALS, body={"settlementId": "{settlement_id}", "costId": "{cost_id}"}
    ),
    "DELETE /deductions/{deduction_id}": Case(RENTALS),
    "GET /statements": Case(RENTALS),
    "GET /statements/drafts": Case(RENTALS),
    "GET /statements/draft": Case(RENTALS, query=DRAFT_KEY),
    "POST /statements": Case(RENTALS, body=DRAFT_KEY),
    "GET /statements/{statement_id}": Case(RENTALS),
    "POST /statements/{statement_id}/payout": Case(RENTALS, body={}),
}


def create_records(api, marker):
    owner, tenant = create_client(api, name=marker), create_client(api, name=marker)
    record = rentals.create_rental_property(api, address=marker, ownerClientId=owner["id"])
    charge = rentals.create_charge(
        api,
        propertyId=record["id"],
        tenantClientId=tenant["id"],
        indexName=marker,
        adjustEveryMonths=1,
    )
    rentals.pay(api, charge, 300)
    issued = rentals.issue(api, rentals.get_draft(api, charge))
    payment = rentals.pay(api, charge, 300)
    draft = rentals.get_draft(api, charge)
    deduction = {"settlementId": draft["id"], "concept": marker, "amount": 1}
    return {
        "lease_id": charge["leaseId"],
        "tenant_client_id": tenant["id"],
        "lease_owner_id": owner["id"],
        "charge_id": charge["id"],
        "charge_line_id": rentals.add_line(api, charge, 10)["id"],
        "payment_id": payment["id"],
        "index_value_id": rentals.add_index_value(api, "ICL", "2025-03-01", 1)["id"],
        "settlement_id": draft["id"],
        "deduction_id": api.create("/deductions", deduction)["id"],
        "statement_id": issued["statementId"],
    }
