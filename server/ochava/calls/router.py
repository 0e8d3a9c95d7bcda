from typing import Annotated

from fastapi import Query

from ochava.calls import service
from ochava.calls.models import Call
from ochava.calls.schemas import CallCreate, CallQuery, CallResponse, CallUpdate
from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router

router = create_tenant_router(Permission.RECORDS, tag="calls")


@router.get("/calls")
def list_calls(context: Context, query: Annotated[CallQuery, Query()]) -> Page[CallResponse]:
    return service.list_calls(context, query)


@router.post("/calls", status_code=201)
def create_call(context: Context, body: CallCreate) -> CallResponse:
    return CallResponse.model_validate(service.create_call(context, body))


@router.get("/calls/{call_id}")
def get_call(context: Context, call_id: str) -> CallResponse:
    return CallResponse.model_validate(context.get(Call, call_id))


@router.patch("/calls/{call_id}")
def update_call(context: Context, call_id: str, body: CallUpdate) -> CallResponse:
    call = context.get(Call, call_id)
    service.update_call(context, call, body)
    return CallResponse.model_validate(call)


@router.delete("/calls/{call_id}", status_code=204)
def delete_call(context: Context, call_id: str) -> None:
    service.delete_call(context, context.get(Call, call_id))
