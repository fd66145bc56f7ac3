from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from rounds.models import Round, RoundStatus
from rounds.selectors.rounds import get_round
from rounds.services.notifications import notify_rsvp_due

LEAD_TIME = timedelta(hours=24)
SHORT_LEAD_TIME = timedelta(hours=2)


def is_reminder_due(round: Round, now: datetime) -> bool:
    has_short_notice = round.rsvp_deadline - round.created_at < LEAD_TIME
    due_at = round.rsvp_deadline - (SHORT_LEAD_TIME if has_short_notice else LEAD_TIME)
    return round.status != RoundStatus.CANCELLED and due_at <= now < round.rsvp_deadline


def queue_due_reminders() -> None:
    """Safe to repeat and to run concurrently: the outbox deduplicates by member and deadline."""
    now = timezone.now()
    rounds = Round.objects.filter(rsvp_deadline__range=(now, now + LEAD_TIME))
    for round_id in rounds.values_list("id", flat=True):
        queue_reminders_if_due(round_id)


@transaction.atomic
def queue_reminders_if_due(round_id: UUID) -> None:
    # Under the lock, a concurrent RSVP, edit or cancellation is either seen or drops these rows.
    round = get_round(round_id, for_update=True)
    if is_reminder_due(round, timezone.now()):
        notify_rsvp_due(round)
