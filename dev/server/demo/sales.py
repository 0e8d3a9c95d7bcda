from dev.server.demo.client import DemoAgency, Record
from dev.server.demo.clients import create_client
from dev.server.demo.properties import create_property

# days since closing, buyer, lead source, closing price, listing
SALES = (
    (290, "Paula Iriarte", "portal", 121_000, ("Aguirre 640", "2° A", "Villa Crespo", -34.5990, -58.4380, "apartment", "sale", 129_000, 2, 52, 56)),
    (205, "Gustavo Lema", "signboard", 310_000, ("Freire 2150", None, "Belgrano", -34.5660, -58.4640, "house", "sale", 335_000, 5, 180, 240)),
    (120, "Romina Haddad", "referral", 164_000, ("Vuelta de Obligado 1890", "8° A", "Belgrano", -34.5630, -58.4540, "apartment", "sale", 172_000, 3, 64, 70)),
    (58, "Nicolás Aráoz", "website", 178_000, ("Guatemala 4670", "4° B", "Palermo", -34.5872, -58.4245, "apartment", "sale", 189_000, 3, 70, 76)),
    (6, "Elena Prieto", "portal", 115_000, ("Ciudad de la Paz 2540", "3° C", "Belgrano", -34.5595, -58.4620, "apartment", "sale", 122_000, 2, 45, 49)),
)  # fmt: skip
# address, client, price, then (days ago, stage) for each stage
NEGOTIATIONS = (
    ("Conesa 3340", "Federico Almada", 310_000, ((140, "offer"), (134, "cancelled"))),
    ("Av. Rivadavia 5126", "Valeria Montes", 128_000, ((70, "offer"), (66, "reserved"), (50, "cancelled"))),
    ("Yerbal 780", "Valeria Montes", 94_000, ((26, "offer"), (22, "reserved"), (8, "contract"))),
    ("Zapiola 1460", "Ignacio Ferro", 322_000, ((17, "offer"), (13, "reserved"))),
    ("Plaza 3715", "Bruno Salvatierra", 255_000, ((5, "offer"),)),
    ("Gorriti 4820", "Diego Paz", 160_000, ((2, "offer"),)),
)  # fmt: skip
# address, medium, days since start, duration in days, cost in ARS
ADS = (
    ("Conesa 3340", "Zonaprop", 250, 90, 96_000),
    ("Conesa 3340", "Argenprop", 85, 90, 118_000),
    ("Av. Rivadavia 5126", "Mercado Libre", 200, 60, 54_000),
    ("Av. Corrientes 1250", "Zonaprop", 40, None, 62_000),
    ("Mendoza 2615", "Instagram", 29, 30, 45_000),
    ("Thames 1720", "Zonaprop", 35, 60, 78_000),
    ("Gorriti 4820", "Zonaprop", 23, 60, 78_000),
    ("Gorriti 4820", "Instagram", 22, 14, 28_000),
    ("Ciudad de la Paz 2540", "Argenprop", 55, 90, 104_000),
)
# address, concept, days ago, amount, currency
COSTS = (
    ("Conesa 3340", "Fotografías", 255, 85_000, "ARS"),
    ("Freire 2150", "Informe de dominio", 230, 42_000, "ARS"),
    ("Plaza 3715", "Desmalezado", 100, 120_000, "ARS"),
    ("Mendoza 2615", "Limpieza", 58, 38_000, "ARS"),
    ("Gorriti 4820", "Fotografías", 22, 70_000, "ARS"),
    ("Gorriti 4820", "Tour virtual", 20, 90, "USD"),
    ("Thames 1720", "Cerrajería", 4, 32_000, "ARS"),
)
# code, size, then (days ago, address or status) for each move
SIGNBOARDS = (
    ("C-01", "100 × 70 cm", ((255, "Freire 2150"), (200, "warehouse"), (23, "Gorriti 4820"))),
    ("C-02", "200 × 100 cm", ((250, "Conesa 3340"),)),
    ("C-03", "200 × 100 cm", ((145, "Plaza 3715"),)),
    ("C-04", "Lona de balcón", ((170, "Vuelta de Obligado 1890"), (55, "Ciudad de la Paz 2540"))),
    ("C-05", "100 × 70 cm", ((105, "Zapiola 1460"), (31, "damaged"))),
    ("C-06", "60 × 40 cm", ((200, "Av. Rivadavia 5126"), (90, "lost"))),
    ("C-07", "100 × 70 cm", ()),
    ("C-08", "Lona de balcón", ()),
)
DAYS_ON_MARKET = 60
RESERVATION_DAYS = 15


