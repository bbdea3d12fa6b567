"""Calorie and macro targets, and the safety rules that bound them."""

import math
from dataclasses import dataclass

from bluebell.profiles.models import Goal, Profile

MIN_AGE = 18
MIN_HEALTHY_BMI = 18.5
MIN_KCAL_TARGET = 1200
ACTIVITY_FACTOR = 1.4
FAT_BURN_DEFICIT_KCAL = 400


@dataclass(frozen=True)
class MacroTargets:
    protein_g: int
    carb_g: int
    fat_g: int


def _round_half_up(value: float) -> int:
    # Rounding to 6 places first keeps an exact half from falling below .5 in binary floating point.
    return math.floor(round(value, 6) + 0.5)


def calculate_min_healthy_weight_kg(height_cm: float) -> float:
    return round(MIN_HEALTHY_BMI * (height_cm / 100) ** 2, 6)


def calculate_min_target_weight_kg(height_cm: float) -> float:
    """Return the lowest accepted target weight that has one decimal place."""
    return math.ceil(round(calculate_min_healthy_weight_kg(height_cm) * 10, 5)) / 10


def is_restriction_safe(profile: Profile) -> bool:
    """Return whether a calorie deficit and fasting may be offered."""
    is_underweight = profile.weight_kg < calculate_min_healthy_weight_kg(profile.height_cm)
    return not (is_underweight or profile.is_pregnant_or_breastfeeding)


def calculate_recommended_kcal(profile: Profile, current_year: int) -> int:
    """Apply Mifflin-St Jeor for women, the activity factor and the goal's deficit."""
    age = current_year - profile.birth_year
    basal_kcal = 10 * profile.weight_kg + 6.25 * profile.height_cm - 5 * age - 161
    has_deficit = profile.goal is Goal.FAT_BURN and is_restriction_safe(profile)
    deficit_kcal = FAT_BURN_DEFICIT_KCAL if has_deficit else 0
    return max(MIN_KCAL_TARGET, _round_half_up(basal_kcal * ACTIVITY_FACTOR) - deficit_kcal)


def calculate_min_kcal_target(profile: Profile, current_year: int) -> int:
    """Return the lowest override. Where a deficit is unsafe, an override cannot create one."""
    if is_restriction_safe(profile):
        return MIN_KCAL_TARGET
    return calculate_recommended_kcal(profile, current_year)


def calculate_kcal_target(profile: Profile, current_year: int) -> int:
    if profile.kcal_override is None:
        return calculate_recommended_kcal(profile, current_year)
    return max(profile.kcal_override, calculate_min_kcal_target(profile, current_year))


def calculate_macro_targets(kcal_target: int) -> MacroTargets:
    """Split the energy 25/45/30 between protein and carbohydrate (4 kcal/g) and fat (9 kcal/g)."""
    return MacroTargets(
        protein_g=_round_half_up(kcal_target * 0.25 / 4),
        carb_g=_round_half_up(kcal_target * 0.45 / 4),
        fat_g=_round_half_up(kcal_target * 0.30 / 9),
    )
