"""Sends channel layer events to a user's open sockets."""

import asyncio
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

BROADCAST_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


async def send_event(user_id: UUID, event: dict[str, str]) -> None:
    # The first lookup imports the backend, which must not count towards the timeout.
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await channel_layer.group_send(get_user_group_name(user_id), event)


def broadcast_on_commit(user_id: UUID, event: dict[str, str]) -> None:
    """Sends `event` after the commit. A channel layer failure is logged and fails no request."""
    transaction.on_commit(lambda: async_to_sync(send_event)(user_id, event), robust=True)
