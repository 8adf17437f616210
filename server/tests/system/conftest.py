import pytest
import time_machine
from redis import Redis

from ngwee.audit import CLI_ACTOR
from ngwee.operators.accounts import create_operator
from tests.console_client import OPERATOR_EMAIL, OPERATOR_PASSWORD
from tests.packs import build_pack, publish_test_pack
from tests.system.deployment import Deployment, HttpClient


@pytest.fixture(scope="session")
def running_deployment(migrated_app, database_url, tmp_path_factory):
    with Deployment(database_url, tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start()
        yield deployment


@pytest.fixture
def deployment(app, running_deployment):
    """The production processes, over a database with one operator and one published pack."""
    pack = build_pack()
    with time_machine.travel(f"{pack['effectiveDate']}T08:00:00Z"):
        publish_test_pack(app, pack)
    with app.app_context():
        create_operator(OPERATOR_EMAIL, OPERATOR_PASSWORD, CLI_ACTOR)
    with Redis(port=running_deployment.redis_port, host="127.0.0.1") as redis:
        redis.flushall()
    running_deployment.mailbox.messages.clear()
    return running_deployment


@pytest.fixture
def feed(deployment):
    with HttpClient(deployment.url) as client:
        yield client


@pytest.fixture
def operator(deployment):
    with deployment.sign_in() as client:
        yield client
