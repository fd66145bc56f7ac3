"""The frames that the app sends on /ws/events."""

from dataclasses import dataclass
from uuid import UUID

import orjson


@dataclass(frozen=True)
class AuthenticateFrame:
    token: str


@dataclass(frozen=True)
class AckFrame:
    notification_id: UUID


def parse_frame(text: str | None) -> AuthenticateFrame | AckFrame | None:
    """Returns None for a binary, malformed or unknown frame."""
    try:
        match orjson.loads(text or ""):
            case {"type": "authenticate", "token": str(token)}:
                return AuthenticateFrame(token)
            case {"type": "ack", "id": str(notification_id)}:
                return AckFrame(UUID(notification_id))
            case _:
                return None
    except ValueError:
        return None
