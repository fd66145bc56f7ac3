from typing import Any

from django.db import transaction

from common.events import publish_change
from members.models import Member


@transaction.atomic
def update_profile(*, member: Member, changes: dict[str, Any]) -> Member:
    for field, value in changes.items():
        setattr(member, field, value)
    # Only the changed columns are written, so a concurrent deactivation is not undone.
    member.save(update_fields=list(changes))
    publish_change("members")
    return member
