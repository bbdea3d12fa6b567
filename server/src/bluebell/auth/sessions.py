"""Session tokens: JWTs that name a `user_sessions` row, so that deleting the row revokes them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from hashlib import sha256
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Executable, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import DeletedAccount, Role, User, UserSession
from bluebell.context import Context
from bluebell.database import AnyRow
from bluebell.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096

_users, _sessions = User.__table__, UserSession.__table__
# Runs on every request, so it is built once and bypasses the ORM.
SELECT_SESSION_USER = (
    select(_users.c.role, _users.c.suspended_at)
    .join_from(_sessions, _users)
    .where(_sessions.c.id == bindparam("session_id"), _users.c.deleted_at.is_(None))
)


@dataclass(frozen=True, slots=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    is_admin: bool
    is_suspended: bool


def hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()


async def is_account_deleted(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletedAccount, hash_user_id(user_id)) is not None


def _create_token_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, TOKEN_ALGORITHM)


def _encode_token(context: Context, user_id: UUID, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user_id), "sid": str(session_id), "exp": expires_at}
    return jwt.encode(claims, _create_token_key(context.settings.session_secret.get_secret_value()))


def create_session(session: AsyncSession, context: Context, user_id: UUID) -> str:
    """Start a session for `user_id` and return its token."""
    user_session = UserSession(id=uuid4(), user_id=user_id, expires_at=context.clock.now() + SESSION_LIFETIME)
    session.add(user_session)
    return _encode_token(context, user_id, user_session.id, user_session.expires_at)


async def renew_session(session: AsyncSession, context: Context, user: AuthenticatedUser) -> str:
    """Return a token with a later expiry. The previous one stays valid, in case the response is lost."""
    expires_at = context.clock.now() + SESSION_LIFETIME
    await session.execute(
        update(UserSession).where(UserSession.id == user.session_id).values(expires_at=expires_at)
    )
    return _encode_token(context, user.id, user.session_id, expires_at)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


# A phone sends one token many times, and verifying it is about a tenth of a small request's cost.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, secret: str) -> tuple[UUID, UUID, int]:
    """Return the user id, the session id and the expiry timestamp, which the caller must check."""
    try:
        claims = jwt.decode(
            token, _create_token_key(secret), options={"verify_exp": False, "require": ["sub", "sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_invalid", "The session token is not valid") from error
    return UUID(claims["sub"]), UUID(claims["sid"]), claims["exp"]


async def authenticate_token(session: AsyncSession, context: Context, token: str) -> AuthenticatedUser:
    """Return the user of `token`, or raise `UnauthorizedError`."""
    user, _ = await fetch_session_row(session, context, token, SELECT_SESSION_USER)
    return user


async def fetch_session_row(
    session: AsyncSession, context: Context, token: str, statement: Executable
) -> tuple[AuthenticatedUser, AnyRow]:
    """Authenticate with `statement`, which may add columns to `SELECT_SESSION_USER` to save a query."""
    user_id, session_id, expiry = _verify_token(token, context.settings.session_secret.get_secret_value())
    if expiry > context.clock.now().timestamp():
        row = (await session.execute(statement, {"session_id": session_id})).first()
        if row is not None:
            user = AuthenticatedUser(
                user_id,
                session_id,
                is_admin=row.role == Role.ADMIN,
                is_suspended=row.suspended_at is not None,
            )
            return user, row

    if await is_account_deleted(session, user_id):
        raise UnauthorizedError("account_deleted", "The account has been deleted")
    raise UnauthorizedError("session_invalid", "The session has expired or been revoked")
