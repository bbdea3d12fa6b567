"""The committed heads and the feature code, on synthetic features. None of this needs the backbone."""

import numpy as np
import pytest
from PIL import ExifTags, Image

from bluebell.content.food_table import load_foods
from bluebell.meals.analyser.backbone import Features, pool_second_moment, read_input_image, resample_to_grid
from bluebell.meals.analyser.heads import (
    BACKGROUND,
    CELL_HEAD_PATH,
    DISH_HEAD_PATH,
    NOT_FOOD,
    OTHER_FOOD,
    CellHead,
    DishHead,
)
from bluebell.meals.analyser.portions import load_label_portions


@pytest.fixture(scope="module")
def dish_head():
    return DishHead.load(DISH_HEAD_PATH)


@pytest.fixture(scope="module")
def cell_head():
    return CellHead.load(CELL_HEAD_PATH)


def create_features(dish_head, cell_head, deviations):
    """Return features that differ from the training mean by `deviations` scale units."""
    return Features(
        dish_head.mean + deviations.astype(np.float32) * dish_head.scale,
        np.tile(cell_head.cell_mean, (100, 1)),
    )


def test_every_label_has_a_portion_and_every_cell_label_a_plate_weight(dish_head, cell_head):
    portions = load_label_portions()
    cell_labels = set(cell_head.labels) - {BACKGROUND, OTHER_FOOD}

    assert set(portions) == (set(dish_head.labels) - {NOT_FOOD}) | cell_labels
    assert {label for label, portion in portions.items() if portion.full_plate_grams} == cell_labels


def test_every_portion_is_a_food_of_the_table_under_700_kcal():
    for portion in load_label_portions().values():
        assert 0 < load_foods()[portion.food_slug].kcal * portion.portion_grams / 100 < 700


def test_features_along_a_labels_weights_are_accepted_as_that_label(dish_head, cell_head):
    deviations = dish_head.score_weights[:, list(dish_head.labels).index("pasta")]

    confidences = dish_head.predict_confidences(create_features(dish_head, cell_head, deviations))

    assert next(iter(confidences)) == "pasta"
    assert 0.5 < confidences["pasta"] <= sum(confidences.values()) <= 1.0001


def test_features_that_resemble_no_label_are_not_accepted(dish_head, cell_head):
    deviations = np.random.default_rng(0).standard_normal(len(dish_head.mean))

    assert (
        max(dish_head.predict_confidences(create_features(dish_head, cell_head, deviations)).values()) < 0.5
    )


def test_cell_probabilities_sum_to_one_in_each_cell(dish_head, cell_head):
    probabilities = cell_head.predict_probabilities(create_features(dish_head, cell_head, np.zeros(1)))

    assert sum(probabilities.values()) == pytest.approx(np.ones(100), abs=1e-5)


def test_second_moment_of_independent_channels_is_their_root_mean_squares():
    feature_map = np.array([[[2, 0], [2, 0]], [[0, 4], [0, 4]]], dtype=np.float32)

    assert pool_second_moment(feature_map) == pytest.approx([2**0.5, 0, 8**0.5])


def test_resampling_keeps_rows_and_columns_in_place():
    positions = np.indices((19, 19), dtype=np.float32).transpose(1, 2, 0)

    assert resample_to_grid(positions)[3 * 10 + 7] == pytest.approx([6, 14])


def test_input_image_is_upright_and_square(tmp_path):
    image = Image.new("L", (1200, 900), "black")
    image.paste("white", (0, 0, 600, 900))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image.save(tmp_path / "photo.jpg", exif=exif)

    input_image = read_input_image(tmp_path / "photo.jpg")

    assert input_image.size == (300, 300)
    assert [input_image.getpixel((290, y)) for y in (10, 290)] == [(255, 255, 255), (0, 0, 0)]
