import json
from pathlib import Path

from dev.server.demo.client import DemoAgency

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text(encoding="utf-8"))
STAFF_NAMES = {"agent": "Mateo Quiroga", "rentals": "Carolina Ibáñez"}


def seed_staff(demo: DemoAgency) -> None:
    password = LOGINS["password"]
    agency = {"name": "Ferreyra Propiedades", "country": "AR", "defaultCurrency": "ARS"}
    demo.register(
        "admin",
        {
            "email": LOGINS["admin"],
            "password": password,
            "name": "Lucía Ferreyra",
            "agency": agency,
        },
    )
    contact = {
        "phone": "11 5555-0000",
        "email": "hola@example.com",
        "licenceNumber": "CUCICBA 0000",
    }
    demo.patch("/agency", contact)
    for role, name in STAFF_NAMES.items():
        code = demo.post("/invites", {"role": role})["code"]
        demo.register(
            role, {"email": LOGINS[role], "password": password, "name": name, "inviteCode": code}
        )
