import inspect
from typing import Any

from drf_spectacular.authentication import TokenScheme
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.utils import OpenApiParameter

from cabas.api.formats import camelize_name

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    description="Repeating a request with the same key returns the object of the first one.",
)

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string", "description": "Text for the user, per Accept-Language."},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


class BearerScheme(TokenScheme):  # type: ignore[no-untyped-call]
    target_class = "cabas.accounts.authentication.BearerAuthentication"
    name = "bearerAuth"
    priority = 0


class ApiSchema(AutoSchema):
    def get_description(self) -> str:  # type: ignore[override]
        """Use the docstring of the method or its view, never that of a base view."""
        handler = getattr(self.view, self.method.lower())
        return inspect.cleandoc(handler.__doc__ or type(self.view).__doc__ or "")

    def _get_request_body(self, direction: Any = "request") -> Any:
        """Also describe the body of a DELETE request, which the base class omits."""
        method: str = self.method
        self.method = "POST" if method == "DELETE" else method
        try:
            return super()._get_request_body(direction)  # type: ignore[no-untyped-call]
        finally:
            self.method = method

    def _get_response_bodies(self, direction: Any = "response") -> Any:
        component = ResolvedComponent(  # type: ignore[no-untyped-call]
            name="Error", type=ResolvedComponent.SCHEMA, schema=ERROR_SCHEMA, object="Error"
        )
        self.registry.register_on_missing(component)
        error_response = {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": component.ref}},
        }
        return {**super()._get_response_bodies(direction), "4XX": error_response}

    def _map_basic_serializer(self, serializer: Any, direction: Any) -> Any:
        """Mark every response field as required: a missing value is null, never absent."""
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        if direction == "response" and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
        return schema


def camelize_query_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    for operations in result["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "query":
                    parameter["name"] = camelize_name(parameter["name"])
    return result
