"""Turns exceptions into ErrorResponse bodies."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from zebulab.api.middleware import add_default_headers
from zebulab.database import is_database_unavailable
from zebulab.errors import AppError, InvalidFieldsError, UnavailableError
from zebulab.schemas.common import ErrorResponse, FieldError

# By Pydantic error type; formatted with the error's context.
FIELD_MESSAGES = {
    "value_error": "{error}",
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
}

logger = logging.getLogger(__name__)


def describe_field_error(error: Mapping[str, Any]) -> str:
    context = error.get("ctx", {})
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return FIELD_MESSAGES["missing"]
    return FIELD_MESSAGES.get(error["type"], "This value is not valid.").format(**context)


def build_error_response(error: AppError) -> JSONResponse:
    fields = error.fields if isinstance(error, InvalidFieldsError) else {}
    body = ErrorResponse(
        code=error.code,
        reason=error.reason,
        fields=[FieldError(path=path, message=message) for path, message in fields.items()],
    )
    return JSONResponse(body.model_dump(), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of a location is "body", "query" or "path".
        fields = {
            ".".join(str(part) for part in item["loc"][1:]): describe_field_error(item)
            for item in error.errors()
        }
        return build_error_response(InvalidFieldsError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code="invalid_request", reason="The lab could not read this request.")
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_request: Request, error: SQLAlchemyError) -> JSONResponse:
        if not is_database_unavailable(error):
            raise error
        logger.error("The database is unavailable", exc_info=error)
        reason = "The lab is not available right now. Try again in a moment."
        return build_error_response(UnavailableError("service_unavailable", reason))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Runs outside RequestMiddleware. Starlette then raises the error for uvicorn to log."""
        reason = "Something went wrong at the lab. Please try again."
        body = ErrorResponse(code="server_error", reason=reason)
        response = JSONResponse(body.model_dump(), 500)
        add_default_headers(response.headers)
        # Uvicorn closes the connection after an unhandled exception.
        response.headers["Connection"] = "close"
        return response
