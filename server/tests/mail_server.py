"""A real SMTP server on loopback, whose replies a test can change."""

import asyncio
import socket
from email import message_from_bytes
from threading import Event

import pytest
from aiosmtpd.controller import Controller


def find_unused_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


class MailHandler:
    def __init__(self):
        self.messages = []
        self.rejection = None
        self.on_data = None
        self.hung_command = None
        self.shutdown = Event()

    async def hang_if_configured(self, command):
        if self.hung_command == command:
            await asyncio.to_thread(self.shutdown.wait)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        await self.hang_if_configured("DATA")
        if self.on_data:
            await asyncio.to_thread(self.on_data)
        if self.rejection:
            return self.rejection
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        await self.hang_if_configured("QUIT")
        return "221 Bye"


@pytest.fixture
def stop_mail_server(settings):
    """Returns a function that points the SMTP backend at a port where nothing listens."""

    def point_at_unused_port():
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = "127.0.0.1"
        settings.EMAIL_PORT = find_unused_port()

    return point_at_unused_port


@pytest.fixture
def mail_server(settings, stop_mail_server):
    stop_mail_server()
    handler = MailHandler()
    controller = Controller(handler, hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield handler
    handler.shutdown.set()
    controller.stop()
