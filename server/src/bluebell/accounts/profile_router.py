"""The routes that write the profile. They are in this layer because they also generate the plan."""

from fastapi import APIRouter

from bluebell.accounts.onboarding import save_profile_and_plan
from bluebell.auth.dependencies import CurrentUser
from bluebell.dependencies import Now, SessionDependency
from bluebell.plans.service import apply_profile
from bluebell.profiles import service as profiles
from bluebell.profiles.schemas import MemberProfile, ProfileInput, ProfilePatch
from bluebell.signing import UrlBuilderDependency

router = APIRouter(prefix="/me/profile", tags=["profile"])


@router.put("")
async def save_profile(
    body: ProfileInput, user: CurrentUser, session: SessionDependency, now: Now, urls: UrlBuilderDependency
) -> MemberProfile:
    """Create or update the profile. The first call generates the plan."""
    change = await save_profile_and_plan(session, user.id, body, now)
    return await profiles.build_member_profile(session, change.user, change.profile, now, urls)


@router.patch("")
async def update_profile(
    body: ProfilePatch, user: CurrentUser, session: SessionDependency, now: Now, urls: UrlBuilderDependency
) -> MemberProfile:
    """Change only the fields that the body contains."""
    change = await profiles.update_profile(session, user.id, body.model_dump(exclude_unset=True), now)
    await apply_profile(session, change.profile, change.previous_preferences)
    return await profiles.build_member_profile(session, change.user, change.profile, now, urls)
