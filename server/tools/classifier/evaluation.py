"""Accuracy of the committed heads, through the same code that the API runs."""

from collections.abc import Sequence

import numpy as np

from bluebell.meals.analyser.heads import CELL_HEAD_PATH, DISH_HEAD_PATH, NOT_FOOD, CellHead, DishHead
from bluebell.meals.analyser.rules import decide_recognition, list_plate_items
from tools.classifier.feature_cache import FeatureCache
from tools.classifier.foodseg import SegmentedPhoto
from tools.classifier.metrics import ItemCounts, format_dish_metrics, format_ratio
from tools.classifier.photos import LabelledPhoto


def evaluate_dishes(photos: Sequence[LabelledPhoto], cache: FeatureCache) -> None:
    cache.extract_missing(photo.path for photo in photos)
    dish_head, cell_head = DishHead.load(DISH_HEAD_PATH), CellHead.load(CELL_HEAD_PATH)
    predictions, returned_labels = [], []
    for photo in photos:
        features = cache.read_features(photo.path)
        predictions.append(dish_head.predict_confidences(features))
        recognition = decide_recognition(predictions[-1], cell_head.predict_probabilities(features))
        returned_labels.append([item.label for item in recognition.items])

    true_labels = np.array([photo.label for photo in photos])
    rankings = np.array([list(prediction) for prediction in predictions])
    confidences = np.array([max(prediction.values()) for prediction in predictions])
    sources = np.array([photo.source for photo in photos])
    subsets = {
        **{f"Label {label}": true_labels == label for label in np.unique(true_labels)},
        **{f"Source {source}": sources == source for source in np.unique(sources)},
        "Dish head": np.full(len(photos), True),
    }
    for title, subset in subsets.items():
        print(f"{title}: {format_dish_metrics(true_labels[subset], rankings[subset], confidences[subset])}")

    item_counts = np.array([len(labels) for labels in returned_labels])
    has_label = np.array(
        [photo.label in labels for photo, labels in zip(photos, returned_labels, strict=True)]
    )
    is_food = true_labels != NOT_FOOD
    print(
        f"API: food photos with items {format_ratio((item_counts[is_food] > 0).sum(), is_food.sum())}, "
        f"of which with the label {format_ratio(has_label.sum(), (item_counts[is_food] > 0).sum())}, "
        f"lists {format_ratio((item_counts[is_food] > 1).sum(), is_food.sum())}, "
        f"not food with items {format_ratio((item_counts[~is_food] > 0).sum(), (~is_food).sum())}"
    )


def evaluate_plates(photos: Sequence[SegmentedPhoto], cache: FeatureCache) -> None:
    cache.extract_missing(photo.path for photo in photos)
    dish_head, cell_head = DishHead.load(DISH_HEAD_PATH), CellHead.load(CELL_HEAD_PATH)
    separate, merged, returned = ItemCounts(False), ItemCounts(True), ItemCounts(True)
    list_count = 0
    for photo in photos:
        features, true_shares = cache.read_features(photo.path), photo.read_food_shares()
        cell_probabilities = cell_head.predict_probabilities(features)
        labels = [item.label for item in list_plate_items(cell_probabilities)]
        separate.add_photo(labels, true_shares)
        merged.add_photo(labels, true_shares)
        if len(decide_recognition(dish_head.predict_confidences(features), cell_probabilities).items) > 1:
            returned.add_photo(labels, true_shares)
            list_count += 1
    print(f"Cell head, the kind of meat must be right: {separate.format_metrics()}")
    print(f"Cell head, meats as one item: {merged.format_metrics()}")
    print(f"API returns a list for {format_ratio(list_count, len(photos))}: {returned.format_metrics()}")
