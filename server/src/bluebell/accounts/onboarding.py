from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.plans.service import apply_profile
from bluebell.profiles.schemas import ProfileInput
from bluebell.profiles.service import ProfileChange, save_profile


async def save_profile_and_plan(
    session: AsyncSession, user_id: UUID, profile_input: ProfileInput, now: datetime
) -> ProfileChange:
    change = await save_profile(session, user_id, profile_input, now)
    await apply_profile(session, change.profile, change.previous_preferences)
    return change
