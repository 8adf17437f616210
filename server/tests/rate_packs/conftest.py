import pytest

from tests.packs import build_pack, publish_test_pack


@pytest.fixture
def published_pack(app, clock):
    pack = build_pack()
    publish_test_pack(app, pack)
    return pack


@pytest.fixture
def colleague(create_console_client, clock):
    """A second operator's client."""
    return create_console_client("colleague@example.org")
