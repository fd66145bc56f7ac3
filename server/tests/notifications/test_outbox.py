from datetime import timedelta

import pytest
from django.db import transaction

from notifications.models import Notification, NotificationKind
from notifications.tasks import purge_notifications
from tests.members.factories import MemberFactory
from tests.notifications.helpers import get_status, queue_for

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("toggle", "expected_skipped_kinds"),
    [
        ("notify_rsvp", {"rsvp_reminder"}),
        ("notify_referrals", {"referral_received"}),
        ("notify_pairings", set(NotificationKind) - {"rsvp_reminder", "referral_received"}),
    ],
)
def test_toggle_skips_only_its_kinds(toggle, expected_skipped_kinds):
    member = MemberFactory(**{toggle: False})

    for kind in NotificationKind:
        queue_for(member, kind=kind, deduplication_key=kind)

    stored_kinds = set(Notification.objects.values_list("kind", flat=True))
    assert set(NotificationKind) - stored_kinds == expected_skipped_kinds


def test_inactive_member_is_skipped():
    queue_for(MemberFactory(status="inactive"))

    assert not Notification.objects.exists()


def test_repeated_deduplication_key_stores_one_row(member):
    queue_for(member)
    queue_for(member)

    assert Notification.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_transaction_queues_one_task_after_commit(member, admin, published_tasks):
    with transaction.atomic():
        queue_for(member, admin)
        queue_for(member, deduplication_key="updated")
        assert published_tasks == []

    assert len(published_tasks) == 1


@pytest.mark.django_db(transaction=True)
def test_commit_delivers_every_row_of_transaction(member, admin, eager_tasks, mailoutbox):
    with transaction.atomic():
        queue_for(member, admin)
        queue_for(member, deduplication_key="updated")

    assert len(mailoutbox) == 3


@pytest.mark.django_db(transaction=True)
def test_rollback_queues_no_task(member, published_tasks):
    with transaction.atomic():
        queue_for(member)
        transaction.set_rollback(True)

    assert published_tasks == []


@pytest.mark.django_db(transaction=True)
def test_row_queued_while_redis_is_down_is_delivered_later(member, stop_redis, request, caplog):
    stop_redis()
    queue_for(member)
    assert "dispatch_notifications not queued" in caplog.text

    request.getfixturevalue("run_worker")()

    assert get_status(member) == "sent"


def test_purge_deletes_only_rows_older_than_90_days(member, admin, clock):
    queue_for(admin)
    clock.shift(timedelta(days=2))
    queue_for(member)
    clock.shift(timedelta(days=89))

    purge_notifications()

    assert Notification.objects.get().member == member
