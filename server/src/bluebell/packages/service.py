"""The package catalogue. It is above `videos` because it shows them; `billing` sells the packages."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.billing.models import Package
from bluebell.billing.reservations import create_package_not_found_error, sum_other_reservations
from bluebell.billing.service import get_entitlement
from bluebell.database import acquire_lock
from bluebell.errors import create_field_error
from bluebell.packages.schemas import PackageDetail, PackageInput, PackagePage, PackageSummary
from bluebell.pagination import PagedQuery, PageRequest
from bluebell.points.ledger import SELECT_BALANCE
from bluebell.signing import UrlBuilder
from bluebell.videos import service as videos

_SELECT_PACKAGE_AND_BALANCE = select(Package, SELECT_BALANCE.scalar_subquery()).where(
    Package.id == bindparam("package_id")
)
_NEWEST_FIRST = (Package.created_at, Package.id)
_ALL_PACKAGES = PagedQuery(select(Package), _NEWEST_FIRST, descending=True)
_OFFERED_PACKAGES = PagedQuery(
    select(Package).where(
        Package.is_published | (Package.id == any_(bindparam("owned_ids", type_=ARRAY(Uuid))))
    ),
    _NEWEST_FIRST,
    descending=True,
)


def build_summary(package: Package, urls: UrlBuilder) -> PackageSummary:
    return PackageSummary(
        id=package.id,
        title=package.title,
        description=package.description,
        cover_url=videos.build_thumbnail_url(urls, package.video_ids[0]) if package.video_ids else None,
        video_ids=package.video_ids,
        price_tier=package.price_tier,
        full_product_id=package.price_tier.full_product_id,
        discount_product_id=package.price_tier.discount_product_id,
        points_cost=package.points_cost,
        is_published=package.is_published,
    )


async def list_packages(
    session: AsyncSession, page: PageRequest, urls: UrlBuilder, owned_ids: list[UUID] | None = None
) -> PackagePage:
    """List the published packages and those in `owned_ids`, or every package when it is None."""
    query = _ALL_PACKAGES if owned_ids is None else _OFFERED_PACKAGES
    rows, next_cursor = await query.fetch_rows(session, page, owned_ids=owned_ids)
    return PackagePage(items=[build_summary(row.Package, urls) for row in rows], next_cursor=next_cursor)


async def get_detail(
    session: AsyncSession, viewer: videos.Viewer, package_id: UUID, now: datetime
) -> PackageDetail:
    """Return a published package. Its owners and admins can also read an unpublished one."""
    user = viewer.user
    result = await session.execute(
        _SELECT_PACKAGE_AND_BALANCE, {"package_id": package_id, "user_id": user.id}
    )
    package, balance = result.first() or (None, 0)
    if package is None or not (
        package.is_published
        or user.is_admin
        or package_id in (await get_entitlement(session, user, now)).owned_package_ids
    ):
        raise create_package_not_found_error(package_id)

    summaries = await videos.get_summaries(session, viewer, package.video_ids)
    reserved_points = await sum_other_reservations(session, user.id, package_id, now)
    return PackageDetail(
        **dict(build_summary(package, viewer.urls)),
        videos=[summaries[video_id] for video_id in package.video_ids if video_id in summaries],
        available_points=max(0, (balance or 0) - reserved_points),
        reserved_points=reserved_points,
    )


async def save_package(
    session: AsyncSession, package_id: UUID, package_input: PackageInput, now: datetime
) -> Package:
    released_videos = await videos.find_released_videos(session, package_input.video_ids)
    for video_id in package_input.video_ids:
        if video_id not in released_videos:
            raise create_field_error(
                "video_not_found", "videoIds", f"video {video_id} has never been published"
            )

    await acquire_lock(session, f"package:{package_id}")
    package = await session.get(Package, package_id)
    if package is None:
        package = Package(id=package_id, created_at=now)
        session.add(package)
    elif package.is_published and package.price_tier != package_input.price_tier:
        package.previous_price_tiers = sorted({*package.previous_price_tiers, package.price_tier})
    for name, value in package_input:
        setattr(package, name, value)
    return package
