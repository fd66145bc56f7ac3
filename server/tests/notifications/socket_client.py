"""A client for /ws/events.

Channels' WebsocketCommunicator disables the release of database connections, which is under test.
"""

import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


class SocketClient(ApplicationCommunicator):
    def __init__(self, path="/ws/events", headers=()):
        scope = {"type": "websocket", "scheme": "ws", "path": path, "headers": list(headers)}
        super().__init__(application, scope)

    async def connect(self):
        """Returns whether the server accepted the handshake."""
        await self.send_input({"type": "websocket.connect"})
        return (await self.receive_output(TIMEOUT_SECONDS))["type"] == "websocket.accept"

    async def send_raw(self, **payload):
        await self.send_input({"type": "websocket.receive", **payload})

    async def send_frame(self, **frame):
        await self.send_raw(text=json.dumps(frame))

    async def receive_frame(self):
        return json.loads((await self.receive_output(TIMEOUT_SECONDS))["text"])

    async def receive_close_code(self):
        return (await self.receive_output(TIMEOUT_SECONDS))["code"]

    async def disconnect(self):
        """Returns once the server has handled every frame sent so far."""
        await self.send_input({"type": "websocket.disconnect", "code": 1000})
        await self.wait(TIMEOUT_SECONDS)
