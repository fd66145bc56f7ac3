"""JSON on the wire is camelCase; Python code uses snake_case."""

from collections.abc import Mapping
from functools import cache
from typing import IO, Any

import orjson
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

CONTAINER_TYPES = (dict, list)


@cache
def camelize_key(key: str) -> str:
    first_word, *other_words = key.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


def camelize_keys(data: Any, copies_by_id: dict[int, dict[str, Any]]) -> Any:
    """The camel-case package's `camelize` runs a regex per key, which dominates a large reply.

    With `copies_by_id`, a dict that recurs, such as a member of many rounds, is converted once.
    """
    if isinstance(data, list):
        return [camelize_keys(item, copies_by_id) for item in data]
    if not isinstance(data, dict):
        return data
    if id(data) not in copies_by_id:
        copies_by_id[id(data)] = {
            camelize_key(key): (
                camelize_keys(value, copies_by_id) if isinstance(value, CONTAINER_TYPES) else value
            )
            for key, value in data.items()
        }
    return copies_by_id[id(data)]


def render_json(data: object) -> bytes:
    return orjson.dumps(camelize_keys(data, {}), option=orjson.OPT_UTC_Z)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: object,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else render_json(data)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return underscoreize(orjson.loads(stream.read()))
        except (orjson.JSONDecodeError, RecursionError) as error:
            raise ParseError from error
