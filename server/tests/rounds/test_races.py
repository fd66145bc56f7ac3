from datetime import timedelta
from functools import partial

import pytest

from rounds.models import Rsvp
from rounds.tasks import create_due_reminders
from tests.api_client import create_client
from tests.concurrency import run_in_parallel
from tests.members.factories import MemberFactory
from tests.rounds.factories import RoundFactory, create_group
from tests.rounds.helpers import (
    cancel_round,
    create_rsvps,
    deactivate_member,
    get_round,
    list_group_names,
    list_recipients,
    put_pairings,
    put_rsvp,
)

pytestmark = pytest.mark.django_db(transaction=True)

# A single attempt often runs in a harmless order.
ATTEMPT_COUNT = 8


def test_140_simultaneous_rsvps_give_exact_counts(round):
    clients = [create_client(member) for member in MemberFactory.create_batch(70)]
    responses = ["in"] * 50 + ["out"] * 20
    calls = [
        partial(put_rsvp, client, round, response)
        for client, response in zip(clients, responses, strict=True)
    ]

    replies = run_in_parallel(calls * 2)

    body = get_round(clients[0], round)
    assert {reply.status_code for reply in replies} == {200}
    assert (Rsvp.objects.count(), body["inCount"], body["outCount"]) == (70, 50, 20)


def test_one_of_two_simultaneous_posts_gets_409(admin_client, players):
    other_client = create_client(MemberFactory(is_admin=True))
    for round in RoundFactory.create_batch(ATTEMPT_COUNT):
        create_rsvps(round, players)

        replies = run_in_parallel(
            [
                partial(put_pairings, admin_client, round, [players[:3]]),
                partial(put_pairings, other_client, round, [players[3:]]),
            ]
        )

        accepted, refused = sorted(replies, key=lambda reply: reply.status_code)
        assert (accepted.status_code, refused.status_code) == (200, 409)
        assert get_round(admin_client, round)["groups"] == accepted.json()["groups"]


def test_post_racing_withdrawal_never_keeps_withdrawn_member(admin_client, member, member_client):
    for round in RoundFactory.create_batch(ATTEMPT_COUNT):
        create_rsvps(round, [member])

        post, withdrawal = run_in_parallel(
            [
                partial(put_pairings, admin_client, round, [[member]]),
                partial(put_rsvp, member_client, round, "out"),
            ]
        )

        assert (post.status_code, withdrawal.status_code) in [(200, 200), (400, 200)]
        assert get_round(admin_client, round)["groups"] == []


def test_post_racing_cancellation_leaves_round_cancelled(admin_client, member):
    for round in RoundFactory.create_batch(ATTEMPT_COUNT):
        create_rsvps(round, [member])

        post, _ = run_in_parallel(
            [
                partial(put_pairings, admin_client, round, [[member]]),
                partial(cancel_round, admin_client, round),
            ]
        )

        body = get_round(admin_client, round)
        assert body["status"] == "cancelled"
        assert (post.status_code, len(body["groups"])) in [(200, 1), (409, 0)]


def test_rsvp_racing_deactivation_leaves_no_rsvp(round):
    for member in MemberFactory.create_batch(ATTEMPT_COUNT):
        client = create_client(member)

        run_in_parallel(
            [partial(put_rsvp, client, round, "in"), partial(deactivate_member, member)]
        )

        assert not member.rsvps.exists()


def test_simultaneous_deactivations_remove_emptied_groups(admin_client, players):
    rounds = RoundFactory.create_batch(3)
    for round in rounds:
        create_group(round, players[:4])
        create_group(round, players[4:])

    run_in_parallel([partial(deactivate_member, player) for player in players[:5]])

    assert [list_group_names(get_round(admin_client, round)) for round in rounds] == [[["Fay"]]] * 3


def test_two_simultaneous_beat_runs_create_one_reminder_each(round, players, clock):
    clock.move_to(round.rsvp_deadline - timedelta(hours=24))

    run_in_parallel([create_due_reminders, create_due_reminders])

    assert list_recipients("rsvp_reminder") == players
