import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.db import OperationalError
from django.db.backends.signals import connection_created

from accounts.models import AuthToken
from accounts.tokens import revoke_tokens
from common.events import publish_change
from members.models import Member
from tests.api_client import create_client
from tests.notifications.socket_client import SocketClient

pytestmark = pytest.mark.django_db(transaction=True)

MALFORMED_PAYLOADS = [
    {"text": ""},
    {"text": "{"},
    {"text": "[" * 2000},
    {"text": "null"},
    {"text": '{"type": "authenticate", "token": 7}'},
    {"text": '{"type": "authenticate", "token": "\\ud800"}'},
    {"text": '{"type": "ack", "id": "not-a-uuid"}'},
    {"text": '{"type": "token.revoked"}'},
    {"bytes": b"\x00"},
]


async def assert_receives_events(socket):
    await database_sync_to_async(publish_change)("board")
    assert await socket.receive_frame() == {"type": "changed", "resource": "board"}


async def authenticate_and_get_close_code(socket, token):
    await socket.send_frame(type="authenticate", token=token)
    return await socket.receive_close_code()


@pytest.mark.parametrize("headers", [[], [(b"origin", b"https://other.example.com")]])
async def test_socket_works_with_no_or_any_origin(open_socket, token, headers):
    await assert_receives_events(await open_socket(token, headers=headers))


async def test_unknown_token_closes_with_4401(open_socket):
    assert await authenticate_and_get_close_code(await open_socket(), "unknown") == 4401


async def test_token_of_inactive_member_closes_with_4401(open_socket, token):
    await database_sync_to_async(Member.objects.update)(status="inactive")

    assert await authenticate_and_get_close_code(await open_socket(), token) == 4401


async def test_authentication_timeout_closes_with_4408(open_socket, settings):
    settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0

    assert await (await open_socket()).receive_close_code() == 4408


@pytest.mark.parametrize("payload", MALFORMED_PAYLOADS)
async def test_malformed_first_frame_closes_with_4400(open_socket, payload):
    socket = await open_socket()

    await socket.send_raw(**payload)

    assert await socket.receive_close_code() == 4400


async def test_malformed_frames_after_authentication_are_ignored(open_socket, token):
    socket = await open_socket(token)

    for payload in MALFORMED_PAYLOADS:
        await socket.send_raw(**payload)
    await socket.disconnect()

    assert socket.output_queue.empty()


async def test_revocation_closes_with_4401(open_socket, member, token):
    socket = await open_socket(token)

    await database_sync_to_async(revoke_tokens)(member=member)

    assert await socket.receive_close_code() == 4401


async def test_sign_out_keeps_socket_of_other_phone_open(open_socket, token, member_client):
    socket = await open_socket(token)

    await database_sync_to_async(member_client.post)("/auth/sign-out")

    await assert_receives_events(socket)


async def test_sign_out_closes_with_4401(open_socket, token):
    socket = await open_socket(token)

    await database_sync_to_async(create_client().post)(
        "/auth/sign-out", HTTP_AUTHORIZATION=f"Bearer {token}"
    )

    assert await socket.receive_close_code() == 4401


async def test_periodic_check_finds_unpublished_revocation(open_socket, token, settings):
    settings.SOCKET_CHECK_INTERVAL_SECONDS = 0
    socket = await open_socket(token)

    await database_sync_to_async(AuthToken.objects.all().delete)()

    assert await socket.receive_close_code() == 4401


async def test_redis_loss_closes_with_1013(open_socket, token, settings, stop_redis):
    settings.SOCKET_CHECK_INTERVAL_SECONDS = 0
    socket = await open_socket(token)

    stop_redis()

    assert await socket.receive_close_code() == 1013


async def test_handshake_is_refused_while_redis_is_down(stop_redis):
    stop_redis()

    assert not await SocketClient().connect()


async def test_database_failure_closes_with_1013(open_socket, token, monkeypatch):
    def fail_query(*args):
        raise OperationalError

    monkeypatch.setattr("django.db.backends.utils.CursorWrapper.execute", fail_query)
    close_code = await authenticate_and_get_close_code(await open_socket(), token)
    monkeypatch.undo()

    assert close_code == 1013


async def test_idle_socket_holds_no_database_connection(open_socket, token):
    databases = []

    def record_database(connection, **kwargs):
        databases.append(connection)

    connection_created.connect(record_database)
    await open_socket(token)

    assert {database.connection for database in databases} == {None}


async def test_disconnect_leaves_every_group(open_socket, token):
    await (await open_socket(token)).disconnect()

    assert get_channel_layer().groups == {}


async def test_unknown_path_is_refused():
    assert not await SocketClient("/ws/other").connect()


@pytest.mark.parametrize(("proxy_count", "protocol"), [(1, b"http"), (0, b"https")])
async def test_unencrypted_socket_is_refused_where_https_is_enforced(
    settings, proxy_count, protocol
):
    settings.SECURE_SSL_REDIRECT = True
    settings.TRUSTED_PROXY_COUNT = proxy_count

    assert not await SocketClient(headers=[(b"x-forwarded-proto", protocol)]).connect()


async def test_socket_is_accepted_behind_trusted_https_proxy(open_socket, token, settings):
    settings.SECURE_SSL_REDIRECT = True
    settings.TRUSTED_PROXY_COUNT = 1

    socket = await open_socket(token, headers=[(b"x-forwarded-proto", b"https")])

    await assert_receives_events(socket)
