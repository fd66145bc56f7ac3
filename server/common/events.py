"""Events for open sockets. They are hints: losing one fails no request and loses no data."""

import asyncio
import logging
from collections.abc import Iterable
from functools import partial
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

Resource = Literal["rounds", "members", "referrals", "board"]

LEAGUE_GROUP = "league"
# No socket joins this group.
PROBE_GROUP = "probe"
CHANNEL_LAYER_ERRORS = (RedisError, OSError)
PUBLISH_WAIT_SECONDS = 0.3


def get_member_group(member_id: UUID) -> str:
    return f"member.{member_id}"


def get_token_group(auth_token_id: int) -> str:
    return f"token.{auth_token_id}"


async def publish_event(groups: Iterable[str], message: dict[str, Any]) -> bool:
    """Sends `message` to `groups`, and returns whether Redis accepted it."""
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        for group in groups:
            await channel_layer.group_send(group, message)
    except CHANNEL_LAYER_ERRORS as error:
        logger.warning("Event %s not published: %s", message["type"], type(error).__name__)
        return False
    return True


async def is_channel_layer_available() -> bool:
    return await publish_event([PROBE_GROUP], {"type": "probe"})


@async_to_sync
async def send_to_groups(groups: Iterable[str], message: dict[str, Any]) -> None:
    """Publishes `message`, blocking the caller for at most PUBLISH_WAIT_SECONDS.

    The channel layer publishes under one lock, so its socket timeout does not bound the wait.
    """
    publication = asyncio.create_task(publish_event(groups, message))
    await asyncio.wait([publication], timeout=PUBLISH_WAIT_SECONDS)


def publish_change(*resources: Resource, member_ids: Iterable[UUID] | None = None) -> None:
    """After commit, tells `member_ids` (by default, every member) to refetch `resources`."""
    groups = [LEAGUE_GROUP] if member_ids is None else list(map(get_member_group, member_ids))
    message = {"type": "resources.changed", "resources": list(resources)}
    transaction.on_commit(partial(send_to_groups, groups, message))
