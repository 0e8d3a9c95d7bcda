from typing import Annotated

from fastapi import Query

from ochava.clients import deletion, queries, service
from ochava.clients.models import Client
from ochava.clients.schemas import (
    ClientCompact,
    ClientContact,
    ClientCreate,
    ClientQuery,
    ClientResponse,
    ClientUpdate,
    DuplicateQuery,
)
from ochava.clients.search import find_clients_by_contact
from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList

router = create_tenant_router(Permission.RECORDS, tag="clients")


@router.get("/clients")
def list_clients(context: Context, query: Annotated[ClientQuery, Query()]) -> Page[ClientResponse]:
    return queries.list_clients(context, query)


@router.get("/clients/compact")
def list_compact_clients(context: Context) -> ItemList[ClientCompact]:
    return ItemList(items=queries.list_compact_clients(context))


@router.get("/clients/duplicates")
def list_duplicate_clients(
    context: Context, query: Annotated[DuplicateQuery, Query()]
) -> ItemList[ClientContact]:
    clients = find_clients_by_contact(context, phones=query.phone, email=query.email)
    other_clients = [client for client in clients if client.id != query.exclude_id]
    return ItemList(items=[ClientContact.model_validate(client) for client in other_clients])


@router.post("/clients", status_code=201)
def create_client(context: Context, body: ClientCreate) -> ClientResponse:
    return ClientResponse.model_validate(service.create_client(context, body))


@router.get("/clients/{client_id}")
def get_client(context: Context, client_id: str) -> ClientResponse:
    return ClientResponse.model_validate(context.get(Client, client_id))


@router.patch("/clients/{client_id}")
def update_client(context: Context, client_id: str, body: ClientUpdate) -> ClientResponse:
    client = context.get(Client, client_id)
    service.update_client(context, client, body)
    return ClientResponse.model_validate(client)


@router.delete("/clients/{client_id}", status_code=204)
def delete_client(context: Context, client_id: str) -> None:
    deletion.delete_client(context, context.get(Client, client_id))
