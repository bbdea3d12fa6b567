"""Redeeming reserves points without changing the ledger; only a verified purchase deducts them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.billing.models import MemberEntitlement, Package, PointsReservation
from bluebell.billing.schemas import Reservation
from bluebell.errors import ConflictError, NotFoundError
from bluebell.points.ledger import lock_ledger

RESERVATION_LIFETIME = timedelta(minutes=30)

_SUM_OTHER_RESERVATIONS = select(func.sum(PointsReservation.points)).where(
    PointsReservation.user_id == bindparam("user_id"),
    PointsReservation.package_id != bindparam("package_id"),
    PointsReservation.expires_at > bindparam("now"),
)


def create_package_not_found_error(package_id: UUID) -> NotFoundError:
    return NotFoundError("package_not_found", f"Package {package_id} does not exist")


async def sum_other_reservations(
    session: AsyncSession, user_id: UUID, package_id: UUID, now: datetime
) -> int:
    """Return the points that `user_id` has reserved for packages other than `package_id`."""
    reserved_points = await session.scalar(
        _SUM_OTHER_RESERVATIONS, {"user_id": user_id, "package_id": package_id, "now": now}
    )
    return reserved_points or 0


async def reserve_points(
    session: AsyncSession, user_id: UUID, package_id: UUID, now: datetime
) -> Reservation:
    """Reserve the package's points cost, or renew the existing reservation."""
    package = await session.get(Package, package_id)
    if package is None or not package.is_published:
        raise create_package_not_found_error(package_id)

    # The ledger lock makes concurrent redemptions read the balance and the reservations in sequence.
    ledger = await lock_ledger(session, user_id, now)
    entitlement = await session.get(MemberEntitlement, user_id)
    if entitlement is not None and package_id in entitlement.owned_package_ids:
        raise ConflictError("package_owned", f"Package {package_id} is already owned")
    available_points = ledger.balance - await sum_other_reservations(session, user_id, package_id, now)
    if available_points < package.points_cost:
        message = f"pointsCost is {package.points_cost}, but {max(available_points, 0)} points are available"
        raise ConflictError("insufficient_points", message)

    expires_at = now + RESERVATION_LIFETIME
    await session.merge(
        PointsReservation(
            user_id=user_id, package_id=package_id, points=package.points_cost, expires_at=expires_at
        )
    )
    return Reservation(
        product_id=package.price_tier.discount_product_id, points=package.points_cost, expires_at=expires_at
    )


async def release_points(session: AsyncSession, user_id: UUID, package_id: UUID) -> int | None:
    """Delete the reservation, expired or not, and return its points if there was one."""
    return await session.scalar(
        delete(PointsReservation)
        .where(PointsReservation.user_id == user_id, PointsReservation.package_id == package_id)
        .returning(PointsReservation.points)
    )
