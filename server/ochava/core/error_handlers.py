"""Gives every failure the shape {code, message, fields}."""

import errno
import sqlite3
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from ochava.core.errors import ApiError, FieldError

MAX_REPORTED_FIELDS = 50

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "extra_forbidden": "unknown_field",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
    "decimal_max_places": "too_many_decimals",
}


class FieldMessage(BaseModel):
    field: str
    code: str
    message: str


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: list[FieldMessage] | None = None


def build_error_response(
    status_code: int, *, code: str, message: str, fields: list[FieldMessage] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def get_field_code(error: Mapping[str, Any]) -> str:
    constraints = error.get("ctx", {})
    if "code" in constraints:
        return str(constraints["code"])
    if error.get("input") is None or constraints.get("min_length") == 1:
        return "required"
    if constraints.get("gt") == 0:
        return "must_be_positive"
    if constraints.get("ge") == 0:
        return "must_not_be_negative"
    return FIELD_CODES_BY_PYDANTIC_TYPE.get(error["type"], "invalid")


def build_validation_response(fields: list[FieldMessage]) -> JSONResponse:
    message = "; ".join(f"{item.field}: {item.message}" for item in fields)
    return build_error_response(422, code="validation_failed", message=message, fields=fields)


def build_storage_full_response() -> JSONResponse:
    return build_error_response(507, code="storage_full", message="The server's disk is full.")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(FieldError)
    async def handle_field_error(_: Request, error: FieldError) -> JSONResponse:
        field = FieldMessage(field=error.field, code=error.code, message=error.message)
        return build_validation_response([field])

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, code=error.code, message=error.message)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = [
            FieldMessage(
                field=".".join(str(part) for part in item["loc"][1:]) or "body",
                code=get_field_code(item),
                message=item["msg"],
            )
            for item in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        return build_validation_response(fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 404:
            return build_error_response(404, code="not_found", message=error.detail)
        if error.status_code == 413:
            return build_error_response(413, code="request_too_large", message=error.detail)
        return build_error_response(error.status_code, code="bad_request", message=error.detail)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        if getattr(error.orig, "sqlite_errorcode", None) != sqlite3.SQLITE_FULL:
            raise error
        return build_storage_full_response()

    @app.exception_handler(OSError)
    async def handle_file_error(_: Request, error: OSError) -> JSONResponse:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise error
        return build_storage_full_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(500, code="internal_error", message="Internal server error.")
