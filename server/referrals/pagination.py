from datetime import UTC, date, datetime
from uuid import UUID

from django.db.models import Q, QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor
from rest_framework.request import Request

from common.pagination import PagePagination
from referrals.models import Referral


def format_position(referral: Referral) -> str:
    return f"{referral.referred_on} {referral.created_at.isoformat()} {referral.id}"


def build_following_filter(position: str) -> Q:
    """Matches the referrals that sort after `position`, a result of `format_position`."""
    try:
        date_text, instant_text, id_text = position.split(" ")
        referred_on = date.fromisoformat(date_text)
        created_at = datetime.fromisoformat(instant_text).astimezone(UTC)
        referral_id = UUID(id_text)
    except (ValueError, OverflowError) as error:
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

    def paginate_referrals(
        self, referrals: QuerySet[Referral], request: Request
    ) -> tuple[list[Referral], str | None]:
        """Returns the requested page and the URL of the next one."""
        self.base_url = request.build_absolute_uri()
        cursor = self.decode_cursor(request)
        if cursor is not None:
            referrals = referrals.filter(build_following_filter(str(cursor.position)))
        rows = list(referrals.order_by(*self.ordering)[: self.page_size + 1])
        page = rows[: self.page_size]
        if len(rows) == len(page):
            return page, None
        # The stubs declare `position` as an int; DRF encodes a string.
        next_cursor = Cursor(offset=0, reverse=False, position=format_position(page[-1]))  # type: ignore[arg-type]
        return page, self.encode_cursor(next_cursor)
