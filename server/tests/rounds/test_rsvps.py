from datetime import timedelta

import pytest

from notifications.models import Notification
from rounds.models import Rsvp
from tests.members.factories import MemberFactory
from tests.rounds.factories import RoundFactory, create_group
from tests.rounds.helpers import (
    create_rsvps,
    deactivate_member,
    get_round,
    list_group_names,
    list_recipients,
    put_member_rsvp,
    put_rsvp,
)


def test_last_rsvp_wins(member_client, round):
    put_rsvp(member_client, round, "in")

    body = put_rsvp(member_client, round, "out").json()

    assert Rsvp.objects.get().response == "out"
    assert (body["myRsvp"], body["inCount"], body["outCount"]) == ("out", 0, 1)


def test_rsvp_just_before_deadline_succeeds(member_client, round, clock):
    clock.move_to(round.rsvp_deadline - timedelta(seconds=1))

    assert put_rsvp(member_client, round, "in").status_code == 200


def test_rsvp_at_deadline_returns_409(member_client, round, clock):
    clock.move_to(round.rsvp_deadline)

    response = put_rsvp(member_client, round, "in")

    assert (response.status_code, response.json()["message"]) == (409, "RSVP closed")


def test_rsvp_to_cancelled_round_returns_409(member_client):
    assert put_rsvp(member_client, RoundFactory(status="cancelled"), "in").status_code == 409


@pytest.mark.parametrize("response", ["maybe", None, 1, ["in"], {}])
def test_invalid_response_returns_400(member_client, round, response):
    assert put_rsvp(member_client, round, response).status_code == 400


def test_admin_sets_rsvp_after_deadline(admin_client, member, round, clock):
    clock.move_to(round.rsvp_deadline)

    body = put_member_rsvp(admin_client, round, member, "in").json()

    assert (body["inCount"], body["myRsvp"]) == (1, None)


def test_admin_rsvp_for_inactive_member_returns_404(admin_client, round):
    member = MemberFactory(status="inactive")

    assert put_member_rsvp(admin_client, round, member, "in").status_code == 404


def test_withdrawal_removes_member_from_group(member, member_client, round, players):
    create_group(round, [member, players[0]])

    body = put_rsvp(member_client, round, "out").json()

    assert (list_group_names(body), body["pairingsVersion"]) == ([["Ana"]], 2)


def test_emptied_group_disappears_and_others_keep_numbers(member, member_client, round, players):
    create_group(round, [member])
    create_group(round, players[:2])

    body = put_rsvp(member_client, round, "out").json()

    assert [group["number"] for group in body["groups"]] == [2]


def test_withdrawal_from_group_notifies_admins(admin, member, member_client, round, players):
    create_group(round, [member, players[0]])

    put_rsvp(member_client, round, "out")

    assert list_recipients("player_dropped") == [admin]
    assert member.name in Notification.objects.get().body


def test_withdrawal_of_unassigned_member_notifies_no_one(admin, member, member_client, round):
    create_rsvps(round, [member])

    put_rsvp(member_client, round, "out")

    assert not Notification.objects.exists()


def test_repeated_in_keeps_group(member, member_client, round):
    create_group(round, [member])

    assert list_group_names(put_rsvp(member_client, round, "in").json()) == [[member.name]]


def test_deactivation_removes_member_from_unplayed_round(member_client, round, players):
    create_group(round, players[:2])

    deactivate_member(players[0])

    assert list_group_names(get_round(member_client, round)) == [["Ben"]]
    assert not players[0].rsvps.exists()


def test_deactivation_keeps_history(member_client, past_round, players):
    create_group(past_round, players[:2])

    deactivate_member(players[0])

    assert list_group_names(get_round(member_client, past_round)) == [["Ana", "Ben"]]
