from datetime import timedelta

import pytest

from rounds.shared_rounds import count_rounds_shared_with
from tests.rounds.factories import AttendanceFactory, RoundFactory, create_group
from tests.rounds.helpers import create_rsvps, list_ids


def create_earlier_group(round, members, weeks=1, **fields):
    earlier_round = RoundFactory(tee_time=round.tee_time - timedelta(weeks=weeks), **fields)
    create_group(earlier_round, members)
    return earlier_round


@pytest.fixture
def get_history(admin_client, round, players):
    create_rsvps(round, players[:3])
    return lambda: admin_client.get(f"/admin/rounds/{round.id}/pairings/history").json()


def test_count_covers_all_seasons_in_one_query(round, players, django_assert_num_queries):
    create_earlier_group(round, players[:3])
    create_earlier_group(round, players[:2], weeks=60)

    with django_assert_num_queries(1):
        counts = count_rounds_shared_with(member=players[0])

    assert counts == {players[1].id: 2, players[2].id: 1}


def test_count_ignores_other_groups(past_round, players):
    create_group(past_round, players[:1])
    create_group(past_round, players[1:3])

    assert count_rounds_shared_with(member=players[0]) == {}


def test_count_ignores_round_before_its_tee_time(round, players):
    create_group(round, players[:2])

    assert count_rounds_shared_with(member=players[0]) == {}


def test_cancelled_round_is_not_shared(round, players, get_history):
    create_earlier_group(round, players[:2], status="cancelled")

    assert count_rounds_shared_with(member=players[0]) == {}
    assert get_history() == []


@pytest.mark.parametrize("absent_index", [0, 1])
def test_round_with_either_member_absent_is_not_shared(round, players, get_history, absent_index):
    earlier_round = create_earlier_group(round, players[:2])
    AttendanceFactory(round=earlier_round, member=players[absent_index], played=False)

    assert count_rounds_shared_with(member=players[0]) == {}
    assert get_history() == []


def test_history_lists_pairs_of_members_who_are_in(round, players, get_history):
    create_earlier_group(round, players[1:5])
    create_earlier_group(round, players[1:3], weeks=2)

    assert get_history() == [{"memberIds": list_ids(players[1:3]), "sharedRoundCount": 2}]


@pytest.mark.parametrize("weeks", [52, 0, -1])
def test_history_covers_only_earlier_rounds_of_season(round, players, get_history, weeks):
    create_earlier_group(round, players[:2], weeks=weeks)

    assert get_history() == []
