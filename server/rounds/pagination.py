from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.pagination import Cursor
from rest_framework.request import Request

from common.pagination import PagePagination
from rounds.serializers.fields import InstantField


class PastRoundsPagination(PagePagination):
    ordering = ("-tee_time", "-id")
    page_size = 10

    def decode_cursor(self, request: Request) -> Cursor | None:
        """Validates `position`, which DRF passes from the client to the query unchecked."""
        cursor = super().decode_cursor(request)
        if cursor is None or cursor.position is None:
            return cursor
        try:
            tee_time = InstantField().run_validation(cursor.position)
        except ValidationError as error:
            raise NotFound from error
        # The stubs type `position` as int, but DRF stores a string.
        return cursor._replace(position=str(tee_time))  # type: ignore[arg-type]
