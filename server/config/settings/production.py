"""Production settings, read from the environment. docs/deployment.md lists the variables."""

import os

import environ
from django.core.exceptions import ImproperlyConfigured

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings

_REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "S3_BUCKET_NAME",
    "S3_REGION_NAME",
    "S3_ACCESS_KEY_ID",
    "S3_SECRET_ACCESS_KEY",
]

if missing_names := [name for name in _REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_names)}.")

env = environ.Env()

# Secrets bypass `env`, which reads a value that starts with `$` as another variable's name.
SECRET_KEY = os.environ["SECRET_KEY"]
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = build_database_settings(env("DATABASE_URL"), env.int("DATABASE_POOL_SIZE", default=10))

redis_key_prefix = env("REDIS_KEY_PREFIX", default="ironweek")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # `socket_timeout` must exceed the 5 s for which the layer blocks on an idle channel.
            "hosts": [
                {"address": env("REDIS_URL"), "socket_connect_timeout": 1, "socket_timeout": 10}
            ],
            "prefix": f"{redis_key_prefix}:channels",
        },
    }
}

CELERY_BROKER_URL = env("REDIS_URL")
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Requests publish tasks, so publishing must fail promptly when the broker is down.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{redis_key_prefix}:celery:",
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env("DEFAULT_FROM_EMAIL")

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env("S3_BUCKET_NAME"),
            "region_name": env("S3_REGION_NAME"),
            "endpoint_url": env("S3_ENDPOINT_URL", default="") or None,
            "access_key": os.environ["S3_ACCESS_KEY_ID"],
            "secret_key": os.environ["S3_SECRET_ACCESS_KEY"],
            "signature_version": "s3v4",
            "querystring_expire": base.EXPORT_URL_LIFETIME_SECONDS,
            "object_parameters": {"ContentDisposition": "attachment"},
        },
    }
}

GOOGLE_CLIENT_IDS = env.list("GOOGLE_CLIENT_IDS", default=[])
PURCHASE_VERIFIER = env("PURCHASE_VERIFIER", default=None)

REST_FRAMEWORK = {**base.REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
