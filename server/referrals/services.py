from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.errors import ConflictError, InvalidInputError, NotFoundError
from common.events import publish_change
from common.league_time import get_league_today
from members.models import Member
from notifications.models import NotificationKind
from notifications.outbox import Message, drop_pending_notifications, queue_notifications
from referrals.models import Referral, ReferralStatus


@transaction.atomic
def save_referral(
    *, giver: Member, referral_id: UUID, fields: dict[str, Any]
) -> tuple[Referral, bool]:
    """Creates the referral, or applies `fields` to the one that has `referral_id`.

    Returns the referral and whether it was created.
    """
    fields = {"note": "", "est_value_usd": None, **fields}
    if not Referral.objects.filter(id=referral_id, giver=giver).exists():
        validate_receiver(giver=giver, receiver_id=fields["receiver_id"])
        # Of two parallel inserts, the primary key admits one and the other becomes a repeat.
        referral, is_created = Referral.objects.get_or_create(
            id=referral_id, defaults={"giver": giver, "referred_on": get_league_today(), **fields}
        )
        if is_created:
            notify_receiver(referral)
            publish_referral_change(referral)
            return referral, True

    referral = lock_referral(id=referral_id, giver=giver)
    if any(getattr(referral, field) != value for field, value in fields.items()):
        referral = update_referral(giver=giver, referral_id=referral_id, fields=fields)
    return referral, False


@transaction.atomic
def update_referral(*, giver: Member, referral_id: UUID, fields: dict[str, Any]) -> Referral:
    referral = lock_referral(id=referral_id, giver=giver)
    require_pending(referral)
    previous_receiver_id = referral.receiver_id
    for field, value in fields.items():
        setattr(referral, field, value)
    if referral.receiver_id != previous_receiver_id:
        validate_receiver(giver=giver, receiver_id=referral.receiver_id)
        drop_notification(referral, receiver_id=previous_receiver_id)
        notify_receiver(referral)
        publish_change("referrals", member_ids=[previous_receiver_id])
    referral.save()
    publish_referral_change(referral)
    return referral


@transaction.atomic
def delete_referral(*, giver: Member, referral_id: UUID) -> None:
    referral = lock_referral(id=referral_id, giver=giver)
    require_pending(referral)
    drop_notification(referral, receiver_id=referral.receiver_id)
    referral.delete()
    publish_referral_change(referral)


@transaction.atomic
def answer_referral(*, receiver: Member, referral_id: UUID, status: ReferralStatus) -> Referral:
    referral = lock_referral(id=referral_id, receiver=receiver)
    if referral.status == status:
        return referral
    require_pending(referral)
    referral.status = status
    referral.responded_at = timezone.now()
    referral.save(update_fields=["status", "responded_at"])
    publish_referral_change(referral)
    if status == ReferralStatus.CONFIRMED:
        publish_change("board", "members")
    return referral


def lock_referral(**filters: object) -> Referral:
    try:
        return Referral.objects.select_for_update().get(**filters)
    except Referral.DoesNotExist:
        raise build_not_found_error() from None


def build_not_found_error() -> NotFoundError:
    """One error for a missing referral and for another member's, so neither can be told apart."""
    return NotFoundError("referral_not_found", "That referral is no longer available.")


def require_pending(referral: Referral) -> None:
    if referral.status != ReferralStatus.PENDING:
        raise ConflictError(
            "referral_answered",
            f"This referral was already {referral.status}, so it can't be changed.",
        )


def validate_receiver(*, giver: Member, receiver_id: UUID) -> None:
    if receiver_id == giver.id:
        raise InvalidInputError("self_referral", "You can't refer yourself.", field="receiver_id")
    if not Member.objects.active().filter(id=receiver_id).exists():
        raise InvalidInputError(
            "receiver_unavailable", "That member is no longer in the league.", field="receiver_id"
        )


def get_deduplication_key(referral: Referral) -> str:
    return f"referral:{referral.id}"


def notify_receiver(referral: Referral) -> None:
    """The message omits the referral's text, since it can appear on a lock screen."""
    body = f"{referral.giver.name or 'A member'} sent you a referral."
    queue_notifications(
        [Message(member_id=referral.receiver_id, title="New referral", body=body)],
        kind=NotificationKind.REFERRAL_RECEIVED,
        deduplication_key=get_deduplication_key(referral),
    )


def drop_notification(referral: Referral, *, receiver_id: UUID) -> None:
    drop_pending_notifications(
        member_id=receiver_id, deduplication_key=get_deduplication_key(referral)
    )


def publish_referral_change(referral: Referral) -> None:
    publish_change("referrals", member_ids=[referral.giver_id, referral.receiver_id])
