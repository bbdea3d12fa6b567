"""Run with `python -m tools.classifier`."""

from pathlib import Path
from typing import Annotated

import typer

from bluebell.meals.analyser.backbone_file import CACHED_BACKBONE_PATH
from bluebell.meals.analyser.commands import BackbonePathOption
from tools.classifier import evaluation, training
from tools.classifier.benchmark import run_benchmark
from tools.classifier.feature_cache import FeatureCache
from tools.classifier.foodseg import list_segmented_photos
from tools.classifier.photos import list_labelled_photos, list_photo_paths, list_titled_photos

DEFAULT_CACHE_DIRECTORY = CACHED_BACKBONE_PATH.parent / "features"

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("train")
def train_heads(
    labelled: Annotated[list[Path], typer.Option(help="A directory of <label>/<photo> files.")],
    foodseg: Annotated[Path, typer.Option(help="FoodSeg103. Its test split is held out.")],
    titled: Annotated[list[Path] | None, typer.Option(help="A directory of photos named by dish.")] = None,
    held_out: Annotated[list[Path] | None, typer.Option(help="Photos to keep out of training.")] = None,
    backbone_path: BackbonePathOption = CACHED_BACKBONE_PATH,
    cache_directory: Path = DEFAULT_CACHE_DIRECTORY,
) -> None:
    """Retrain both heads and overwrite their weights."""
    dish_photos = [
        *(photo for directory in labelled for photo in list_labelled_photos(directory)),
        *(photo for directory in titled or [] for photo in list_titled_photos(directory)),
    ]
    held_out_paths = [
        *(path for directory in held_out or [] for path in list_photo_paths(directory)),
        *(photo.path for photo in list_segmented_photos(foodseg, "test")),
    ]
    cache = FeatureCache(cache_directory, backbone_path)
    training.train_heads(dish_photos, list_segmented_photos(foodseg, "train"), held_out_paths, cache)


@app.command("evaluate")
def evaluate_dishes(
    directory: Annotated[Path, typer.Argument(help="A directory of <label>/<photo> files.")],
    backbone_path: BackbonePathOption = CACHED_BACKBONE_PATH,
    cache_directory: Path = DEFAULT_CACHE_DIRECTORY,
) -> None:
    """Print the accuracy on photos that each have one label."""
    evaluation.evaluate_dishes(list_labelled_photos(directory), FeatureCache(cache_directory, backbone_path))


@app.command("evaluate-plates")
def evaluate_plates(
    foodseg: Annotated[Path, typer.Argument(help="FoodSeg103.")],
    backbone_path: BackbonePathOption = CACHED_BACKBONE_PATH,
    cache_directory: Path = DEFAULT_CACHE_DIRECTORY,
) -> None:
    """Print the accuracy of the lists of separate foods on FoodSeg103's test split."""
    photos = list_segmented_photos(foodseg, "test")
    evaluation.evaluate_plates(photos, FeatureCache(cache_directory, backbone_path))


@app.command("benchmark")
def benchmark_analysis(backbone_path: BackbonePathOption = CACHED_BACKBONE_PATH) -> None:
    """Compare the analysis of a 12-megapixel photo with the bare backbone pass."""
    run_benchmark(backbone_path)


if __name__ == "__main__":
    app()
