"""FoodSeg103's photos and masks, in the cell head's labels."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from bluebell.meals.analyser.backbone import GRID_SIZE, INPUT_SIZE, FloatArray
from bluebell.meals.analyser.heads import BACKGROUND, OTHER_FOOD
from tools.classifier.photos import list_photo_paths

# Category ids from the data set's category_id.txt. Every other id is OTHER_FOOD. The data set's
# "green beans" (95) are peas, its "French beans" (96) green beans, and "fried meat" (50) is breaded.
CATEGORY_IDS = {
    BACKGROUND: (0,), OTHER_FOOD: (), "apple": (25,), "asparagus": (85,), "avocado": (28,), "banana": (29,),
    "beans": (18,), "bell_pepper": (94,), "blueberries": (32,), "bread": (58,), "broccoli": (87,),
    "cabbage": (91,), "cake": (10,), "carrot": (84,), "cauliflower": (72,), "celery": (88,), "cheese": (9,),
    "chicken": (48,), "chocolate": (4,), "cookies": (5,), "corn": (59,), "cucumber": (82,), "egg": (24,),
    "fish_fillet": (54,), "french_fries": (3,), "grapes": (41,), "green_beans": (96,), "ice_cream": (8,),
    "kiwi": (42,), "lamb": (51,), "lettuce": (80,), "mango": (34,), "mushrooms": (97, 98, 99, 100, 101),
    "nuts": (17, 19, 22, 23), "onion": (93,), "orange": (44,), "pasta": (64, 65), "peas": (95,),
    "pineapple": (40,), "pizza": (61,), "plain_rice": (66,), "pork": (47,), "potatoes": (70,),
    "pumpkin": (81,), "raspberries": (33,), "sausage": (49,), "schnitzel": (50,), "shrimp": (56,),
    "soup": (57,), "steak": (46,), "strawberries": (30,), "tofu": (68,), "tomato": (73,),
}  # fmt: skip
CELL_LABELS = list(CATEGORY_IDS)


def get_label_indexes(mask: Image.Image) -> NDArray[np.uint8]:
    label_indexes = np.full(256, CELL_LABELS.index(OTHER_FOOD), dtype=np.uint8)
    for label_index, category_ids in enumerate(CATEGORY_IDS.values()):
        label_indexes[list(category_ids)] = label_index
    return label_indexes[np.asarray(mask, dtype=np.uint8)]


@dataclass(frozen=True)
class SegmentedPhoto:
    path: Path
    mask_path: Path | None
    """None for a photo that shows no food."""

    def read_input_mask(self) -> NDArray[np.uint8]:
        """Return the label index of each pixel of the backbone's input."""
        if self.mask_path is None:
            return np.full(INPUT_SIZE, CELL_LABELS.index(BACKGROUND), dtype=np.uint8)
        with Image.open(self.mask_path) as mask:
            return get_label_indexes(ImageOps.fit(mask, INPUT_SIZE, Image.Resampling.NEAREST))

    def read_cell_targets(self) -> FloatArray:
        """Return each label's fraction of each cell, shape (GRID_SIZE ** 2, label count)."""
        cell_size = INPUT_SIZE[0] // GRID_SIZE
        blocks = self.read_input_mask().reshape(GRID_SIZE, cell_size, GRID_SIZE, cell_size).swapaxes(1, 2)
        counts = [np.bincount(cell, minlength=len(CELL_LABELS)) for cell in blocks.reshape(GRID_SIZE**2, -1)]
        return (np.array(counts) / cell_size**2).astype(np.float32)

    def read_food_shares(self) -> dict[str, float]:
        """Return each named food's fraction of the food area of the backbone's input."""
        areas = dict(zip(CELL_LABELS, self.read_cell_targets().sum(axis=0).tolist(), strict=True))
        del areas[BACKGROUND]
        food_area = sum(areas.values())
        return {label: area / food_area for label, area in areas.items() if area and label != OTHER_FOOD}


def list_segmented_photos(directory: Path, split: Literal["train", "test"]) -> list[SegmentedPhoto]:
    mask_directory = directory / "Annotations" / "ann_dir" / split
    return [
        SegmentedPhoto(path, mask_directory / f"{path.stem}.png")
        for path in list_photo_paths(directory / "Images" / "img_dir" / split)
    ]
