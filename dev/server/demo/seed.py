"""A fictional Buenos Aires agency, with dates relative to today."""

import asyncio

from fastapi.testclient import TestClient
from sqlalchemy import Engine

from dev.server.demo import (
    agenda,
    clients,
    expenses,
    partners,
    properties,
    rentals,
    reports,
    sales,
    staff,
    website,
)
from dev.server.demo.client import DemoAgency, DemoClock
from ochava.app import create_app
from ochava.settings import Settings

# A step may use what the earlier ones created.
STEPS = (
    staff.seed_staff,
    clients.seed_owners,
    properties.seed_properties,
    rentals.seed_rentals,
    clients.seed_seekers,
    sales.seed_sales,
    agenda.seed_agenda,
    expenses.seed_expenses,
    reports.seed_report_cases,
    properties.seed_latest_listings,
    partners.seed_partners,
    website.seed_website,
)


def seed_demo(settings: Settings, engine: Engine) -> None:
    clock = DemoClock()
    with TestClient(create_app(settings, engine, clock=clock)) as http:
        http.portal.call(asyncio.wait, [http.app_state["startup_task"]])
        demo = DemoAgency(http, clock)
        for step in STEPS:
            step(demo)
