"""Checks every operation in the OpenAPI file, so that a new route cannot be left open by mistake."""

import json
import re
from pathlib import Path
from uuid import UUID

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

OPERATIONS = {
    (method.upper(), path)
    for path, operations in json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"].items()
    for method in operations
}
PUBLIC_OPERATIONS = {
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("POST", "/auth/social"),
    ("GET", "/health"),
    ("GET", "/ready"),
    # Authorised by the store's signature on the event.
    ("POST", "/billing/events"),
    # Catalogue pictures, at stable URLs that the app caches for offline use.
    ("GET", "/exercises/{slug}/still"),
    ("GET", "/recipes/{recipe_id}/image"),
    ("GET", "/videos/{video_id}/thumbnail"),
}
# Authorised by the URL's signature, because image views and video players send no header.
SIGNED_OPERATIONS = {
    ("GET", "/exports/{session_id}"),
    ("GET", "/media/{media_id}/file"),
    ("GET", "/videos/{video_id}/stream"),
}
ADMIN_OPERATIONS = {(method, path) for method, path in OPERATIONS if path.startswith("/admin/")}


async def collect_outcomes(client, operations):
    """Return each operation's status and error code, for a request without a body."""
    outcomes = {}
    for method, path in operations:
        response = await client.request(method, re.sub(r"\{[^}]+\}", str(UUID(int=1)), path))
        outcomes[method, path] = (
            response.status_code,
            response.json()["code"] if response.is_error else None,
        )
    return outcomes


def test_listed_operations_exist():
    assert PUBLIC_OPERATIONS | SIGNED_OPERATIONS <= OPERATIONS


async def test_every_unlisted_operation_needs_a_session(client):
    operations = OPERATIONS - PUBLIC_OPERATIONS - SIGNED_OPERATIONS

    assert await collect_outcomes(client, operations) == dict.fromkeys(operations, (401, "session_invalid"))


async def test_signed_operations_refuse_an_unsigned_url(member):
    assert await collect_outcomes(member, SIGNED_OPERATIONS) == dict.fromkeys(
        SIGNED_OPERATIONS, (403, "url_invalid")
    )


async def test_every_admin_operation_refuses_a_member(premium_member):
    outcomes = await collect_outcomes(premium_member, ADMIN_OPERATIONS)

    assert outcomes
    assert outcomes == dict.fromkeys(ADMIN_OPERATIONS, (403, "admin_required"))
