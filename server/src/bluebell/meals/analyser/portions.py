"""The food and the typical portion of each label of the two heads."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

LABELS_PATH = Path(__file__).parent / "labels.csv"
GRAMS_STEP = 5


@dataclass(frozen=True)
class LabelPortion:
    food_slug: str
    portion_grams: int
    full_plate_grams: int | None
    """The weight of a serving that consists of this food alone. None for a label of the dish head only."""

    def estimate_grams(self, plate_share: float | None) -> int:
        """Return the typical portion, or the weight of `plate_share` of a full plate."""
        if plate_share is None or self.full_plate_grams is None:
            return self.portion_grams
        return round(self.full_plate_grams * plate_share / GRAMS_STEP) * GRAMS_STEP


@cache
def load_label_portions() -> dict[str, LabelPortion]:
    with LABELS_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["label"]: LabelPortion(
                food_slug=row["food_slug"],
                portion_grams=int(row["portion_grams"]),
                full_plate_grams=int(row["full_plate_grams"]) if row["full_plate_grams"] else None,
            )
            for row in csv.DictReader(file)
        }
