"""Builds the PostgreSQL and Redis settings from their URLs."""

from typing import Any

import environ

CONNECT_TIMEOUT_SECONDS = 3
# Covers the queue of a whole league's simultaneous RSVPs, within the app's timeout of 10 s.
POOL_TIMEOUT_SECONDS = 7
REDIS_TIMEOUT_SECONDS = 0.5


def build_databases(database_url: str, *, pool_size: int = 16) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
        # A short reconnect_timeout ends the pool's exponential backoff, so that the first request
        # after a long outage connects at once.
        "pool": {
            "min_size": 2,
            "max_size": pool_size,
            "timeout": POOL_TIMEOUT_SECONDS,
            "reconnect_timeout": 3,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_channel_layers(redis_url: str, *, prefix: str = "linkside") -> dict[str, Any]:
    """Redis pub/sub ignores the database number, so `prefix` separates deployments."""
    host = {
        "address": redis_url,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    return {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": prefix},
        }
    }
