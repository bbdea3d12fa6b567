from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.profiles.models import Profile
from bluebell.profiles.service import PlanPreferences


async def apply_profile(
    session: AsyncSession, profile: Profile, previous: PlanPreferences | None, now: datetime
) -> None:
    """Generate the plan when `previous` is None, or its remaining days when the preferences changed.

    It runs after every profile write, under the member's profile lock.
    """
