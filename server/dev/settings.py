"""Development settings. They need only PostgreSQL, and hand in stand-ins for everything else."""

import os
from pathlib import Path

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings

# DEBUG stays off: the server listens on the LAN, and errors keep their production shape.
SECRET_KEY = "insecure-development-key-that-signs-only-local-tokens"
ALLOWED_HOSTS = ["*"]

# daphne replaces `runserver` with an ASGI server, which also serves WebSockets.
INSTALLED_APPS = ["daphne", *base.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

# The default connects through the local socket as the operating system's user, as `psql` does.
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgres:///ironweek"
DATABASES = build_database_settings(DATABASE_URL)

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Ironweek <no-reply@ironweek.test>"

MEDIA_ROOT = os.environ.get("MEDIA_ROOT") or str(Path(__file__).parent / "media")
STORAGES = {"default": {"BACKEND": "dev.storage.SignedFileSystemStorage"}}

GOOGLE_TOKEN_VERIFIER = "dev.verifiers.verify_fake_id_token"
PURCHASE_VERIFIER = "dev.verifiers.verify_fake_receipt"

THROTTLE_RATES = dict.fromkeys(base.THROTTLE_RATES, "10000/minute")
