import pytest

from tests.members.factories import MemberFactory
from tests.rounds.factories import create_group
from tests.rounds.helpers import create_rsvps, list_ids


def post_suggestion(client, round, **body):
    return client.post(f"/admin/rounds/{round.id}/pairings/suggest", body)


def suggest_groups(client, round, seed=1):
    groups = post_suggestion(client, round, seed=seed).json()["groups"]
    return [group["memberIds"] for group in groups]


def test_suggestion_assigns_only_members_who_are_in(admin_client, round, players):
    create_rsvps(round, players[:3])
    create_rsvps(round, players[3:4], "out")

    assert suggest_groups(admin_client, round) == [list_ids(players[:3])]


def test_suggestion_without_players_is_empty(admin_client, round):
    assert post_suggestion(admin_client, round).json() == {"groups": []}


def test_suggestion_stores_nothing(admin_client, round, players):
    create_rsvps(round, players)

    suggest_groups(admin_client, round)

    assert not round.groups.exists()


@pytest.mark.parametrize("seed", range(3))
def test_suggestion_separates_earlier_partners(admin_client, round, past_round, players, seed):
    for index in [0, 2, 4]:
        create_group(past_round, players[index : index + 2])
    create_rsvps(round, players)
    pair_by_id = {str(player.id): index // 2 for index, player in enumerate(players)}

    groups = suggest_groups(admin_client, round, seed)

    assert [[pair_by_id[member_id] for member_id in group] for group in groups] == [[0, 1, 2]] * 2


@pytest.mark.parametrize("seed", range(3))
def test_suggestion_separates_one_industry(admin_client, round, players, seed):
    lawyers = MemberFactory.create_batch(2, industry="legal")
    create_rsvps(round, [*players, *lawyers])

    groups = suggest_groups(admin_client, round, seed)

    assert [len(set(group) & set(list_ids(lawyers))) for group in groups] == [1, 1]


@pytest.mark.parametrize("seed", [-1, 10**30, "x", 1.5])
def test_invalid_seed_returns_400(admin_client, round, seed):
    assert post_suggestion(admin_client, round, seed=seed).status_code == 400
