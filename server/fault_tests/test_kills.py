import asyncio
from contextlib import contextmanager

import pytest
from websockets import ConnectionClosed

from fault_tests.jobs import wait_for_purge
from fault_tests.phones import Phones
from tools.benchmark.cases.community import build_content
from tools.harness.processes import wait_until
from tools.harness.sockets import open_socket, wait_for_event

POINTS_PER_PURCHASE = 100


@pytest.fixture
def phones(member):
    return Phones(member)


def pull_record_ids(client, member):
    record_ids, page = [], {"nextCursor": "", "hasMore": True}
    while page["hasMore"]:
        page = client.fetch_json(member.build_request("GET", f"/sync/food?cursor={page['nextCursor']}"))
        record_ids += [record["id"] for record in page["items"]]
    return record_ids


def assert_writes_stored_once(client, phones):
    balance = client.fetch_json(phones.member.build_request("GET", "/points"))["balance"]

    assert sorted(pull_record_ids(client, phones.member)) == sorted(phones.acknowledged_record_ids)
    assert balance == POINTS_PER_PURCHASE * len(phones.acknowledged_purchases)


@contextmanager
def interrupt(service):
    service.kill()
    try:
        yield
    finally:
        service.start()


def restart(service):
    service.kill()
    service.start()
    service.wait_until_serving()


@pytest.mark.parametrize("service_name", ["api", "postgres"])
def test_acknowledged_writes_are_stored_once_across_an_outage(request, service_name, api, client, phones):
    with phones.write_continuously(api.port), interrupt(request.getfixturevalue(service_name)):
        phones.wait_for_growth(phones.failed_requests)

    assert_writes_stored_once(client, phones)


@pytest.mark.parametrize("service_name", ["redis", "worker"])
def test_writes_never_fail_while_a_background_service_is_down(request, service_name, api, client, phones):
    with phones.write_continuously(api.port), interrupt(request.getfixturevalue(service_name)):
        phones.wait_for_growth(phones.acknowledged_purchases)

    assert phones.failed_requests == []
    assert_writes_stored_once(client, phones)


def test_job_enqueued_while_the_worker_is_down_runs_when_it_returns(deployment, worker, client, member):
    with interrupt(worker):
        client.require_success(member.build_request("DELETE", "/me"))

    wait_for_purge(deployment, member)


def test_jobs_resume_after_redis_dies_while_the_worker_takes_one(deployment, redis, client, member):
    earlier_member = deployment.create_member()
    client.require_success(earlier_member.build_request("DELETE", "/me"))
    wait_for_purge(deployment, earlier_member)
    client.require_success(member.build_request("POST", "/auth/code", {"email": "maya@example.com"}))
    restart(redis)

    client.require_success(member.build_request("DELETE", "/me"))

    wait_for_purge(deployment, member)


def test_sign_in_is_503_while_redis_is_down(redis, client, member):
    with interrupt(redis):
        response = client.send_request(
            member.build_request("POST", "/auth/code", {"email": "maya@example.com"})
        )
    redis.wait_until_serving()

    assert response.status == 503


def test_socket_events_resume_after_redis_restarts(api, redis, client, member):
    client.require_success(member.build_request("PATCH", "/me/profile", {"acceptedGuidelines": True}))
    restart(redis)

    async def receive_own_post():
        try:
            async with await open_socket(api.port, member) as socket:
                client.require_success(build_content(member, "/posts"))
                await asyncio.wait_for(wait_for_event(socket, "post.new"), timeout=30)
        except ConnectionClosed:
            return False
        return True

    wait_until(lambda: asyncio.run(receive_own_post()), "a socket receives an event")
