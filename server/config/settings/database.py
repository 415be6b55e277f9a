from typing import Any

import environ


def build_database_settings(database_url: str, pool_size: int = 10) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", 5)
    options["pool"] = {"min_size": 1, "max_size": pool_size, "timeout": 5}
    return {"default": database}
