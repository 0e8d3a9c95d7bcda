"""Stores one batch of parsed rows, with the history and matches of records typed by hand."""

from collections.abc import Iterable, Sequence

from sqlalchemy import delete, select

from ochava.accounts.agencies import increment_counter
from ochava.accounts.models import Agency
from ochava.clients.models import Client, ClientRole, ClientStage
from ochava.clients.schemas import ClientCreate
from ochava.clients.search import build_contact_keys
from ochava.clients.service import add_role, change_stage, insert_client, prepare_client
from ochava.core.models import Base
from ochava.imports.batch import BatchContext
from ochava.imports.bulk_insert import insert_columns
from ochava.imports.client_directory import ClientDirectory
from ochava.imports.models import ImportedRow
from ochava.imports.parsing.clients import ClientDraft
from ochava.imports.parsing.properties import PropertyDraft
from ochava.imports.parsing.table import ParsedRow
from ochava.interests.models import Interest
from ochava.interests.service import insert_interest
from ochava.matching.service import refresh_matches
from ochava.properties.history import record_initial_statuses
from ochava.properties.models import Property
from ochava.properties.service import prepare_property


def mark_imported(
    context: BatchContext, id_column: str, fingerprints: Sequence[str | None], ids: Sequence[str]
) -> None:
    """Store each row's fingerprint with the id of its record."""
    columns: dict[str, Sequence[str | None]] = {
        "agency_id": [context.agency_id] * len(ids),
        "fingerprint": fingerprints,
        id_column: ids,
    }
    table = Base.metadata.tables[ImportedRow.__tablename__]
    insert_columns(context.session.connection(), table, columns)


def load_known_clients(
    context: BatchContext, directory: ClientDirectory, bodies: Iterable[ClientCreate]
) -> dict[str, Client]:
    """Load the clients that `bodies` name. One that was deleted during the import is missing."""
    client_ids = {directory.find_client_id(body) for body in bodies} - {None}
    clients = context.session.scalars(context.select(Client).where(Client.id.in_(client_ids)))
    return {client.id: client for client in clients}


def confirm_known_owners(
    context: BatchContext, directory: ClientDirectory, owners: Iterable[ClientCreate]
) -> set[str]:
    """Give the owner role to the clients that `owners` name, and return those that still exist."""
    client_ids = {directory.find_client_id(owner) for owner in owners} - {None}
    statement = select(Client.id, Client.roles).where(
        Client.agency_id == context.agency_id, Client.id.in_(client_ids)
    )
    rows = context.session.execute(statement).all()
    for client_id, roles in rows:
        if ClientRole.OWNER not in roles:
            add_role(context.get(Client, client_id), ClientRole.OWNER)
    return {row.id for row in rows}


def link_owner(
    context: BatchContext, directory: ClientDirectory, known_ids: set[str], owner: ClientCreate
) -> str | None:
    if (client_id := directory.find_client_id(owner)) in known_ids:
        return client_id
    if not owner.phones and not owner.email:
        return None
    client = insert_client(context, owner)
    directory.add_client(client.id, client.name, client.phones, client.email)
    known_ids.add(client.id)
    return client.id


def write_properties(
    context: BatchContext, directory: ClientDirectory, rows: Sequence[ParsedRow]
) -> tuple[int, int]:
    """Return the number of new owners and of new matches."""
    drafts = {row.fingerprint: row.draft for row in rows if isinstance(row.draft, PropertyDraft)}
    owners = [draft.owner for draft in drafts.values() if draft.owner]
    known_owner_ids = confirm_known_owners(context, directory, owners)
    reference_number = increment_counter(context, Agency.last_reference_number, len(rows))
    for number, draft in enumerate(drafts.values(), start=reference_number - len(rows) + 1):
        record = draft.record
        record.reference_number = number
        if draft.owner:
            record.owner_client_id = link_owner(context, directory, known_owner_ids, draft.owner)
        prepare_property(context, record)
        context.add(record)
    owner_ids = [client.id for client in context.pending_records[Client.__tablename__]]
    context.insert_records()

    record_ids = [draft.record.id for draft in drafts.values()]
    record_initial_statuses(context, record_ids)
    mark_imported(context, "property_id", list(drafts), record_ids)
    mark_imported(context, "client_id", [None] * len(owner_ids), owner_ids)
    return len(owner_ids), refresh_matches(context, Property, record_ids)


def complete_owner(context: BatchContext, client: Client, body: ClientCreate) -> None:
    """Add a client row's data to the owner that a property row created. Nothing is overwritten."""
    known_keys = set(build_contact_keys(client.phones, None, context.country))
    client.phones = client.phones + [
        phone
        for phone in body.phones
        if known_keys.isdisjoint(build_contact_keys([phone], None, context.country))
    ]
    other_email = body.email if client.email not in (None, body.email) else None
    client.email = client.email or body.email
    client.roles = [*client.roles, *body.roles]
    client.notes = "\n".join(filter(None, [client.notes, body.notes, other_email])) or None
    client.lead_source = client.lead_source or body.lead_source
    client.tax_id = client.tax_id or body.tax_id
    prepare_client(context, client)
    if client.stage is ClientStage.NEW:
        change_stage(context, client, body.stage)
    context.session.execute(
        delete(ImportedRow).where(
            ImportedRow.agency_id == context.agency_id, ImportedRow.client_id == client.id
        )
    )


def write_clients(
    context: BatchContext, directory: ClientDirectory, rows: Sequence[ParsedRow]
) -> tuple[int, int]:
    """Return the number of new owners, which is 0, and of new matches."""
    bodies = {row.fingerprint: row.draft.body for row in rows if isinstance(row.draft, ClientDraft)}
    imported_owners = load_known_clients(context, directory, bodies.values())
    client_ids, interest_ids = [], []
    for body in bodies.values():
        if client := imported_owners.get(directory.find_client_id(body) or ""):
            directory.remove_client(client.id, body.name)
            complete_owner(context, client, body)
        else:
            client = insert_client(context, body)
        interest_ids += [insert_interest(context, client.id, item).id for item in body.interests]
        client_ids.append(client.id)
    context.insert_records()
    mark_imported(context, "client_id", list(bodies), client_ids)
    return 0, refresh_matches(context, Interest, interest_ids)
