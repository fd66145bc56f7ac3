"""A test client that checks every reply against the OpenAPI schema."""

import re
from functools import cache

import jsonschema
from drf_spectacular.generators import SchemaGenerator
from rest_framework.test import APIClient

from accounts.tokens import issue_token

ERROR_SCHEMA = {"$ref": "#/components/schemas/Error"}


@cache
def load_strict_schema():
    """Returns the OpenAPI document, changed to reject fields that it does not list."""
    document = SchemaGenerator().get_schema(public=True)
    for schema in document["components"]["schemas"].values():
        if "properties" in schema:
            schema["additionalProperties"] = False
    return document


def find_operation(method, path):
    for template, operations in load_strict_schema()["paths"].items():
        if re.fullmatch(re.sub(r"\{\w+\}", "[0-9a-f-]{36}", template), path):
            return operations.get(method.lower())
    return None


def assert_matches_schema(method, path, response):
    operation = find_operation(method, path)
    if response.status_code >= 400:
        schema = ERROR_SCHEMA
    elif operation is None:
        return
    else:
        documented_response = operation["responses"][str(response.status_code)]
        if "content" not in documented_response:
            assert response.content == b""
            return
        schema = documented_response["content"]["application/json"]["schema"]
    root_schema = {**schema, "components": load_strict_schema()["components"]}
    jsonschema.Draft202012Validator(root_schema).validate(response.json())


class SchemaCheckingClient(APIClient):
    def request(self, **kwargs):
        response = super().request(**kwargs)
        assert_matches_schema(kwargs["REQUEST_METHOD"], kwargs["PATH_INFO"], response)
        return response


def create_client(member=None):
    """Returns a client signed in as `member`, or an anonymous one."""
    client = SchemaCheckingClient()
    if member is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(member=member)}")
    return client
