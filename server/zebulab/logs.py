"""Logs as one JSON object per line on standard error, without any value that a user entered."""

import json
import logging
from contextvars import ContextVar
from datetime import UTC, datetime
from traceback import walk_tb
from typing import Any

import psycopg

APPLICATION_LOGGER_NAME = "zebulab"

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omits str(error), in which PostgreSQL, Pydantic and others quote rows and input."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(item) for item in error.exceptions]
    if error.__cause__ and error.__cause__ is not error:
        description["cause"] = describe_exception(error.__cause__)
    return description


def format_message(record: logging.LogRecord) -> str:
    if record.name.startswith(APPLICATION_LOGGER_NAME):
        return record.getMessage()
    # Libraries put URLs and exception texts in the arguments, or in the lines after the first.
    return record.msg.partition("\n")[0] if isinstance(record.msg, str) else ""


class JsonFormatter(logging.Formatter):
    """Adds the keys of `extra={"fields": {...}}` to the object."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            "request_id": request_id_variable.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def configure_logging(level: str) -> None:
    """`level` applies to the application. Libraries log warnings and errors only."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger(APPLICATION_LOGGER_NAME).setLevel(level)

    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.setLevel(logging.WARNING)
        # Without any handler uvicorn skips its access log, which has addresses and query strings.
        logger.propagate = name != "uvicorn.access"
