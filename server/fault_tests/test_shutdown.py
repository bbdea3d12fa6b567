import signal
import socket
from contextlib import closing
from dataclasses import replace

import pytest

from fault_tests.jobs import wait_for_purge
from tools.harness import records
from tools.harness.client import LOOPBACK_HOST, Client, Request
from tools.harness.processes import wait_until


@pytest.fixture
def stoppable_api(api):
    yield api
    api.wait_for_exit()
    api.start()
    api.wait_until_serving()


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def test_request_in_progress_is_finished_after_sigterm(stoppable_api, client, member):
    push = member.build_push("water", [records.build_water(records.get_now())])

    def send_body_around_sigterm():
        yield push.body[:10]
        # The process reads its connections in turn, so after this response it has read the push's headers.
        with closing(Client(stoppable_api.port)) as other_client:
            other_client.require_success(Request("GET", "/health"))
        stoppable_api.send_signal(signal.SIGTERM)
        wait_until(lambda: not is_listening(stoppable_api.port), "the API stops accepting connections")
        yield push.body[10:]

    assert client.send_request(replace(push, body=send_body_around_sigterm())).status == 200


def test_worker_exits_cleanly_on_sigterm(deployment, worker, client, member):
    client.require_success(member.build_request("DELETE", "/me"))
    wait_for_purge(deployment, member)

    worker.send_signal(signal.SIGTERM)
    exit_code = worker.wait_for_exit()
    worker.start()

    assert exit_code == 0
