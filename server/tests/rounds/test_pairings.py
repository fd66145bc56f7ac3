from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.models import Notification
from tests.members.factories import MemberFactory
from tests.rounds.factories import RoundFactory
from tests.rounds.helpers import (
    cancel_round,
    create_rsvps,
    list_group_names,
    list_recipients,
    put_attendance,
    put_member_rsvp,
    put_pairings,
)


@pytest.fixture(autouse=True)
def rsvps(round, players):
    create_rsvps(round, players)


def test_posting_publishes_groups(admin_client, round, players):
    body = put_pairings(admin_client, round, [players[:4], players[4:]]).json()

    assert (body["status"], body["pairingsVersion"]) == ("pairings_posted", 1)
    assert list_group_names(body) == [["Ana", "Ben", "Cal", "Dee"], ["Eli", "Fay"]]


def test_posting_notifies_each_assigned_member_once(admin_client, round, players):
    put_pairings(admin_client, round, [players[:4], players[4:5]])

    assert list_recipients("pairings_posted") == players[:5]


def test_notification_names_round_group_time_and_partners(admin_client, round, players):
    put_pairings(admin_client, round, [players[:4]], start_time="2027-05-14T16:10:00Z")

    notification = players[1].notifications.get()

    assert notification.title == "Pairings posted"
    assert notification.body == (
        "Willow Creek Golf Club, Fri, May 14 at 10:00 AM. "
        "You're in group 1 at 10:10 AM with Ana, Cal and Dee."
    )


def test_repost_notifies_assigned_and_removed_members(admin_client, round, players):
    put_pairings(admin_client, round, [players[:2]])

    put_pairings(admin_client, round, [players[1:3]], version=1)

    assert list_recipients("pairings_updated") == players[:3]
    removal = players[0].notifications.get(title="Pairings updated")
    assert removal.body.endswith("You're no longer in a group.")


def test_identical_repost_with_stale_version_changes_nothing(admin_client, round, players):
    put_pairings(admin_client, round, [players[:2]])

    response = put_pairings(admin_client, round, [[players[1], players[0]]], version=0)

    assert response.json()["pairingsVersion"] == 1
    assert list_recipients("pairings_updated") == []


def test_changed_start_time_raises_version(admin_client, round, players):
    put_pairings(admin_client, round, [players[:2]])

    response = put_pairings(admin_client, round, [players[:2]], 1, start_time=round.tee_time)

    assert response.json()["pairingsVersion"] == 2


def test_post_with_stale_version_returns_409(admin_client, round, players):
    put_pairings(admin_client, round, [players[:2]])

    assert put_pairings(admin_client, round, [players[:3]], version=0).status_code == 409


def test_post_drafted_before_withdrawal_returns_409(admin_client, round, players):
    put_pairings(admin_client, round, [players[:2]])
    put_member_rsvp(admin_client, round, players[0], "out")

    assert put_pairings(admin_client, round, [players[:3]], version=1).status_code == 409


def test_group_of_five_returns_400(admin_client, round, players):
    response = put_pairings(admin_client, round, [players[5:], players[:5]])

    assert (response.status_code, response.json()["message"]) == (400, "Groups hold up to 4.")


def test_member_in_two_groups_returns_400(admin_client, round, players):
    assert put_pairings(admin_client, round, [players[:2], players[1:3]]).status_code == 400


def test_member_who_is_not_in_returns_400_with_name(admin_client, round):
    response = put_pairings(admin_client, round, [[MemberFactory(name="Gus")]])

    assert response.status_code == 400
    assert response.json()["message"].startswith("Gus isn't in")


@pytest.mark.parametrize(
    "groups", [[], [None], [[]], [{}], [{"memberIds": []}], [{"memberIds": ["x"]}], {}, "x"]
)
def test_malformed_groups_return_400(admin_client, round, groups):
    body = {"pairingsVersion": 0, "groups": groups}

    assert admin_client.put(f"/admin/rounds/{round.id}/pairings", body).status_code == 400


def test_start_time_a_day_from_tee_time_returns_400(admin_client, round, players):
    start_time = round.tee_time - timedelta(days=1)

    response = put_pairings(admin_client, round, [players[:2]], start_time=start_time)

    assert response.status_code == 400


def test_posting_to_cancelled_round_returns_409(admin_client, round, players):
    cancel_round(admin_client, round)

    assert put_pairings(admin_client, round, [players[:2]]).status_code == 409


def test_posting_to_completed_round_keeps_it_completed(admin_client, round, players, clock):
    clock.move_to(round.tee_time)
    put_attendance(admin_client, round, players)

    assert put_pairings(admin_client, round, [players[:2]]).json()["status"] == "completed"


@pytest.mark.parametrize("age", [timedelta(hours=1), timedelta(days=7)])
def test_posting_to_round_created_in_past_notifies_no_one(admin_client, players, age):
    round = RoundFactory(tee_time=timezone.now() - age)
    create_rsvps(round, players)

    assert put_pairings(admin_client, round, [players[:2]]).status_code == 200
    assert not Notification.objects.exists()
