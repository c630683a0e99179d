"""The WebSocket. The app sends {"token": ...} first, and then receives LiveEvent messages."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from zebulab.api.socket_registry import READY_EVENT, EventQueue
from zebulab.database import create_session
from zebulab.errors import UnauthenticatedError
from zebulab.schemas.live_events import LiveEvent, LiveEventType, SocketAuthentication
from zebulab.services.sessions import SignedInActor, authenticate_token

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
SESSION_CHECK_INTERVAL_SECONDS = 300
UNAUTHENTICATED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408

router = APIRouter()
webhooks = APIRouter()


@webhooks.post("liveEvent")
def describe_live_event(body: LiveEvent) -> None:
    """Not an HTTP call: this declares the messages of the WebSocket at /events."""


async def authenticate_socket(socket: WebSocket, token: str) -> SignedInActor:
    """Uses a session of its own, so that an open socket holds no database connection."""
    async with create_session(socket.app.state.read_engine) as session:
        return await authenticate_token(session, settings=socket.app.state.settings, token=token)


async def wait_for_event(queue: EventQueue) -> LiveEvent:
    """Return a heartbeat when no event arrives within HEARTBEAT_INTERVAL_SECONDS."""
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            return await queue.get()
    except TimeoutError:
        return LiveEvent(type=LiveEventType.HEARTBEAT)


async def send_events(socket: WebSocket, token: str, queue: EventQueue) -> None:
    while True:
        event = await wait_for_event(queue)
        # "ready" follows a gap, in which a revocation may have been missed.
        if event.type in (LiveEventType.SESSIONS_REVOKED, LiveEventType.READY):
            await authenticate_socket(socket, token)
        if event.type != LiveEventType.SESSIONS_REVOKED:
            await socket.send_text(event.model_dump_json())


async def watch_session(socket: WebSocket, token: str) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
        await authenticate_socket(socket, token)


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_socket(socket: WebSocket) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        return
    token = SocketAuthentication.model_validate_json(message.get("text") or "").token
    actor = await authenticate_socket(socket, token)
    with socket.app.state.socket_registry.subscribe(actor) as queue:
        queue.put_nowait(READY_EVENT)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_events(socket, token, queue))
            tasks.create_task(watch_session(socket, token))
            tasks.create_task(wait_for_disconnect(socket))


@router.websocket("/events")
async def stream_events(socket: WebSocket) -> None:
    await socket.accept()
    close_code = None
    try:
        await serve_socket(socket)
    except* (UnauthenticatedError, ValidationError):
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* TimeoutError:
        close_code = TIMEOUT_CLOSE_CODE
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await socket.close(close_code)
