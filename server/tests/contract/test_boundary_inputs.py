"""Boundary values, sent to every route and field. The client checks each reply's schema."""

from base64 import b64encode
from dataclasses import replace
from itertools import product
from urllib.parse import quote, urlencode
from uuid import UUID

import pytest
from django.test.client import MULTIPART_CONTENT

from tests.api_client import find_operation
from tests.contract.json_paths import list_paths, replace_value
from tests.contract.league import build_photo_body
from tests.contract.routes import JSON_ROUTES, PHOTO_UPLOAD, ROUTES
from tests.members.images import create_jpeg

FIELD_VALUES = [
    None,
    True,
    -1,
    2**63,
    1e308,
    "",
    "a\x00b",
    "9" * 5000,
    "0001-01-01",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "$unused_id",
    [[None]],
    {"0": {}},
]
BODIES = [
    b"",
    b"null",
    b"[]",
    b'"text"',
    b"{",
    b"\xff\xfe",
    b'{"name": "\\ud800", "\\udfff": 1}',
    b'{"\\u0000": NaN}',
    b'{"seed": 1' + b"0" * 5000 + b"}",
    b'{"name":' * 900 + b"1" + b"}" * 900,
    b"[" * 100_000,
]
CONTENT_TYPES = [
    "",
    "text/plain",
    "application/x-www-form-urlencoded",
    "application/json; charset=unknown",
    "application/json; charset=utf-16",
    "multipart/form-data",
    MULTIPART_CONTENT,
]
CURSOR_QUERIES = [
    "p=%00",
    "p=text",
    "p=0001-01-01T00:00:00%2B23:59",
    "p=9999-12-31T23:59:59-23:59&r=1",
    f"p=0001-01-01|0001-01-01T00:00:00%2B23:59|{UUID(int=1)}",
    f"p=9999-12-31T23:59:59-23:59|{UUID(int=1)}",
    f"p=9999-12-31T23:59:59Z|{UUID(int=1)}",
    "o=-1",
    f"o={10**30}",
    "r=1",
]
QUERY_VALUES = [
    *["", "\x00", "%00", "%ED%A0%80", "%FF", "\xff", "9" * 5000],
    *[quote(b64encode(query.encode())) for query in CURSOR_QUERIES],
]
WRITE_ROUTES = [route for route in ROUTES if route.method != "GET"]


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
def test_boundary_field_value_is_no_server_error(league, route):
    for (path, _), value in product(list_paths(route.body), FIELD_VALUES):
        response = league.send_json(route, replace_value(route.body, path, value))

        assert response.status_code < 500, (path, value)


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
def test_malformed_body_is_no_server_error(league, route):
    for content in BODIES:
        assert league.send_raw(route, content).status_code < 500, content[:40]


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
def test_wrong_content_type_is_no_server_error(league, route):
    for content_type in CONTENT_TYPES:
        assert league.send_raw(route, b"{}", content_type).status_code < 500, content_type


def test_multipart_charset_is_ignored(league):
    content, content_type = build_photo_body(create_jpeg()), f"{MULTIPART_CONTENT}; charset=idna"

    assert league.send_raw(PHOTO_UPLOAD, content, content_type).status_code == 200


def test_malformed_query_parameter_is_no_server_error(league):
    for route in ROUTES:
        operation = find_operation(route.method, league.substitute_variables(route.path)) or {}
        names = [item["name"] for item in operation.get("parameters", []) if item["in"] == "query"]
        parameters = [f"{name}={value}" for name, value in product(names, QUERY_VALUES)]
        for parameter in ["\x00=\x00&%00=%FF", *parameters]:
            response = league.send_example(route, f"{urlencode(route.query)}&{parameter}")

            assert response.status_code < 500, (str(route), parameter[:80])


@pytest.mark.parametrize("route", [route for route in ROUTES if "$" in route.path], ids=str)
def test_any_path_id_is_no_server_error(league, route):
    for variable in [segment for segment in route.path.split("/") if segment.startswith("$")]:
        for value in [*map(str, league.ids.values()), "%00"]:
            path = route.path.replace(variable, value)

            assert league.send_example(replace(route, path=path)).status_code < 500, path
