from typing import TYPE_CHECKING, Annotated, Any
from uuid import UUID

from pydantic import Field, create_model

from bluebell.auth.schemas import MAX_DISPLAY_NAME_LENGTH
from bluebell.profiles.models import Goal, Level, UnitSystem
from bluebell.profiles.rules import MIN_KCAL_TARGET
from bluebell.schemas import MAX_YEAR, LocalDate, RequestSchema, Schema, Text, TimeZoneName

WeightKg = Annotated[float, Field(ge=25, le=350)]


class ProfileInput(RequestSchema):
    display_name: Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
    time_zone: TimeZoneName
    goal: Goal
    level: Level
    height_cm: Annotated[float, Field(ge=100, le=250)]
    weight_kg: WeightKg
    target_weight_kg: WeightKg
    birth_year: Annotated[int, Field(ge=1900, le=MAX_YEAR)]
    water_target_ml: Annotated[int, Field(ge=500, le=6000)]
    kcal_override: Annotated[int, Field(ge=MIN_KCAL_TARGET, le=6000)] | None = None
    unit_system: UnitSystem = UnitSystem.METRIC
    low_impact: bool = False
    is_pregnant_or_breastfeeding: bool = False
    reminder_interval_min: Annotated[int, Field(ge=30, le=720)] = 120
    water_reminders_enabled: bool = True
    health_sync: bool = False
    accepted_guidelines: bool = False
    accepted_fasting_notice: bool = False
    avatar_media_id: UUID | None = None


def _create_patch_schema() -> type[RequestSchema]:
    """Make every field of `ProfileInput` optional, but no more nullable than it is there."""
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), None) for name, field in ProfileInput.model_fields.items()
    }
    return create_model("ProfilePatch", __base__=RequestSchema, **fields)


if TYPE_CHECKING:
    ProfilePatch = RequestSchema
else:
    ProfilePatch = _create_patch_schema()


class Targets(Schema):
    kcal_target: int
    protein_target_g: int
    carb_target_g: int
    fat_target_g: int
    water_target_ml: int


class DatedTargets(Targets):
    effective_date: LocalDate


class MemberProfile(ProfileInput, Targets):
    model_config = Schema.model_config

    avatar_url: str | None
    # The target that applies without `kcalOverride`, and the lowest override that takes effect.
    recommended_kcal_target: int
    min_kcal_target: int
    is_fasting_offered: bool
    # Oldest first. A date before the first entry uses the first entry.
    target_history: list[DatedTargets]
