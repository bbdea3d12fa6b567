"""Verifies the identity tokens of Apple and Google."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from hashlib import sha256
from typing import Protocol

import jwt

from bluebell.auth.models import Provider
from bluebell.context import Context, Resource
from bluebell.errors import ApiError, UnavailableError

ISSUERS = {
    Provider.APPLE: ["https://appleid.apple.com"],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_URLS = {
    Provider.APPLE: "https://appleid.apple.com/auth/keys",
    Provider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
KEY_SET_TIMEOUT_SEC = 5


class IdentityKeys(Protocol):
    async def get_public_key(self, provider: Provider, token: str) -> jwt.PyJWK | jwt.Key:
        """Return the key of `provider` that the header of `token` names."""
        ...


class PublishedIdentityKeys:
    def __init__(self) -> None:
        self._clients = {
            provider: jwt.PyJWKClient(url, timeout=KEY_SET_TIMEOUT_SEC)
            for provider, url in KEY_SET_URLS.items()
        }

    async def get_public_key(self, provider: Provider, token: str) -> jwt.PyJWK:
        return await asyncio.to_thread(self._clients[provider].get_signing_key_from_jwt, token)


@asynccontextmanager
async def _open_identity_keys(_context: Context) -> AsyncIterator[IdentityKeys]:
    yield PublishedIdentityKeys()


IDENTITY_KEYS = Resource(_open_identity_keys)


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Provider
    subject: str
    client_id: str
    # None unless the provider has verified the address.
    email: str | None


def hash_nonce(nonce: str) -> str:
    return sha256(nonce.encode()).hexdigest()


def _create_refusal(reason: str) -> ApiError:
    return ApiError("identity_token_invalid", f"identityToken is not valid: {reason}")


async def verify_identity_token(
    context: Context, provider: Provider, token: str, nonce: str | None
) -> VerifiedIdentity:
    settings = context.settings
    client_ids = settings.apple_client_ids if provider is Provider.APPLE else settings.google_client_ids
    if not client_ids:
        raise ApiError("provider_not_configured", f"No client id is configured for provider {provider}")

    try:
        claims = jwt.decode(
            token,
            await context.get_resource(IDENTITY_KEYS).get_public_key(provider, token),
            ["RS256"],
            audience=client_ids,
            issuer=ISSUERS[provider],
            # The expiry is compared below, with the injected clock.
            options={"require": ["sub", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise UnavailableError("service_unavailable", f"The keys of {provider} are unreachable") from error
    except jwt.PyJWTError as error:
        raise _create_refusal(type(error).__name__) from error

    if claims["exp"] <= context.clock.now().timestamp():
        raise _create_refusal("it has expired")
    if provider is Provider.APPLE and (not nonce or claims.get("nonce") != hash_nonce(nonce)):
        raise _create_refusal("nonce does not match")

    # Apple sends `email_verified` as a boolean or as a string.
    has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
    email = claims["email"].lower() if has_verified_email else None
    return VerifiedIdentity(provider, claims["sub"], claims["aud"], email)
