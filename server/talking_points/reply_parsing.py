"""Extracts the bullets from a chat-completions reply."""

import json
import re

from talking_points.generator import MAX_BULLET_COUNT, MIN_BULLET_COUNT, GenerationError

BULLET_MAX_LENGTH = 300
BULLETS_KEY_PATTERN = re.compile(r'"bullets"\s*:\s*(?=\[)')
LIST_MARKER_PATTERN = re.compile(r"^[-*•] ")


def parse_bullets(body: bytes) -> list[str]:
    items = decode_bullet_items(remove_reasoning(extract_content(body)))
    texts = dict.fromkeys(clean_bullet(item) for item in items if isinstance(item, str))
    bullets = [text for text in texts if 0 < len(text) <= BULLET_MAX_LENGTH]
    if len(bullets) < MIN_BULLET_COUNT:
        raise GenerationError(f"The reply has only {len(bullets)} usable bullets.")
    return bullets[:MAX_BULLET_COUNT]


def extract_content(body: bytes) -> str:
    try:
        content = json.loads(body)["choices"][0]["message"]["content"]
    except (ValueError, LookupError, TypeError, RecursionError) as error:
        raise GenerationError("The reply is not a chat completion.") from error
    if not isinstance(content, str):
        raise GenerationError("The reply's content is not a string.")
    return content


def remove_reasoning(content: str) -> str:
    """Splits at the closing tag, since some chat templates put the opening one in the prompt."""
    answer = content.rpartition("</think>")[2]
    if "<think>" in answer:
        raise GenerationError("The reply has an unclosed <think> block.")
    return answer


def decode_bullet_items(answer: str) -> list[object]:
    """Decodes the `bullets` array, ignoring any code fence or prose around its object."""
    match = BULLETS_KEY_PATTERN.search(answer)
    if match is None:
        raise GenerationError("The reply has no bullets array.")
    try:
        items, _ = json.JSONDecoder().raw_decode(answer, match.end())
    except (ValueError, RecursionError) as error:
        raise GenerationError("The reply's bullets array is not valid JSON.") from error
    return list(items)


def clean_bullet(text: str) -> str:
    """Returns one line, without the NULs and lone surrogates that PostgreSQL refuses."""
    line = "".join(character for character in " ".join(text.split()) if character.isprintable())
    return LIST_MARKER_PATTERN.sub("", line).strip()
