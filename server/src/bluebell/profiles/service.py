from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.auth.models import User
from bluebell.auth.service import build_avatar_url
from bluebell.database import acquire_lock
from bluebell.errors import NotFoundError, create_field_error
from bluebell.media.models import MediaPurpose
from bluebell.media.service import delete_media, get_owned_media
from bluebell.profiles import rules
from bluebell.profiles.models import Goal, Level, Profile, TargetPeriod
from bluebell.profiles.schemas import DatedTargets, MemberProfile, ProfileInput
from bluebell.signing import UrlBuilder

# The fields of `ProfileInput` that are stored on the user row, where the feed reads them.
USER_FIELD_NAMES = {"display_name", "avatar_media_id"}
PROFILE_FIELD_NAMES = ProfileInput.model_fields.keys() - USER_FIELD_NAMES

_SELECT_PROFILE = select(Profile).where(Profile.user_id == bindparam("user_id"))
_SELECT_USER_AND_PROFILE = (
    select(User, Profile)
    .outerjoin(Profile)
    .where(User.id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)
_SELECT_PERIODS = (
    select(*TargetPeriod.__table__.c["effective_date", "kcal_target", "water_target_ml"])
    .where(TargetPeriod.user_id == bindparam("user_id"))
    .order_by(TargetPeriod.effective_date)
)
_SELECT_LATEST_PERIOD = _SELECT_PERIODS.order_by(None).order_by(TargetPeriod.effective_date.desc()).limit(1)


@dataclass(frozen=True)
class PlanPreferences:
    """The profile fields that a plan is generated from."""

    goal: Goal
    level: Level
    low_impact: bool


@dataclass(frozen=True)
class ProfileChange:
    user: User
    profile: Profile
    # None when the profile has just been created.
    previous_preferences: PlanPreferences | None


def get_plan_preferences(profile: Profile) -> PlanPreferences:
    return PlanPreferences(profile.goal, profile.level, profile.low_impact)


def get_local_date(profile: Profile, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(profile.time_zone)).date()


async def find_profile(session: AsyncSession, user_id: UUID) -> Profile | None:
    return await session.scalar(_SELECT_PROFILE, {"user_id": user_id})


def create_profile_not_found_error() -> NotFoundError:
    return NotFoundError("profile_not_found", "The account has no profile until Onboarding is finished")


def _require_profile(profile: Profile | None) -> Profile:
    if profile is None:
        raise create_profile_not_found_error()
    return profile


async def get_profile(session: AsyncSession, user_id: UUID) -> Profile:
    return _require_profile(await find_profile(session, user_id))


async def _load_user_and_profile(session: AsyncSession, user_id: UUID) -> tuple[User, Profile | None]:
    user, profile = (await session.execute(_SELECT_USER_AND_PROFILE, {"user_id": user_id})).one()
    return user, profile


async def _lock_user_and_profile(session: AsyncSession, user_id: UUID) -> tuple[User, Profile | None]:
    # An advisory lock, because there is no row to lock before the first save.
    await acquire_lock(session, f"profile:{user_id}")
    return await _load_user_and_profile(session, user_id)


def _check_safety_rules(profile: Profile, current_year: int) -> None:
    if current_year - profile.birth_year < rules.MIN_AGE:
        raise create_field_error(
            "under_age", "birthYear", f"must be {current_year - rules.MIN_AGE} or earlier"
        )
    if profile.target_weight_kg < rules.calculate_min_healthy_weight_kg(profile.height_cm):
        minimum = rules.calculate_min_target_weight_kg(profile.height_cm)
        raise create_field_error(
            "target_weight_too_low", "targetWeightKg", f"must be at least {minimum} kg", minimum
        )


async def _store_targets(session: AsyncSession, profile: Profile, now: datetime) -> None:
    """Recalculate the targets, and put them in force from today if they differ from the latest period's."""
    today = get_local_date(profile, now)
    profile.kcal_target = rules.calculate_kcal_target(profile, today.year)
    session.add(profile)

    latest = (await session.execute(_SELECT_LATEST_PERIOD, {"user_id": profile.user_id})).first()
    if latest and (latest.kcal_target, latest.water_target_ml) == (
        profile.kcal_target,
        profile.water_target_ml,
    ):
        return
    # A period can start after today when the member has since moved to an earlier time zone.
    if latest and latest.effective_date >= today:
        await session.execute(
            delete(TargetPeriod).where(
                TargetPeriod.user_id == profile.user_id, TargetPeriod.effective_date >= today
            )
        )
    session.add(
        TargetPeriod(
            user_id=profile.user_id,
            effective_date=today,
            kcal_target=profile.kcal_target,
            water_target_ml=profile.water_target_ml,
        )
    )


async def _replace_avatar(session: AsyncSession, user: User, media_id: UUID | None) -> None:
    if media_id == user.avatar_media_id:
        return
    if media_id is not None:
        await get_owned_media(session, user.id, media_id, MediaPurpose.AVATAR)
    if user.avatar_media_id is not None:
        await delete_media(session, user.id, user.avatar_media_id)
    user.avatar_media_id = media_id


async def _apply_values(
    session: AsyncSession, user: User, profile: Profile, values: dict[str, Any], now: datetime
) -> None:
    for name in values.keys() & PROFILE_FIELD_NAMES:
        setattr(profile, name, values[name])
    _check_safety_rules(profile, get_local_date(profile, now).year)
    await _store_targets(session, profile, now)

    user.has_profile = True
    user.display_name = values.get("display_name", user.display_name)
    await _replace_avatar(session, user, values.get("avatar_media_id", user.avatar_media_id))


async def save_profile(
    session: AsyncSession, user_id: UUID, profile_input: ProfileInput, now: datetime
) -> ProfileChange:
    """Create or update the profile. An omitted field takes its default on creation and is kept afterwards."""
    user, stored_profile = await _lock_user_and_profile(session, user_id)
    previous_preferences = get_plan_preferences(stored_profile) if stored_profile else None
    profile = stored_profile or Profile(user_id=user_id)
    await _apply_values(
        session, user, profile, profile_input.model_dump(exclude_unset=stored_profile is not None), now
    )
    return ProfileChange(user, profile, previous_preferences)


async def update_profile(
    session: AsyncSession, user_id: UUID, values: dict[str, Any], now: datetime
) -> ProfileChange:
    """Change the fields of `ProfileInput` that `values` names. The values must already be validated."""
    user, stored_profile = await _lock_user_and_profile(session, user_id)
    profile = _require_profile(stored_profile)
    previous_preferences = get_plan_preferences(profile)
    await _apply_values(session, user, profile, values, now)
    return ProfileChange(user, profile, previous_preferences)


async def apply_weight(session: AsyncSession, user_id: UUID, weight_kg: float, now: datetime) -> None:
    """Make `weight_kg` the current weight and recalculate the targets. It does nothing without a profile."""
    _, profile = await _lock_user_and_profile(session, user_id)
    if profile is not None:
        profile.weight_kg = weight_kg
        await _store_targets(session, profile, now)


def _calculate_targets(kcal_target: int, water_target_ml: int) -> dict[str, int]:
    """Return the fields of `Targets`."""
    macros = rules.calculate_macro_targets(kcal_target)
    return {
        "kcal_target": kcal_target,
        "protein_target_g": macros.protein_g,
        "carb_target_g": macros.carb_g,
        "fat_target_g": macros.fat_g,
        "water_target_ml": water_target_ml,
    }


async def read_member_profile(
    session: AsyncSession, user_id: UUID, now: datetime, urls: UrlBuilder
) -> MemberProfile:
    user, profile = await _load_user_and_profile(session, user_id)
    return await build_member_profile(session, user, _require_profile(profile), now, urls)


async def build_member_profile(
    session: AsyncSession, user: User, profile: Profile, now: datetime, urls: UrlBuilder
) -> MemberProfile:
    periods = await session.execute(_SELECT_PERIODS, {"user_id": user.id})
    current_year = get_local_date(profile, now).year
    stored_values = {name: getattr(profile, name) for name in PROFILE_FIELD_NAMES}
    return MemberProfile(
        **(stored_values | _calculate_targets(profile.kcal_target, profile.water_target_ml)),
        display_name=user.display_name,
        avatar_media_id=user.avatar_media_id,
        avatar_url=build_avatar_url(urls, user.avatar_media_id),
        recommended_kcal_target=rules.calculate_recommended_kcal(profile, current_year),
        min_kcal_target=rules.calculate_min_kcal_target(profile, current_year),
        is_fasting_offered=rules.is_restriction_safe(profile),
        target_history=[
            DatedTargets(effective_date=effective_date, **_calculate_targets(kcal_target, water_target_ml))
            for effective_date, kcal_target, water_target_ml in periods
        ],
    )
