"""Development settings: localhost defaults, and stand-ins for the outside services."""

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, INSTALLED_APPS, LLM_BASE_URL, LOGGING, env
from config.settings.connections import build_channel_layers, build_databases

SECRET_KEY = "development-only"
# 10.0.2.2 is the host computer as the Android emulator addresses it.
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
LOGGING["loggers"]["dev"] = {"level": "INFO"}

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres://localhost/linkside_dev"))
REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")

# Servers on different databases can share one Redis without exchanging tasks or events.
NAMESPACE = DATABASES["default"]["NAME"]
CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = NAMESPACE
CHANNEL_LAYERS = build_channel_layers(REDIS_URL, prefix=NAMESPACE)
MEDIA_ROOT = BASE_DIR / ".data" / NAMESPACE / "photos"

DEFAULT_FROM_EMAIL = "linkside@example.com"
SMS_GATEWAY_ADDRESS = "{digits}@sms.example.com"

EMAIL_BACKEND = "dev.email_backend.EmailBackend"
PUSH_GATEWAY = "dev.push_gateway.LoggingPushGateway"
if not LLM_BASE_URL:
    TALKING_POINTS_GENERATOR = "dev.talking_points_generator.SampleGenerator"
