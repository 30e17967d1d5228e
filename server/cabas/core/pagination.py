from typing import Any

from rest_framework import pagination
from rest_framework.response import Response

PAGE_SIZE = 20


class CursorPagination(pagination.CursorPagination):
    """Forward-only pages of `{results, next}`."""

    page_size = PAGE_SIZE
    # Rows with equal sort keys are paged by offset, and one import can create 2,000 of them.
    offset_cutoff = 100_000

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {
                "results": schema,
                "next": {"type": "string", "format": "uri", "nullable": True},
            },
        }
