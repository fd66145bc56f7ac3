"""Hypothesis mutates each route's valid request. The client checks each reply's schema.

For a longer run with a new seed, set FUZZ_EXAMPLE_COUNT, for example to 500.
"""

import os
import re
from datetime import UTC, datetime, timedelta, timezone

import pytest
from django.test.client import MULTIPART_CONTENT
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.contract.json_paths import list_paths, replace_value
from tests.contract.league import build_photo_body
from tests.contract.routes import JSON_ROUTES, PHOTO_UPLOAD, ROSTER, ROSTER_IMPORT
from tests.members.images import encode_image

fuzz_settings = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 25)),
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    database=None,
    deadline=None,
    # `league` rolls each request back, so the examples of one test can share it.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

ROSTER_TOKENS = [
    *["\n", "\r", "\t", ",", ";", '"', " ", "\ufeff"],
    *["phone", "name", "last name", "industry", "Legal", "3035550177", "+44 7400 123456"],
]

# Unlike the default alphabet, this one includes lone surrogates.
texts = st.text(st.characters(exclude_categories=[]))
offsets = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))
instants = st.datetimes(timezones=offsets | st.none()) | st.datetimes(
    datetime(2027, 3, 1),  # noqa: DTZ001
    datetime(2027, 12, 1),  # noqa: DTZ001
    timezones=st.just(UTC),
)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda values: st.lists(values) | st.dictionaries(texts, values),
    max_leaves=5,
)


def build_similar_values(example, id_names):
    """Returns a strategy for values of `example`'s type, which get past the type checks."""
    if isinstance(example, bool):
        return st.booleans()
    if isinstance(example, int):
        return st.integers() | st.integers(0, 60)
    if isinstance(example, list):
        return st.lists(build_similar_values(example[0], id_names), max_size=5)
    if isinstance(example, dict):
        return st.fixed_dictionaries(
            {key: build_similar_values(value, id_names) for key, value in example.items()}
        )
    if example.removeprefix("$") in id_names:
        return st.sampled_from([f"${name}" for name in id_names])
    if re.match(r"\d{4}-", example):
        return (instants if "T" in example else st.dates()).map(lambda value: value.isoformat())
    return texts | st.text().map(example.__add__)


def encode_sample_image(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(Image.new("RGB", (24, 16), "red"), image_format, exif=exif)


@pytest.mark.parametrize("route", JSON_ROUTES, ids=str)
@fuzz_settings
@given(data=st.data())
def test_generated_body_is_no_server_error(league, route, data):
    path, example = data.draw(st.sampled_from(list(list_paths(route.body))))
    values = data.draw(st.sampled_from([build_similar_values(example, league.ids), json_values]))
    body = replace_value(route.body, path, data.draw(values))
    omitted_keys = data.draw(st.sets(st.sampled_from(list(body)), max_size=1))

    response = league.send_json(route, {key: body[key] for key in body if key not in omitted_keys})

    assert response.status_code < 500


@fuzz_settings
@given(tokens=st.lists(st.sampled_from(ROSTER_TOKENS) | st.text(max_size=3), max_size=40))
def test_generated_roster_is_no_server_error(league, tokens):
    body = {**ROSTER, "rosterText": "".join(tokens)}

    assert league.send_json(ROSTER_IMPORT, body).status_code < 500


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@fuzz_settings
@given(data=st.data())
def test_corrupted_photo_upload_is_no_server_error(league, image_format, data):
    content = bytearray(build_photo_body(encode_sample_image(image_format)))
    changes = st.dictionaries(st.integers(0, len(content) - 1), st.integers(0, 255), max_size=4)
    for index, byte in data.draw(changes).items():
        content[index] = byte

    response = league.send_raw(PHOTO_UPLOAD, bytes(content), MULTIPART_CONTENT)

    assert response.status_code < 500
