from datetime import date
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bluebell.database import Base, UserId


class Goal(StrEnum):
    FAT_BURN = "fat_burn"
    CORE = "core"
    FULL_BODY = "full_body"
    MOBILITY = "mobility"


class Level(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class UnitSystem(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (CheckConstraint("kcal_target >= 1200", name="kcal_target_floor"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    time_zone: Mapped[str]
    goal: Mapped[Goal]
    level: Mapped[Level]
    # Not an integer, so that a height typed in feet and inches reads back unchanged.
    height_cm: Mapped[float]
    weight_kg: Mapped[float]
    target_weight_kg: Mapped[float]
    birth_year: Mapped[int]
    water_target_ml: Mapped[int]
    kcal_target: Mapped[int]
    kcal_override: Mapped[int | None]
    unit_system: Mapped[UnitSystem]
    low_impact: Mapped[bool]
    is_pregnant_or_breastfeeding: Mapped[bool]
    reminder_interval_min: Mapped[int]
    water_reminders_enabled: Mapped[bool]
    health_sync: Mapped[bool]
    accepted_guidelines: Mapped[bool]
    accepted_fasting_notice: Mapped[bool]


class TargetPeriod(Base):
    """The targets in force from the member's local `effective_date` until the next row's."""

    __tablename__ = "target_periods"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    kcal_target: Mapped[int]
    water_target_ml: Mapped[int]
