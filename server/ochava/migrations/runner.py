from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def build_alembic_config(engine: Engine | None) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "ochava:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    command.upgrade(build_alembic_config(engine), "head")
