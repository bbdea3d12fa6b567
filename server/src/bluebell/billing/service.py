"""What a member may access. `now` may be a past instant, to judge a record that synced late."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.auth.sessions import SELECT_SESSION_USER, AuthenticatedUser
from bluebell.billing.models import MemberEntitlement, Package
from bluebell.billing.schemas import Entitlement
from bluebell.database import AnyRow

_entitlements = MemberEntitlement.__table__
# These run often, so they are built once and bypass the ORM.
_SELECT_ENTITLEMENT = select(_entitlements.c.premium_expires_at, _entitlements.c.owned_package_ids).where(
    _entitlements.c.user_id == bindparam("user_id")
)
SELECT_SESSION_ENTITLEMENT = SELECT_SESSION_USER.add_columns(
    _entitlements.c.premium_expires_at, _entitlements.c.owned_package_ids
).outerjoin(_entitlements, _entitlements.c.user_id == User.__table__.c.id)
_SELECT_USER_ENTITLEMENT = (
    select(User, _entitlements.c.premium_expires_at, _entitlements.c.owned_package_ids)
    .outerjoin(_entitlements, _entitlements.c.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)

# Returns what one member could access at an instant.
EntitlementHistory = Callable[[datetime], Entitlement]


@dataclass(frozen=True)
class VideoAccess:
    has_premium: bool
    owned_video_ids: frozenset[UUID]

    def can_access_video(self, video_id: UUID, *, is_premium: bool) -> bool:
        return not is_premium or self.has_premium or video_id in self.owned_video_ids


def build_entitlement(user: AuthenticatedUser | User, row: AnyRow | None, now: datetime) -> Entitlement:
    """`row` has the columns of `entitlements`. It, or they, are None for a member without purchases."""
    expires_at, owned_package_ids = (row.premium_expires_at, row.owned_package_ids) if row else (None, None)
    return Entitlement(
        premium_active=user.is_admin or (expires_at is not None and expires_at > now),
        expires_at=None if user.is_admin else expires_at,
        owned_package_ids=owned_package_ids or [],
    )


async def get_entitlement(session: AsyncSession, user: AuthenticatedUser, now: datetime) -> Entitlement:
    result = await session.execute(_SELECT_ENTITLEMENT, {"user_id": user.id})
    return build_entitlement(user, result.first(), now)


async def load_entitlement_history(session: AsyncSession, user_id: UUID) -> EntitlementHistory:
    row = (await session.execute(_SELECT_USER_ENTITLEMENT, {"user_id": user_id})).one()
    return partial(build_entitlement, row.User, row)


async def resolve_video_access(session: AsyncSession, entitlement: Entitlement) -> VideoAccess:
    owned_video_ids: set[UUID] = set()
    if entitlement.owned_package_ids:
        statement = select(Package.video_ids).where(Package.id.in_(entitlement.owned_package_ids))
        owned_video_ids.update(*await session.scalars(statement))
    return VideoAccess(entitlement.premium_active, frozenset(owned_video_ids))
