"""The WebSocket /sync/live. docs/api.md describes its messages."""

import asyncio
import json
from dataclasses import dataclass
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import SESSION_ID_CLAIM, SessionTokenAuthentication
from accounts.broadcast import get_user_group_name
from accounts.errors import PremiumRequiredError
from accounts.services.entitlements import require_premium

AUTHENTICATION_TIMEOUT_SECONDS = 10


class CloseCode(IntEnum):
    """4000 plus the HTTP status with the same meaning."""

    MALFORMED_MESSAGE = 4400
    NOT_AUTHENTICATED = 4401
    PREMIUM_REQUIRED = 4403
    AUTHENTICATION_TIMEOUT = 4408


@dataclass(frozen=True)
class Subscription:
    raw_token: bytes
    session_id: str
    group_name: str


def parse_token(text_data: str | None) -> bytes | None:
    """Returns the token of an `authenticate` message, or None for any other frame."""
    try:
        match json.loads(text_data or ""):
            case {"type": "authenticate", "token": str(token)}:
                return token.encode()
            case _:
                return None
    except (ValueError, RecursionError):
        return None


def authorize_token(raw_token: bytes) -> Subscription:
    """Applies the checks of GET /sync to `raw_token`."""
    authentication = SessionTokenAuthentication()
    token = authentication.get_validated_token(raw_token)
    user = authentication.get_user(token)
    require_premium(user)
    return Subscription(raw_token, token[SESSION_ID_CLAIM], get_user_group_name(user.id))


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
    subscription: Subscription
    timeout_task: asyncio.Task[None]
    has_received_message = False

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT.value)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.has_received_message:
            return
        self.has_received_message = True
        self.timeout_task.cancel()

        raw_token = parse_token(text_data)
        if raw_token is None:
            await self.close(CloseCode.MALFORMED_MESSAGE.value)
        elif subscription := await self.authorize_or_close(raw_token):
            self.subscription = subscription
            # The base class leaves `self.groups` on disconnect.
            self.groups = [subscription.group_name]
            await self.channel_layer.group_add(subscription.group_name, self.channel_name)
            await self.send_json({"type": "ready"})

    async def authorize_or_close(self, raw_token: bytes) -> Subscription | None:
        try:
            return await database_sync_to_async(authorize_token)(raw_token)
        except AuthenticationFailed:
            await self.close(CloseCode.NOT_AUTHENTICATED.value)
        except PremiumRequiredError:
            await self.close(CloseCode.PREMIUM_REQUIRED.value)
        return None

    async def records_changed(self, event: dict[str, str]) -> None:
        """Handles `records.changed`. Authorizes again, because `access.changed` can be lost."""
        if event["origin_session_id"] == self.subscription.session_id:
            return
        if await self.authorize_or_close(self.subscription.raw_token):
            await self.send_json({"type": "changed"})

    async def access_changed(self, event: dict[str, str]) -> None:
        """Handles `access.changed`, which follows a revocation or a new receipt."""
        await self.authorize_or_close(self.subscription.raw_token)
