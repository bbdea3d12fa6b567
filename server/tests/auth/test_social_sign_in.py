from functools import partial
from urllib.parse import parse_qsl

import httpx2
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from bluebell.auth.apple import revoke_apple_token
from bluebell.auth.identity_tokens import IDENTITY_KEYS, hash_nonce
from bluebell.auth.models import Provider
from dev.identity_provider import FakeIdentityProvider

EMAIL = "member@example.com"


@pytest.fixture
def create_token(context):
    def create_identity_token(provider="google", email=EMAIL, **claims):
        return context.get_resource(IDENTITY_KEYS).create_token(
            Provider(provider), email, context.clock.now(), **claims
        )

    return create_identity_token


async def sign_in(client, token, provider="google", **fields):
    return (
        await client.post("/auth/social", json={"provider": provider, "identityToken": token, **fields})
    ).json()


async def test_identity_token_creates_account(client, create_token):
    body = await sign_in(client, create_token(), displayName="Test Member")

    assert (body["user"]["email"], body["user"]["displayName"]) == (EMAIL, "Test Member")


async def test_verified_address_links_to_existing_account(client, member, create_token):
    body = await sign_in(client, create_token(email=member.email.upper()))

    assert body["user"]["id"] == str(member.id)


async def test_unverified_address_does_not_link(client, member, create_token):
    body = await sign_in(client, create_token(email=member.email, email_verified=False))

    assert body["code"] == "identity_email_unverified"


async def test_identity_keeps_its_account_when_its_address_changes(client, create_token):
    first = await sign_in(client, create_token(sub="42"))

    second = await sign_in(client, create_token(email="new@example.com", sub="42"))

    assert second["user"]["id"] == first["user"]["id"]


async def test_forged_token_is_refused(client, clock):
    token = FakeIdentityProvider().create_token(Provider.GOOGLE, EMAIL, clock.now())

    assert (await sign_in(client, token))["code"] == "identity_token_invalid"


async def test_unsigned_token_is_refused(client, create_token):
    claims = jwt.decode(create_token(), options={"verify_signature": False})

    assert (await sign_in(client, jwt.encode(claims, None, "none")))["code"] == "identity_token_invalid"


@pytest.mark.parametrize("claims", [{"aud": "another.app"}, {"iss": "https://appleid.apple.com"}, {"exp": 1}])
async def test_token_with_wrong_claim_is_refused(client, create_token, claims):
    assert (await sign_in(client, create_token(**claims)))["code"] == "identity_token_invalid"


@pytest.mark.parametrize("sent_nonce", [None, "other", hash_nonce("raw")])
async def test_apple_token_needs_its_raw_nonce(client, create_token, sent_nonce):
    body = await sign_in(client, create_token("apple", nonce="raw"), "apple", nonce=sent_nonce)

    assert body["code"] == "identity_token_invalid"


@pytest.fixture
def apple_requests(context, monkeypatch):
    """Configure Apple credentials, and collect the forms that would be posted to Apple."""
    requests = {}

    def respond(request):
        requests[request.url.path] = dict(parse_qsl(request.content.decode()))
        return httpx2.Response(200, json={"refresh_token": "refresh-token"})

    private_key = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    )
    monkeypatch.setattr(context.settings, "apple_team_id", "TEAM")
    monkeypatch.setattr(context.settings, "apple_key_id", "KEY")
    monkeypatch.setattr(context.settings, "apple_private_key", SecretStr(private_key.decode()))
    monkeypatch.setattr(
        httpx2, "AsyncClient", partial(httpx2.AsyncClient, transport=httpx2.MockTransport(respond))
    )
    return requests


async def test_apple_token_from_sign_in_can_be_revoked(
    client, create_token, apple_requests, context, run_jobs
):
    body = await sign_in(
        client, create_token("apple", nonce="raw"), "apple", nonce="raw", authorizationCode="code"
    )
    await run_jobs()

    assert await revoke_apple_token(context, body["user"]["id"])
    assert apple_requests["/auth/token"]["code"] == "code"
    assert apple_requests["/auth/revoke"]["token"] == "refresh-token"
