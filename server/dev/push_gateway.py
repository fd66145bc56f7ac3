import logging
from collections import deque
from typing import Any, NamedTuple
from uuid import UUID

from notifications.socket_gateway import SocketPushGateway

logger = logging.getLogger(__name__)


class Push(NamedTuple):
    member_id: UUID
    title: str
    body: str


sent_pushes: deque[Push] = deque(maxlen=1000)


class LoggingPushGateway(SocketPushGateway):
    """Logs each send, keeps it in `sent_pushes` and forwards it over the socket."""

    def send(self, member_id: UUID, title: str, body: str, **details: Any) -> bool:
        logger.info("Push to member %s: %s: %s", member_id, title, body)
        sent_pushes.append(Push(member_id, title, body))
        return super().send(member_id, title, body, **details)
