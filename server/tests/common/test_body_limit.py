import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

MEBIBYTE = 1024 * 1024
CHUNK = b" " * (MEBIBYTE // 16)


async def start_request(method, path, *, headers=(), chunk_count=0, is_complete=False):
    """Sends `chunk_count` chunks, and returns the response's status and JSON body."""
    headers = [(b"host", b"testserver"), *headers]
    scope = {"type": "http", "method": method, "path": path, "headers": headers}
    request = ApplicationCommunicator(application, scope)
    for _ in range(chunk_count):
        await request.send_input({"type": "http.request", "body": CHUNK, "more_body": True})
    if is_complete:
        await request.send_input({"type": "http.request"})
    start = await request.receive_output(10)
    body = await request.receive_output(10)
    await request.wait(10)
    assert request.output_queue.empty()
    return start["status"], json.loads(body["body"])


async def test_declared_size_over_limit_is_refused_before_any_chunk():
    headers = [(b"content-length", b"%d" % (MEBIBYTE + 1))]

    assert await start_request("POST", "/auth/code", headers=headers) == (
        413,
        {"code": "too_large", "message": "That's too large to send.", "fieldErrors": {}},
    )


@pytest.mark.parametrize(
    ("method", "path", "chunk_count"),
    [("PATCH", "/me", 17), ("DELETE", "/me/photo", 17), ("POST", "/me/photo", 82)],
)
async def test_chunked_body_over_limit_is_refused_before_its_end(method, path, chunk_count):
    status, _ = await start_request(method, path, chunk_count=chunk_count)

    assert status == 413


@pytest.mark.parametrize(
    ("method", "path", "chunk_count"), [("PATCH", "/me", 16), ("POST", "/me/photo", 81)]
)
async def test_body_at_limit_reaches_view(method, path, chunk_count):
    _, body = await start_request(method, path, chunk_count=chunk_count, is_complete=True)

    assert body["code"] == "not_signed_in"
