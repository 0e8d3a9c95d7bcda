import gc

import uvicorn

from ochava.app import create_app
from ochava.backups.snapshots import write_pre_migration_backup
from ochava.core.engine import create_file_engine
from ochava.core.runtime import MailTransport
from ochava.migrations.runner import migrate_database
from ochava.settings import Settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4_096
# At the default of 700, an import walks its parsed rows again and again.
GC_ALLOCATION_THRESHOLD = 20_000


def serve_app(
    settings: Settings, *, host: str, port: int, mail_transport: MailTransport | None
) -> None:
    engine = create_file_engine(settings.database_path)
    write_pre_migration_backup(settings, engine)
    migrate_database(engine)
    app = create_app(settings, engine, mail_transport=mail_transport)
    # Otherwise every full collection during an import also walks the objects of all modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=host,
        port=port,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # URLs hold search texts and private links.
        access_log=False,
    )
