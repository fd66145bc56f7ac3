import pytest

from talking_points.generator import GenerationError
from talking_points.reply_parsing import parse_bullets
from tests.talking_points.model_server import build_completion, format_bullets

ANSWER = format_bullets(["a", "b", "c"])


@pytest.mark.parametrize(
    "content",
    [
        ANSWER,
        f"<think>maybe [1]</think>\n```json\n{ANSWER}\n```",
        f"{format_bullets(['x', 'y', 'z'])}</think>{ANSWER}",
        f"Here is {{the}} list: {ANSWER} Enjoy {{it}}!",
        format_bullets(["- a", " b\n", "c\0\ud800"]),
        format_bullets(["a", "a", "", 1, "x" * 301, "b", "c"]),
    ],
)
def test_only_bullets_are_extracted(content):
    assert parse_bullets(build_completion(content)) == ["a", "b", "c"]


def test_bullets_beyond_five_are_dropped():
    assert parse_bullets(build_completion(format_bullets(list("abcdefg")))) == list("abcde")


@pytest.mark.parametrize(
    "content",
    [
        None,
        "I can't help with that.",
        format_bullets(["a", "b"]),
        format_bullets("abc"),
        '{"bullets": ["a", "b", "c',
        pytest.param('{"bullets": ' + "[" * 50_000, id="deep nesting"),
    ],
)
def test_unusable_content_raises(content):
    with pytest.raises(GenerationError):
        parse_bullets(build_completion(content))


@pytest.mark.parametrize("body", [b"", b"<html>", b"\xff", b"[]", b'{"choices": []}', b"null"])
def test_body_that_is_not_a_completion_raises(body):
    with pytest.raises(GenerationError):
        parse_bullets(body)
