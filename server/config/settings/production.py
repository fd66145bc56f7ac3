"""Production settings. A missing required variable raises ImproperlyConfigured at start."""

from config.settings.base import *  # noqa: F403
from config.settings.base import env
from config.settings.connections import build_channel_layers, build_databases

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_databases(env.str("DATABASE_URL"))
CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(env.str("REDIS_URL"))
MEDIA_ROOT = env.str("MEDIA_ROOT")
