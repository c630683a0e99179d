from contextlib import contextmanager
from threading import Thread

import uvicorn
from redis import Redis

from tests.support.mailbox import LOOPBACK_ADDRESS
from tests.support.polling import wait_until
from zebulab.main import create_app


@contextmanager
def run_api_server(http):
    """Yield the port of a second API instance, which gets the events of `http` through Redis."""
    settings = http.app.state.settings
    config = uvicorn.Config(create_app(settings), host=LOOPBACK_ADDRESS, port=0, log_config=None)
    server = uvicorn.Server(config)
    listener = config.bind_socket()
    thread = Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    channel = http.app.state.dispatcher.event_bus.channel
    try:
        with Redis.from_url(str(settings.redis_url)) as redis:
            wait_until(
                lambda: server.started and redis.pubsub_numsub(channel)[0][1] == 2,
                "both API instances subscribe",
            )
        yield listener.getsockname()[1]
    finally:
        server.should_exit = True
        thread.join()
