from dev.server.demo.client import DemoAgency


def seed_website(demo: DemoAgency) -> None:
    catalog_url = demo.patch("/website", {"catalogEnabled": True})["catalogUrl"]
    reference_number = demo.properties["Gorriti 4820"]["referenceNumber"]
    inquiry = {
        "name": "Julieta Roldán",
        "phone": "11 5555-0190",
        "message": "Hola, ¿es apto crédito? Puedo visitarlo por la tarde.",
    }
    with demo.backdate(minutes=55):
        demo.http.post(f"{catalog_url}/{reference_number}", data=inquiry).raise_for_status()
