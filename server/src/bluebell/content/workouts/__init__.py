"""The starter workouts: one YAML file per category. docs/workouts.md describes the format."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal, get_args
from uuid import UUID, uuid5

import yaml
from pydantic import BaseModel, ConfigDict, Field

from bluebell.content.exercises import SIDES, Exercise, ExerciseLevel, Side, StillTheme, load_exercises

CategoryName = Literal["wall_pilates", "hiit", "toning", "core", "mobility", "full_body"]
FocusName = Literal["full_body", "cardio", "abs", "legs", "glutes", "hips", "back", "upper_body"]
Phase = Literal["warm_up", "main", "cool_down"]

WORKOUT_NAMESPACE = UUID("6f1d0c52-8a3e-4b7f-9c41-2d5e7a90b3c8")
SWITCH_SIDES_SEC = 5
REST_MET = 2.0


def get_workout_id(slug: str) -> UUID:
    return uuid5(WORKOUT_NAMESPACE, slug)


@cache
def _index_exercises() -> dict[str, Exercise]:
    return {exercise.slug: exercise for exercise in load_exercises()}


def find_exercise(slug: str) -> Exercise | None:
    return _index_exercises().get(slug)


@dataclass(frozen=True)
class Interval:
    """One exercise on one side, and the rest that follows it."""

    exercise: Exercise
    side: Side | None
    phase: Phase
    work_sec: int
    rest_sec: int


class _ContentModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Block(_ContentModel):
    """A circuit: every exercise in order, `rounds` times."""

    phase: Phase
    rounds: int = Field(default=1, ge=1)
    work_sec: int = Field(gt=0, multiple_of=10)
    rest_sec: int = Field(gt=0, multiple_of=5)
    exercises: tuple[str, ...] = Field(min_length=1)

    def expand_intervals(self) -> Iterator[Interval]:
        for slug in self.exercises * self.rounds:
            exercise = _index_exercises()[slug]
            if exercise.is_one_sided:
                yield Interval(exercise, SIDES[0], self.phase, self.work_sec, SWITCH_SIDES_SEC)
                yield Interval(exercise, SIDES[1], self.phase, self.work_sec, self.rest_sec)
            else:
                yield Interval(exercise, None, self.phase, self.work_sec, self.rest_sec)


class Thumbnail(_ContentModel):
    exercise: str
    theme: StillTheme


class StarterWorkout(_ContentModel):
    slug: str = Field(pattern=r"^[a-z0-9]+(_[a-z0-9]+)*$")
    title: str
    description: str
    category: CategoryName
    level: ExerciseLevel
    focus: FocusName
    minutes: int
    premium: bool
    thumbnail: Thumbnail
    blocks: tuple[Block, ...] = Field(min_length=1)

    @property
    def id(self) -> UUID:
        return get_workout_id(self.slug)

    @property
    def duration_sec(self) -> int:
        return self.minutes * 60

    def list_intervals(self) -> list[Interval]:
        """Return the intervals in playing order. No rest follows the last one."""
        *intervals, last = (interval for block in self.blocks for interval in block.expand_intervals())
        return [*intervals, Interval(last.exercise, last.side, last.phase, last.work_sec, rest_sec=0)]

    def list_exercises(self) -> list[Exercise]:
        """Return each exercise once, in order of first appearance."""
        slugs = dict.fromkeys(slug for block in self.blocks for slug in block.exercises)
        return [_index_exercises()[slug] for slug in slugs]

    def calculate_average_met(self) -> float:
        met_seconds = sum(
            interval.exercise.met * interval.work_sec + REST_MET * interval.rest_sec
            for interval in self.list_intervals()
        )
        return met_seconds / self.duration_sec


@cache
def load_workouts() -> Mapping[UUID, StarterWorkout]:
    """Return the starter workouts by video id."""
    workouts = (
        StarterWorkout(category=category, **row)
        for category in get_args(CategoryName)
        for row in yaml.load((Path(__file__).parent / f"{category}.yaml").read_bytes(), yaml.CSafeLoader)
    )
    return {workout.id: workout for workout in workouts}
