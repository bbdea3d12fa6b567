"""The loop of each exercise and of the rest: its animation joined with its row of the exercise table."""

from dataclasses import dataclass
from functools import cached_property

from bluebell.content.exercises import REST_LOOP_SECONDS, REST_SLUG, load_exercises
from tools.illustration.coach.animations import (
    core,
    floor_cardio,
    floor_mobility,
    floor_toning,
    jumping_cardio,
    standing_mobility,
    standing_toning,
    stepping_cardio,
    wall_standing,
    wall_supine,
)
from tools.illustration.coach.rig.animation import Animation, Frame, sample_frames
from tools.illustration.coach.rig.camera import Camera, fit_camera

ANIMATIONS = {
    **wall_standing.ANIMATIONS,
    **wall_supine.ANIMATIONS,
    **stepping_cardio.ANIMATIONS,
    **jumping_cardio.ANIMATIONS,
    **floor_cardio.ANIMATIONS,
    **standing_toning.ANIMATIONS,
    **floor_toning.ANIMATIONS,
    **core.ANIMATIONS,
    **standing_mobility.ANIMATIONS,
    **floor_mobility.ANIMATIONS,
    REST_SLUG: standing_mobility.REST_ANIMATION,
}


@dataclass(frozen=True)
class Loop:
    slug: str
    duration_seconds: float
    is_one_sided: bool

    @property
    def animation(self) -> Animation:
        return ANIMATIONS[self.slug]

    @cached_property
    def frames(self) -> list[Frame]:
        return sample_frames(self.animation, self.duration_seconds)

    @property
    def poster_frame(self) -> Frame:
        frames_per_repetition = len(self.frames) / self.animation.repetition_count
        return self.frames[round(self.animation.poster_phase * frames_per_repetition)]

    @property
    def camera(self) -> Camera:
        return fit_camera(self.frames, wall_x=self.animation.wall_x)


def load_loops() -> dict[str, Loop]:
    loops = [
        Loop(exercise.slug, exercise.loop_seconds, exercise.is_one_sided) for exercise in load_exercises()
    ]
    return {loop.slug: loop for loop in [*loops, Loop(REST_SLUG, REST_LOOP_SECONDS, is_one_sided=False)]}


def select_loops(slugs: list[str] | None) -> list[Loop]:
    """Return the loops of `slugs`, or every loop when `slugs` is empty."""
    loops = load_loops()
    return [loops[slug] for slug in slugs or loops]
