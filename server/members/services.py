import secrets
from functools import partial
from typing import Any

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from common.errors import TooLargeError
from common.events import publish_change
from members.models import Member
from members.photo_processing import process_photo

MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024


def publish_member_change() -> None:
    """Rounds and the board embed member summaries, so they change with a member."""
    publish_change("members", "rounds", "board")


@transaction.atomic
def update_profile(*, member: Member, changes: dict[str, Any]) -> Member:
    for field, value in changes.items():
        setattr(member, field, value)
    # Only the changed columns are written, so a concurrent deactivation is not undone.
    member.save(update_fields=list(changes))
    publish_member_change()
    return member


@transaction.atomic
def replace_photo_name(*, member: Member, photo_name: str) -> Member:
    """Stores `photo_name`, and deletes the previous file after commit."""
    # Under the lock, the later of two concurrent uploads reads the earlier one's file name.
    member = Member.objects.select_for_update(no_key=True).get(id=member.id)
    if previous_name := member.photo.name:
        transaction.on_commit(partial(default_storage.delete, previous_name), robust=True)
    return update_profile(member=member, changes={"photo": photo_name})


def set_photo(*, member: Member, upload: File) -> Member:
    if upload.size > MAX_PHOTO_BYTE_COUNT:
        raise TooLargeError("photo_too_large", "Choose a photo of 5 MB or less.")
    # Photos are served without a token, so the name must be unguessable.
    photo_name = default_storage.save(
        f"{secrets.token_hex(16)}.jpg", ContentFile(process_photo(upload))
    )
    try:
        return replace_photo_name(member=member, photo_name=photo_name)
    except Exception:
        default_storage.delete(photo_name)
        raise


def remove_photo(*, member: Member) -> Member:
    return replace_photo_name(member=member, photo_name="")
