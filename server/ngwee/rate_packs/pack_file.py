"""Pack files: the JSON that operators download, edit and upload."""

import json
from collections import Counter
from typing import IO, Any

from ngwee.formatting import format_megabytes
from ngwee.rate_packs.models import JsonObject
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.validation import validate_pack

# Indentation makes a file two to three times the size of the pack that phones receive.
MAX_PACK_FILE_BYTES = 4_000_000


def render_pack_file(pack: JsonObject) -> bytes:
    return (json.dumps(pack, ensure_ascii=False, indent=2) + "\n").encode()


def read_pack_file(stream: IO[bytes]) -> JsonObject:
    """Parse and validate a pack file, or raise InvalidPackError."""
    content = stream.read(MAX_PACK_FILE_BYTES + 1)
    if len(content) > MAX_PACK_FILE_BYTES:
        raise InvalidPackError(
            f"The file is too large. The limit is {format_megabytes(MAX_PACK_FILE_BYTES)}."
        )
    if not content.strip():
        raise InvalidPackError("The file is empty.")
    try:
        pack: JsonObject = json.loads(content, object_pairs_hook=_build_object)
    except UnicodeDecodeError as error:
        raise InvalidPackError("The file is not UTF-8 text. Save it as UTF-8 JSON.") from error
    except json.JSONDecodeError as error:
        raise InvalidPackError(
            f"The file is not valid JSON at line {error.lineno}, column {error.colno}: {error.msg}."
        ) from error
    except (RecursionError, ValueError) as error:
        raise InvalidPackError(
            "The file is nested too deeply or has an overlong number."
        ) from error
    validate_pack(pack)
    return pack


def _build_object(pairs: list[tuple[str, Any]]) -> JsonObject:
    """Refuse a repeated name, of which a JSON parser would silently keep the last value."""
    result = dict(pairs)
    if len(result) < len(pairs):
        [(name, _count)] = Counter(name for name, _value in pairs).most_common(1)
        raise InvalidPackError(f"The name {name[:60]!r} appears twice in the same {{ }} block.")
    return result
