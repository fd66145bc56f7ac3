"""Fixtures that make Redis or PostgreSQL unreachable."""

import socket

import pytest
from django.db import OperationalError, connection
from kombu import pools

from config.celery import app as celery_app
from config.settings.connections import build_channel_layers
from tests.mail_server import find_unused_port


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def stop_redis(settings, monkeypatch):
    """Returns a function that points the channel layer and the task broker at a dead `port`."""

    def point_at_dead_port(port=None):
        url = f"redis://127.0.0.1:{port or find_unused_port()}/0"
        settings.CHANNEL_LAYERS = build_channel_layers(url)
        broker_connection = celery_app.connection_for_write(url)
        monkeypatch.setattr(celery_app.amqp, "_producer_pool", pools.producers[broker_connection])

    return point_at_dead_port


@pytest.fixture
def unavailable_database(db):
    def fail_query(execute, sql, params, many, context):
        raise OperationalError("server closed the connection unexpectedly")

    with connection.execute_wrapper(fail_query):
        yield
