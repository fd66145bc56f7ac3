from typing import Any

from django.conf import settings
from django.db.models import QuerySet
from rest_framework.request import Request

from members.models import Member

SUMMARY_FIELDS = ("id", "name", "company", "title", "industry", "status")


def get_photo_base_url(request: Request) -> str:
    return request.build_absolute_uri(settings.MEDIA_URL)


def list_member_summaries(
    members: QuerySet[Member], *extra_fields: str, photo_base_url: str
) -> list[dict[str, Any]]:
    """Returns `members` in the shape of MemberSummarySerializer, plus `extra_fields`.

    Long lists use this in place of the serializer, which costs more per row than the query.
    """
    summaries = list(members.values(*SUMMARY_FIELDS, "photo", *extra_fields))
    for summary in summaries:
        photo_name = summary.pop("photo")
        summary["photo_url"] = photo_base_url + photo_name if photo_name else None
    return summaries
