import math
from itertools import combinations
from random import Random

import pytest

from rounds import solver
from rounds.solver import solve_groups


def generate_problem(player_count, seed, meeting_probability=0.3):
    random = Random(seed)
    return {
        "industries": [random.choice(["legal", "retail", None]) for _ in range(player_count)],
        "meeting_counts": {
            pair: random.randint(1, 3)
            for pair in combinations(range(player_count), 2)
            if random.random() < meeting_probability
        },
    }


def score_groups(groups, industries, meeting_counts):
    """Returns the objectives of the solver, in order of priority."""
    pairs = [pair for group in groups for pair in combinations(sorted(group), 2)]
    return (
        sum(pair in meeting_counts for pair in pairs),
        sum(meeting_counts.get(pair, 0) for pair in pairs),
        sum(industries[a] is not None and industries[a] == industries[b] for a, b in pairs),
    )


@pytest.fixture
def short_search(monkeypatch):
    monkeypatch.setattr(solver, "MAX_ITERATION_COUNT", 20)


@pytest.mark.usefixtures("short_search")
def test_each_player_is_assigned_once_to_fewest_even_groups():
    for player_count in range(201):
        groups = solve_groups(**generate_problem(player_count, player_count), seed=player_count)

        sizes = [len(group) for group in groups]
        assert sorted(player for group in groups for player in group) == list(range(player_count))
        assert len(groups) == math.ceil(player_count / 4)
        assert max(sizes, default=0) - min(sizes, default=0) <= 1


@pytest.mark.parametrize(("player_count", "expected_sizes"), [(5, [3, 2]), (10, [4, 3, 3])])
def test_largest_groups_come_first(player_count, expected_sizes):
    groups = solve_groups(industries=[None] * player_count, meeting_counts={}, seed=0)

    assert [len(group) for group in groups] == expected_sizes


@pytest.mark.usefixtures("short_search")
def test_same_seed_gives_same_groups():
    problem = generate_problem(40, seed=0)

    assert solve_groups(**problem, seed=7) == solve_groups(**problem, seed=7)


@pytest.mark.usefixtures("short_search")
def test_other_seed_gives_other_groups():
    problem = generate_problem(40, seed=0)

    assert solve_groups(**problem, seed=7) != solve_groups(**problem, seed=8)


@pytest.mark.parametrize("player_count", [5, 6, 7, 8])
@pytest.mark.parametrize("seed", range(5))
def test_two_groups_match_exhaustive_optimum(player_count, seed):
    problem = generate_problem(player_count, seed, meeting_probability=0.5)
    players = set(range(player_count))
    optimum = min(
        score_groups([group, players.difference(group)], **problem)
        for group in combinations(players, player_count // 2)
    )

    assert score_groups(solve_groups(**problem, seed=seed), **problem) == optimum
