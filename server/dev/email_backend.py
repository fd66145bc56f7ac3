"""Stands in for the mail server: prints each text and keeps the latest for the preview.

They are kept in Redis because both the web and the worker process send texts.
"""

import logging
import uuid
from collections.abc import Sequence
from functools import cache
from typing import Any, cast

import orjson
from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone
from redis import Redis, RedisError

from common.json_format import render_json

logger = logging.getLogger(__name__)

MAX_TEXT_COUNT = 100


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(settings.REDIS_URL, socket_timeout=1)


def get_texts_key() -> str:
    return f"{settings.NAMESPACE}:texts"


def store_text(*, address: str, body: str) -> None:
    text = {"id": uuid.uuid4(), "to": address, "body": body, "sent_at": timezone.now()}
    pipeline = get_redis_client().pipeline()
    pipeline.rpush(get_texts_key(), render_json(text))
    pipeline.ltrim(get_texts_key(), -MAX_TEXT_COUNT, -1)
    pipeline.execute()


def list_texts() -> list[dict[str, Any]]:
    """Returns the latest texts, oldest first, as `{id, to, body, sentAt}`."""
    rows = cast(list[bytes], get_redis_client().lrange(get_texts_key(), 0, -1))
    return [orjson.loads(row) for row in rows]


def clear_texts() -> None:
    get_redis_client().delete(get_texts_key())


class EmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for email in email_messages:
            # Printed and not logged, since the log formatter would redact the code.
            print(f"Text to {email.to[0]}: {email.body}", flush=True)
            try:
                store_text(address=email.to[0], body=str(email.body))
            except RedisError as error:
                logger.warning("Text not stored for the preview: %s", type(error).__name__)
        return len(email_messages)
