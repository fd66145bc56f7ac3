from typing import Any

from channels.middleware import BaseMiddleware
from django.conf import settings


async def deny_socket(scope: Any, receive: Any, send: Any) -> None:
    """An ASGI application that refuses the handshake, which the client sees as a 403."""
    await send({"type": "websocket.close"})


def is_secure_socket(scope: dict[str, Any]) -> bool:
    forwarded_protocols = dict(scope["headers"]).get(b"x-forwarded-proto")
    if settings.TRUSTED_PROXY_COUNT and forwarded_protocols is not None:
        return forwarded_protocols.split(b",")[0].strip() in (b"https", b"wss")
    return scope.get("scheme") == "wss"


class SecureSocketMiddleware(BaseMiddleware):
    """Where HTTPS is enforced, refuses an unencrypted socket before its token is sent."""

    async def __call__(self, scope: Any, receive: Any, send: Any) -> Any:
        if settings.SECURE_SSL_REDIRECT and not is_secure_socket(scope):
            return await deny_socket(scope, receive, send)
        return await super().__call__(scope, receive, send)
