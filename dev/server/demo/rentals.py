"""A year of rental administration, replayed month by month."""

from dataclasses import dataclass, field
from datetime import date

from dev.server.demo.client import DemoAgency, Record
from dev.server.demo.clients import OWNER_NAMES, create_client
from dev.server.demo.properties import create_property
from ochava.rentals.jobs import run_rental_jobs
from ochava.rentals.periods import add_months, format_period

HISTORY_MONTH_COUNT = 11
ICL = {"indexName": "ICL", "adjustEveryMonths": 4}
IPC = {"indexName": "IPC", "adjustEveryMonths": 3, "indexLagMonths": 2}
FIXED = {"adjustPct": 8, "adjustEveryMonths": 6}


@dataclass(frozen=True)
class Tenancy:
    tenant: str
    # address, unit, zone, lat, lng
    location: tuple
    rent: int
    age_months: int
    terms: Record = field(default_factory=dict)
    duration_months: int = 24
    # The part of the rent that was paid, by months ago; other months are paid in full.
    paid_shares: dict[int, float] = field(default_factory=dict)


TENANCIES = (
    Tenancy("Julieta Paz", ("Aráoz 2140", "3° B", "Palermo", -34.5893, -58.4196), 500_000, 7, FIXED, paid_shares={1: 0, 0: 0}),
    Tenancy("Tomás Vera", ("Juncal 3055", "6° A", "Palermo", -34.5862, -58.4088), 710_000, 4, {"dueDay": 5}, paid_shares={0: 0}),
    Tenancy("Camila Ortega", ("Serrano 980", "PB", "Villa Crespo", -34.5935, -58.4375), 870_000, 2, {**IPC, "dueDay": 28}, paid_shares={0: 0.35}),
    Tenancy("Nicolás Funes", ("Malabia 1433", "2° C", "Palermo", -34.5912, -58.4302), 620_000, 3, {**ICL, "dueDay": 28}, paid_shares={0: 0}),
    Tenancy("Valeria Sosa", ("Bulnes 1777", "8° D", "Palermo", -34.5902, -58.4131), 640_000, 10, ICL),
    Tenancy("Andrés Molinari", ("Güemes 4102", "1° A", "Palermo", -34.5866, -58.4189), 750, 11, {"currency": "USD"}, duration_months=13),
    Tenancy("Paula Benítez", ("Lavalleja 312", "5° B", "Villa Crespo", -34.6013, -58.4360), 480_000, 9, duration_months=3),
)  # fmt: skip


def get_month_start(demo: DemoAgency, age_months: int) -> date:
    return add_months(demo.get_date().replace(day=1), -age_months)


def get_age_days(demo: DemoAgency, day: date) -> int:
    return max((demo.get_date() - day).days, 0)


def seed_index_values(demo: DemoAgency) -> None:
    """Next month's ICL is left out, so that the app asks for it."""
    for name, age_months, value in (
        ("ICL", 10, 28.41),
        ("ICL", 6, 31.02),
        ("ICL", 3, 32.87),
        ("ICL", 2, 33.56),
        ("IPC", 4, 10_412.35),
        ("IPC", 1, 11_036.81),
    ):
        day = get_month_start(demo, age_months).isoformat()
        demo.post("/index-values", {"indexName": name, "date": day, "value": value})


def create_lease(demo: DemoAgency, tenancy: Tenancy, owner_name: str) -> Record:
    currency = tenancy.terms.get("currency", "ARS")
    listing = (*tenancy.location, "apartment", "rent", tenancy.rent, 2, 48, 52)
    owner_id = demo.clients[owner_name]["id"]
    record = create_property(demo, listing, currency=currency, ownerClientId=owner_id)
    create_client(demo, tenancy.tenant, roles=["tenant"], stage="closed", leadSource="portal")
    start = get_month_start(demo, tenancy.age_months)
    body = {
        "propertyId": record["id"],
        "tenantClientId": demo.clients[tenancy.tenant]["id"],
        "start": start.isoformat(),
        "end": add_months(start, tenancy.duration_months).isoformat(),
        "monthlyRent": tenancy.rent,
        "currency": currency,
        "dueDay": 10,
        "commissionPct": 6,
        "dailyLateInterestPct": 0.5,
        "deposit": tenancy.rent,
        "guarantorName": "Finanza Seguros de Caución",
        "status": "active",
        **tenancy.terms,
    }
    return demo.post("/leases", body, role="rentals")


def collect_rents(demo: DemoAgency, tenancies: dict[str, Tenancy], age_months: int) -> None:
    period = format_period(get_month_start(demo, age_months))
    for charge in demo.get("/charges", period=period)["items"]:
        if share := tenancies[charge["leaseId"]].paid_shares.get(age_months, 1):
            is_late = charge["status"] == "overdue"
            quote = demo.get(f"/charges/{charge['id']}/quote") if is_late else charge
            amount = quote["balance"] * share
            method = demo.random.choice(["transfer", "transfer", "cash"])
            body = {"chargeId": charge["id"], "amount": round(amount, 2), "method": method}
            demo.post("/payments", body, role="rentals")


def settle_owners(demo: DemoAgency, *, is_paid_out: bool) -> None:
    for draft in demo.get("/statements/drafts")["items"]:
        body = {"ownerClientId": draft["ownerClientId"], "currency": draft["currency"]}
        statement = demo.post("/statements", body, role="rentals")
        if is_paid_out or draft["currency"] == "USD":
            demo.post(f"/statements/{statement['id']}/payout", {}, role="rentals")


def deduct_repair(demo: DemoAgency) -> None:
    draft = demo.get("/settlements", status="draft")["items"][0]
    lease = demo.get(f"/leases/{draft['leaseId']}")
    amount = 45_000 if draft["currency"] == "ARS" else 40
    body = {"concept": "Reparación del calefón", "amount": amount, "currency": draft["currency"]}
    cost = demo.post("/costs", {"propertyId": lease["propertyId"], **body}, role="rentals")
    demo.post("/deductions", {"settlementId": draft["id"], "costId": cost["id"]}, role="rentals")


def run_jobs(demo: DemoAgency) -> None:
    demo.http.portal.call(run_rental_jobs, demo.http.app.state.runtime)


def seed_rentals(demo: DemoAgency) -> None:
    seed_index_values(demo)
    tenancies: dict[str, Tenancy] = {}
    for age_months in range(HISTORY_MONTH_COUNT, -1, -1):
        month_start = get_month_start(demo, age_months)
        with demo.backdate(days=get_age_days(demo, month_start)):
            run_jobs(demo)
            for index, tenancy in enumerate(TENANCIES):
                if tenancy.age_months == age_months:
                    lease = create_lease(demo, tenancy, OWNER_NAMES[index % 3])
                    tenancies[lease["id"]] = tenancy
            for lease_id, tenancy in tenancies.items():
                if tenancy.age_months - tenancy.duration_months == age_months:
                    demo.post(f"/leases/{lease_id}/end", {}, role="rentals")
                    demo.post(f"/leases/{lease_id}/deposit-refund", {}, role="rentals")
        # Every third month the tenants pay two days late, with interest.
        payment_day = month_start.replace(day=12 if age_months % 3 == 2 else 4)
        with demo.backdate(days=get_age_days(demo, payment_day)):
            collect_rents(demo, tenancies, age_months)
            if age_months % 4 == 0:
                deduct_repair(demo)
            # Older months are settled by quarter, which keeps seeding short.
            if age_months in (1, 2, 5, 8):
                settle_owners(demo, is_paid_out=age_months > 1)
    run_jobs(demo)
