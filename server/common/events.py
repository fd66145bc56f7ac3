"""Events for open sockets. They are hints: losing one fails no request and loses no data."""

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


def get_member_group(member_id: UUID) -> str:
    return f"member.{member_id}"


def send_to_groups(groups: Iterable[str], message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        for group in groups:
            async_to_sync(channel_layer.group_send)(group, message)
    except (RedisError, OSError) as error:
        logger.warning("Event %s not published: %s", message["type"], type(error).__name__)


def publish_change(*resources: Resource, member_ids: Iterable[UUID] | None = None) -> None:
    """After commit, tells `member_ids` (by default, every member) to refetch `resources`."""
    groups = [LEAGUE_GROUP] if member_ids is None else list(map(get_member_group, member_ids))
    message = {"type": "resources.changed", "resources": list(resources)}
    transaction.on_commit(partial(send_to_groups, groups, message))
