import pytest

from notifications.models import Notification
from tests.members.factories import MemberFactory
from tests.referrals.factories import build_referral_body


@pytest.fixture
def url(member_client, body):
    """The URL of a referral whose notification is undelivered."""
    return f"/referrals/{member_client.post('/referrals', body).json()['id']}"


def list_pending_recipients():
    return [notification.member for notification in Notification.objects.pending()]


def test_delete_drops_undelivered_notification(member_client, url):
    member_client.delete(url)

    assert list_pending_recipients() == []


def test_delete_keeps_notification_of_another_referral(member_client, receiver, url):
    member_client.post("/referrals", build_referral_body(receiver))

    member_client.delete(url)

    assert list_pending_recipients() == [receiver]


def test_redirect_drops_undelivered_notification_of_previous_receiver(member_client, url):
    new_receiver = MemberFactory()

    member_client.patch(url, {"receiverId": new_receiver.id})

    assert list_pending_recipients() == [new_receiver]


def test_redirect_back_notifies_original_receiver(member_client, receiver, url):
    member_client.patch(url, {"receiverId": MemberFactory().id})

    member_client.patch(url, {"receiverId": receiver.id})

    assert list_pending_recipients() == [receiver]
