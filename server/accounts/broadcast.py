"""Sends channel layer events to a user's open sockets."""

import asyncio
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

BROADCAST_TIMEOUT_SECONDS = 0.5


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


async def send_event(group_name: str, event: dict[str, str]) -> None:
    async with asyncio.timeout(BROADCAST_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, event)


def broadcast_on_commit(user_id: UUID, event: dict[str, str]) -> None:
    """Sends `event` after the commit. A channel layer failure is logged and fails no request."""
    group_name = get_user_group_name(user_id)
    transaction.on_commit(lambda: async_to_sync(send_event)(group_name, event), robust=True)
