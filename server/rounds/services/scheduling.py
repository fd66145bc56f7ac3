"""Creates, edits and cancels rounds."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from common.errors import ConflictError, InvalidInputError
from common.events import publish_change
from common.league_time import to_league_time
from members.models import Member, MemberStatus
from rounds.models import Round, RoundStatus
from rounds.selectors.rounds import get_round
from rounds.services.locking import lock_uncancelled_round
from rounds.services.notifications import (
    describe_round,
    drop_reminders,
    notify_round_cancelled,
    notify_round_changed,
)
from rounds.services.rsvps import remove_from_round


def validate_deadline(*, rsvp_deadline: datetime, tee_time: datetime) -> None:
    if rsvp_deadline > tee_time:
        raise InvalidInputError(
            "deadline_after_tee_time",
            "The RSVP deadline can't be after the tee time.",
            field="rsvp_deadline",
        )


def add_league_weeks(instant: datetime, week_count: int) -> datetime:
    """Keeps the league clock time of `instant` across daylight saving changes."""
    if week_count == 0:
        # Addition resets `fold`, which would move a time in the repeated hour of autumn.
        return instant
    return (to_league_time(instant) + timedelta(weeks=week_count)).astimezone(UTC)


@transaction.atomic
def create_rounds(
    *,
    created_by: Member,
    tee_time: datetime,
    rsvp_deadline: datetime,
    week_count: int = 1,
    **text_fields: str,
) -> list[Round]:
    """Creates one round a week for `week_count` weeks."""
    validate_deadline(rsvp_deadline=rsvp_deadline, tee_time=tee_time)
    rounds = []
    for week_index in range(week_count):
        round = Round(created_by=created_by, **text_fields)
        round.set_tee_time(add_league_weeks(tee_time, week_index))
        # A deadline in the skipped hour of spring moves forward, possibly past the tee time.
        round.rsvp_deadline = min(add_league_weeks(rsvp_deadline, week_index), round.tee_time)
        rounds.append(round)
    publish_change("rounds")
    return Round.objects.bulk_create(rounds)


@transaction.atomic
def update_round(*, round_id: UUID, changes: dict[str, Any]) -> Round:
    round = lock_uncancelled_round(round_id)
    changes = {field: value for field, value in changes.items() if value != getattr(round, field)}
    previous_description = describe_round(round)
    previous_tee_time = round.tee_time
    for field, value in changes.items():
        setattr(round, field, value)
    validate_deadline(rsvp_deadline=round.rsvp_deadline, tee_time=round.tee_time)
    if "tee_time" in changes:
        apply_tee_time_change(round, previous_tee_time)
    round.save()

    if "rsvp_deadline" in changes:
        drop_reminders(round)
    if changes.keys() & {"course_name", "tee_time"}:
        notify_round_changed(round, previous_description=previous_description)
    publish_change("rounds")
    return round


def apply_tee_time_change(round: Round, previous_tee_time: datetime) -> None:
    is_upcoming = round.tee_time > timezone.now()
    if round.status == RoundStatus.COMPLETED:
        if is_upcoming:
            raise InvalidInputError(
                "round_completed",
                "This round was already played, so its tee time can't be in the future.",
                field="tee_time",
            )
        # The round may move to another season's ranking.
        publish_change("board")
    round.set_tee_time(round.tee_time)

    offset = round.tee_time - previous_tee_time
    if round.groups.exclude(start_time=None).update(start_time=F("start_time") + offset):
        round.pairings_version += 1
    if is_upcoming:
        # Members deactivated after the previous tee time were kept as history.
        for member in Member.objects.filter(status=MemberStatus.INACTIVE, rsvps__round=round):
            remove_from_round(round, member)


@transaction.atomic
def cancel_round(*, round_id: UUID) -> Round:
    round = get_round(round_id, for_update=True)
    if round.status == RoundStatus.COMPLETED:
        raise ConflictError("round_completed", "This round was played, so it can't be cancelled.")
    if round.status != RoundStatus.CANCELLED:
        round.status = RoundStatus.CANCELLED
        round.save(update_fields=["status"])
        notify_round_cancelled(round)
        publish_change("rounds")
    return round
