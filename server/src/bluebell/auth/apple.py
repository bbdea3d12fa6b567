"""Sign in with Apple's REST API. Apple requires an app to revoke its token when an account is deleted."""

from datetime import timedelta
from uuid import UUID

import httpx2
import jwt
import structlog
from sqlalchemy import delete

from bluebell.auth.models import AppleToken
from bluebell.context import Context
from bluebell.settings import Settings

APPLE_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger()


def has_apple_credentials(settings: Settings) -> bool:
    return all((settings.apple_team_id, settings.apple_key_id, settings.apple_private_key))


def _create_client_secret(context: Context, client_id: str) -> str:
    settings, now = context.settings, context.clock.now()
    if settings.apple_private_key is None:
        raise ValueError("APPLE_PRIVATE_KEY is not set")
    claims = {
        "iss": settings.apple_team_id,
        "sub": client_id,
        "aud": APPLE_URL,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, headers={"kid": settings.apple_key_id})


async def _post_form(context: Context, path: str, client_id: str, fields: dict[str, str]) -> httpx2.Response:
    credentials = {"client_id": client_id, "client_secret": _create_client_secret(context, client_id)}
    async with httpx2.AsyncClient(base_url=APPLE_URL) as client:
        response = await client.post(path, data=credentials | fields)
    return response.raise_for_status()


async def store_apple_token(context: Context, user_id: UUID, client_id: str, authorization_code: str) -> None:
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    response = await _post_form(context, "/auth/token", client_id, fields)
    async with context.begin() as session:
        await session.merge(
            AppleToken(user_id=user_id, client_id=client_id, refresh_token=response.json()["refresh_token"])
        )


async def revoke_apple_token(context: Context, user_id: UUID) -> bool:
    """Revoke the token of `user_id`, if there is one. Return False when Apple failed and a retry is due."""
    async with context.begin() as session:
        token = await session.get(AppleToken, user_id)
    if token is None or not has_apple_credentials(context.settings):
        return True

    fields = {"token": token.refresh_token, "token_type_hint": "refresh_token"}
    try:
        await _post_form(context, "/auth/revoke", token.client_id, fields)
    except httpx2.HTTPError as error:
        logger.warning("apple_token_revocation_failed", reason=str(error))
        return False
    async with context.begin() as session:
        await session.execute(delete(AppleToken).where(AppleToken.user_id == user_id))
    return True