def get_property_id(demo: DemoAgency, address: str) -> str:
    return demo.properties[address]["id"]


def build_stage_terms(demo: DemoAgency, stage: str, age_days: int, is_reserved: bool) -> Record:
    if stage == "reserved":
        expiry = demo.get_date(RESERVATION_DAYS - age_days)
        return {"deposit": 3_000, "depositExpiresOn": expiry.isoformat()}
    if stage == "cancelled":
        return {"reason": "No obtuvo el crédito" if is_reserved else "Oferta rechazada"}
    return {}


def get_agent_role(record: Record) -> str:
    return "agent" if record["referenceNumber"] % 2 else "admin"


def create_deal(demo: DemoAgency, address: str, name: str, price: int, stages: tuple) -> None:
    role = get_agent_role(demo.properties[address])
    body = {
        "propertyId": get_property_id(demo, address),
        "clientId": demo.clients[name]["id"],
        "price": price,
        "currency": "USD",
        "buyerCommissionPct": 4,
        "sellerCommissionPct": 3,
    }
    with demo.backdate(days=stages[0][0]):
        deal = demo.post("/deals", body, role=role)
    for age_days, stage in stages[1:]:
        terms = build_stage_terms(demo, stage, age_days, deal["stage"] == "reserved")
        with demo.backdate(days=age_days):
            deal = demo.post(f"/deals/{deal['id']}/stage", {"stage": stage, **terms}, role=role)


def seed_deals(demo: DemoAgency) -> None:
    for age_days, name, source, price, listing in SALES:
        with demo.backdate(days=age_days + DAYS_ON_MARKET):
            role = get_agent_role(create_property(demo, listing))
            create_client(demo, name, role=role, leadSource=source)
        offsets = {"offer": 38, "reserved": 34, "contract": 21, "closed": 0}
        stages = tuple((age_days + offset, stage) for stage, offset in offsets.items())
        create_deal(demo, listing[0], name, price, stages)
    for negotiation in NEGOTIATIONS:
        create_deal(demo, *negotiation)
    with demo.backdate(days=130):
        demo.patch(f"/clients/{demo.clients['Federico Almada']['id']}", {"stage": "lost"})


def seed_appraisals(demo: DemoAgency) -> None:
    notes = "Muy buen estado y orientación norte. La cocina pide una actualización."
    for address, age_days, adjustment in (("Gorriti 4820", 24, 5), ("Av. Cabildo 2210", 4, 3)):
        property_id = get_property_id(demo, address)
        stock = demo.get(f"/properties/{property_id}/comparables", currency="USD")["items"]
        fields = ("address", "m2", "price", "isClosingPrice")
        body = {
            "propertyId": property_id,
            "comparables": [{name: item[name] for name in fields} for item in stock[:3]],
            "adjustmentPct": adjustment,
            "currency": "USD",
            "notes": notes,
        }
        with demo.backdate(days=age_days):
            demo.post("/appraisals", body, role="agent")


def seed_signboards(demo: DemoAgency) -> None:
    for code, size, moves in SIGNBOARDS:
        with demo.backdate(days=300):
            path = f"/signboards/{demo.post('/signboards', {'code': code, 'size': size})['id']}"
        for age_days, destination in moves:
            with demo.backdate(days=age_days):
                if destination in demo.properties:
                    body = {"propertyId": get_property_id(demo, destination)}
                    demo.post(f"{path}/moves", body, role="agent")
                else:
                    demo.patch(path, {"status": destination}, role="agent")


def seed_ads_and_costs(demo: DemoAgency) -> None:
    for address, medium, age_days, duration, cost in ADS:
        dates = {
            "start": demo.get_date(-age_days).isoformat(),
            "end": duration and demo.get_date(duration - age_days).isoformat(),
        }
        body = {"propertyId": get_property_id(demo, address), "medium": medium, "cost": cost}
        demo.post("/ads", body | dates)
    for address, concept, age_days, amount, currency in COSTS:
        body = {"concept": concept, "amount": amount, "currency": currency}
        with demo.backdate(days=age_days):
            demo.post("/costs", {"propertyId": get_property_id(demo, address), **body})


def seed_sales(demo: DemoAgency) -> None:
    seed_deals(demo)
    seed_appraisals(demo)
    seed_signboards(demo)
    seed_ads_and_costs(demo)
