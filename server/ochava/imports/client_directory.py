"""Recognizes the owner of several properties, in the file or among the agency's clients."""

from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import select

from ochava.clients.models import Client
from ochava.clients.schemas import ClientCreate
from ochava.clients.search import build_contact_keys
from ochava.core.context import AgencyContext
from ochava.core.countries import Country
from ochava.imports.models import ImportedRow
from ochava.imports.vocabulary import normalize_words


@lru_cache(maxsize=4_096)
def build_name_key(name: str) -> str:
    """ "Pérez, Juan" and "Juan Pérez" have the same key."""
    return " ".join(sorted(normalize_words(name).split())) or name


class ClientDirectory:
    def __init__(self, country: Country) -> None:
        self._country = country
        self._contact_keys_by_name: dict[str, dict[str, set[str]]] = {}

    def add_client(
        self, client_id: str, name: str, phones: Sequence[str], email: str | None
    ) -> None:
        namesakes = self._contact_keys_by_name.setdefault(build_name_key(name), {})
        namesakes[client_id] = set(build_contact_keys(phones, email, self._country))

    def remove_client(self, client_id: str, name: str) -> None:
        del self._contact_keys_by_name[build_name_key(name)][client_id]

    def find_client_id(self, person: ClientCreate) -> str | None:
        """Require the name and a shared contact; without a contact, a name that only one has."""
        namesakes = self._contact_keys_by_name.get(build_name_key(person.name), {})
        if not namesakes:
            return None
        contact_keys = set(build_contact_keys(person.phones, person.email, self._country))
        if not contact_keys:
            return next(iter(namesakes)) if len(namesakes) == 1 else None
        return next((key for key, keys in namesakes.items() if keys & contact_keys), None)


def load_client_directory(context: AgencyContext, *, only_imported_owners: bool) -> ClientDirectory:
    statement = select(Client.id, Client.name, Client.phones, Client.email).where(
        Client.agency_id == context.agency_id
    )
    if only_imported_owners:
        statement = statement.join(ImportedRow).where(ImportedRow.fingerprint.is_(None))
    directory = ClientDirectory(context.country)
    for client_id, name, phones, email in context.session.execute(statement):
        directory.add_client(client_id, name, phones, email)
    return directory
