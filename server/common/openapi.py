"""drf-spectacular postprocessing hooks."""

from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string", "description": "Text fit to display to the member."},
        "fieldErrors": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["code", "message", "fieldErrors"],
}


def require_response_fields(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """Marks every response field as required: a reply carries blank and null fields too."""
    for name, schema in result["components"].get("schemas", {}).items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = list(schema["properties"])
    return result


def add_error_responses(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    result["components"].setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    error_response = {
        "description": "The request failed.",
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
    }
    result["components"]["responses"] = {"Error": error_response}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
