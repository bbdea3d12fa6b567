from uuid import UUID

from fastapi import APIRouter

from bluebell.auth.dependencies import Admin, CurrentUser
from bluebell.billing.service import get_entitlement
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.packages import service
from bluebell.packages.schemas import PackageDetail, PackageInput, PackagePage, PackageSummary
from bluebell.pagination import PageRequestDependency
from bluebell.signing import UrlBuilderDependency
from bluebell.videos.dependencies import CurrentViewer

router = APIRouter(tags=["packages"])


@router.get("/packages", dependencies=[AUTOCOMMIT])
async def list_packages(
    user: CurrentUser,
    session: SessionDependency,
    page: PageRequestDependency,
    now: Now,
    urls: UrlBuilderDependency,
) -> PackagePage:
    """List the published packages and those that the member owns, newest first."""
    owned_ids = (await get_entitlement(session, user, now)).owned_package_ids
    return await service.list_packages(session, page, urls, owned_ids)


@router.get("/packages/{package_id}", dependencies=[AUTOCOMMIT])
async def get_package(
    package_id: UUID, viewer: CurrentViewer, session: SessionDependency, now: Now
) -> PackageDetail:
    return await service.get_detail(session, viewer, package_id, now)


@router.get("/admin/packages")
async def list_admin_packages(
    _admin: Admin, session: SessionDependency, page: PageRequestDependency, urls: UrlBuilderDependency
) -> PackagePage:
    return await service.list_packages(session, page, urls)


@router.put("/admin/packages/{package_id}")
async def save_package(
    package_id: UUID,
    body: PackageInput,
    _admin: Admin,
    session: SessionDependency,
    now: Now,
    urls: UrlBuilderDependency,
) -> PackageSummary:
    """Create or replace the package. The client chooses its id, so a retry creates no duplicate."""
    return service.build_summary(await service.save_package(session, package_id, body, now), urls)
