"""Keeps malformed request headers from causing a 500."""

from collections.abc import Iterable, Mapping
from typing import IO, Any

from django.core.handlers.asgi import ASGIHandler, ASGIRequest
from django.http import HttpResponse
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import MultiPartParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from common.exception_handler import build_generic_response

# Django's `parse_header_parameters` raises these for a malformed RFC 2231 parameter.
HEADER_PARSING_ERRORS = (ValueError, TypeError)


class StrictASGIHandler(ASGIHandler):
    """Answers 400 if the request object cannot be built, which happens before any middleware."""

    def create_request(
        self, scope: Mapping[str, Any], body_file: IO[bytes]
    ) -> tuple[ASGIRequest, None] | tuple[None, HttpResponse]:
        try:
            return self.request_class(scope, body_file), None
        except HEADER_PARSING_ERRORS:
            return None, build_generic_response(400)


class JsonOnlyNegotiation(DefaultContentNegotiation):
    """Does not parse the Accept header, since every view has one renderer."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        [renderer] = renderers
        return renderer, renderer.media_type


class Utf8MultiPartParser(MultiPartParser):
    """Ignores the request's `charset`: Django accepts codecs such as idna, which then raise."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        utf8_context = {**(parser_context or {}), "encoding": "utf-8"}
        try:
            return super().parse(stream, media_type, utf8_context)
        except HEADER_PARSING_ERRORS as error:
            raise ParseError from error
