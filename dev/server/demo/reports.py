"""The uncommon cases that some reports exist to find."""

from dev.server.demo.client import DemoAgency
from dev.server.demo.clients import OWNER_NAMES
from dev.server.demo.properties import create_property
from dev.server.demo.rentals import Tenancy, create_lease, get_month_start
from ochava.rentals.periods import format_period

WITHDRAWN_LISTING = ("Holmberg 2740", "1° B", "Villa Urquiza", -34.5690, -58.4770, "apartment", "sale", 118_000, 2, 44, 47)  # fmt: skip
# address, days ago, area, price of two comparables of that area
APPRAISALS = (
    ("Freire 2150", 264, 180, (318_000, 330_000)),
    ("Guatemala 4670", 117, 70, (171_000, 179_000)),
    ("Ciudad de la Paz 2540", 65, 45, (114_000, 121_000)),
)
# days ago, role, client
COMPLETED_FOLLOW_UPS = (
    (62, "admin", "Valeria Montes"),
    (48, "agent", "Camila Duarte"),
    (41, "admin", "Valeria Montes"),
    (35, "agent", "Federico Almada"),
    (33, "admin", "Ignacio Ferro"),
)
COMPARABLE_ADDRESSES = ("Moldes 1850", "Soler 4420")


def withdraw_listing(demo: DemoAgency) -> None:
    with demo.backdate(days=190):
        record = create_property(demo, WITHDRAWN_LISTING)
    with demo.backdate(days=75):
        demo.post(f"/properties/{record['id']}/status", {"status": "withdrawn"}, role="agent")


def appraise_sold_properties(demo: DemoAgency) -> None:
    for address, age_days, area, prices in APPRAISALS:
        comparables = [
            {"address": name, "m2": area, "price": price}
            for name, price in zip(COMPARABLE_ADDRESSES, prices, strict=True)
        ]
        body = {"propertyId": demo.properties[address]["id"], "comparables": comparables}
        with demo.backdate(days=age_days):
            demo.post("/appraisals", {**body, "currency": "USD"})


def complete_follow_ups(demo: DemoAgency) -> None:
    for age_days, role, name in COMPLETED_FOLLOW_UPS:
        start = demo.format_timestamp(-age_days, "10:30")
        body = {"type": "call", "start": start, "clientId": demo.clients[name]["id"], "done": True}
        demo.post("/agenda", body, role=role)


def take_over_lease(demo: DemoAgency) -> None:
    """Its index has no values yet, so this month's adjustment is pending."""
    terms = {
        "indexName": "Casa Propia",
        "adjustEveryMonths": 6,
        "dueDay": 28,
        "firstBilledPeriod": format_period(get_month_start(demo, 0)),
    }
    location = ("Velasco 1120", "4° A", "Villa Crespo", -34.5997, -58.4420)
    lease = create_lease(demo, Tenancy("Marcos Leiva", location, 560_000, 6, terms), OWNER_NAMES[3])
    [charge] = demo.get("/charges", leaseId=lease["id"])["items"]
    payment = demo.post("/payments", {"chargeId": charge["id"], "amount": 560_000}, role="rentals")
    demo.post(f"/payments/{payment['id']}/void", {"reason": "Cheque rechazado"}, role="rentals")


def seed_report_cases(demo: DemoAgency) -> None:
    withdraw_listing(demo)
    appraise_sold_properties(demo)
    complete_follow_ups(demo)
    demo.patch(f"/properties/{demo.properties['Plaza 3715']['id']}", {"publishWeb": False})
    with demo.backdate(days=min(3, demo.get_date().day - 1)):
        take_over_lease(demo)
