"""Rate packs for tests."""

import copy
import json
from pathlib import Path

from ngwee.audit import CLI_ACTOR
from ngwee.rate_packs.publishing import publish_pack

TESTS_DIRECTORY = Path(__file__).parent
STRUCTURE_FIXTURES = json.loads(
    (TESTS_DIRECTORY / "fixtures/pack-structure-cases.json").read_text()
)
BUNDLED_PACK_PATH = TESTS_DIRECTORY.parent.parent / "mobile/src/rate-pack/bundled-pack.json"
DIESEL_PRICE_PATH = ("tables", "fuel-prices", "rows", 1, "rate")
VAT_RATE_PATH = ("tables", "vat", "rows", 0, "rate")
REMOVE = object()


def build_pack(changes=None, **header):
    """Return the base pack with `changes`, a mapping from path to a value or REMOVE."""
    pack = copy.deepcopy(STRUCTURE_FIXTURES["basePack"]) | header
    for path, value in (changes or {}).items():
        parent = get_value(pack, path[:-1])
        if value is REMOVE:
            del parent[path[-1]]
        else:
            parent[path[-1]] = value
    return pack


def get_value(node, path):
    for key in path:
        node = node[key]
    return node


def publish_test_pack(app, pack):
    with app.app_context():
        publish_pack(pack, CLI_ACTOR)
