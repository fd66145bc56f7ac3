import runpy
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.celery import app as celery_app
from config.settings.environment import read_time_zone

REQUIRED_VARIABLES = {
    "SECRET_KEY": "$" + "abcdefghij" * 5,
    "ALLOWED_HOSTS": "league.example.com, testserver",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost:6379/0",
    "MEDIA_ROOT": "/srv/linkside/photos",
    "EMAIL_URL": "smtp+tls://user:p%40ss@mail.example.com:587",
    "DEFAULT_FROM_EMAIL": "league@example.com",
    "SMS_GATEWAY_ADDRESS": "{digits}@sms.example.com",
    "TRUSTED_PROXY_COUNT": "1",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    monkeypatch.setenv("DJANGO_SETTINGS_MODULE", "config.settings.production")
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_settings():
    return runpy.run_path(settings.BASE_DIR / "config" / "settings" / "production.py")


def run_python(*arguments):
    return subprocess.run(
        [sys.executable, *arguments], cwd=settings.BASE_DIR, capture_output=True, text=True
    )


def apply_https_settings(test_settings):
    for name, value in load_settings().items():
        if name.startswith("SECURE_"):
            setattr(test_settings, name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *[(name, " ") for name in REQUIRED_VARIABLES],
        ("ALLOWED_HOSTS", ","),
        ("DATABASE_URL", "sqlite:///linkside.db"),
        ("REDIS_URL", "localhost"),
        ("EMAIL_URL", "consolemail://"),
        ("EMAIL_URL", "smtp://mail.example.com"),
        ("SMS_GATEWAY_ADDRESS", "texts@sms.example.com"),
        ("SMS_GATEWAY_ADDRESS", "{phone}@sms.example.com"),
        ("SMS_GATEWAY_ADDRESS", "{digits@sms.example.com"),
        ("SMS_GATEWAY_ADDRESS", "{digits}"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_empty_or_invalid_variable_stops_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_unknown_time_zone_stops_start(monkeypatch):
    monkeypatch.setenv("LEAGUE_TIME_ZONE", "Mountain")

    with pytest.raises(ImproperlyConfigured, match="LEAGUE_TIME_ZONE"):
        read_time_zone("LEAGUE_TIME_ZONE", default="America/Denver")


def test_email_url_configures_authenticated_tls():
    production = load_settings()

    assert (production["EMAIL_USE_TLS"], production["EMAIL_HOST_PASSWORD"]) == (True, "p@ss")


@pytest.mark.parametrize(
    ("proxy_count", "protocol", "expected_status"),
    [("1", "https", 401), ("1", "http", 301), ("0", "https", 301)],
)
def test_http_is_redirected_unless_trusted_proxy_reports_https(
    monkeypatch, settings, client, proxy_count, protocol, expected_status
):
    monkeypatch.setenv("TRUSTED_PROXY_COUNT", proxy_count)
    apply_https_settings(settings)

    assert client.get("/me", HTTP_X_FORWARDED_PROTO=protocol).status_code == expected_status


def test_deploy_check_is_clean():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("logger_name", ["django.request", "uvicorn.error", "celery.app.trace"])
def test_log_output_is_redacted(logger_name):
    script = (
        "import logging, uvicorn, config.celery;"
        "uvicorn.Config('config.asgi:application').load();"
        "config.celery.app.log.setup();"
        f"logging.getLogger('{logger_name}').error('Refused 13035550142')"
    )

    (line,) = run_python("-c", script).stderr.splitlines()

    assert line.endswith(f"{logger_name}: Refused [redacted]")


def test_every_scheduled_task_exists():
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)


@pytest.mark.parametrize("name", ["LLM_TIMEOUT_SECONDS", "SIGN_IN_TEXT_TIMEOUT_SECONDS"])
def test_dependency_timeout_leaves_2_of_8_seconds_for_the_request(name):
    assert load_settings()[name] <= 8 - 2
