from rest_framework import serializers
from rest_framework.pagination import CursorPagination


class PagePagination(CursorPagination):
    """Subclasses set `ordering`, ending in a unique column, and `page_size`."""

    template = None


class PageSerializer(serializers.Serializer):
    """Subclasses add `results`."""

    next = serializers.URLField(allow_null=True)
