"""Keyed hashes, and the expiring URLs that let image views and video players fetch without a header."""

import hmac
from dataclasses import dataclass
from functools import lru_cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request

from bluebell.dependencies import get_context
from bluebell.errors import ForbiddenError
from bluebell.settings import Settings

DEFAULT_URL_LIFETIME_SEC = 24 * 60 * 60
URL_SIGNATURE_CACHE_SIZE = 2048


def _calculate_hmac(secret: str, message: str) -> str:
    return hmac.digest(secret.encode(), message.encode(), "sha256").hex()


# Every member's page repeats the same URLs until their expiry changes.
_calculate_cached_hmac = lru_cache(maxsize=URL_SIGNATURE_CACHE_SIZE)(_calculate_hmac)


def calculate_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the HMAC of `value` in hex. Hashes with different `purpose` values are unrelated."""
    return _calculate_hmac(settings.session_secret.get_secret_value(), f"{purpose}\n{value}")


def _calculate_url_signature(settings: Settings, path: str, expires: int) -> str:
    return _calculate_cached_hmac(settings.session_secret.get_secret_value(), f"url\n{path}\n{expires}")


@dataclass(frozen=True, slots=True)
class UrlBuilder:
    """Builds absolute URLs on the address by which the current request reached the API."""

    settings: Settings
    base_url: str
    timestamp: int

    def build_url(self, path: str) -> str:
        return f"{self.base_url}{path}"

    def build_signed_url(self, path: str, lifetime_sec: int = DEFAULT_URL_LIFETIME_SEC) -> str:
        """Return a URL that is valid for between one and two times `lifetime_sec`.

        The expiry is rounded so that the URL repeats between requests and the app's image cache hits.
        """
        expires = (self.timestamp // lifetime_sec + 2) * lifetime_sec
        signature = _calculate_url_signature(self.settings, path, expires)
        return f"{self.base_url}{path}?expires={expires}&signature={signature}"

    def build_media_url(self, media_id: UUID) -> str:
        """Return the URL of an uploaded image. The caller decides who may see it."""
        return self.build_signed_url(f"/media/{media_id}/file")


async def get_url_builder(request: Request) -> UrlBuilder:
    context = await get_context(request)
    base_url = str(request.base_url).rstrip("/")
    return UrlBuilder(context.settings, base_url, int(context.clock.now().timestamp()))


UrlBuilderDependency = Annotated[UrlBuilder, Depends(get_url_builder)]


async def verify_signed_url(
    request: Request,
    expires: Annotated[int, Query(ge=0, le=2**40)] = 0,
    signature: Annotated[str, Query(max_length=64)] = "",
) -> None:
    """Guard a route that `build_signed_url` points at. It refuses with 403: a 401 signs the member out."""
    context = await get_context(request)
    path = request.scope["path"].removeprefix(request.scope.get("root_path", ""))
    expected_signature = _calculate_url_signature(context.settings, path, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ForbiddenError("url_invalid", "signature does not match the URL")
    if expires <= context.clock.now().timestamp():
        raise ForbiddenError("url_expired", f"The URL expired at Unix time {expires}")
