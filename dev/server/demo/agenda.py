from dev.server.demo.client import DemoAgency, Record
from dev.server.demo.clients import SEEKERS

HISTORY_CALL_COUNT = 60
# The one-tap results of the app.
CALL_RESULTS = ("interested", "noAnswer", "wantsVisit", "notInterested", "askedForDetails")
CALL_RESULT_WEIGHTS = (4, 3, 3, 1, 3)

# days ago, client, address, outcome, feedback
COMPLETED_VISITS = (
    (160, "Federico Almada", "Conesa 3340", "notInterested", "Le pareció alto el precio"),
    (128, "Valeria Montes", "Yerbal 780", "undecided", "Quiere ver otras opciones en la zona"),
    (104, "Ignacio Ferro", "Conesa 3340", "undecided", "Le gustó el patio; la cocina es antigua"),
    (71, "Ignacio Ferro", "Zapiola 1460", "interested", "Vuelve con su arquitecta"),
    (66, "Lautaro Vidal", "Av. Rivadavia 5126", "notInterested", "Mucho ruido de la avenida"),
    (55, "Estudio Brandt", "Av. Corrientes 1250", "noShow", None),
    (33, "Lautaro Vidal", "Thames 1720", "undecided", "Espera la aprobación del crédito"),
    (20, "Valeria Montes", "Gorriti 4820", "undecided", "Muy luminoso, pero se pasa de presupuesto"),
    (11, "Diego Paz", "Gorriti 4820", "interested", "Le encantó el balcón; va a hacer una oferta"),
    (4, "Ana Núñez", "Gorriti 4820", "notInterested", "Le resultó chico"),
)  # fmt: skip

# day offset, time, role, type, client, address, notes
OPEN_ITEMS = (
    (0, "10:30", "admin", "visit", "Ana Núñez", "Mendoza 2615", "Retirar las llaves en portería"),
    (0, "16:00", "admin", "appraisal", None, "Av. Cabildo 2210", None),
    (0, "12:00", "agent", "visit", "Sofía Benítez", "Charcas 3470", None),
    (1, "11:00", "admin", "meeting", "Diego Paz", "Gorriti 4820", "Revisar la oferta"),
    (1, "17:30", "agent", "visit", "Julia Acosta", "Av. Cabildo 2280", None),
    (2, "09:30", "admin", "other", None, None, "Reunión semanal del equipo"),
    (3, "15:00", "admin", "visit", "Ignacio Ferro", "Zapiola 1460", "Viene con su arquitecta"),
    (4, "10:00", "rentals", "meeting", "Marta Echeverría", None, None),
    (8, "18:00", "agent", "visit", "Lautaro Vidal", "Thames 1720", None),
)  # fmt: skip

# days ago, role, client, address, result, follow-up day offset
RECENT_CALLS = (
    (5, "admin", "Martín Sosa", "Gorriti 4820", "interested", -2),
    (4, "agent", "Camila Duarte", "Humahuaca 3920", "noAnswer", -1),
    (2, "admin", "Diego Paz", "Gorriti 4820", "interested", None),
    (1, "admin", "Ana Núñez", "Mendoza 2615", "Quiere ver el balcón", None),
    (1, "admin", "Bruno Salvatierra", "Plaza 3715", "askedForDetails", 2),
)


def build_references(demo: DemoAgency, name: str | None, address: str | None) -> Record:
    return {
        "clientId": demo.clients[name]["id"] if name else None,
        "propertyId": demo.properties[address]["id"] if address else None,
    }


def seed_call_history(demo: DemoAgency) -> None:
    for _ in range(HISTORY_CALL_COUNT):
        days_ago = round(demo.random.triangular(3, 250, 3))
        at = demo.format_timestamp(
            -days_ago, f"{demo.random.randint(9, 19):02}:{demo.random.randrange(60):02}"
        )
        listings = [item for item in demo.properties.values() if item["createdAt"] < at]
        record = demo.random.choice([item for item in listings if item["status"] == "available"])
        names = [
            name
            for name, age_days, _, _, operation, *_ in SEEKERS
            if age_days > days_ago and operation == record["operation"]
        ]
        [result] = demo.random.choices(CALL_RESULTS, CALL_RESULT_WEIGHTS)
        is_incoming = result != "noAnswer" and demo.random.random() < 0.6
        body: Record = {"direction": "in" if is_incoming else "out", "at": at, "result": result}
        if names and demo.random.random() < 0.8:
            body["clientId"] = demo.clients[demo.random.choice(names)]["id"]
        else:
            body["phone"] = f"11 5555-{demo.random.randint(2000, 9999)}"
        role = demo.random.choice(("admin", "agent"))
        demo.post("/calls", {**body, "propertyId": record["id"]}, role=role)


def seed_agenda(demo: DemoAgency) -> None:
    seed_call_history(demo)
    for index, (days_ago, name, address, outcome, feedback) in enumerate(COMPLETED_VISITS):
        start = demo.format_timestamp(-days_ago, f"{10 + index % 8}:00")
        body = {"type": "visit", "start": start, **build_references(demo, name, address)}
        answer = {"done": True, "outcome": outcome, "feedback": feedback}
        demo.post("/agenda", {**body, **answer}, role="admin" if index % 2 else "agent")

    for day_offset, local_time, role, item_type, name, address, notes in OPEN_ITEMS:
        start = demo.format_timestamp(day_offset, local_time)
        body = {
            "type": item_type,
            "start": start,
            "durationMin": 60,
            "remind": True,
            "notes": notes,
        }
        demo.post("/agenda", {**body, **build_references(demo, name, address)}, role=role)

    for index, (days_ago, role, name, address, result, follow_up_offset) in enumerate(RECENT_CALLS):
        body = {
            "direction": "in" if index % 2 == 0 else "out",
            "at": demo.format_timestamp(-days_ago, f"{11 + index}:20"),
            "result": result,
            "followUp": follow_up_offset and demo.get_date(follow_up_offset).isoformat(),
        }
        demo.post("/calls", {**body, **build_references(demo, name, address)}, role=role)
