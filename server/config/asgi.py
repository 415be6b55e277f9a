import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = get_asgi_application()

# Consumers import models, which need the app registry that the call above loads.
from sync.routing import websocket_urlpatterns  # noqa: E402

# Sockets authenticate with a token and never with a cookie, so they need no Origin check.
application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
