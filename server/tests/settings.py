from config.settings.base import *  # noqa: F403
from config.settings.base import env
from config.settings.connections import build_databases

SECRET_KEY = "tests-only"
ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1"]
LEAGUE_TIME_ZONE = "America/Denver"
LLM_BASE_URL = ""

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres://localhost/linkside_dev"))
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"

DEFAULT_FROM_EMAIL = "linkside@example.com"
SMS_GATEWAY_ADDRESS = "{digits}@sms.example.com"

TALKING_POINTS_GENERATOR = "tests.talking_points.fakes.FixedGenerator"
