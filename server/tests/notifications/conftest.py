import pytest
from celery.signals import before_task_publish

from accounts.tokens import issue_token
from config.celery import app as celery_app
from notifications.tasks import requeue_notifications
from tests.notifications.fakes import RecordingGateway
from tests.notifications.socket_client import SocketClient


@pytest.fixture
def gateway(settings, monkeypatch):
    settings.PUSH_GATEWAY = "tests.notifications.fakes.RecordingGateway"
    monkeypatch.setattr(RecordingGateway, "member_ids", [])
    monkeypatch.setattr(RecordingGateway, "error_by_member_id", {})
    return RecordingGateway


@pytest.fixture
def eager_tasks(settings):
    """Runs each task as soon as it is queued."""
    settings.CELERY_TASK_ALWAYS_EAGER = True
    assert celery_app.conf.task_always_eager


@pytest.fixture
def run_worker(eager_tasks, clock):
    """Returns a function that advances the clock and delivers the rows that are due."""

    def deliver_due_rows(*, after_seconds=0):
        clock.shift(after_seconds)
        requeue_notifications()

    return deliver_due_rows


@pytest.fixture
def published_tasks():
    """The message headers of each task sent to the broker."""
    tasks = []

    def record_task(headers, **kwargs):
        tasks.append(headers)

    before_task_publish.connect(record_task)
    yield tasks
    before_task_publish.disconnect(record_task)


@pytest.fixture
def token(member):
    return issue_token(member=member)


@pytest.fixture
async def open_socket(transactional_db):
    """Returns a function that connects a socket, and authenticates it if given a `token`."""
    sockets = []

    async def connect_socket(token=None, **options):
        socket = SocketClient(**options)
        sockets.append(socket)
        assert await socket.connect()
        if token:
            await socket.send_frame(type="authenticate", token=token)
            assert await socket.receive_frame() == {"type": "ready"}
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()
