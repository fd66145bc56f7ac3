"""The /ws/events socket. It authenticates by token, never by cookie, so any Origin is accepted."""

import asyncio
import logging
from contextlib import suppress
from enum import IntEnum
from typing import Any

from channels.db import DatabaseSyncToAsync
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings

from accounts.models import AuthToken
from accounts.tokens import find_valid_token, hash_token
from common.database import DATABASE_ERRORS
from common.events import (
    CHANNEL_LAYER_ERRORS,
    LEAGUE_GROUP,
    get_member_group,
    get_token_group,
    is_channel_layer_available,
)
from common.json_format import render_json
from common.socket_security import deny_socket
from notifications.delivery import acknowledge_notification
from notifications.frames import AckFrame, AuthenticateFrame, parse_frame

logger = logging.getLogger(__name__)

# By default Channels runs the queries of all sockets on one thread, where a slow one would delay
# every event. Each call returns its connection to the pool.
find_valid_token_async = DatabaseSyncToAsync(find_valid_token, thread_sensitive=False)
acknowledge_async = DatabaseSyncToAsync(acknowledge_notification, thread_sensitive=False)


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    INVALID_TOKEN = 4401
    AUTHENTICATION_TIMEOUT = 4408


class EventConsumer(AsyncWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        self.auth_token: AuthToken | None = None
        self.joined_groups: list[str] = []
        self.is_closed = False
        # Set to the authentication timeout at first, and to the periodic check afterwards.
        self.watchdog: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels subscribes before any handler runs, and leaks the channel if that fails.
        if not await is_channel_layer_available():
            await deny_socket(scope, receive, send)
            return
        try:
            await super().__call__(scope, receive, send)
        finally:
            self.cancel_watchdog()
            for group in self.joined_groups:
                with suppress(*CHANNEL_LAYER_ERRORS):
                    await self.channel_layer.group_discard(group, self.channel_name)

    async def connect(self) -> None:
        await self.accept()
        self.watchdog = asyncio.create_task(self.close_after_authentication_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        """Requires an AuthenticateFrame first, and afterwards ignores all but AckFrames."""
        if self.is_closed:
            return
        frame = parse_frame(text_data)
        try:
            if self.auth_token is None and isinstance(frame, AuthenticateFrame):
                await self.authenticate(frame.token)
            elif self.auth_token is None:
                await self.close_once(CloseCode.INVALID_FRAME)
            elif isinstance(frame, AckFrame):
                await acknowledge_async(
                    notification_id=frame.notification_id, member_id=self.auth_token.user_id
                )
        except (*DATABASE_ERRORS, *CHANNEL_LAYER_ERRORS) as error:
            logger.warning("Socket closed: %s", type(error).__name__)
            await self.close_once(CloseCode.TRY_AGAIN_LATER)

    async def authenticate(self, token: str) -> None:
        self.cancel_watchdog()
        key = hash_token(token)
        if auth_token := await find_valid_token_async(key=key):
            await self.join_groups(auth_token)
            # A revocation published before the groups were joined is seen only in the database.
            self.auth_token = await find_valid_token_async(key=key)
        if self.auth_token is None:
            await self.close_once(CloseCode.INVALID_TOKEN)
        else:
            self.watchdog = asyncio.create_task(self.check_periodically(key))
            await self.send_frame({"type": "ready"})

    async def join_groups(self, auth_token: AuthToken) -> None:
        self.joined_groups = [
            LEAGUE_GROUP,
            get_member_group(auth_token.user_id),
            get_token_group(auth_token.id),
        ]
        for group in self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)

    def cancel_watchdog(self) -> None:
        if self.watchdog is not None:
            self.watchdog.cancel()

    async def close_after_authentication_timeout(self) -> None:
        await asyncio.sleep(settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close_once(CloseCode.AUTHENTICATION_TIMEOUT)

    async def check_periodically(self, key: str) -> None:
        """Covers events lost while Redis is down: a revocation, or changes to refetch."""
        while not self.is_closed:
            await asyncio.sleep(settings.SOCKET_CHECK_INTERVAL_SECONDS)
            with suppress(*DATABASE_ERRORS):
                if await find_valid_token_async(key=key) is None:
                    await self.close_once(CloseCode.INVALID_TOKEN)
            if not await is_channel_layer_available():
                await self.close_once(CloseCode.TRY_AGAIN_LATER)

    async def close_once(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            with suppress(OSError):
                await self.close(code.value)

    async def send_frame(self, frame: dict[str, Any]) -> None:
        if not self.is_closed:
            # An ASGI server raises OSError when the peer has disconnected.
            with suppress(OSError):
                await self.send(render_json(frame).decode())

    async def resources_changed(self, event: dict[str, Any]) -> None:
        for resource in event["resources"]:
            await self.send_frame({"type": "changed", "resource": resource})

    async def notification_pushed(self, event: dict[str, Any]) -> None:
        await self.send_frame({"type": "notification", **event["notification"]})

    async def token_revoked(self, event: dict[str, Any]) -> None:
        await self.close_once(CloseCode.INVALID_TOKEN)
