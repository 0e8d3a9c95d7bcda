from dev.server.demo.client import DemoAgency, Record
from ochava.core.text import fold_text

OWNER_NAMES = (
    "Raúl Giménez",
    "Marta Echeverría",
    "Jorge Lanfranco",
    "Silvia Kaplan",
    "Héctor Domínguez",
    "Norma Castellanos",
    "Esteban Roldán",
    "Graciela Bianchi",
)
STAGE_ORDER = ("new", "contacted", "visiting", "negotiating")

# name, days since first contact, stage, lead source, operation, type, price range, rooms, zones
SEEKERS = (
    ("Federico Almada", 170, "lost", "portal", "sale", "house", (None, 150_000), 4, ["Núñez"]),
    ("Valeria Montes", 150, "visiting", "referral", "sale", "apartment", (None, 125_000), 2, []),
    ("Ignacio Ferro", 120, "visiting", "signboard", "sale", "house", (250_000, 420_000), 4, []),
    ("Camila Duarte", 96, "contacted", "social", "rent", "apartment", (None, 480_000), 1, ["Boedo"]),
    ("Lautaro Vidal", 80, "visiting", "portal", "sale", "apartment", (90_000, 150_000), 2, []),
    ("Estudio Brandt", 64, "contacted", "phone", "rent", "office", (None, 1_500_000), None, []),
    ("Micaela Ortiz", 51, "lost", "website", "rent", "house", (None, 900_000), 3, ["Saavedra"]),
    ("Bruno Salvatierra", 40, "contacted", "walkIn", "sale", "land", (None, 300_000), None, []),
    ("Julia Acosta", 22, "new", "signboard", "rent", "commercial", (None, None), None, ["Belgrano"]),
    ("Martín Sosa", 19, "contacted", "portal", "sale", "apartment", (None, 260_000), 2, ["Palermo"]),
    ("Diego Paz", 16, "negotiating", "referral", "sale", "apartment", (None, 190_000), 2, ["Palermo"]),
    ("Ana Núñez", 7, "visiting", "website", "sale", "apartment", (150_000, 200_000), 3, ["Palermo"]),
    ("Sofía Benítez", 1, "new", "social", "rent", "apartment", (None, 700_000), 2, []),
)  # fmt: skip


def create_client(demo: DemoAgency, name: str, *, role: str = "admin", **fields: object) -> Record:
    body = {
        "name": name,
        "phones": [f"11 5555-{100 + len(demo.clients):04}"],
        "email": f"{fold_text(name).replace(' ', '.')}@example.com",
        **fields,
    }
    demo.clients[name] = demo.post("/clients", body, role=role)
    return demo.clients[name]


def seed_owners(demo: DemoAgency) -> None:
    for index, name in enumerate(OWNER_NAMES):
        with demo.backdate(days=720 - index):
            create_client(demo, name, roles=["owner"], stage="closed", leadSource="referral")


def advance_stage(demo: DemoAgency, client: Record, stage: str, age_days: int) -> None:
    is_lost = stage == "lost"
    stages = ("contacted", "lost") if is_lost else STAGE_ORDER[1 : STAGE_ORDER.index(stage) + 1]
    for index, next_stage in enumerate(stages, start=1):
        with demo.backdate(days=age_days * (1 - index / 5)):
            demo.patch(f"/clients/{client['id']}", {"stage": next_stage})


def seed_seekers(demo: DemoAgency) -> None:
    for index, seeker in enumerate(SEEKERS):
        name, age_days, stage, source, operation, property_type, prices, rooms, zones = seeker
        interest = {
            "operation": operation,
            "types": [property_type],
            "minPrice": prices[0],
            "maxPrice": prices[1],
            "currency": "USD" if operation == "sale" else "ARS",
            "minRooms": rooms,
            "zones": zones,
            "active": stage != "lost",
        }
        with demo.backdate(days=age_days):
            client = create_client(
                demo,
                name,
                role="admin" if index % 2 else "agent",
                roles=["buyer" if operation == "sale" else "tenant"],
                leadSource=source,
                interests=[interest],
            )
        advance_stage(demo, client, stage, age_days)

    with demo.backdate(days=5):
        text = "Tiene el crédito preaprobado. Necesita balcón y que acepten mascotas."
        demo.post("/notes", {"clientId": demo.clients["Ana Núñez"]["id"], "text": text})
