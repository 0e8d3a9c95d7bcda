from functools import partial
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from sqlalchemy import Engine

from ochava.accounts.sessions import authenticate_member
from ochava.accounts.tokens import load_signing_key
from ochava.core.body_limit import BodyLimitMiddleware
from ochava.core.clock import Clock, get_current_time
from ochava.core.database import Database
from ochava.core.error_handlers import register_error_handlers
from ochava.core.runtime import MailTransport, Runtime
from ochava.geocoding.address_tables import open_address_database
from ochava.jobs import schedule_jobs
from ochava.routers import ROUTERS
from ochava.settings import Settings
from ochava.website.pages.rendering import STATIC_DIRECTORY


async def get_health() -> dict[str, str]:
    return {"status": "ok"}


def create_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to describe them."""
    app = FastAPI(
        title="Ochava",
        version=version("ochava"),
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        lifespan=lambda app: schedule_jobs(app.state.runtime),
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.add_api_route("/health", get_health)
    # include_router nests the routes, which makes finding one three times slower.
    app.routes.extend(route for router in ROUTERS for route in router.routes)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app


def create_app(
    settings: Settings,
    engine: Engine,
    *,
    clock: Clock = get_current_time,
    mail_transport: MailTransport | None = None,
) -> FastAPI:
    signing_key = load_signing_key(settings.signing_key_path)
    app = create_api()
    app.state.runtime = Runtime(
        settings=settings,
        database=Database(engine),
        address_engine=open_address_database(settings.address_database_path),
        clock=clock,
        signing_key=signing_key,
        mail_transport=mail_transport,
        authenticate=partial(authenticate_member, signing_key=signing_key, clock=clock),
    )
    return app
