from base64 import b64encode
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from django.utils import timezone

from tests.members.factories import MemberFactory
from tests.rounds.factories import AttendanceFactory, RoundFactory, RsvpFactory, create_group
from tests.rounds.helpers import (
    create_rsvps,
    get_round,
    list_group_names,
    list_ids,
    parse_league_time,
)


def list_upcoming_ids(client):
    return [round["id"] for round in client.get("/rounds").json()]


def test_upcoming_rounds_are_soonest_first(member_client, round, past_round):
    sooner_round = RoundFactory(tee_time=round.tee_time - timedelta(days=1))

    assert list_upcoming_ids(member_client) == list_ids([sooner_round, round])


def test_round_is_upcoming_until_league_midnight(member_client, round, clock):
    clock.move_to(parse_league_time("2027-05-14 23:59").timestamp())

    assert list_upcoming_ids(member_client) == list_ids([round])
    assert member_client.get("/rounds/past").json()["results"] == []


def test_round_is_past_from_league_midnight(member_client, round, clock):
    clock.move_to(parse_league_time("2027-05-15 00:00").timestamp())

    assert list_upcoming_ids(member_client) == []
    assert member_client.get("/rounds/past").json()["results"][0]["id"] == str(round.id)


def test_past_rounds_are_paged_by_ten_latest_first(member_client):
    rounds = [RoundFactory(tee_time=timezone.now() - timedelta(weeks=n)) for n in range(1, 13)]

    first_page = member_client.get("/rounds/past").json()
    last_page = member_client.get(first_page["next"]).json()

    assert [round["id"] for round in first_page["results"]] == list_ids(rounds[:10])
    assert [round["id"] for round in last_page["results"]] == list_ids(rounds[10:])
    assert last_page["next"] is None


@pytest.mark.parametrize("tied_count", [10, 12])
def test_tied_round_added_between_pages_repeats_no_round(member_client, tied_count):
    tee_time = timezone.now() - timedelta(weeks=1)
    rounds = [RoundFactory(tee_time=tee_time, id=UUID(int=n)) for n in range(tied_count, 0, -1)]
    rounds.append(RoundFactory(tee_time=tee_time - timedelta(weeks=1)))
    next_url = member_client.get("/rounds/past").json()["next"]
    RoundFactory(tee_time=tee_time, id=UUID(int=100))

    last_page = member_client.get(next_url).json()

    assert [round["id"] for round in last_page["results"]] == list_ids(rounds[10:])


@pytest.mark.parametrize(
    "cursor", [b"p=yesterday", b"p=%00", b"p=2027-13-45", b"p=0001-01-01T00:00%2B23:00", b"o=x"]
)
def test_past_rounds_with_invalid_cursor_returns_404(member_client, cursor):
    response = member_client.get("/rounds/past", {"cursor": b64encode(cursor).decode()})

    assert response.status_code == 404


def test_unknown_round_returns_404(member_client):
    assert member_client.get(f"/rounds/{uuid4()}").status_code == 404


def test_counts_cover_active_members_only(member_client, round, players):
    create_rsvps(round, players[:3])
    create_rsvps(round, players[3:5], "out")
    RsvpFactory(round=round, member__status="inactive")

    body = get_round(member_client, round)

    assert (body["inCount"], body["outCount"], body["noResponseCount"]) == (3, 2, 2)


def test_completed_round_keeps_counts_of_deactivated_members(member_client):
    attendance = AttendanceFactory(member__status="inactive")
    RsvpFactory(round=attendance.round, member=attendance.member)

    body = get_round(member_client, attendance.round)

    assert (body["inCount"], body["playedCount"], body["noResponseCount"]) == (1, 1, 0)


def test_my_rsvp_ignores_other_members(member_client, round):
    RsvpFactory(round=round)

    assert get_round(member_client, round)["myRsvp"] is None


@pytest.mark.parametrize("played", [True, False])
def test_has_played_reflects_own_attendance(member, member_client, played):
    round = AttendanceFactory().round
    AttendanceFactory(round=round, member=member, played=played)

    assert get_round(member_client, round)["hasPlayed"] is played


def test_group_members_are_ordered_by_name(member_client, round):
    create_group(round, [MemberFactory(name=name) for name in ["Zane", "Émile", "Faye", "Dara"]])

    assert list_group_names(get_round(member_client, round)) == [["Dara", "Émile", "Faye", "Zane"]]


def test_admin_rsvp_list_has_every_active_member(admin_client, round, players):
    create_rsvps(round, players[:1])
    create_rsvps(round, players[1:2], "out")

    rows = admin_client.get(f"/admin/rounds/{round.id}/rsvps").json()

    assert [row["response"] for row in rows] == ["in", "out", None, None, None, None, None]
