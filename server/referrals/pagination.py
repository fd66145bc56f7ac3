from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor
from rest_framework.request import Request
from rest_framework.views import APIView

from common.pagination import PagePagination
from referrals.models import Referral


def format_position(referral: Referral) -> str:
    return f"{referral.referred_on} {referral.created_at.timestamp():.6f} {referral.id}"


def build_following_filter(position: str) -> Q:
    """Matches the referrals that sort after `position`, a result of `format_position`."""
    try:
        date_text, timestamp_text, id_text = position.split(" ")
        referred_on = date.fromisoformat(date_text)
        created_at = datetime.fromtimestamp(float(timestamp_text), UTC)
        referral_id = UUID(id_text)
    except (ValueError, OverflowError, OSError) as error:
        raise NotFound from error
    return (
        Q(referred_on__lt=referred_on)
        | Q(referred_on=referred_on, created_at__lt=created_at)
        | Q(referred_on=referred_on, created_at=created_at, id__lt=referral_id)
    )


class ReferralPagination(PagePagination):
    """Keyset pagination over all three `ordering` columns.

    DRF's cursor holds the first column and an offset, so it skips or repeats a row when a
    referral with the same date is added or deleted between two requests.
    """

    ordering = ("-referred_on", "-created_at", "-id")
    page_size: int = 20

    def paginate_queryset(
        self, queryset: QuerySet[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        self.base_url = request.build_absolute_uri()
        cursor = self.decode_cursor(request)
        if cursor is not None:
            queryset = queryset.filter(build_following_filter(str(cursor.position)))
        referrals = list(queryset.order_by(*self.ordering)[: self.page_size + 1])
        page = referrals[: self.page_size]
        self.next_position = format_position(page[-1]) if len(referrals) > len(page) else None
        return page

    def get_next_link(self) -> str | None:
        if self.next_position is None:
            return None
        return self.encode_cursor(Cursor(offset=0, reverse=False, position=self.next_position))
