from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from sync.consumers import LiveUpdateConsumer

# Django's stubs type these functions for views, not for ASGI applications.
websocket_urlpatterns: list[Any] = [
    path("sync/live", LiveUpdateConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
