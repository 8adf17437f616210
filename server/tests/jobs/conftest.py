import pytest

from ngwee.extensions import mail


@pytest.fixture
def outbox(console, app_context):
    """The mail that is sent during the test. One operator exists and the clock is fixed."""
    with mail.record_messages() as messages:
        yield messages
