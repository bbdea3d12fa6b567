import asyncio
import json
from contextlib import suppress
from urllib.parse import parse_qs, urlsplit

from websockets import ConnectionClosed

from tools.benchmark.cases.catalogue import build_first_byte_request
from tools.harness.processes import wait_until
from tools.harness.sockets import open_socket


async def visit_socket(port, member):
    with suppress(ConnectionClosed):
        await (await open_socket(port, member)).close()


def test_logs_are_json_without_personal_data_tokens_or_signatures(api, worker, client, member):
    stream_url = client.fetch_json(member.build_request("GET", "/plan"))["days"][0]["video"]["streamUrl"]
    client.require_success(build_first_byte_request(stream_url))
    client.require_success(member.build_request("GET", "/foods?query=gooseberry"))
    client.require_success(member.build_request("GET", f"/members/{member.id}"))
    asyncio.run(visit_socket(api.port, member))
    failure_count = worker.log_path.read_text().count("job_failed")
    # No SMTP server is listening, so this job fails and is retried.
    client.require_success(member.build_request("POST", "/auth/code", {"email": "private@example.com"}))
    wait_until(lambda: worker.log_path.read_text().count("job_failed") > failure_count, "the email job fails")

    log = api.log_path.read_text() + worker.log_path.read_text()
    signature = parse_qs(urlsplit(stream_url).query)["signature"][0]
    private_values = [signature, member.token, str(member.id), "gooseberry", "@example.com", "127.0.0.1"]
    assert [value for value in private_values if value in log] == []
    assert [line for line in log.splitlines() if not line.startswith("{")] == []
    assert all("event" in json.loads(line) for line in log.splitlines())
