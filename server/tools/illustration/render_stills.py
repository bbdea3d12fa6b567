"""Render each exercise's still in every theme."""

from pathlib import Path
from typing import Annotated

import typer

from bluebell.content.exercises import STILL_DIRECTORY, get_still_path
from tools.illustration.coach.drawing.scene import Scene
from tools.illustration.coach.drawing.theme import THEMES
from tools.illustration.coach.loops import select_loops
from tools.illustration.coach.rig.camera import fit_camera

STILL_WIDTH = 640
WEBP_QUALITY = 84


def render_stills(
    slugs: Annotated[list[str] | None, typer.Argument(help="Defaults to every exercise and rest.")] = None,
    output_directory: Path = STILL_DIRECTORY,
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for loop in select_loops(slugs):
        wall_x = loop.animation.wall_x
        camera = fit_camera([loop.poster_frame], wall_x=wall_x)
        for theme_name, theme in THEMES.items():
            image = Scene(camera, theme, wall_x=wall_x, width=STILL_WIDTH).render_frame(loop.poster_frame)
            image.save(output_directory / get_still_path(loop.slug, theme_name).name, quality=WEBP_QUALITY)


if __name__ == "__main__":
    typer.run(render_stills)
