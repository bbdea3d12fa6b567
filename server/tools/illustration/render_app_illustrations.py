"""Render the illustrations that are bundled with the app."""

from dataclasses import dataclass, replace
from pathlib import Path

import typer
from PIL import Image

from tools.illustration.coach.animations.controls import position_front_foot
from tools.illustration.coach.animations.poses import FRONT_STAND, create_hold, rest_front_hands_on_hips
from tools.illustration.coach.drawing.confetti import draw_confetti
from tools.illustration.coach.drawing.scene import Scene
from tools.illustration.coach.drawing.theme import THEMES
from tools.illustration.coach.loops import load_loops
from tools.illustration.coach.rig.animation import Animation, Frame, sample_frames
from tools.illustration.coach.rig.camera import Camera, fit_camera
from tools.illustration.coach.rig.pose import Pose, Rotation, to_pair

OUTPUT_DIRECTORY = Path(__file__).parents[3] / "assets" / "illustrations"
WEBP_QUALITY = 86
SUPERSAMPLING_FACTOR = 2
HEADER_WIDTH, CARD_WIDTH, PORTRAIT_WIDTH = 1200, 640, 192
CARD_SLUGS = {
    "rest": "childs_pose",
    "goal-fat-burn": "jumping_jack",
    "goal-core": "bird_dog",
    "goal-full-body": "squat",
    "goal-mobility": "cat_cow",
    "level-beginner": "march",
    "level-intermediate": "reverse_lunge",
    "level-advanced": "push_up",
    "impact-low": "glute_bridge",
    "impact-high": "high_knees",
}

RELAXED_STANCE = rest_front_hands_on_hips(
    replace(
        FRONT_STAND,
        x=-2,
        y=90.6,
        torso_angle=88,
        head_angle=94,
        legs=(position_front_foot(22), position_front_foot(13)),
    )
)
WAVE = replace(RELAXED_STANCE, arms=(RELAXED_STANCE.arms[0], Rotation(-28, bend=106, end_bend=-8)))
CHEER = replace(
    FRONT_STAND,
    y=88.8,
    head_angle=87,
    arms=to_pair(Rotation(38, bend=30, grip=1)),
    legs=to_pair(position_front_foot(29)),
)


@dataclass(frozen=True)
class Illustration:
    frame: Frame
    camera: Camera
    width: int
    has_confetti: bool = False


def _create_frame(pose: Pose) -> Frame:
    return sample_frames(Animation(create_hold(pose)), loop_seconds=1)[0]


def _create_illustrations() -> dict[str, Illustration]:
    """Headers leave room for the status bar above her, and for a sheet's rounded corners below."""
    loops = load_loops()
    illustrations = {
        "welcome": Illustration(
            _create_frame(WAVE), Camera(center_x=0, bottom=-24, width=232, height=232), HEADER_WIDTH
        ),
        "coach": Illustration(
            _create_frame(WAVE), Camera(center_x=0, bottom=62, width=232, height=116), HEADER_WIDTH
        ),
        "coach-portrait": Illustration(
            _create_frame(RELAXED_STANCE),
            Camera(center_x=-2, bottom=118, width=54, height=54),
            PORTRAIT_WIDTH,
        ),
        "celebrate": Illustration(
            _create_frame(CHEER),
            Camera(center_x=0, bottom=-24, width=320, height=240),
            HEADER_WIDTH,
            has_confetti=True,
        ),
        "premium": Illustration(
            loops["reverse_lunge"].poster_frame,
            Camera(center_x=-36, bottom=-24, width=256, height=192),
            HEADER_WIDTH,
        ),
    }
    for name, slug in CARD_SLUGS.items():
        frame = loops[slug].poster_frame
        width = HEADER_WIDTH if name == "rest" else CARD_WIDTH
        illustrations[name] = Illustration(frame, fit_camera([frame], wall_x=None), width)
    return illustrations


def _render_illustration(illustration: Illustration) -> Image.Image:
    width = illustration.width * SUPERSAMPLING_FACTOR
    image = Scene(illustration.camera, THEMES["blue"], wall_x=None, width=width).render_frame(
        illustration.frame
    )
    if illustration.has_confetti:
        draw_confetti(image)
    return image.reduce(SUPERSAMPLING_FACTOR)


def render_app_illustrations(output_directory: Path = OUTPUT_DIRECTORY) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, illustration in _create_illustrations().items():
        _render_illustration(illustration).save(output_directory / f"{name}.webp", quality=WEBP_QUALITY)


if __name__ == "__main__":
    typer.run(render_app_illustrations)
