from redis import Redis

from zebulab.adapters.redis_options import build_key_prefix


def delete_redis_keys(settings):
    """Delete the keys of the deployment that `settings` describes, and no others."""
    with Redis.from_url(str(settings.redis_url)) as redis:
        for key in redis.scan_iter(f"{build_key_prefix(settings)}*"):
            redis.delete(key)
