from datetime import UTC, datetime, timedelta

from dev.server.demo.client import DemoAgency

# An inquiry creates a follow-up at its own time, which should be within office hours.
INQUIRY_TIME = "09:15"


def seed_website(demo: DemoAgency) -> None:
    catalog_url = demo.patch("/website", {"catalogEnabled": True})["catalogUrl"]
    reference_number = demo.properties["Gorriti 4820"]["referenceNumber"]
    inquiry = {
        "name": "Julieta Roldán",
        "phone": "11 5555-0190",
        "message": "Hola, ¿es apto crédito? Puedo visitarlo por la tarde.",
    }
    today_time = datetime.fromisoformat(demo.format_timestamp(0, INQUIRY_TIME))
    age = (datetime.now(UTC) - today_time) % timedelta(days=1)
    with demo.backdate(minutes=age / timedelta(minutes=1)):
        demo.http.post(f"{catalog_url}/{reference_number}", data=inquiry).raise_for_status()
