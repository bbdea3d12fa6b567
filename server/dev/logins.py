"""Ready-made accounts for the dev panel, the sample data and the tests."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.accounts.onboarding import save_profile_and_plan
from bluebell.auth.models import Role, User
from bluebell.auth.service import get_or_create_user
from bluebell.billing.products import SUBSCRIPTION_PRODUCT_ID
from bluebell.billing.purchases import apply_event
from bluebell.context import Context
from bluebell.profiles.models import Goal, Level
from bluebell.profiles.schemas import ProfileInput
from dev.store import create_purchase_claims

# A test account starts in the past, because activity from before an account existed earns no points.
ACCOUNT_AGE = timedelta(days=60)


class LoginKind(StrEnum):
    FREE = "free"
    PREMIUM = "premium"
    COACH = "coach"


def create_profile_input(display_name: str) -> ProfileInput:
    return ProfileInput(
        display_name=display_name,
        time_zone="UTC",
        goal=Goal.CORE,
        level=Level.BEGINNER,
        height_cm=165,
        weight_kg=70,
        target_weight_kg=64,
        birth_year=1992,
        water_target_ml=2000,
    )


DISPLAY_NAMES = {LoginKind.FREE: "Tester", LoginKind.PREMIUM: "Tester", LoginKind.COACH: "Sample coach"}


async def prepare_account(
    session: AsyncSession,
    context: Context,
    kind: LoginKind,
    email: str,
    *,
    onboard: bool = True,
    display_name: str | None = None,
) -> User:
    """Return the account of `email`, creating whatever it lacks to be of `kind`."""
    now = context.clock.now()
    user = await get_or_create_user(session, email, now - ACCOUNT_AGE)
    if kind is LoginKind.COACH:
        user.role = Role.ADMIN
    if kind is LoginKind.PREMIUM:
        await apply_event(
            session, create_purchase_claims(user.id, SUBSCRIPTION_PRODUCT_ID, now), user.id, now
        )
    if onboard and not user.has_profile:
        await save_profile_and_plan(
            session, user.id, create_profile_input(display_name or DISPLAY_NAMES[kind]), now
        )
    return user
