"""Builds connection settings from URLs."""

from typing import Any

import environ


def build_database_settings(database_url: str, pool_size: int = 10) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", 5)
    options["pool"] = {"min_size": 1, "max_size": pool_size, "timeout": 5}
    return {"default": database}


def build_channel_layer_settings(redis_url: str, key_prefix: str = "asgi") -> dict[str, Any]:
    # `socket_timeout` must exceed the 5 s for which the layer blocks on an idle channel.
    host = {"address": redis_url, "socket_connect_timeout": 1, "socket_timeout": 10}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": key_prefix},
        }
    }
