from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bluebell.content.workouts import StarterWorkout, load_workouts
from bluebell.context import Context
from bluebell.videos.models import Video, VideoStatus

FREE_WORKOUTS_PER_PREMIUM = 2


def _order_for_library(workouts: list[StarterWorkout]) -> list[StarterWorkout]:
    """Mix categories and levels by sorting on the id, and lead with mostly free workouts."""
    shuffled = sorted(workouts, key=lambda workout: workout.id)
    free = [workout for workout in shuffled if not workout.premium]
    premium = [workout for workout in shuffled if workout.premium]
    positions = {workout.id: index for index, workout in enumerate(free)} | {
        workout.id: (index + 1) * FREE_WORKOUTS_PER_PREMIUM - 1 for index, workout in enumerate(premium)
    }
    return sorted(free + premium, key=lambda workout: positions[workout.id])


def _build_row(workout: StarterWorkout) -> dict[str, Any]:
    exercises = workout.list_exercises()
    return workout.model_dump(include={"title", "description", "category", "level", "focus", "premium"}) | {
        "id": workout.id,
        "status": VideoStatus.PUBLISHED,
        "low_impact": all(exercise.is_low_impact for exercise in exercises),
        "duration_sec": workout.duration_sec,
        "met": workout.calculate_average_met(),
        "exercise_names": " ".join(exercise.name for exercise in exercises),
    }


async def seed_starter_videos(context: Context) -> None:
    """Insert the starter workouts that are missing. An existing row may hold an admin's edits."""
    async with context.begin() as session:
        stored_ids = set(await session.scalars(select(Video.id)))
        missing = [workout for workout in load_workouts().values() if workout.id not in stored_ids]
        # Lists show the last inserted row first.
        rows = [_build_row(workout) for workout in reversed(_order_for_library(missing))]
        if rows:
            await session.execute(insert(Video).on_conflict_do_nothing(), rows)
