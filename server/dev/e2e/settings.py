"""The dev settings on a database of their own, with a route that erases it."""

from config.settings.base import env
from config.settings.connections import build_channel_layers
from dev.settings import *  # noqa: F403
from dev.settings import BASE_DIR, DATABASES, REDIS_URL

ROOT_URLCONF = "dev.e2e.urls"
TALKING_POINTS_GENERATOR = "dev.talking_points_generator.SampleGenerator"

NAMESPACE = f"linkside_e2e_{env.int('PORT')}"
DATABASES["default"]["NAME"] = NAMESPACE
CELERY_TASK_DEFAULT_QUEUE = NAMESPACE
CHANNEL_LAYERS = build_channel_layers(REDIS_URL, prefix=NAMESPACE)
MEDIA_ROOT = BASE_DIR / ".data" / NAMESPACE / "photos"
