"""Splits players into groups by tabu search over swaps. A player is an index, from 0."""

import math
from collections.abc import Collection, Mapping, Sequence
from operator import add, sub
from random import Random

MAX_GROUP_SIZE = 4
MAX_EVALUATION_COUNT = 1_200_000
MAX_ITERATION_COUNT = 4_000
# How many players with a nonzero cost each iteration tries to swap.
CANDIDATE_COUNT = 8
MIN_TABU_TENURE = 2
MAX_TABU_TENURE = 4


def solve_groups(
    *,
    industries: Sequence[str | None],
    meeting_counts: Mapping[tuple[int, int], int],
    seed: int,
) -> list[list[int]]:
    """Returns the fewest groups, as even in size as possible, largest first.

    Minimizes, in order of priority: the pairs who met before, how often those pairs met, and the
    pairs from one industry. `industries` has one entry per player, where None matches no other.
    `meeting_counts` has only the pairs who met. The result depends only on the arguments.
    """
    random = Random(seed)
    player_count = len(industries)
    group_count = math.ceil(player_count / MAX_GROUP_SIZE)
    group_by_player = [player % group_count for player in range(player_count)]
    random.shuffle(group_by_player)
    if group_count > 1:
        grouping = Grouping(group_by_player, build_pair_costs(industries, meeting_counts))
        group_by_player = search_swaps(grouping, random)

    groups: list[list[int]] = [[] for _ in range(group_count)]
    for player, group in enumerate(group_by_player):
        groups[group].append(player)
    return groups


def build_pair_costs(
    industries: Sequence[str | None], meeting_counts: Mapping[tuple[int, int], int]
) -> list[list[int]]:
    costs = [
        [int(industry is not None and industry == other) for other in industries]
        for industry in industries
    ]
    for player, row in enumerate(costs):
        row[player] = 0
    # Each weight exceeds the largest possible total of the objectives below it.
    pair_count_bound = 2 * len(industries)
    meeting_weight = pair_count_bound
    repeat_weight = pair_count_bound * meeting_weight * max(meeting_counts.values(), default=0)
    for (first, second), meeting_count in meeting_counts.items():
        costs[first][second] += repeat_weight + meeting_weight * meeting_count
        costs[second][first] = costs[first][second]
    return costs


class Grouping:
    """An assignment of players to groups, with the sums that price a swap in constant time."""

    def __init__(self, group_by_player: list[int], pair_costs: list[list[int]]) -> None:
        self.group_by_player = group_by_player
        self.pair_costs = pair_costs
        # group_costs[group][player] is the cost of `player` with all the members of `group`.
        self.group_costs = [[0] * len(pair_costs) for _ in set(group_by_player)]
        for group, costs in zip(group_by_player, pair_costs, strict=True):
            self.group_costs[group] = list(map(add, self.group_costs[group], costs))

    def list_player_costs(self) -> list[int]:
        return [
            self.group_costs[group][player] for player, group in enumerate(self.group_by_player)
        ]

    def list_swap_deltas(self, player: int, player_costs: list[int]) -> list[float]:
        """Returns the change in total cost of swapping `player` with each player, by index."""
        own_group = self.group_by_player[player]
        move_deltas: list[float] = [
            costs[player] - player_costs[player] for costs in self.group_costs
        ]
        move_deltas[own_group] = math.inf
        return [
            move_deltas[other_group] + new_cost - old_cost - 2 * pair_cost
            for other_group, new_cost, old_cost, pair_cost in zip(
                self.group_by_player,
                self.group_costs[own_group],
                player_costs,
                self.pair_costs[player],
                strict=True,
            )
        ]

    def swap_players(self, first: int, second: int) -> None:
        first_group, second_group = self.group_by_player[first], self.group_by_player[second]
        self.group_by_player[first], self.group_by_player[second] = second_group, first_group
        change = list(map(sub, self.pair_costs[second], self.pair_costs[first]))
        self.group_costs[first_group] = list(map(add, self.group_costs[first_group], change))
        self.group_costs[second_group] = list(map(sub, self.group_costs[second_group], change))


def search_swaps(grouping: Grouping, random: Random) -> list[int]:
    """Returns the cheapest `group_by_player` visited before zero cost or the evaluation limit."""
    player_count = len(grouping.group_by_player)
    best_cost = math.inf
    best_assignment = grouping.group_by_player
    tabu_until: dict[int, int] = {}
    evaluation_count = 0
    for iteration in range(MAX_ITERATION_COUNT):
        player_costs = grouping.list_player_costs()
        cost = sum(player_costs)
        if cost < best_cost:
            best_cost, best_assignment = cost, grouping.group_by_player.copy()
        if cost == 0 or evaluation_count >= MAX_EVALUATION_COUNT:
            break

        tabu_until = {player: end for player, end in tabu_until.items() if end > iteration}
        candidates = [
            player
            for player, player_cost in enumerate(player_costs)
            if player_cost and player not in tabu_until
        ]
        candidates = random.sample(candidates, min(len(candidates), CANDIDATE_COUNT))
        evaluation_count += len(candidates) * player_count
        swaps = find_best_swaps(grouping, candidates, player_costs, tabu_until.keys())
        if swaps:
            swap = random.choice(swaps)
            grouping.swap_players(*swap)
            for player in swap:
                tabu_until[player] = iteration + random.randint(MIN_TABU_TENURE, MAX_TABU_TENURE)
    return best_assignment


def find_best_swaps(
    grouping: Grouping,
    candidates: list[int],
    player_costs: list[int],
    tabu_players: Collection[int],
) -> list[tuple[int, int]]:
    """Returns the swaps tied for the lowest delta among those that move one of `candidates`."""
    best_delta = math.inf
    best_swaps: list[tuple[int, int]] = []
    for player in candidates:
        deltas = grouping.list_swap_deltas(player, player_costs)
        for tabu_player in tabu_players:
            deltas[tabu_player] = math.inf
        lowest_delta = min(deltas)
        if lowest_delta < best_delta:
            best_delta, best_swaps = lowest_delta, []
        if lowest_delta == best_delta < math.inf:
            best_swaps += [
                (player, other) for other, delta in enumerate(deltas) if delta == best_delta
            ]
    return best_swaps
