from datetime import datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from members.models import Member
from notifications.delivery import (
    LEASE_DURATION,
    acknowledge_notification,
    attempt_delivery,
    lease_notification,
)
from notifications.models import Notification
from notifications.outbox import drop_pending_notifications
from notifications.tasks import deliver_notification
from tests.concurrency import run_in_parallel
from tests.notifications.helpers import (
    KIND,
    ROUND_ID,
    create_registered_client,
    get_status,
    queue_for,
)

DAY_SECONDS = 24 * 60 * 60


class WorkerKilled(BaseException):
    pass


@pytest.fixture
def notification(member):
    queue_for(member)
    return Notification.objects.get()


@pytest.fixture
def pushed_notification(member, notification, gateway):
    create_registered_client(member)
    attempt_delivery(notification.id)
    return notification


def test_member_without_device_gets_one_text(notification, run_worker, mail_server):
    run_worker()
    run_worker(after_seconds=DAY_SECONDS)

    assert [message.get_payload().strip() for message in mail_server.messages] == [
        "Linkside: Pairings posted. You're with Ines."
    ]


def test_push_gets_no_text_within_5_seconds(pushed_notification, run_worker, mailoutbox):
    run_worker(after_seconds=4)

    assert mailoutbox == []


def test_unacknowledged_push_goes_once_as_text(
    pushed_notification, gateway, run_worker, mailoutbox
):
    run_worker(after_seconds=5)
    run_worker(after_seconds=DAY_SECONDS)

    assert (len(gateway.member_ids), len(mailoutbox)) == (1, 1)


def test_push_queues_follow_up_task_for_when_text_is_due(member, notification, published_tasks):
    create_registered_client(member)

    deliver_notification(notification.id)

    (task,) = published_tasks
    notification.refresh_from_db()
    delay = datetime.fromisoformat(task["eta"]) - notification.due_at
    assert timedelta(0) <= delay < timedelta(seconds=1)


def test_acknowledged_push_gets_no_text(member, pushed_notification, run_worker, mailoutbox):
    acknowledge_notification(notification_id=pushed_notification.id, member_id=member.id)

    run_worker(after_seconds=5)

    assert mailoutbox == []


def test_acknowledgement_by_another_member_is_ignored(member, admin, pushed_notification):
    acknowledge_notification(notification_id=pushed_notification.id, member_id=admin.id)

    assert get_status(member) == "pending"


def test_dropped_push_gets_no_text(pushed_notification, run_worker, mailoutbox):
    drop_pending_notifications(kind=KIND, round_id=ROUND_ID)

    run_worker(after_seconds=5)

    assert mailoutbox == []


def test_drop_for_one_member_keeps_other_rows(member, admin):
    queue_for(member, admin)

    drop_pending_notifications(kind=KIND, round_id=ROUND_ID, member=member)

    assert (get_status(member), get_status(admin)) == ("dropped", "pending")


@pytest.mark.parametrize("changes", [{"notify_pairings": False}, {"status": "inactive"}])
def test_member_is_checked_again_at_delivery(member, notification, run_worker, changes):
    Member.objects.update(**changes)

    run_worker()

    assert get_status(member) == "dropped"


def test_expired_row_is_dropped(member, run_worker):
    queue_for(member, expires_at=timezone.now() + timedelta(seconds=60))

    run_worker(after_seconds=60)

    assert get_status(member) == "dropped"


def test_failed_send_is_retried_three_times_with_backoff(member, notification, gateway, run_worker):
    gateway.error_by_member_id[member.id] = ConnectionError()
    attempt_minutes = []

    for minute in range(30):
        run_worker(after_seconds=60)
        if len(gateway.member_ids) > len(attempt_minutes):
            attempt_minutes.append(minute)

    assert attempt_minutes == [0, 1, 4, 13]


def test_last_failure_is_logged(member, notification, gateway, run_worker, caplog):
    gateway.error_by_member_id[member.id] = ConnectionError()

    for _ in range(4):
        run_worker(after_seconds=DAY_SECONDS)

    assert f"Notification {notification.id} abandoned after 4 attempts" in caplog.text
    assert get_status(member) == "failed"


def test_failed_send_delays_no_other_member(member, admin, gateway, run_worker):
    gateway.error_by_member_id[member.id] = ConnectionError()
    queue_for(member, admin)

    run_worker()

    assert get_status(admin) == "sent"


def test_rejected_text_is_sent_on_retry(notification, run_worker, mail_server):
    mail_server.rejection = "451 Try later"
    run_worker()
    mail_server.rejection = None

    run_worker(after_seconds=60)

    assert len(mail_server.messages) == 1


def test_leased_row_is_hidden_from_other_workers(notification, run_worker, mailoutbox):
    lease_notification(notification.id)

    run_worker(after_seconds=LEASE_DURATION.total_seconds() - 1)

    assert mailoutbox == []


def test_row_of_killed_worker_is_sent_after_lease_expires(
    member, notification, gateway, run_worker, mailoutbox
):
    gateway.error_by_member_id[member.id] = WorkerKilled()
    with pytest.raises(WorkerKilled):
        attempt_delivery(notification.id)
    gateway.error_by_member_id.clear()

    run_worker(after_seconds=LEASE_DURATION.total_seconds())

    assert len(mailoutbox) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_workers_send_one_text(notification, mailoutbox):
    run_in_parallel([partial(attempt_delivery, notification.id)] * 8)

    assert len(mailoutbox) == 1
