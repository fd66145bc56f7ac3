"""Renders every error as `{code, message, fieldErrors}`."""

import logging
from typing import Any

from django.http import Http404, HttpRequest, HttpResponse
from rest_framework import exceptions
from rest_framework.response import Response

from common.database import DATABASE_ERRORS, replace_broken_connections
from common.errors import ApiError
from common.json_format import render_json

logger = logging.getLogger(__name__)

GENERIC_ERRORS = {
    400: ("bad_request", "We couldn't read that request."),
    401: ("not_signed_in", "Please sign in again."),
    403: ("admin_only", "Only league admins can do that."),
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't available here."),
    413: ("too_large", "That's too large to send."),
    500: ("server_error", "Something went wrong on our end. Please try again."),
    503: ("unavailable", "Linkside is unavailable right now. Please try again."),
}


def build_error_body(
    code: str, message: str, field_errors: dict[str, list[str]] | None = None
) -> dict[str, Any]:
    return {"code": code, "message": message, "field_errors": field_errors or {}}


def build_generic_error_body(status_code: int) -> dict[str, Any]:
    return build_error_body(*GENERIC_ERRORS.get(status_code, GENERIC_ERRORS[400]))


def flatten_messages(detail: object) -> list[str]:
    """Returns the messages of a nested DRF validation `detail`, in order."""
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    return [str(detail)]


def build_validation_error_body(error: exceptions.ValidationError) -> dict[str, Any]:
    details = error.detail if isinstance(error.detail, dict) else {}
    field_errors = {
        str(field): flatten_messages(detail)
        for field, detail in details.items()
        if field != "non_field_errors"
    }
    return build_error_body("invalid_input", flatten_messages(error.detail)[0], field_errors)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """DRF's EXCEPTION_HANDLER. Returning None passes `error` on to `handle_server_error`."""
    if isinstance(error, ApiError):
        body = build_error_body(error.code, error.message, error.field_errors)
        return Response(body, error.status_code, headers=error.headers)
    if isinstance(error, exceptions.ValidationError):
        return Response(build_validation_error_body(error), 400)
    if isinstance(error, exceptions.APIException):
        headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
        body = build_generic_error_body(error.status_code)
        return Response(body, error.status_code, headers=headers)
    if isinstance(error, Http404):
        return Response(build_generic_error_body(404), 404)
    if isinstance(error, DATABASE_ERRORS):
        logger.error("Database unavailable: %s", type(error).__name__)
        replace_broken_connections()
        return Response(build_generic_error_body(503), 503)
    return None


def build_generic_response(status_code: int) -> HttpResponse:
    content = render_json(build_generic_error_body(status_code))
    return HttpResponse(content, status=status_code, content_type="application/json")


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_generic_response(400)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return build_generic_response(404)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    return build_generic_response(500)
