from typing import Annotated

from fastapi import Query

from ochava.agenda import queries, service
from ochava.agenda.models import AgendaItem
from ochava.agenda.schemas import (
    AgendaItemCreate,
    AgendaItemResponse,
    AgendaItemUpdate,
    AgendaQuery,
)
from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList

router = create_tenant_router(Permission.RECORDS, tag="agenda")


@router.get("/agenda")
def list_agenda_items(
    context: Context, query: Annotated[AgendaQuery, Query()]
) -> Page[AgendaItemResponse]:
    return queries.list_items(context, query)


@router.get("/agenda/upcoming")
def list_upcoming_agenda_items(context: Context) -> ItemList[AgendaItemResponse]:
    """The caller's items from this week on, which the app keeps for reminders and offline use."""
    return ItemList(items=queries.list_upcoming_items(context))


@router.post("/agenda", status_code=201)
def create_agenda_item(context: Context, body: AgendaItemCreate) -> AgendaItemResponse:
    return AgendaItemResponse.model_validate(service.create_item(context, body))


@router.get("/agenda/{agenda_item_id}")
def get_agenda_item(context: Context, agenda_item_id: str) -> AgendaItemResponse:
    return AgendaItemResponse.model_validate(context.get(AgendaItem, agenda_item_id))


@router.patch("/agenda/{agenda_item_id}")
def update_agenda_item(
    context: Context, agenda_item_id: str, body: AgendaItemUpdate
) -> AgendaItemResponse:
    item = context.get(AgendaItem, agenda_item_id)
    service.update_item(context, item, body)
    return AgendaItemResponse.model_validate(item)


@router.delete("/agenda/{agenda_item_id}", status_code=204)
def delete_agenda_item(context: Context, agenda_item_id: str) -> None:
    service.delete_item(context, context.get(AgendaItem, agenda_item_id))
