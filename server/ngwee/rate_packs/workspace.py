"""A draft's changes applied to the pack that is published now."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any

from ngwee.clock import format_timestamp, get_now, get_today
from ngwee.rate_packs.compatibility import validate_compatibility
from ngwee.rate_packs.models import JsonObject, PackDraft, PublishedPack
from ngwee.rate_packs.parts import (
    Parts,
    compute_fingerprint,
    get_part_title,
    join_parts,
    list_changed_keys,
    split_part_key,
    summarize_changes,
)
from ngwee.rate_packs.problems import InvalidPackError
from ngwee.rate_packs.queries import find_latest_pack, load_parts
from ngwee.rate_packs.revisions import list_revisions
from ngwee.rate_packs.schemas import SCHEMA_VERSION
from ngwee.rate_packs.validation import validate_pack

MAX_DAILY_SEQUENCE = 99


@dataclass(frozen=True)
class Workspace:
    published_pack: PublishedPack | None
    draft: PackDraft | None

    @cached_property
    def changes(self) -> JsonObject:
        return self.draft.changes if self.draft else {}

    @cached_property
    def published_parts(self) -> Parts:
        return load_parts(self.published_pack)

    @cached_property
    def parts(self) -> Parts:
        return self.published_parts | {key: change["value"] for key, change in self.changes.items()}

    @cached_property
    def changed_keys(self) -> list[str]:
        return list_changed_keys(self.published_parts, self.parts)

    @cached_property
    def conflicting_keys(self) -> list[str]:
        """Keys of the changed parts that were also published anew since the change was made."""
        return [
            key
            for key in self.changed_keys
            if self.changes[key]["baseFingerprint"]
            != compute_fingerprint(self.published_parts.get(key))
        ]

    @property
    def sources(self) -> list[JsonObject]:
        return self.parts.get("field:sources") or []

    @property
    def summary(self) -> str:
        return summarize_changes(self.published_parts, self.parts)

    @property
    def state_token(self) -> str:
        """Changes with the draft or the published pack. Forms return it as an optimistic lock."""
        draft_state = (self.draft.id, self.draft.lock_version) if self.draft else None
        version = self.published_pack.version if self.published_pack else None
        return compute_fingerprint([version, draft_state])

    @property
    def earliest_date(self) -> date:
        """The first day on which the draft may be published."""
        return max(get_today(), (self.draft and self.draft.earliest_date) or date.min)

    def find_changed_period(self, part_key: str) -> str | None:
        """Return the newest revision date or indicator period that the draft adds or changes."""
        published_entries, entries = (
            _index_dated_entries(part_key, parts.get(part_key))
            for parts in (self.published_parts, self.parts)
        )
        return max((p for p in entries if entries[p] != published_entries.get(p)), default=None)

    def build_pack(self, day: date, parts: Parts | None = None) -> JsonObject:
        """Return the draft, or `parts`, as the pack for `day`, or raise InvalidPackError."""
        pack = {
            "schemaVersion": SCHEMA_VERSION,
            "version": self._compute_next_version(day),
            "effectiveDate": day.isoformat(),
            "fetchedAt": format_timestamp(get_now()),
        } | join_parts(self.parts if parts is None else parts)
        validate_pack(pack)
        validate_compatibility(pack, join_parts(self.published_parts))
        return pack

    def build_publishable_pack(self, day: date) -> JsonObject:
        """Like `build_pack`, and also refuse a draft with an unresolved conflict."""
        if self.conflicting_keys:
            raise InvalidPackError(
                *(
                    f"{get_part_title(key, self.parts[key])}: Was published again after this "
                    "draft changed it."
                    for key in self.conflicting_keys
                )
            )
        return self.build_pack(day)

    def _compute_next_version(self, day: date) -> str:
        first_version = f"{day.isoformat().replace('-', '.')}.01"
        if self.published_pack is None or first_version > self.published_pack.version:
            return first_version
        prefix, _, sequence = self.published_pack.version.rpartition(".")
        if int(sequence) >= MAX_DAILY_SEQUENCE:
            raise InvalidPackError(f"At most {MAX_DAILY_SEQUENCE} packs can be published a day.")
        return f"{prefix}.{int(sequence) + 1:02}"


def _index_dated_entries(part_key: str, value: Any) -> dict[str, JsonObject]:
    part_type, _name = split_part_key(part_key)
    if value and part_type == "table":
        return {revision["asOf"]: revision for revision in list_revisions(value)}
    return {point["period"]: point for point in value} if value and part_type == "indicator" else {}


def load_workspace(draft: PackDraft | None) -> Workspace:
    return Workspace(find_latest_pack(), draft)
