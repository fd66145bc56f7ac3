"""Refuses an oversized request body. Django itself stores a whole body before any view runs."""

from collections.abc import Mapping

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)

from common.exception_handler import build_generic_response


def get_declared_size(scope: HTTPScope) -> int:
    content_length = dict(scope["headers"]).get(b"content-length", b"")
    return int(content_length) if content_length.isdigit() else 0


async def send_too_large_response(send: ASGISendCallable) -> None:
    body = build_generic_response(413).content
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send(
        {"type": "http.response.start", "status": 413, "headers": headers, "trailers": False}
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})


class BodyLimitMiddleware:
    """ASGI middleware. Sizes are in bytes, and a route is a `(method, path)` pair."""

    def __init__(
        self,
        application: ASGI3Application,
        *,
        max_size: int,
        max_size_by_route: Mapping[tuple[str, str], int],
    ) -> None:
        self.application = application
        self.max_size = max_size
        self.max_size_by_route = max_size_by_route

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_size = self.max_size_by_route.get((scope["method"], path), self.max_size)
        if get_declared_size(scope) > max_size:
            await send_too_large_response(send)
            return

        received_size = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_size
            event = await receive()
            if event["type"] == "http.request":
                received_size += len(event.get("body", b""))
            if received_size <= max_size:
                return event
            await send_too_large_response(send)
            # Django abandons a disconnected request without a response of its own.
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)
