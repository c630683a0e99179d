"""Reproduces a race with a fixed winner."""

import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

from sqlalchemy import text

from zebulab.database import create_session
from zebulab.domain.enums import Role
from zebulab.services.access import Actor

POLL_INTERVAL_SECONDS = 0.01
SELECT_IS_BLOCKED = text(
    "SELECT count(*) > 0 FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def interleave_request(factory, send_request, service, caller, **arguments):
    """Call `service` as `caller`, and commit once `send_request` is blocked or has finished.

    Return the response of `send_request`.
    """
    portal, user = factory.http.portal, caller.user
    actor = Actor(UUID(user["id"]), Role(user["role"]), user["displayName"])
    session_context = create_session(factory.http.app.state.engine)
    with (
        ThreadPoolExecutor(1) as executor,
        portal.wrap_async_context_manager(session_context) as session,
    ):
        portal.call(partial(service, session, actor=actor, **arguments))
        portal.call(session.flush)
        future = executor.submit(send_request)
        while not future.done() and not factory.database.fetch_value(SELECT_IS_BLOCKED):
            time.sleep(POLL_INTERVAL_SECONDS)
        portal.call(session.commit)
        return future.result()
