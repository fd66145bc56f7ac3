from typing import Any, TypeVar

from django.db.models import Model, Q, QuerySet
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request

Row = TypeVar("Row", bound=Model)

POSITION_SEPARATOR = "|"


class KeysetPagination(CursorPagination):
    """Pages in descending order of `key_fields`, whose last column must be unique.

    DRF's own cursor holds only the first column and an offset, so it skips or repeats a row when
    a tied row is added or deleted between two requests. This one holds every column.
    """

    # Maps each column to the field that validates its value in a cursor.
    key_fields: dict[str, serializers.Field]
    page_size: int

    def get_page(self, rows: QuerySet[Row], request: Request) -> tuple[list[Row], str | None]:
        """Returns the requested page of `rows` and the URL of the next one."""
        self.base_url = request.build_absolute_uri()
        if cursor := self.decode_cursor(request):
            rows = rows.filter(build_following_filter(self.parse_position(str(cursor.position))))
        ordering = [f"-{column}" for column in self.key_fields]
        page = list(rows.order_by(*ordering)[: self.page_size + 1])
        if len(page) <= self.page_size:
            return page, None
        page.pop()
        return page, self.build_next_url(page[-1])

    def build_next_url(self, last_row: Model) -> str:
        values = [str(getattr(last_row, column)) for column in self.key_fields]
        position = POSITION_SEPARATOR.join(values)
        # The stubs declare `position` as an int; DRF encodes a string.
        return self.encode_cursor(Cursor(offset=0, reverse=False, position=position))  # type: ignore[arg-type]

    def parse_position(self, position: str) -> dict[str, Any]:
        texts = position.split(POSITION_SEPARATOR)
        try:
            return {
                column: field.run_validation(text)
                for (column, field), text in zip(self.key_fields.items(), texts, strict=True)
            }
        except (ValueError, serializers.ValidationError) as error:
            raise NotFound from error


def build_following_filter(key: dict[str, Any]) -> Q:
    """Matches the rows that sort after `key` in descending order."""
    following, tied = Q(), Q()
    for column, value in key.items():
        following |= tied & Q(**{f"{column}__lt": value})
        tied &= Q(**{column: value})
    return following


class PageSerializer(serializers.Serializer):
    """Subclasses add `results`."""

    next = serializers.URLField(allow_null=True)
