import socket
from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import NullPool

from bluebell.auth.tasks import delete_expired_credentials
from bluebell.database import create_engine
from bluebell.errors import UnavailableError
from bluebell.events import RedisEventBus
from bluebell.jobs import CeleryJobQueue

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def closed_port():
    """A loopback port that is bound but not listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


async def test_unknown_route_has_error_shape_and_request_id(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}
    assert response.headers["X-Request-Id"]


@pytest.mark.parametrize(
    "body", [b'{"weightKg": NaN}', b'{"weightKg": 1e999}', b'{"displayName": "\\ud800"}']
)
async def test_unrepresentable_json_value_is_refused_by_field_name(member, body):
    response = await member.patch("/me/profile", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["fields"][0]["path"].encode() in body


async def test_malformed_json_is_refused(member):
    response = await member.patch("/me/profile", content=b"{", headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_failed"


async def test_chunked_json_body_over_5_megabytes_is_refused(member):
    async def generate_chunks():
        for _ in range(6):
            yield b" " * 1024 * 1024

    response = await member.put("/sync/water", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert "5 MB" in response.json()["message"]


@pytest.mark.parametrize("cursor", ["é", "bm90IGpzb24=", urlsafe_b64encode(b"[" + b"9" * 30 + b"]").decode()])
async def test_invalid_cursor_is_refused(member, cursor):
    assert (await member.get("/points/ledger", params={"cursor": cursor})).status_code == 422


async def test_unreachable_database_is_503_not_401(member, client, context, closed_port):
    engine = create_engine(f"postgresql://127.0.0.1:{closed_port}/bluebell", poolclass=NullPool)
    context.session_factory.configure(bind=engine)

    assert (await member.get("/me")).status_code == 503
    assert (await client.get("/ready")).status_code == 503
    assert (await client.get("/health")).status_code == 200


async def test_process_stays_ready_without_redis(client, event_bus):
    event_bus.is_available = False

    assert (await client.get("/ready")).json() == {"isRedisAvailable": False}


async def test_unreachable_redis_raises_unavailable_error(context, closed_port):
    settings = context.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"})

    with pytest.raises(UnavailableError):
        await CeleryJobQueue(settings).enqueue(delete_expired_credentials.bind())
    with pytest.raises(UnavailableError):
        await RedisEventBus(settings).publish("{}")
