"""The API application. Run it with `uvicorn --factory zebulab.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from zebulab.adapters.event_bus import EventBus
from zebulab.adapters.render_pool import close_render_pool
from zebulab.adapters.task_queue import TaskQueue, create_celery
from zebulab.api.body_limit import BodyLimitResponseMiddleware
from zebulab.api.error_handlers import add_error_handlers
from zebulab.api.live_events import webhooks
from zebulab.api.middleware import RequestMiddleware
from zebulab.api.routes import router
from zebulab.api.socket_registry import SocketRegistry
from zebulab.connection_pool import FairPool
from zebulab.database import create_database_engine, create_read_engine
from zebulab.logs import configure_logging
from zebulab.services.dispatch import Dispatcher
from zebulab.settings import Settings

GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    if app.state.settings is None:
        # In this order, uvicorn still prints which setting is invalid.
        app.state.settings = Settings()
        configure_logging(app.state.settings.log_level)
    settings = app.state.settings
    pool_options = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "poolclass": FairPool,
        # The most recently used connection has the most prepared statements.
        "pool_use_lifo": True,
        "pool_timeout": settings.database_pool_timeout_seconds,
    }
    app.state.engine = create_database_engine(settings, **pool_options)
    app.state.read_engine = create_read_engine(settings, **pool_options)
    event_bus = EventBus(settings)
    app.state.dispatcher = Dispatcher(
        event_bus, TaskQueue(create_celery(settings)), app.state.read_engine
    )
    app.state.socket_registry = SocketRegistry()
    forwarding = asyncio.create_task(app.state.socket_registry.forward_events(event_bus))
    # Keeps the garbage collector from rescanning the loaded modules during large responses.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    forwarding.cancel()
    await asyncio.wait([forwarding])
    close_render_pool()
    await event_bus.close()
    await app.state.engine.dispose()
    await app.state.read_engine.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    """Without `settings`, the application reads the environment and configures logs at startup."""
    app = FastAPI(
        title="Zebu Lab",
        version="0.1.1",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: to_camel(route.name),
        docs=None,
        webhooks=webhooks,
    )
    app.state.settings = settings
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    app.include_router(router)
    return app
