"""Render a sheet with one row of evenly spaced frames per exercise, to review animations."""

from pathlib import Path
from typing import Annotated

import typer
from PIL import Image, ImageDraw

from tools.illustration.coach.drawing.scene import Scene
from tools.illustration.coach.drawing.theme import THEMES
from tools.illustration.coach.loops import select_loops


def render_frame_strips(
    output_path: Path,
    slugs: Annotated[list[str] | None, typer.Argument(help="Defaults to every exercise and rest.")] = None,
    column_count: int = 8,
    cell_width: int = 240,
) -> None:
    loops = select_loops(slugs)
    cell_height = cell_width * 3 // 4
    sheet = Image.new("RGB", (column_count * cell_width, len(loops) * cell_height))
    for row, loop in enumerate(loops):
        scene = Scene(loop.camera, THEMES["blue"], wall_x=loop.animation.wall_x, width=cell_width)
        frames_per_column = len(loop.frames) / loop.animation.repetition_count / column_count
        for column in range(column_count):
            image = scene.render_frame(loop.frames[round(column * frames_per_column)])
            sheet.paste(image, (column * cell_width, row * cell_height))
        ImageDraw.Draw(sheet).text((4, row * cell_height + 2), loop.slug, fill="black", font_size=14)
    sheet.save(output_path)


if __name__ == "__main__":
    typer.run(render_frame_strips)
