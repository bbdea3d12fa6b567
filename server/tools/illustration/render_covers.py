"""Render the recipe covers: `python -m tools.illustration.render_covers [SLUG...]`."""

from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from typing import Annotated

import cairo
import typer

from bluebell.content.recipe_catalogue import COVERS_DIRECTORY, RecipeDefinition, load_recipes
from tools.illustration.covers.description import parse_description
from tools.illustration.covers.scene import HEIGHT, WIDTH, draw_cover
from tools.illustration.graphics.painting import convert_to_image

OUTPUT_SIZE = (1080, 810)
WEBP_QUALITY = 72


def write_cover(recipe: RecipeDefinition, output_directory: Path) -> None:
    surface = cairo.ImageSurface(cairo.FORMAT_RGB24, WIDTH, HEIGHT)
    context = cairo.Context(surface)
    context.translate(WIDTH / 2, HEIGHT / 2)
    context.scale(1, -1)
    draw_cover(context, parse_description(recipe.cover), seed=recipe.slug)
    image = convert_to_image(surface).resize(OUTPUT_SIZE)
    image.save(output_directory / f"{recipe.slug}.webp", quality=WEBP_QUALITY)


def render_covers(
    slugs: Annotated[list[str] | None, typer.Argument(help="Recipes to render; all by default.")] = None,
    output_directory: Path = COVERS_DIRECTORY,
    process_count: int = 2,
) -> None:
    recipes_by_slug = {recipe.slug: recipe for recipe in load_recipes()}
    recipes = [recipes_by_slug[slug] for slug in slugs or recipes_by_slug]
    output_directory.mkdir(parents=True, exist_ok=True)
    with ProcessPoolExecutor(process_count) as executor:
        list(executor.map(partial(write_cover, output_directory=output_directory), recipes))


if __name__ == "__main__":
    typer.run(render_covers)
