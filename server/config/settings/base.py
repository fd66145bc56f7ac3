"""Settings shared by every environment. Addresses and secrets are set by each environment."""

from pathlib import Path
from typing import Any

import environ

from config.settings.connections import REDIS_TIMEOUT_SECONDS
from config.settings.environment import read_time_zone

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "members",
    "accounts",
    "notifications",
    "rounds",
    "referrals",
    "directory",
    "board",
    "talking_points",
    "roster",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "common.http_caching.NoStoreMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "members.Member"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

USE_I18N = False
TIME_ZONE = "UTC"
LEAGUE_TIME_ZONE = read_time_zone("LEAGUE_TIME_ZONE", default="America/Denver")

MEDIA_URL = "/photos/"
TRUSTED_PROXY_COUNT = 0

EMAIL_TIMEOUT = 5
# A request that waits for one of these must be answered within 8 s, on a busy machine too.
SIGN_IN_TEXT_TIMEOUT_SECONDS = 6
LLM_TIMEOUT_SECONDS = 5.5

SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 10.0
SOCKET_CHECK_INTERVAL_SECONDS = 30.0

PUSH_GATEWAY = "notifications.socket_gateway.SocketPushGateway"
TALKING_POINTS_GENERATOR = "talking_points.chat_completions.ChatCompletionsGenerator"
LLM_BASE_URL = env.str("LLM_BASE_URL", default="")
LLM_MODEL = env.str("LLM_MODEL", default="")
LLM_API_KEY = env.str("LLM_API_KEY", default="")

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    # Each entry drops that logger's own handlers, so that every record is redacted.
    "loggers": {
        "django": {"level": "WARNING"},
        "django.request": {"level": "ERROR"},
        "uvicorn": {"level": "INFO", "propagate": True},
        "uvicorn.access": {"propagate": False},
    },
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.json_format.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.json_format.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.request_parsing.JsonOnlyNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.exception_handler.handle_api_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Linkside API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Industry": "members.models.Industry",
        "MemberStatus": "members.models.MemberStatus",
        "RoundFormat": "rounds.models.RoundFormat",
        "RoundStatus": "rounds.models.RoundStatus",
        "RsvpResponse": "rounds.models.RsvpResponse",
        "ReferralStatus": ["pending", "confirmed", "declined"],
        "RosterRowStatus": ["valid", "duplicate", "invalid"],
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "common.openapi.require_response_fields",
        "common.openapi.add_error_responses",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request that queues a task must fail fast when Redis is down; the outbox is swept later.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_BEAT_SCHEDULE = {
    "requeue-notifications": {"task": "notifications.tasks.requeue_notifications", "schedule": 60},
    "create-due-reminders": {"task": "rounds.tasks.create_due_reminders", "schedule": 60},
    "purge-sign-in-rows": {"task": "accounts.tasks.purge_expired_sign_in_rows", "schedule": 3600},
    "purge-notifications": {"task": "notifications.tasks.purge_notifications", "schedule": 3600},
}
