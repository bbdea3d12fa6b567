"""One-time email codes. Their tables hold keyed hashes only, never an address or a code."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import EmailCode, RateLimitHit
from bluebell.context import Context
from bluebell.database import acquire_lock
from bluebell.errors import ApiError, RateLimitError
from bluebell.signing import calculate_keyed_hash

CODE_LIFETIME = timedelta(minutes=10)
REQUEST_WINDOW = timedelta(hours=1)
MAX_FAILED_ATTEMPT_COUNT = 5

_COUNT_HITS = select(func.count()).where(
    RateLimitHit.key_hash == bindparam("key_hash"), RateLimitHit.expires_at > bindparam("now")
)
_SELECT_CODES = select(EmailCode.code_hash, EmailCode.expires_at).where(
    EmailCode.subject_hash == bindparam("subject_hash")
)
_DELETE_CODES_AND_FAILURES = (
    delete(EmailCode)
    .where(EmailCode.subject_hash == bindparam("subject_hash"))
    .add_cte(delete(RateLimitHit).where(RateLimitHit.key_hash == bindparam("subject_hash")).cte())
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class CodeSubject:
    """What a code authorises: signing in as `email`, or moving the account `user_id` to `email`."""

    email: str
    user_id: UUID | None = None

    def calculate_hash(self, context: Context) -> str:
        return calculate_keyed_hash(context.settings, "code_subject", f"{self.user_id}\n{self.email}")


async def _count_hits(session: AsyncSession, context: Context, key_hash: str) -> int:
    """Lock `key_hash` first, so that concurrent requests cannot all pass one limit."""
    await acquire_lock(session, key_hash)
    result = await session.execute(_COUNT_HITS, {"key_hash": key_hash, "now": context.clock.now()})
    return result.scalar_one()


def _hash_code(context: Context, subject_hash: str, code: str) -> str:
    return calculate_keyed_hash(context.settings, "code", f"{subject_hash}\n{code}")


async def create_code(
    session: AsyncSession, context: Context, subject: CodeSubject, client_address: str
) -> str:
    settings, now = context.settings, context.clock.now()
    for scope, key, limit in (
        ("client", client_address, settings.codes_per_client_per_hour),
        ("address", subject.email, settings.codes_per_address_per_hour),
    ):
        key_hash = calculate_keyed_hash(settings, f"code_requests_by_{scope}", key)
        if await _count_hits(session, context, key_hash) >= limit:
            raise RateLimitError("too_many_codes", f"At most {limit} codes per {scope} are sent in an hour")
        session.add(RateLimitHit(key_hash=key_hash, expires_at=now + REQUEST_WINDOW))

    code = f"{secrets.randbelow(1_000_000):06d}"
    subject_hash = subject.calculate_hash(context)
    code_hash = _hash_code(context, subject_hash, code)
    session.add(EmailCode(subject_hash=subject_hash, code_hash=code_hash, expires_at=now + CODE_LIFETIME))
    return code


async def consume_code(
    session: AsyncSession, context: Context, subject: CodeSubject, code: str
) -> ApiError | None:
    """Invalidate every code of `subject` if `code` is one of them, or return the refusal.

    The refusal is returned, not raised, because the caller must commit the failed attempt first.
    """
    now = context.clock.now()
    subject_hash = subject.calculate_hash(context)
    if await _count_hits(session, context, subject_hash) >= MAX_FAILED_ATTEMPT_COUNT:
        return RateLimitError(
            "too_many_attempts", f"{MAX_FAILED_ATTEMPT_COUNT} attempts failed; wait 10 minutes"
        )

    code_hash = _hash_code(context, subject_hash, code)
    stored_codes = await session.execute(_SELECT_CODES, {"subject_hash": subject_hash})
    matches = [stored for stored in stored_codes if hmac.compare_digest(stored.code_hash, code_hash)]
    if not matches:
        # A failure counts for a full code lifetime, so it outlasts every code that it was aimed at.
        session.add(RateLimitHit(key_hash=subject_hash, expires_at=now + CODE_LIFETIME))
        return ApiError("code_invalid", "code is wrong or has been used")
    if all(match.expires_at <= now for match in matches):
        return ApiError("code_expired", "code has expired")

    await session.execute(_DELETE_CODES_AND_FAILURES, {"subject_hash": subject_hash})
    return None
