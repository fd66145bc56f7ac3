"""Reads environment variables. Each reader raises ImproperlyConfigured for an unusable value."""

import os
from string import Formatter
from typing import Any
from urllib.parse import urlsplit
from zoneinfo import available_timezones

import environ
from django.core.exceptions import ImproperlyConfigured, ValidationError
from django.core.validators import validate_email

SMTP_SCHEMES = ("smtp", "smtp+tls", "smtp+ssl")
GATEWAY_PLACEHOLDERS = {"national_number", "digits", "e164"}


def read_required(name: str) -> str:
    """Bypasses django-environ, which takes a value that starts with `$` for a variable's name."""
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


def read_list(name: str) -> list[str]:
    items = read_required(name).replace(",", " ").split()
    if not items:
        raise ImproperlyConfigured(f"{name} must be a comma-separated list of at least one item.")
    return items


def read_count(name: str) -> int:
    value = read_required(name)
    if not value.isdecimal():
        raise ImproperlyConfigured(f"{name} must be an integer of at least 0.")
    return int(value)


def read_url(name: str, *, schemes: tuple[str, ...]) -> str:
    url = read_required(name)
    if urlsplit(url).scheme not in schemes:
        raise ImproperlyConfigured(f"{name} must be a URL with the scheme {' or '.join(schemes)}.")
    return url


def read_time_zone(name: str, *, default: str) -> str:
    time_zone = os.environ.get(name) or default
    if time_zone not in available_timezones():
        raise ImproperlyConfigured(f"{name} must be an IANA time zone, such as {default}.")
    return time_zone


def read_email_settings(name: str) -> dict[str, Any]:
    email_settings: dict[str, Any] = environ.Env.email_url_config(
        read_url(name, schemes=SMTP_SCHEMES)
    )
    if not (email_settings["EMAIL_HOST"] and email_settings["EMAIL_PORT"]):
        raise ImproperlyConfigured(f"{name} must have a host and a port.")
    return email_settings


def is_gateway_template(template: str) -> bool:
    try:
        placeholders = {name for _, name, _, _ in Formatter().parse(template) if name is not None}
        if not placeholders or not placeholders <= GATEWAY_PLACEHOLDERS:
            return False
        validate_email(template.format_map(dict.fromkeys(placeholders, "1")))
    except (ValueError, ValidationError):
        return False
    return True


def read_gateway_template(name: str) -> str:
    template = read_required(name)
    if not is_gateway_template(template):
        raise ImproperlyConfigured(
            f"{name} must be an email address with {{national_number}}, {{digits}} or {{e164}}."
        )
    return template
