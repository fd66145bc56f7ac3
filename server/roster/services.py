from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.http import Http404

from accounts.sign_in_limits import clear_sign_in_limits
from accounts.tokens import revoke_tokens
from common.errors import ConflictError, InvalidInputError
from members.models import Member, MemberStatus
from members.services import publish_member_change
from rounds.services.rsvps import remove_member_from_unplayed_rounds

# Sign-in codes are sent to the address that these columns make up.
SIGN_IN_ADDRESS_FIELDS = {"phone", "sms_gateway_domain"}


def save_member(member: Member) -> None:
    """The unique index on `phone` is the check, so it holds for concurrent requests too."""
    try:
        member.save()
    except IntegrityError as error:
        raise InvalidInputError(
            "phone_in_use", "That number is already on the member list.", field="phone"
        ) from error
    publish_member_change()


@transaction.atomic
def add_member(*, fields: dict[str, Any]) -> Member:
    member = Member(**fields)
    save_member(member)
    return member


def lock_member_and_admins(member_id: UUID) -> tuple[Member, list[Member]]:
    """Returns the member and the other active admins, locked in id order to avoid a deadlock."""
    members = Member.objects.filter(Q(id=member_id) | Q(is_admin=True, status=MemberStatus.ACTIVE))
    members_by_id = {
        member.id: member for member in members.order_by("id").select_for_update(no_key=True)
    }
    if member_id not in members_by_id:
        raise Http404
    return members_by_id.pop(member_id), list(members_by_id.values())


@transaction.atomic
def update_member(*, member_id: UUID, changes: dict[str, Any]) -> Member:
    member, other_admins = lock_member_and_admins(member_id)
    was_active_admin = member.is_admin and member.is_active
    changed_fields = {field for field, value in changes.items() if getattr(member, field) != value}
    for field in changed_fields:
        setattr(member, field, changes[field])

    if was_active_admin and not (member.is_admin and member.is_active) and not other_admins:
        raise ConflictError(
            "last_admin", "The league needs at least one admin. Make someone else an admin first."
        )

    is_deactivated = "status" in changed_fields and not member.is_active
    if is_deactivated:
        # Before the save: writing `phone` blocks foreign key checks on this member, which
        # would deadlock with a transaction that holds a round's lock.
        remove_member_from_unplayed_rounds(member=member)
    save_member(member)
    if is_deactivated or changed_fields & SIGN_IN_ADDRESS_FIELDS:
        revoke_tokens(member=member)
    clear_sign_in_limits(member=member)
    return member
