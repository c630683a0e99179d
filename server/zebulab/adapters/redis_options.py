"""What the event bus and the task queue have in common."""

from urllib.parse import urlsplit

from zebulab.settings import Settings

REDIS_TIMEOUT_SECONDS = 1


def build_key_prefix(settings: Settings) -> str:
    """Keeps apart the keys and channels of deployments that share a Redis server."""
    # Channels ignore the Redis database number, so the prefix repeats it.
    redis_database, postgres_database = (
        urlsplit(str(url)).path.lstrip("/") for url in (settings.redis_url, settings.database_url)
    )
    return f"zebulab:{redis_database}:{postgres_database}:"
