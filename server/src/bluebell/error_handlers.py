"""Converts exceptions to the error shape of `bluebell.errors`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

import asyncpg
import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from bluebell.body_limit import create_body_limit_response
from bluebell.errors import ApiError, ErrorResponse, FieldError
from bluebell.records import RECORD_UNION_TAGS

MAX_REPORTED_FIELD_COUNT = 20
DATA_EXCEPTION_SQLSTATE_CLASS = "22"
# Connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


def _create_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def _format_path(location: Sequence[str | int]) -> str:
    # The first element is the request part: body, query or path.
    names = [str(name) for name in location[1:] if name not in RECORD_UNION_TAGS]
    return ".".join(names) or str(location[0])


def _find_record_index(location: Sequence[str | int]) -> int | None:
    match location:
        case ("body", "records", int(index), *_):
            return index
    return None


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return _create_response(error.status_code, error.response)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    failures = error.errors()[:MAX_REPORTED_FIELD_COUNT]
    fields = [FieldError(path=_format_path(failure["loc"]), message=failure["msg"]) for failure in failures]
    response = ErrorResponse(
        code="validation_failed",
        message=f"{fields[0].path}: {fields[0].message}",
        fields=fields,
        record_index=_find_record_index(failures[0]["loc"]),
    )
    return _create_response(422, response)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == 413:
        return create_body_limit_response(request.scope)
    code = HTTPStatus(error.status_code).name.lower()
    return _create_response(error.status_code, ErrorResponse(code=code, message=error.detail), error.headers)


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    return _create_response(400, ErrorResponse(code="bad_request", message="The request body is incomplete"))


async def handle_infrastructure_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("infrastructure_failure", exc_info=error)
    response = ErrorResponse(code="service_unavailable", message="A backing service is unavailable; retry")
    return _create_response(503, response)


async def handle_database_error(request: Request, error: sqlalchemy.exc.DBAPIError) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
        return await handle_infrastructure_error(request, error)
    if sqlstate.startswith(DATA_EXCEPTION_SQLSTATE_CLASS):
        message = f"A value cannot be stored (SQLSTATE {sqlstate})"
        return _create_response(422, ErrorResponse(code="validation_failed", message=message))
    raise error


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return _create_response(500, ErrorResponse(code="internal_error", message="Internal server error"))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(sqlalchemy.exc.DBAPIError)(handle_database_error)
    # SQLAlchemy does not wrap the errors that asyncpg raises while it opens a connection.
    for error_type in (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, sqlalchemy.exc.TimeoutError):
        app.exception_handler(error_type)(handle_infrastructure_error)
    app.exception_handler(Exception)(handle_unexpected_error)
