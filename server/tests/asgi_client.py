"""Sends requests to the ASGI application, whose middleware Django's test client skips."""

import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import application


async def send_request(method, path, *, headers=(), query_string=b"", chunks=(), is_complete=True):
    """Returns the response's status and JSON body."""
    scope = {
        "type": "http",
        "method": method,
        "path": path,
        "query_string": query_string,
        "headers": [(b"host", b"testserver"), *headers],
    }
    request = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await request.send_input({"type": "http.request", "body": chunk, "more_body": True})
    if is_complete:
        await request.send_input({"type": "http.request"})
    start = await request.receive_output(10)
    body = await request.receive_output(10)
    await request.wait(10)
    assert request.output_queue.empty()
    return start["status"], json.loads(body["body"])
