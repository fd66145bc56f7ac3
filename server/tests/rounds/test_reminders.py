from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import Notification
from rounds.tasks import create_due_reminders
from tests.rounds.factories import RoundFactory
from tests.rounds.helpers import (
    cancel_round,
    create_rsvps,
    list_recipients,
    parse_league_time,
    patch_round,
    put_rsvp,
)


@pytest.fixture
def round(db):
    """Created on Monday, May 10. RSVPs close on Wednesday at 18:00."""
    return RoundFactory(
        tee_time=parse_league_time("2027-05-15 08:00"),
        rsvp_deadline=parse_league_time("2027-05-12 18:00"),
    )


@pytest.fixture
def run_beat(clock, member):
    """Runs the task at a league time, and returns how many reminders `member` then has."""

    def run_task(league_time):
        clock.move_to(parse_league_time(league_time).timestamp())
        create_due_reminders()
        return member.notifications.filter(kind="rsvp_reminder").count()

    return run_task


def test_reminder_is_due_24_hours_before_deadline(round, run_beat):
    assert run_beat("2027-05-11 17:59") == 0
    assert run_beat("2027-05-11 18:00") == 1


def test_reminder_is_created_once(round, run_beat):
    run_beat("2027-05-11 18:00")

    assert run_beat("2027-05-12 17:00") == 1


def test_reminder_names_round_and_deadline(round, run_beat):
    run_beat("2027-05-11 18:00")

    assert Notification.objects.get().body == (
        "Are you in for Willow Creek Golf Club, Sat, May 15 at 8:00 AM? "
        "RSVP by Wed, May 12 at 6:00 PM."
    )


def test_reminder_expires_at_deadline(round, run_beat):
    run_beat("2027-05-11 18:00")

    assert Notification.objects.get().expires_at == round.rsvp_deadline


def test_short_notice_reminder_is_due_2_hours_before_deadline(run_beat):
    RoundFactory(rsvp_deadline=parse_league_time("2027-05-11 09:00"))

    assert run_beat("2027-05-11 06:59") == 0
    assert run_beat("2027-05-11 07:00") == 1


def test_round_created_under_2_hours_before_deadline_reminds_at_once(run_beat):
    RoundFactory(rsvp_deadline=timezone.now() + timedelta(hours=1))

    assert run_beat("2027-05-10 10:00") == 1


def test_reminder_missed_in_downtime_is_created_before_deadline(round, run_beat):
    assert run_beat("2027-05-12 17:59") == 1


def test_no_reminder_at_deadline(round, run_beat):
    assert run_beat("2027-05-12 18:00") == 0


def test_only_members_without_rsvp_are_reminded(round, run_beat, member, players):
    create_rsvps(round, players[:3])
    create_rsvps(round, players[3:], "out")
    create_rsvps(RoundFactory(tee_time=round.tee_time + timedelta(weeks=1)), [member])

    run_beat("2027-05-11 18:00")

    assert list_recipients("rsvp_reminder") == [member]


def test_cancelled_round_has_no_reminder(admin_client, round, run_beat):
    cancel_round(admin_client, round)

    assert run_beat("2027-05-11 18:00") == 0


def test_reminder_follows_moved_deadline(admin_client, round, run_beat):
    patch_round(admin_client, round, rsvpDeadline=parse_league_time("2027-05-14 18:00"))

    assert run_beat("2027-05-11 18:00") == 0
    assert run_beat("2027-05-13 18:00") == 1


def test_deadline_moved_after_reminder_gets_new_reminder(admin_client, round, run_beat):
    run_beat("2027-05-11 18:00")

    patch_round(admin_client, round, rsvpDeadline=parse_league_time("2027-05-14 18:00"))

    assert run_beat("2027-05-13 18:00") == 2


def test_restored_deadline_replaces_its_dropped_reminder(admin_client, member, round, run_beat):
    run_beat("2027-05-11 18:00")
    patch_round(admin_client, round, rsvpDeadline=parse_league_time("2027-05-14 18:00"))
    patch_round(admin_client, round, rsvpDeadline=round.rsvp_deadline)

    run_beat("2027-05-11 18:01")

    assert member.notifications.pending().count() == 1


def test_rsvp_drops_only_own_pending_reminder(admin, member, member_client, round, run_beat):
    run_beat("2027-05-11 18:00")

    put_rsvp(member_client, round, "out")

    assert member.notifications.get().status == "dropped"
    assert admin.notifications.get().status == "pending"


def test_moving_deadline_drops_pending_reminder(admin_client, member, round, run_beat):
    run_beat("2027-05-11 18:00")

    patch_round(admin_client, round, rsvpDeadline=round.tee_time)

    assert member.notifications.get().status == "dropped"


def test_cancelling_drops_pending_reminder(admin_client, member, round, run_beat):
    run_beat("2027-05-11 18:00")

    cancel_round(admin_client, round)

    assert member.notifications.get().status == "dropped"
