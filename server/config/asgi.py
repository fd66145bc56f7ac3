from typing import Any

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import path, re_path

# This loads the apps, so it precedes the imports that need models.
django.setup(set_prefix=False)

from common.body_limit import BodyLimitMiddleware  # noqa: E402
from common.request_parsing import StrictASGIHandler  # noqa: E402
from common.socket_security import SecureSocketMiddleware, deny_socket  # noqa: E402
from members.services import MAX_PHOTO_BYTE_COUNT  # noqa: E402
from notifications.consumers import EventConsumer  # noqa: E402

MAX_BODY_BYTE_COUNT = 1024 * 1024
MULTIPART_OVERHEAD_BYTE_COUNT = 64 * 1024

http_application = BodyLimitMiddleware(
    StrictASGIHandler(),
    max_size=MAX_BODY_BYTE_COUNT,
    max_size_by_route={("POST", "/me/photo"): MAX_PHOTO_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT},
)
# The stubs type `path` and `re_path` for HTTP views only.
socket_routes: list[Any] = [
    path("ws/events", EventConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", deny_socket),  # type: ignore[arg-type]
]
socket_application = SecureSocketMiddleware(URLRouter(socket_routes))

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})
