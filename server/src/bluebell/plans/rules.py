"""The rules of the 30-day plan. Nothing here reads the database or the clock."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from enum import StrEnum
from functools import cache
from random import Random
from typing import NamedTuple
from uuid import UUID

from bluebell.errors import ConflictError
from bluebell.profiles.models import Goal, Level
from bluebell.profiles.service import PlanPreferences
from bluebell.videos.models import Category
from bluebell.videos.schemas import VideoSummary

DAY_INDEXES = range(1, 31)
FREE_DAY_COUNT = 3
REST_DAY_INDEXES = (6, 13, 20, 27)
RECOVERY_DAY_INDEXES = (7, 14, 21, 28)
REPEAT_WINDOW_DAYS = 7

FIRST_WORKOUT_MINUTES = 10
LAST_WORKOUT_MINUTES = 30
RECOVERY_MINUTES = 7

# The main category of each goal, then its secondary one.
GOAL_CATEGORIES = {
    Goal.FAT_BURN: (Category.HIIT, Category.FULL_BODY),
    Goal.CORE: (Category.CORE, Category.WALL_PILATES),
    Goal.FULL_BODY: (Category.FULL_BODY, Category.TONING),
    Goal.MOBILITY: (Category.MOBILITY, Category.WALL_PILATES),
}
SECONDARY_CATEGORY_WEEKDAYS = (2, 4)

# A candidate's cost is its distance in minutes from the day's target length, plus these penalties.
OTHER_CATEGORY_PENALTY = 6.0
REUSE_PENALTY = 1.5
MAX_RANDOM_PENALTY = 1.0


class DayKind(StrEnum):
    WORKOUT = "workout"
    REST = "rest"
    RECOVERY = "recovery"


class DayOutcome(StrEnum):
    DONE = "done"
    SKIPPED = "skipped"


class DayState(StrEnum):
    LOCKED = "locked"
    AVAILABLE = "available"
    DONE = "done"
    SKIPPED = "skipped"


class Candidate(NamedTuple):
    """A published video that a plan may use."""

    id: UUID
    category: Category
    level: Level
    duration_sec: int
    premium: bool
    low_impact: bool


def get_day_kind(day_index: int) -> DayKind:
    if day_index in REST_DAY_INDEXES:
        return DayKind.REST
    if day_index in RECOVERY_DAY_INDEXES:
        return DayKind.RECOVERY
    return DayKind.WORKOUT


def is_premium_day(day_index: int) -> bool:
    return day_index > FREE_DAY_COUNT


def is_allowed(video: Candidate | VideoSummary, day_index: int, preferences: PlanPreferences) -> bool:
    """The strict rules: low impact when the member asked for it, and free videos on the free days."""
    return (video.low_impact or not preferences.low_impact) and (
        is_premium_day(day_index) or not video.premium
    )


def derive_day_states(outcomes: Sequence[DayOutcome | None]) -> list[DayState]:
    """An unfinished day is available when it is the first or follows a done or skipped day."""
    states = []
    for index, outcome in enumerate(outcomes):
        if outcome:
            states.append(DayState(outcome))
        elif index == 0 or outcomes[index - 1]:
            states.append(DayState.AVAILABLE)
        else:
            states.append(DayState.LOCKED)
    return states


def calculate_target_minutes(day_index: int) -> float:
    if get_day_kind(day_index) is DayKind.RECOVERY:
        return RECOVERY_MINUTES
    progress = (day_index - 1) / (len(DAY_INDEXES) - 1)
    return FIRST_WORKOUT_MINUTES + progress * (LAST_WORKOUT_MINUTES - FIRST_WORKOUT_MINUTES)


def schedule_videos(
    preferences: PlanPreferences,
    candidates: Sequence[Candidate],
    kept_video_ids: Mapping[int, UUID],
    random: Random,
) -> dict[int, UUID]:
    """Return the video id by day index for every day but the rest days, including `kept_video_ids`."""
    video_ids = dict(kept_video_ids)
    level_matches = defaultdict(list)
    for candidate in candidates:
        if candidate.level is preferences.level:
            level_matches[candidate.category].append(candidate)
    # The scarcest videos are chosen first: the free ones, then the longest.
    for day_index in (*DAY_INDEXES[:FREE_DAY_COUNT], *reversed(DAY_INDEXES[FREE_DAY_COUNT:])):
        if day_index not in video_ids and get_day_kind(day_index) is not DayKind.REST:
            video_ids[day_index] = _choose_video(
                day_index, preferences, level_matches, candidates, video_ids, random
            ).id
    return video_ids


def _choose_video(
    day_index: int,
    preferences: PlanPreferences,
    level_matches: Mapping[Category, Sequence[Candidate]],
    candidates: Sequence[Candidate],
    scheduled_video_ids: Mapping[int, UUID],
    random: Random,
) -> Candidate:
    """Every rule but `is_allowed` yields when no candidate meets it."""
    categories = _rank_categories(day_index, preferences.goal)
    target_minutes = calculate_target_minutes(day_index)
    used_ids = set(scheduled_video_ids.values())
    nearby_ids = {
        video_id
        for other_index, video_id in scheduled_video_ids.items()
        if abs(other_index - day_index) <= REPEAT_WINDOW_DAYS
    }

    def calculate_cost(candidate: Candidate) -> float:
        return (
            abs(candidate.duration_sec / 60 - target_minutes)
            + OTHER_CATEGORY_PENALTY * (candidate.category is not categories[0])
            + REUSE_PENALTY * (candidate.id in used_ids)
            + MAX_RANDOM_PENALTY * random.random()
        )

    def rank_candidate(candidate: Candidate) -> tuple[bool, bool, int, float]:
        return (
            candidate.id in nearby_ids,
            candidate.category not in categories,
            _rank_levels(preferences.level).index(candidate.level),
            calculate_cost(candidate),
        )

    # Ranking is the slow part, so the whole catalogue is ranked only when no exact match is allowed.
    exact_matches = [
        item for category in categories for item in level_matches[category] if item.id not in nearby_ids
    ]
    for pool, key in ((exact_matches, calculate_cost), (candidates, rank_candidate)):
        for candidate in sorted(pool, key=key):
            if is_allowed(candidate, day_index, preferences):
                return candidate
    raise ConflictError("no_suitable_video", f"No video fits day_index={day_index} with {preferences}")


def _rank_categories(day_index: int, goal: Goal) -> tuple[Category, ...]:
    if get_day_kind(day_index) is DayKind.RECOVERY:
        return (Category.MOBILITY,)
    main_category, secondary_category = GOAL_CATEGORIES[goal]
    if day_index % 7 in SECONDARY_CATEGORY_WEEKDAYS:
        return (secondary_category, main_category)
    return (main_category, secondary_category)


@cache
def _rank_levels(level: Level) -> list[Level]:
    """Return `level`, then the easier levels, then the harder ones, each nearest first."""
    levels = list(Level)
    level_index = levels.index(level)
    return levels[level_index::-1] + levels[level_index + 1 :]
