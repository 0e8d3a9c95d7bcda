"""A partner agency with shared properties, and another whose request awaits an answer."""

from dev.server.demo.client import DemoAgency
from dev.server.demo.properties import DESCRIPTIONS, upload_photos
from dev.server.demo.staff import LOGINS

# days listed, address, zone, lat, lng, type, operation, price, rooms, covered m²
LISTINGS = (
    (40, "Superí 1850", "Belgrano", -34.5690, -58.4640, "house", "sale", 365_000, 5, 190),
    (21, "Aráoz 1135", "Villa Crespo", -34.5952, -58.4308, "apartment", "rent", 620_000, 2, 44),
    (9, "Juramento 2750", "Belgrano", -34.5636, -58.4596, "apartment", "sale", 214_000, 4, 91),
    (0.2, "Nicaragua 4632", "Palermo", -34.5882, -58.4248, "apartment", "sale", 159_000, 3, 64),
)
FIELD_NAMES = ("address", "zone", "lat", "lng", "type", "operation", "price", "rooms", "coveredM2")


def register_agency(demo: DemoAgency, *, name: str, admin_name: str, email: str) -> DemoAgency:
    other_agency = DemoAgency(demo.http, demo.clock)
    other_agency.register(
        "admin",
        {
            "email": email,
            "password": LOGINS["password"],
            "name": admin_name,
            "agency": {"name": name, "country": "AR", "defaultCurrency": "ARS"},
        },
    )
    return other_agency


def create_shared_property(partner: DemoAgency, listing: list) -> None:
    fields = dict(zip(FIELD_NAMES, listing, strict=True))
    body = {
        **fields,
        "currency": "USD" if fields["operation"] == "sale" else "ARS",
        "bedroomCount": fields["rooms"] - 1,
        "bathroomCount": fields["rooms"] // 2,
        "description": DESCRIPTIONS[fields["type"]],
        "shared": True,
    }
    upload_photos(partner, partner.post("/properties", body), photo_count=1)


def seed_partners(demo: DemoAgency) -> None:
    invitation = {"agencyCode": demo.sessions["admin"]["agency"]["code"]}
    partner = register_agency(
        demo, name="Alsina Bienes Raíces", admin_name="Federico Alsina", email=LOGINS["partner"]
    )
    contact = {
        "phone": "11 5555-0900",
        "email": "alsina@example.com",
        "licenceNumber": "CUCICBA 0001",
    }
    partner.patch("/agency", contact)
    with demo.backdate(days=120):
        demo.post(f"/partnerships/{partner.post('/partnerships', invitation)['id']}/accept", {})
    for age_days, *listing in LISTINGS:
        with demo.backdate(days=age_days):
            create_shared_property(partner, listing)

    applicant = register_agency(
        demo, name="Rivas Inmobiliaria", admin_name="Inés Rivas", email="ines@example.com"
    )
    with demo.backdate(days=1):
        applicant.post("/partnerships", invitation)
