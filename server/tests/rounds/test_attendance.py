from unittest.mock import AsyncMock

from channels.layers import get_channel_layer

from rounds.models import Attendance
from tests.members.factories import MemberFactory
from tests.rounds.factories import create_group
from tests.rounds.helpers import (
    cancel_round,
    deactivate_member,
    get_round,
    list_ids,
    put_attendance,
)


def get_played_ids(client, round):
    return set(client.get(f"/admin/rounds/{round.id}/attendance").json()["playedMemberIds"])


def test_unsaved_attendance_is_the_assigned_members(admin_client, past_round, players):
    create_group(past_round, players[:3])

    assert get_played_ids(admin_client, past_round) == set(list_ids(players[:3]))


def test_saving_completes_round(admin_client, past_round, players):
    put_attendance(admin_client, past_round, players[:2])

    body = get_round(admin_client, past_round)

    assert (body["status"], body["playedCount"]) == ("completed", 2)


def test_omitted_assigned_member_is_marked_absent(admin_client, past_round, players):
    create_group(past_round, players[:2])

    put_attendance(admin_client, past_round, players[:1])

    assert Attendance.objects.get(played=False).member == players[1]


def test_saved_empty_attendance_stays_empty(admin_client, past_round, players):
    create_group(past_round, players[:2])

    put_attendance(admin_client, past_round, [])

    assert get_played_ids(admin_client, past_round) == set()


def test_saving_again_replaces_attendance(admin_client, past_round, players):
    put_attendance(admin_client, past_round, players[:2])

    put_attendance(admin_client, past_round, players[1:3])

    assert get_played_ids(admin_client, past_round) == set(list_ids(players[1:3]))


def test_correction_keeps_member_deactivated_after_playing(admin_client, past_round, players):
    put_attendance(admin_client, past_round, players[:2])
    deactivate_member(players[0])

    response = put_attendance(admin_client, past_round, [])

    assert response.json()["playedMemberIds"] == list_ids(players[:1])


def test_repeated_member_id_counts_once(admin_client, past_round, member):
    response = put_attendance(admin_client, past_round, [member, member])

    assert response.json()["playedMemberIds"] == list_ids([member])


def test_unknown_member_returns_400(admin_client, past_round):
    assert put_attendance(admin_client, past_round, [MemberFactory.build()]).status_code == 400


def test_saving_before_tee_time_returns_409(admin_client, round):
    assert put_attendance(admin_client, round, []).status_code == 409


def test_saving_for_cancelled_round_returns_409(admin_client, past_round):
    cancel_round(admin_client, past_round)

    assert put_attendance(admin_client, past_round, []).status_code == 409


def test_saving_publishes_changes(
    admin_client, past_round, monkeypatch, django_capture_on_commit_callbacks
):
    group_send = AsyncMock()
    monkeypatch.setattr(get_channel_layer(), "group_send", group_send)

    with django_capture_on_commit_callbacks(execute=True):
        put_attendance(admin_client, past_round, [])

    assert group_send.call_args.args[1]["resources"] == ["rounds", "board", "members"]
