from datetime import UTC, date, datetime

import pytest

from tests.api_client import create_client
from tests.members.factories import MemberFactory
from tests.referrals.factories import ReferralFactory
from tests.rounds.factories import AttendanceFactory


def get_rows(client, metric, period="season"):
    rows = client.get("/board", {"metric": metric, "period": period}).json()
    return [(row["rank"], row["member"]["name"], row["count"]) for row in rows]


def create_player(name, round_count, **fields):
    AttendanceFactory.create_batch(round_count, member=MemberFactory(name=name, **fields))


def test_ties_share_rank_and_next_rank_skips(member_client):
    create_player("Ana", 3)
    create_player("Cal", 5)
    create_player("Ben", 5)

    assert get_rows(member_client, "rounds") == [(1, "Ben", 5), (1, "Cal", 5), (3, "Ana", 3)]


def test_ties_sort_by_name_ignoring_accents(member_client):
    for name in ["Zane", "Émile", "Faye", "Dara"]:
        create_player(name, 1)

    names = [name for _, name, _ in get_rows(member_client, "rounds")]

    assert names == ["Dara", "Émile", "Faye", "Zane"]


def test_absence_does_not_count(member_client):
    AttendanceFactory(played=False)

    assert get_rows(member_client, "rounds") == []


def test_inactive_member_keeps_their_row(member_client):
    create_player("Ana", 1, status="inactive")

    assert get_rows(member_client, "rounds") == [(1, "Ana", 1)]


@pytest.mark.parametrize("status", ["pending", "declined"])
def test_unconfirmed_referral_does_not_count(member_client, status):
    ReferralFactory(status=status)

    assert get_rows(member_client, "referrals") == []


def test_confirmation_credits_giver(member, member_client):
    referral = ReferralFactory(giver=member)

    create_client(referral.receiver).post(f"/referrals/{referral.id}/confirm")

    assert get_rows(member_client, "referrals") == [(1, member.name, 1)]


@pytest.mark.parametrize(("period", "expected_count"), [("season", 1), ("all", 2)])
def test_referral_season_is_year_of_referral_date(member, member_client, period, expected_count):
    for referred_on in [date(2026, 12, 31), date(2027, 1, 1)]:
        ReferralFactory(giver=member, status="confirmed", referred_on=referred_on)

    assert get_rows(member_client, "referrals", period) == [(1, member.name, expected_count)]


@pytest.mark.parametrize(("period", "expected_count"), [("season", 1), ("all", 2)])
def test_round_season_is_its_season_year(member, member_client, period, expected_count):
    for year in [2026, 2027]:
        AttendanceFactory(member=member, round__tee_time=datetime(year, 4, 1, tzinfo=UTC))

    assert get_rows(member_client, "rounds", period) == [(1, member.name, expected_count)]


def test_season_lasts_until_league_midnight(member, member_client, clock):
    clock.move_to(datetime(2028, 1, 1, 1, 30, tzinfo=UTC))
    ReferralFactory(giver=member, status="confirmed", referred_on=date(2027, 12, 31))

    assert get_rows(member_client, "referrals") == [(1, member.name, 1)]


@pytest.mark.parametrize("query", ["metric=value", "period=week", "metric=%00"])
def test_unknown_parameter_value_returns_400(member_client, query):
    assert member_client.get(f"/board?{query}").status_code == 400


@pytest.mark.parametrize("metric", ["referrals", "rounds"])
@pytest.mark.parametrize("row_count", [1, 15])
def test_board_makes_three_queries(member_client, django_assert_num_queries, metric, row_count):
    ReferralFactory.create_batch(row_count, status="confirmed")
    AttendanceFactory.create_batch(row_count)

    with django_assert_num_queries(3):
        get_rows(member_client, metric)
