import pytest

from tests.asgi_client import send_request

pytestmark = pytest.mark.django_db(transaction=True)

MEBIBYTE = 1024 * 1024
CHUNK = b" " * (MEBIBYTE // 16)


async def test_declared_size_over_limit_is_refused_before_any_chunk():
    headers = [(b"content-length", b"%d" % (MEBIBYTE + 1))]

    assert await send_request("POST", "/auth/code", headers=headers, is_complete=False) == (
        413,
        {"code": "too_large", "message": "That's too large to send.", "fieldErrors": {}},
    )


@pytest.mark.parametrize(
    ("method", "path", "chunk_count"),
    [("PATCH", "/me", 17), ("DELETE", "/me/photo", 17), ("POST", "/me/photo", 82)],
)
async def test_chunked_body_over_limit_is_refused_before_its_end(method, path, chunk_count):
    status, _ = await send_request(method, path, chunks=[CHUNK] * chunk_count, is_complete=False)

    assert status == 413


@pytest.mark.parametrize(
    ("method", "path", "chunk_count"), [("PATCH", "/me", 16), ("POST", "/me/photo", 81)]
)
async def test_body_at_limit_reaches_view(method, path, chunk_count):
    _, body = await send_request(method, path, chunks=[CHUNK] * chunk_count)

    assert body["code"] == "not_signed_in"
