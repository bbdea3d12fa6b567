from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.identity_tokens import VerifiedIdentity
from bluebell.auth.models import DeletedAccount, Identity, Role, User, UserSession
from bluebell.auth.schemas import Account, AuthSession
from bluebell.auth.sessions import hash_user_id
from bluebell.database import acquire_lock
from bluebell.errors import ApiError, ConflictError
from bluebell.signing import UrlBuilder


def build_avatar_url(urls: UrlBuilder, avatar_media_id: UUID | None) -> str | None:
    return urls.build_media_url(avatar_media_id) if avatar_media_id else None


def build_account(user: User, urls: UrlBuilder) -> Account:
    return Account(
        id=user.id,
        email=user.email or "",
        role=user.role,
        display_name=user.display_name,
        avatar_url=build_avatar_url(urls, user.avatar_media_id),
        created_at=user.created_at,
    )


def build_auth_session(token: str, user: User, urls: UrlBuilder) -> AuthSession:
    return AuthSession(token=token, user=build_account(user, urls), has_profile=user.has_profile)


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    return await session.get_one(User, user_id)


async def is_account_active(session: AsyncSession, user_id: UUID) -> bool:
    user = await session.get(User, user_id)
    return user is not None and user.deleted_at is None


async def _lock_and_find_user(session: AsyncSession, email: str) -> User | None:
    """Lock `email`, so that no other transaction claims it between this read and the commit."""
    await acquire_lock(session, f"email:{email}")
    return await session.scalar(select(User).where(User.email == email))


async def get_or_create_user(session: AsyncSession, email: str, now: datetime) -> User:
    user = await _lock_and_find_user(session, email)
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        await session.flush()
    return user


async def get_or_create_social_user(session: AsyncSession, identity: VerifiedIdentity, now: datetime) -> User:
    user = await session.scalar(
        select(User)
        .join(Identity)
        .where(Identity.provider == identity.provider, Identity.subject == identity.subject)
    )
    if user is not None:
        return user
    if identity.email is None:
        raise ApiError("identity_email_unverified", "identityToken has no verified email address")

    user = await get_or_create_user(session, identity.email, now)
    await session.execute(
        insert(Identity)
        .values(provider=identity.provider, subject=identity.subject, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return user


async def change_email(session: AsyncSession, user_id: UUID, email: str) -> User:
    owner = await _lock_and_find_user(session, email)
    if owner is not None and owner.id != user_id:
        raise ConflictError("email_in_use", "email belongs to another account")
    user = await get_user(session, user_id)
    user.email = email
    return user


async def grant_admin_role(session: AsyncSession, email: str, now: datetime) -> User:
    user = await get_or_create_user(session, email, now)
    user.role = Role.ADMIN
    return user


async def set_suspension(session: AsyncSession, user_id: UUID, suspended_at: datetime | None) -> None:
    await session.execute(update(User).where(User.id == user_id).values(suspended_at=suspended_at))


async def mark_user_deleted(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Revoke the sessions and detach the identity of `user_id`. Deleting the user row purges the rest."""
    await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(email=None, display_name="", avatar_media_id=None, deleted_at=now)
    )
    await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    await session.execute(delete(Identity).where(Identity.user_id == user_id))
    await session.execute(
        insert(DeletedAccount).values(user_id_hash=hash_user_id(user_id)).on_conflict_do_nothing()
    )
