from dev.server.demo.client import DemoAgency, Record
from dev.server.demo.clients import OWNER_NAMES
from dev.server.demo.pictures import draw_exterior, draw_interior

# days listed, address, unit, zone, lat, lng, type, operation, price, rooms, covered m², total m²
LISTINGS = (
    (260, "Conesa 3340", None, "Núñez", -34.5510, -58.4690, "house", "sale", 395_000, 5, 210, 300),
    (210, "Av. Rivadavia 5126", "9° A", "Caballito", -34.6188, -58.4381, "apartment", "sale", 149_000, 3, 68, 74),
    (180, "Av. Corrientes 1250", "4° F", "San Nicolás", -34.6040, -58.3846, "office", "rent", 1_150_000, 4, 95, 95),
    (150, "Plaza 3715", None, "Saavedra", -34.5575, -58.4830, "land", "sale", 280_000, None, None, 346),
    (130, "Yerbal 780", "2° C", "Caballito", -34.6192, -58.4440, "apartment", "sale", 98_000, 2, 43, 46),
    (110, "Zapiola 1460", None, "Colegiales", -34.5716, -58.4538, "house", "sale", 340_000, 4, 165, 220),
    (95, "Soler 4455", None, "Palermo", -34.5893, -58.4228, "garage", "sale", 24_000, None, 12, 12),
    (75, "Av. Cabildo 2280", None, "Belgrano", -34.5603, -58.4578, "commercial", "rent", 2_400_000, 2, 88, 88),
    (62, "Mendoza 2615", "7° B", "Belgrano", -34.5620, -58.4590, "apartment", "sale", 232_000, 4, 96, 104),
    (48, "Humahuaca 3920", "PB 2", "Almagro", -34.6016, -58.4204, "apartment", "rent", 540_000, 2, 41, 48),
    (37, "Thames 1720", "5° A", "Palermo", -34.5880, -58.4303, "apartment", "sale", 142_000, 2, 49, 53),
    (30, "Padilla 845", None, "Villa Crespo", None, None, "house", "rent", 1_350_000, 4, 120, 150),
    (24, "Gorriti 4820", "3° B", "Palermo", -34.5898, -58.4304, "apartment", "sale", 175_000, 2, 58, 63),
    (12, "Av. Cabildo 2210", "11° C", "Belgrano", -34.5610, -58.4570, "apartment", "sale", None, 3, 60, 66),
    (3, "Charcas 3470", "6° D", "Palermo", -34.5908, -58.4145, "apartment", "rent", 680_000, 2, 46, 50),
)  # fmt: skip
# Created after the rented and sold properties, so that the list opens on available ones.
RECENT_LISTINGS = (
    (6, "Superí 1935", None, "Belgrano", -34.5690, -58.4640, "house", "sale", 455_000, 5, 230, 320),
    (5, "Salguero 1190", "8° A", "Almagro", -34.5971, -58.4180, "apartment", "rent", 890_000, 3, 64, 70),
    (4, "Concepción Arenal 3420", "2° B", "Colegiales", -34.5822, -58.4462, "apartment", "sale", 89_000, 1, 34, 37),
)  # fmt: skip
NEWEST_LISTING = (
    "Honduras 5540", "4° A", "Palermo", -34.5846, -58.4355, "apartment", "sale", 185_000, 3, 72, 80
)  # fmt: skip

DESCRIPTIONS = {
    "apartment": "Muy luminoso, con balcón al frente, cocina separada y pisos de madera. A tres "
    "cuadras del subte. Apto crédito.",
    "house": "Casa en dos plantas con patio, parrilla y cochera cubierta, en una cuadra arbolada.",
    "land": "Lote de 8,66 de frente, con todos los servicios. Permite planta baja y cuatro pisos.",
    "commercial": "Local a la calle con doble vidriera, depósito y baño, en zona de mucho tránsito.",
    "office": "Planta libre con dos despachos, office y seguridad las 24 horas.",
    "garage": "Cochera fija y cubierta, con portón automático.",
}


def upload_photos(demo: DemoAgency, record: Record, photo_count: int) -> None:
    variant = record["referenceNumber"]
    interiors = [draw_interior(variant + index) for index in range(1, photo_count)]
    for picture in [draw_exterior(record["type"], variant), *interiors]:
        demo.request("POST", f"/properties/{record['id']}/photos", files={"file": picture})


def create_property(
    demo: DemoAgency, listing: tuple, *, photo_count: int = 1, **fields: object
) -> Record:
    """Create `listing`, a row of LISTINGS without its first column."""
    address, unit, zone, lat, lng, property_type, operation, price, rooms, covered, total = listing
    index = len(demo.properties)
    is_home = property_type in ("apartment", "house")
    body = {
        "address": address,
        "unitNumber": unit,
        "zone": zone,
        "lat": lat,
        "lng": lng,
        "type": property_type,
        "operation": operation,
        "status": "available" if price else "appraisal",
        "price": price,
        "currency": "USD" if operation == "sale" else "ARS",
        "rooms": rooms,
        "bedroomCount": rooms - 1 if is_home else None,
        "bathroomCount": (rooms + 1) // 2 if is_home else None,
        "coveredM2": covered,
        "totalM2": total,
        "buildingFee": round(total * 1_750, -3) if unit else None,
        "description": DESCRIPTIONS[property_type],
        "publishWeb": bool(price),
        "shared": bool(price) and index % 3 == 0,
        "ownerClientId": demo.clients[OWNER_NAMES[index % len(OWNER_NAMES)]]["id"],
        **fields,
    }
    record = demo.post("/properties", body, role="agent" if index % 2 else "admin")
    if photo_count:
        upload_photos(demo, record, photo_count)
    demo.properties[address] = record
    return record


def change_price(demo: DemoAgency, address: str, price: int) -> None:
    demo.patch(f"/properties/{demo.properties[address]['id']}", {"price": price})


def seed_properties(demo: DemoAgency) -> None:
    for age_days, *listing in LISTINGS:
        is_photographed = listing[5] != "garage"
        with demo.backdate(days=age_days):
            create_property(demo, tuple(listing), photo_count=int(is_photographed))
    with demo.backdate(days=90):
        change_price(demo, "Conesa 3340", 370_000)
    with demo.backdate(days=45):
        change_price(demo, "Av. Rivadavia 5126", 139_000)


def seed_latest_listings(demo: DemoAgency) -> None:
    """Leave this morning's news unread and its matches unseen."""
    for age_days, *listing in RECENT_LISTINGS:
        with demo.backdate(days=age_days):
            create_property(demo, tuple(listing))
    with demo.backdate(days=2):
        for role in demo.sessions:
            demo.post("/news/read", {}, role=role)
        demo.post("/matches/seen", {})
    with demo.backdate(minutes=130):
        change_price(demo, "Gorriti 4820", 168_000)
    with demo.backdate(minutes=20):
        create_property(demo, NEWEST_LISTING, photo_count=4)
