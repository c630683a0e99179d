"""The size limit of a request body, and the refusal of a larger one."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from zebulab.api.error_handlers import build_error_response
from zebulab.errors import TooLargeError

MAX_BODY_BYTES = 1024 * 1024


class BodyLimitResponseMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, with a refusal."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                await build_error_response(TooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
