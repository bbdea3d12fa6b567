"""One deployment for all tests. A test that kills a process starts it again."""

from contextlib import ExitStack, closing
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from fault_tests.services import Postgres, Redis
from tools.harness.client import Client
from tools.harness.deployment import Deployment


def run_service(service_class):
    # Not under pytest's temporary directory, which the `postgres` user cannot enter.
    with TemporaryDirectory(prefix="bluebell_") as directory:
        service = service_class(Path(directory))
        try:
            service.wait_until_serving()
            yield service
        finally:
            service.terminate()


@pytest.fixture(scope="session")
def postgres():
    yield from run_service(Postgres)


@pytest.fixture(scope="session")
def redis():
    yield from run_service(Redis)


@pytest.fixture(scope="session")
def deployment(postgres, redis):
    with ExitStack() as stack:
        deployment = Deployment(stack, database_url=postgres.url, redis_url=redis.url)
        deployment.prepare_database()
        yield deployment


@pytest.fixture(scope="session")
def worker(deployment):
    return deployment.start_worker()


@pytest.fixture(scope="session")
def api(deployment, worker):
    api = deployment.start_api()
    api.wait_until_serving()
    return api


@pytest.fixture
def client(api):
    with closing(Client(api.port)) as client:
        yield client


@pytest.fixture
def member(deployment):
    return deployment.create_member()
