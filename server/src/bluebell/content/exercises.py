"""The starter exercises and the paths of their rendered clips and stills."""

from functools import cache
from pathlib import Path
from typing import Literal, get_args

import yaml
from pydantic import BaseModel, ConfigDict, Field

ExerciseGroup = Literal["wall_pilates", "hiit", "toning", "core", "mobility", "warm_up", "cool_down"]
ExerciseLevel = Literal["beginner", "intermediate", "advanced"]
Position = Literal["standing", "kneeling", "plank", "prone", "supine", "seated", "side_lying"]
Muscle = Literal[
    "abdominals",
    "back",
    "calves",
    "chest",
    "glutes",
    "hamstrings",
    "hip_flexors",
    "inner_thighs",
    "neck",
    "obliques",
    "outer_thighs",
    "quadriceps",
    "shoulders",
    "triceps",
]
Side = Literal["left", "right"]
StillTheme = Literal["blue", "coral", "sage", "lilac"]

SIDES: tuple[Side, ...] = get_args(Side)
STILL_THEMES: tuple[StillTheme, ...] = get_args(StillTheme)

CONTENT_DIRECTORY = Path(__file__).parent
CLIP_DIRECTORY = CONTENT_DIRECTORY / "clips"
STILL_DIRECTORY = CONTENT_DIRECTORY / "stills"

REST_SLUG = "rest"
REST_LOOP_SECONDS = 5


class Exercise(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    slug: str = Field(pattern=r"^[a-z]+(_[a-z]+)*$")
    name: str
    groups: tuple[ExerciseGroup, ...] = Field(min_length=1, description="The main group is first.")
    level: ExerciseLevel = Field(description="The lowest level that the exercise suits.")
    position: Position
    muscles: tuple[Muscle, ...] = Field(min_length=1, description="The main muscle is first.")
    met: float = Field(gt=1)
    is_low_impact: bool = Field(description="No jumping, lunges or deep squats.")
    is_jumping: bool
    uses_wall: bool
    is_one_sided: bool = Field(description="Needs one interval per side. False when sides alternate.")
    loop_seconds: float
    setup_cue: str
    form_cues: tuple[str, ...] = Field(min_length=1)


@cache
def load_exercises() -> tuple[Exercise, ...]:
    rows = yaml.safe_load((CONTENT_DIRECTORY / "exercises.yaml").read_text(encoding="utf-8"))
    return tuple(Exercise.model_validate(row) for row in rows)


def get_clip_path(slug: str, side: Side | None = None) -> Path:
    """Return the loop clip of `slug`; a one-sided exercise requires `side`."""
    return CLIP_DIRECTORY / (f"{slug}_{side}.mp4" if side else f"{slug}.mp4")


def get_still_path(slug: str, theme: StillTheme = "blue") -> Path:
    """Return the 640x480 still of `slug`. The clips use the blue theme."""
    return STILL_DIRECTORY / f"{slug}_{theme}.webp"
