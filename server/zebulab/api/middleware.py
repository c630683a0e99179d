import logging
from secrets import token_hex
from time import perf_counter

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from zebulab.logs import request_id_variable

logger = logging.getLogger(__name__)


def add_default_headers(headers: MutableHeaders) -> None:
    # Keeps responses out of React Native's HTTP disk cache, which outlives a sign-out.
    headers.setdefault("Cache-Control", "no-store")
    headers["X-Content-Type-Options"] = "nosniff"
    headers["X-Request-ID"] = request_id_variable.get() or ""


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    # The route's name stands for the URL, whose path and query hold users' input.
    fields = {
        "method": scope["method"],
        "route": getattr(scope.get("route"), "name", None),
        "status": status_code,
        "duration_ms": round(duration_seconds * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})


class RequestMiddleware:
    """Assigns the request ID, adds the default response headers and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        # Not reset: uvicorn logs an unhandled exception later, in this request's task.
        request_id_variable.set(token_hex(8))
        start_time = perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                add_default_headers(MutableHeaders(scope=message))
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            log_request(scope, status_code, perf_counter() - start_time)
