"""Problems found in a pack, with locations that name the table and the row."""

from collections.abc import Iterable
from itertools import islice
from typing import Any

from ngwee.errors import ErrorPath

MAX_PROBLEM_COUNT = 20
MAX_NAME_LENGTH = 60
# The noun for a member of each collection, and the fields that name that member.
MEMBER_NAMES = {
    "tables": ("table", ("title",)),
    "history": ("earlier revision", ("asOf",)),
    "rows": ("row", ("label", "key")),
    "sources": ("source", ("id",)),
    "indicators": ("indicator point", ("indicator",)),
    "guides": ("guide", ("id",)),
}

Problem = tuple[ErrorPath, str]


class InvalidPackError(Exception):
    """A pack cannot be read or published. `messages` are written for operators."""

    def __init__(self, *messages: str) -> None:
        super().__init__("\n".join(messages))
        self.messages = messages


def raise_for_problems(pack: Any, problems: Iterable[Problem]) -> None:
    """Raise InvalidPackError with the first MAX_PROBLEM_COUNT `problems`, if there are any."""
    messages = [
        f"{describe_location(pack, path)}: {message}"
        for path, message in islice(problems, MAX_PROBLEM_COUNT)
    ]
    if messages:
        raise InvalidPackError(*messages)


def describe_location(pack: Any, path: ErrorPath) -> str:
    """Describe `path`, for example: Table fuel-prices (Fuel prices), row 2 (Diesel), “rate”."""
    segments: list[str] = []
    node = pack
    remaining_keys = iter(path)
    for key in remaining_keys:
        node = _get_child(node, key)
        member_key = next(remaining_keys, None) if key in MEMBER_NAMES else None
        if member_key is None:
            segments.append(f"item {key + 1}" if isinstance(key, int) else f"“{_shorten(key)}”")
            continue
        node = _get_child(node, member_key)
        noun, name_fields = MEMBER_NAMES[str(key)]
        position = member_key + 1 if isinstance(member_key, int) else _shorten(member_key)
        names = (_get_child(node, field_name) for field_name in name_fields)
        name = next((name for name in names if name and isinstance(name, str)), None)
        segments.append(f"{noun} {position} ({_shorten(name)})" if name else f"{noun} {position}")
    location = ", ".join(segments) or "the pack"
    return location[0].upper() + location[1:]


def _get_child(node: Any, key: str | int) -> Any:
    try:
        return node[key]
    except (LookupError, TypeError):
        return None


def _shorten(name: str) -> str:
    printable_name = "".join(filter(str.isprintable, name[:MAX_NAME_LENGTH]))
    return f"{printable_name}…" if len(name) > MAX_NAME_LENGTH else printable_name
