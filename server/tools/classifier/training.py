from collections.abc import Sequence
from itertools import compress
from pathlib import Path
from typing import TypeVar

from bluebell.meals.analyser.heads import CELL_HEAD_PATH, CONTEXT_SIZE, DISH_HEAD_PATH, NOT_FOOD
from tools.classifier.cell_training import train_cell_head
from tools.classifier.dish_training import train_dish_head
from tools.classifier.feature_cache import FeatureCache
from tools.classifier.foodseg import SegmentedPhoto
from tools.classifier.photos import LabelledPhoto, find_near_duplicates

# The cell head learns from every fourth not-food photo that a room or a wall is all background.
NOT_FOOD_STRIDE = 4

Photo = TypeVar("Photo", LabelledPhoto, SegmentedPhoto)


def remove_held_out(
    photos: Sequence[Photo], held_out_paths: Sequence[Path], cache: FeatureCache
) -> list[Photo]:
    """Return the photos that are not near-duplicates of a held-out photo."""
    is_duplicate = find_near_duplicates(
        cache.read_pooled((photo.path for photo in photos), CONTEXT_SIZE),
        cache.read_pooled(held_out_paths, CONTEXT_SIZE),
    )
    print(f"Removed {is_duplicate.sum()} of {len(photos)} photos as near-duplicates of held-out photos")
    return list(compress(photos, ~is_duplicate))


def train_heads(
    dish_photos: Sequence[LabelledPhoto],
    segmented_photos: Sequence[SegmentedPhoto],
    held_out_paths: Sequence[Path],
    cache: FeatureCache,
) -> None:
    cache.extract_missing(
        [*(photo.path for photo in dish_photos), *(photo.path for photo in segmented_photos), *held_out_paths]
    )
    dish_photos = remove_held_out(dish_photos, held_out_paths, cache)
    train_dish_head(dish_photos, cache.read_pooled(photo.path for photo in dish_photos)).save(DISH_HEAD_PATH)

    not_food_photos = [SegmentedPhoto(photo.path, None) for photo in dish_photos if photo.label == NOT_FOOD]
    segmented_photos = remove_held_out(segmented_photos, held_out_paths, cache)
    train_cell_head([*segmented_photos, *not_food_photos[::NOT_FOOD_STRIDE]], cache).save(CELL_HEAD_PATH)
