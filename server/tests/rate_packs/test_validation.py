import io
import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ngwee.feed import serialize_json
from ngwee.rate_packs.compatibility import validate_compatibility
from ngwee.rate_packs.differences import compare_parts
from ngwee.rate_packs.pack_file import MAX_PACK_FILE_BYTES, read_pack_file, render_pack_file
from ngwee.rate_packs.parts import split_pack
from ngwee.rate_packs.problems import MAX_PROBLEM_COUNT, InvalidPackError
from ngwee.rate_packs.validation import MAX_PACK_BYTES, validate_pack
from tests.packs import (
    BUNDLED_PACK_PATH,
    DIESEL_PRICE_PATH,
    REMOVE,
    STRUCTURE_FIXTURES,
    VAT_RATE_PATH,
    build_pack,
)


def list_messages(function, *arguments):
    try:
        function(*arguments)
    except InvalidPackError as error:
        return list(error.messages)
    return []


def list_paths(node, path=()):
    children = node.items() if isinstance(node, dict) else enumerate(node)
    for key, child in children:
        yield (*path, key)
        if isinstance(child, dict | list):
            yield from list_paths(child, (*path, key))


@pytest.mark.parametrize("case", STRUCTURE_FIXTURES["cases"], ids=lambda case: case["name"])
def test_structure_case_shared_with_the_app(case):
    changes = {tuple(change["path"]): change.get("value", REMOVE) for change in case["changes"]}

    assert (list_messages(validate_pack, build_pack(changes)) == []) == case["isValid"]


def test_bundled_pack_is_valid():
    with BUNDLED_PACK_PATH.open("rb") as pack_file:
        assert "paye" in read_pack_file(pack_file)["tables"]


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        (
            {DIESEL_PRICE_PATH: "35,38"},
            "Table fuel-prices (Fuel prices), row 2 (Diesel), “rate”: "
            "Must be a number without quotation marks, such as 1250.5.",
        ),
        (
            {VAT_RATE_PATH: 16.5},
            "Table vat (VAT rate), row 1: The rate 16.5 means 1,650%. "
            "A file holds percentages as fractions below 1, such as 0.165 for 16.5%.",
        ),
        (
            {("tables", "paye", "rows", 1, "from"): 5101},
            "Table paye (PAYE bands), row 2: Must start at 5,100, where the band before it ends.",
        ),
        (
            {("tables", "fuel-prices", "history", 1, "rows", 0, "rate"): 0},
            "Table fuel-prices (Fuel prices), earlier revision 2 (2026-12-01), row 1 (Petrol): "
            "The price must be above 0.",
        ),
    ],
)
def test_message_names_the_table_and_row(changes, expected_message):
    assert list_messages(validate_pack, build_pack(changes)) == [expected_message]


def test_too_many_entries_are_refused_before_each_is_validated():
    pack = build_pack({("tables", "paye", "rows"): [{}] * 30_000})

    assert list_messages(validate_pack, pack) == [
        "The pack has more than 30,000 rows and other entries."
    ]


def test_message_count_is_bounded():
    pack = build_pack({("tables", "paye", "rows"): [{}] * 100})

    assert len(list_messages(validate_pack, pack)) == MAX_PROBLEM_COUNT


@pytest.mark.parametrize(("extra_bytes", "is_valid"), [(0, True), (1, False)])
def test_size_limit_counts_the_bytes_that_phones_receive(extra_bytes, is_valid):
    padding_length = MAX_PACK_BYTES - len(serialize_json(build_pack(padding=""))) + extra_bytes

    messages = list_messages(validate_pack, build_pack(padding="x" * padding_length))

    assert (messages == []) == is_valid


@settings(max_examples=400)
@given(
    path=st.sampled_from(list(list_paths(build_pack()))),
    value=st.sampled_from(
        [REMOVE, None, True, -1, 0, 1e-320, 10**400, "", "x", "9999-12-31", [], [None], {}]
    ),
)
def test_mutated_pack_is_refused_or_can_be_compared(path, value):
    pack = build_pack({path: value})
    if list_messages(validate_pack, pack) or list_messages(
        validate_compatibility, pack, build_pack()
    ):
        return

    differences = compare_parts(split_pack(build_pack()), split_pack(pack))

    assert bool(differences) == (split_pack(pack) != split_pack(build_pack()))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_downloaded_file_reads_back_as_windows_saves_it(encoding):
    pack = build_pack({("tables", "vat", "title"): "Traveller’s rate"})
    content = render_pack_file(pack).decode().replace("\n", "\r\n").encode(encoding)

    assert read_pack_file(io.BytesIO(content)) == pack


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b" \n", "The file is empty."),
        (b'{\n"tables": {},\n}', "not valid JSON"),
        ('{"title": "café"}'.encode("cp1252"), "Save it as UTF-8"),
        (b"[]", "This is not a rate pack"),
        (b'{"tables": {"rate": 1, "rate": 2}}', "'rate' appears twice"),
        (b'{"tables": {}, "note": NaN}', "Must be a finite number."),
        (b'{"tables": {}, "note": 1e999}', "Must be a finite number."),
        (b'{"tables": {}, "note": "\\u0000"}', "hidden character"),
        (b'{"tables": {}, "\\ud800": 1}', "hidden character"),
        (b'{"tables": {}, "note": ' + b"[" * 30 + b"]" * 30 + b"}", "nested more than"),
        (b"[" * 200_000, "nested too deeply"),
        (b"1" * 5_000, "overlong number"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unreadable_file_gets_a_message_that_names_the_cause(content, expected_text):
    [message] = list_messages(read_pack_file, io.BytesIO(content))

    assert expected_text in message


def test_oversized_file_is_refused_without_being_read_to_its_end():
    stream = io.BytesIO(json.dumps(build_pack()).encode() + b" " * 2 * MAX_PACK_FILE_BYTES)

    assert list_messages(read_pack_file, stream) == ["The file is too large. The limit is 4 MB."]
    assert stream.tell() == MAX_PACK_FILE_BYTES + 1


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({("tables", "vat"): REMOVE}, "Table vat: Is missing."),
        ({("tables", "fuel-prices", "rows", 1): REMOVE}, "The key “diesel” is missing"),
        ({("tables", "transfer-fees", "rows", 2): REMOVE}, "The key “withdraw” is missing"),
        ({("tables", "paye", "rows", i, "key"): "a" for i in range(3)}, "rows without a key"),
        ({("tables", "vat", "unit"): "price"}, "must stay “percent”"),
        ({("tables", "paye", "kind"): "tiered"}, "must stay “bands”"),
        ({("guides", 0, "bodyMarkdown"): "x" * 20_001}, "at most 20,000 characters"),
        ({("indicators", 3): REMOVE}, "The indicator “policy-rate” is missing."),
        ({("tables", "due-days", "rows", 0, "fixed"): 10.5}, "whole number from 1 to 31"),
        (
            {
                ("tables", "fuel-prices", "asOf"): "2027-02-01",
                ("tables", "fuel-prices", "rows", 1): REMOVE,
            },
            "The key “diesel” is missing from 2027-02-01.",
        ),
    ],
)
def test_pack_must_keep_what_installed_apps_need(changes, expected_text):
    [message] = list_messages(validate_compatibility, build_pack(changes), build_pack())

    assert expected_text in message


def test_revision_that_is_no_longer_in_force_may_lack_a_key():
    pack = build_pack({("tables", "fuel-prices", "history", 0, "rows", 1): REMOVE})

    assert list_messages(validate_compatibility, pack, build_pack()) == []
