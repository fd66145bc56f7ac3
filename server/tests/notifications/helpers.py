from uuid import uuid4

from notifications.models import Notification, NotificationKind
from notifications.outbox import Message, queue_notifications
from tests.api_client import create_client

ROUND_ID = uuid4()
KIND = NotificationKind.PAIRINGS_POSTED


def queue_for(*members, kind=KIND, deduplication_key="posted", **options):
    messages = [Message(member.id, "Pairings posted", "You're with Inés.") for member in members]
    queue_notifications(
        messages, kind=kind, deduplication_key=deduplication_key, round_id=ROUND_ID, **options
    )


def get_status(member):
    return Notification.objects.get(member=member).status


def put_device(client, device_token="installation-1"):
    return client.put("/me/device", {"deviceToken": device_token})


def create_registered_client(member, device_token="installation-1"):
    client = create_client(member)
    assert put_device(client, device_token).status_code == 204
    return client
