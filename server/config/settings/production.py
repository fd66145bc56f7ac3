"""Production settings. A missing, empty or invalid required variable stops the start."""

from config.settings.base import *  # noqa: F403
from config.settings.connections import build_channel_layers, build_databases
from config.settings.environment import (
    read_count,
    read_email_settings,
    read_gateway_template,
    read_list,
    read_required,
    read_url,
)

SECRET_KEY = read_required("SECRET_KEY")
ALLOWED_HOSTS = read_list("ALLOWED_HOSTS")
MEDIA_ROOT = read_required("MEDIA_ROOT")

DATABASES = build_databases(read_url("DATABASE_URL", schemes=("postgres", "postgresql")))
CELERY_BROKER_URL = read_url("REDIS_URL", schemes=("redis", "rediss"))
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL)

vars().update(read_email_settings("EMAIL_URL"))
DEFAULT_FROM_EMAIL = read_required("DEFAULT_FROM_EMAIL")
SMS_GATEWAY_ADDRESS = read_gateway_template("SMS_GATEWAY_ADDRESS")

TRUSTED_PROXY_COUNT = read_count("TRUSTED_PROXY_COUNT")
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
# A load balancer probes this route from behind the proxy that ends TLS.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# W003 asks for CSRF middleware. The API sets no cookie, so no request can be forged with one.
SILENCED_SYSTEM_CHECKS = ["security.W003"]
