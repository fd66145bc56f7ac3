"""A loopback HTTP server that plays the language model."""

import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event

MODEL_BULLETS = ["Ask about lending.", "Ask about hockey.", "Ask about Littleton."]


def build_completion(content):
    return json.dumps({"choices": [{"message": {"content": content}}]}).encode()


def format_bullets(bullets):
    return json.dumps({"bullets": bullets})


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.payload = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(self)
        self.server.on_request()
        with suppress(ConnectionError):
            self.send_response(self.server.status_code)
            self.end_headers()
            while self.server.is_trickling and not self.server.stopped.wait(0.01):
                self.wfile.write(b" ")
            self.wfile.write(self.server.body)

    def log_message(self, *args):
        """Keeps the access log out of the test output."""


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 32

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelHandler)
        self.requests = []
        self.on_request = lambda: None
        self.status_code = 200
        self.is_trickling = False
        self.stopped = Event()
        self.set_bullets(MODEL_BULLETS)

    def set_bullets(self, bullets):
        self.body = build_completion(format_bullets(bullets))

    def get_received_facts(self):
        return [json.loads(request.payload["messages"][1]["content"]) for request in self.requests]
