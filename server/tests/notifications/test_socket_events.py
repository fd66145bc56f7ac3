import pytest
from channels.db import database_sync_to_async

from accounts.tokens import issue_token
from common.events import publish_change
from notifications.delivery import attempt_delivery
from notifications.models import Notification
from tests.api_client import create_client
from tests.notifications.helpers import ROUND_ID, get_status, put_device, queue_for

pytestmark = pytest.mark.django_db(transaction=True)

publish_change_async = database_sync_to_async(publish_change)


@pytest.fixture
def registered_token(member):
    token = issue_token(member=member)
    client = create_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    put_device(client)
    return token


@database_sync_to_async
def push_notification(member):
    queue_for(member)
    notification_id = Notification.objects.get().id
    attempt_delivery(notification_id)
    return str(notification_id)


async def assert_received_nothing(socket):
    """Events arrive in order, so a later event that comes first proves that none preceded it."""
    await publish_change_async("members")
    assert await socket.receive_frame() == {"type": "changed", "resource": "members"}


async def test_change_sends_one_frame_per_resource(open_socket, token):
    socket = await open_socket(token)

    await publish_change_async("rounds", "board")

    assert [(await socket.receive_frame())["resource"] for _ in range(2)] == ["rounds", "board"]


async def test_change_for_member_reaches_that_member(open_socket, member, token):
    socket = await open_socket(token)

    await publish_change_async("referrals", member_ids=[member.id])

    assert await socket.receive_frame() == {"type": "changed", "resource": "referrals"}


async def test_change_for_member_reaches_no_other_member(open_socket, admin, token):
    socket = await open_socket(token)

    await publish_change_async("referrals", member_ids=[admin.id])

    await assert_received_nothing(socket)


async def test_unauthenticated_socket_gets_no_change(open_socket, token):
    socket = await open_socket()

    await publish_change_async("rounds")
    await socket.send_frame(type="authenticate", token=token)

    assert await socket.receive_frame() == {"type": "ready"}


async def test_registered_device_gets_notification(open_socket, member, registered_token):
    socket = await open_socket(registered_token)

    notification_id = await push_notification(member)

    assert await socket.receive_frame() == {
        "type": "notification",
        "id": notification_id,
        "kind": "pairings_posted",
        "title": "Pairings posted",
        "body": "You're with Inés.",
        "roundId": str(ROUND_ID),
    }


async def test_unregistered_phone_gets_no_notification(
    open_socket, member, token, registered_token
):
    socket = await open_socket(token)

    await push_notification(member)

    await assert_received_nothing(socket)


async def test_ack_marks_notification_sent(open_socket, member, registered_token):
    socket = await open_socket(registered_token)
    notification_id = await push_notification(member)

    await socket.send_frame(type="ack", id=notification_id)
    await socket.disconnect()

    assert await database_sync_to_async(get_status)(member) == "sent"
