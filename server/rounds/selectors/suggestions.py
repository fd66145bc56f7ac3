from typing import Any
from uuid import UUID

from members.models import Industry
from rounds.models import Round
from rounds.selectors.players import list_player_ids, select_players
from rounds.shared_rounds import count_season_meetings
from rounds.solver import solve_groups


def suggest_groups(*, round: Round, seed: int) -> list[list[UUID]]:
    players = list(select_players(round).values_list("id", "industry"))
    member_ids = [member_id for member_id, _ in players]
    groups = solve_groups(
        # "Other" is the default value, so it does not mean that two members share an industry.
        industries=[None if industry == Industry.OTHER else industry for _, industry in players],
        meeting_counts=count_season_meetings(round=round, member_ids=member_ids),
        seed=seed,
    )
    return [[member_ids[index] for index in group] for group in groups]


def list_pair_history(round: Round) -> list[dict[str, Any]]:
    member_ids = list_player_ids(round)
    meeting_counts = count_season_meetings(round=round, member_ids=member_ids)
    return [
        {"member_ids": (member_ids[first], member_ids[second]), "shared_round_count": count}
        for (first, second), count in sorted(meeting_counts.items())
    ]
