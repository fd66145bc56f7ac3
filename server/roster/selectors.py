from typing import Any

from django.db.models import F

from members.models import Member
from members.selectors import SUMMARY_FIELDS, list_member_summaries
from roster.serializers import AdminMemberSerializer

EXTRA_FIELDS = [
    field
    for field in AdminMemberSerializer.Meta.fields
    if field not in (*SUMMARY_FIELDS, "photo_url")
]


def list_admin_members(*, photo_base_url: str) -> list[dict[str, Any]]:
    """Returns every member, sorted by name, in the shape of AdminMemberSerializer."""
    members = Member.objects.annotate(last_sign_in_at=F("last_login"))
    return list_member_summaries(members, *EXTRA_FIELDS, photo_base_url=photo_base_url)
