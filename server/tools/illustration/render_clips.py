"""Render the loop clips."""

from concurrent.futures import ProcessPoolExecutor
from contextlib import ExitStack
from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from PIL import ImageOps

from bluebell.content.exercises import CLIP_DIRECTORY, get_clip_path
from tools.illustration.coach.drawing.scene import Scene
from tools.illustration.coach.drawing.theme import THEMES
from tools.illustration.coach.encoding import CLIP_WIDTH, open_clip
from tools.illustration.coach.loops import Loop, select_loops


def render_clip(loop: Loop, output_directory: Path) -> str:
    """Render `loop` and return its slug. A one-sided exercise's left clip mirrors its right clip."""
    scene = Scene(loop.camera, THEMES["blue"], wall_x=loop.animation.wall_x, width=CLIP_WIDTH)
    path = output_directory / get_clip_path(loop.slug, "right" if loop.is_one_sided else None).name
    mirrored_path = output_directory / get_clip_path(loop.slug, "left").name
    with ExitStack() as stack:
        write_frame = stack.enter_context(open_clip(path))
        write_mirrored_frame = stack.enter_context(open_clip(mirrored_path)) if loop.is_one_sided else None
        for frame in loop.frames:
            image = scene.render_frame(frame)
            write_frame(image)
            if write_mirrored_frame:
                write_mirrored_frame(ImageOps.mirror(image))
    return loop.slug


def render_clips(
    slugs: Annotated[list[str] | None, typer.Argument(help="Defaults to every exercise and rest.")] = None,
    output_directory: Path = CLIP_DIRECTORY,
    process_count: int = 2,
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(process_count) as executor:
        for slug in executor.map(
            partial(render_clip, output_directory=output_directory), select_loops(slugs)
        ):
            typer.echo(slug)


if __name__ == "__main__":
    typer.run(render_clips)
