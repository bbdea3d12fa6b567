from fastapi import APIRouter

from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.profiles import service
from bluebell.profiles.schemas import MemberProfile
from bluebell.signing import UrlBuilderDependency

router = APIRouter(tags=["profile"])


@router.get("/me/profile", dependencies=[AUTOCOMMIT])
async def get_profile(
    user: CurrentUser, session: SessionDependency, now: Now, urls: UrlBuilderDependency
) -> MemberProfile:
    """Answer 404 `profile_not_found` before Onboarding."""
    return await service.read_member_profile(session, user.id, now, urls)
