"""Fills the demo rounds with RSVPs, groups and attendance."""

import math
from collections.abc import Sequence
from datetime import timedelta
from random import Random

from dev.demo_league.members import DANIEL, MAYA, PRIYA, TOM, list_participants
from dev.demo_league.schedule import build_completed_rounds, build_next_round, build_weekly_round
from dev.demo_league.values import derive_id, get_season_start
from members.models import Member
from rounds.models import Attendance, Group, GroupMember, Round, RoundStatus, Rsvp, RsvpResponse
from rounds.solver import MAX_GROUP_SIZE

START_INTERVAL = timedelta(minutes=10)
ABSENCE_RATE = 0.04


def create_rounds(members_by_name: dict[str, Member]) -> None:
    builder = RoundBuilder(members_by_name)
    first_round, *later_rounds = build_completed_rounds()
    builder.add_past_round(first_round, group_names=[MAYA, DANIEL, TOM])
    for round in later_rounds:
        builder.add_past_round(round)
    builder.add_past_round(build_weekly_round(-1, RoundStatus.PAIRINGS_POSTED))
    builder.add_next_round(build_next_round())
    builder.add_later_round(1, in_count=24, out_count=4)
    builder.add_later_round(2, in_count=15, out_count=3, in_names=[MAYA, DANIEL])
    builder.add_later_round(3, in_count=7, out_count=2, status=RoundStatus.CANCELLED)
    builder.add_later_round(4, in_count=5, out_count=1)
    builder.add_later_round(5, in_count=0, out_count=0)
    builder.save_rows()


def split_into_groups(players: list[Member]) -> list[list[Member]]:
    group_count = math.ceil(len(players) / MAX_GROUP_SIZE)
    return [players[index::group_count] for index in range(group_count)]


class RoundBuilder:
    """Collects rows, so that each table takes one insert."""

    def __init__(self, members_by_name: dict[str, Member]) -> None:
        self.members_by_name = members_by_name
        self.random = Random(1)
        self.rounds: list[Round] = []
        self.rsvps: list[Rsvp] = []
        self.groups: list[Group] = []
        self.group_members: list[GroupMember] = []
        self.attendances: list[Attendance] = []

    def add_past_round(self, round: Round, *, group_names: Sequence[str] = ()) -> None:
        """The groups are random, except for one of `group_names`."""
        is_completed = round.status == RoundStatus.COMPLETED
        candidates = self.shuffle_participants(
            include_inactive=is_completed and round.date < get_season_start(),
            excluded_names=group_names,
        )
        player_count = self.random.randint(18, 26)
        players = candidates[:player_count]
        groups = split_into_groups(players)
        # Priya is "New to you" for Maya in the next round.
        while any({MAYA, PRIYA} <= {member.name for member in group} for group in groups):
            self.random.shuffle(players)
            groups = split_into_groups(players)
        if group_names:
            groups.append([self.members_by_name[name] for name in group_names])
            players += groups[-1]
        self.add_round(round, players, candidates[player_count:][:4])
        self.add_groups(round, groups)
        if is_completed:
            self.attendances += [
                Attendance(round=round, member=member, played=self.random.random() > ABSENCE_RATE)
                for member in players
            ]

    def add_next_round(self, round: Round) -> None:
        names = [MAYA, DANIEL, PRIYA, TOM]
        foursome = [self.members_by_name[name] for name in names]
        candidates = self.shuffle_participants(excluded_names=names)
        groups = split_into_groups(candidates[:20])
        groups.insert(2, foursome)
        self.add_round(round, foursome + candidates[:20], candidates[20:26])
        self.add_groups(round, groups)

    def add_later_round(
        self,
        week_offset: int,
        *,
        in_count: int,
        out_count: int,
        in_names: Sequence[str] = (),
        status: RoundStatus = RoundStatus.SCHEDULED,
    ) -> None:
        """The demo logins have no RSVP unless they are among `in_names`."""
        candidates = [self.members_by_name[name] for name in in_names]
        candidates += self.shuffle_participants(excluded_names=[MAYA, DANIEL, *in_names])
        round = build_weekly_round(week_offset, status)
        self.add_round(round, candidates[:in_count], candidates[in_count:][:out_count])

    def shuffle_participants(
        self, *, include_inactive: bool = False, excluded_names: Sequence[str] = ()
    ) -> list[Member]:
        members = list_participants(
            (member for name, member in self.members_by_name.items() if name not in excluded_names),
            include_inactive=include_inactive,
        )
        self.random.shuffle(members)
        return members

    def add_round(self, round: Round, in_members: list[Member], out_members: list[Member]) -> None:
        round.id = derive_id(f"round {len(self.rounds)}")
        round.created_by = self.members_by_name[MAYA]
        self.rounds.append(round)
        for response, members in ((RsvpResponse.IN, in_members), (RsvpResponse.OUT, out_members)):
            self.rsvps += [
                Rsvp(round=round, member=member, response=response) for member in members
            ]

    def add_groups(self, round: Round, groups: list[list[Member]]) -> None:
        round.pairings_version = 1
        for index, members in enumerate(groups):
            group = Group(
                id=derive_id(f"group {len(self.groups)}"),
                round=round,
                number=index + 1,
                start_time=round.tee_time + START_INTERVAL * index,
            )
            self.groups.append(group)
            self.group_members += [
                GroupMember(group=group, round=round, member=member) for member in members
            ]

    def save_rows(self) -> None:
        Round.objects.bulk_create(self.rounds)
        Rsvp.objects.bulk_create(self.rsvps)
        Group.objects.bulk_create(self.groups)
        GroupMember.objects.bulk_create(self.group_members)
        Attendance.objects.bulk_create(self.attendances)
