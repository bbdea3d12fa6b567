"""Accuracy figures of the two heads."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from bluebell.meals.analyser.heads import NOT_FOOD
from bluebell.meals.analyser.rules import MEAT_LABELS, MIN_CONFIDENCE

MIN_TRUE_SHARE = 0.1


def format_ratio(count: int, total: int) -> str:
    return f"{count / total:.1%} ({count}/{total})" if total else "no photos"


def format_dish_metrics(
    true_labels: NDArray[np.str_], rankings: NDArray[np.str_], confidences: NDArray[np.floating]
) -> str:
    """Summarise the dish head. `rankings` has each photo's labels, best first; `confidences` the best's."""
    is_food = true_labels != NOT_FOOD
    is_match = rankings[is_food, :5] == true_labels[is_food, np.newaxis]
    is_accepted = (confidences >= MIN_CONFIDENCE) & (rankings[:, 0] != NOT_FOOD)
    accepted_count = is_accepted[is_food].sum()
    return (
        f"top-1 {format_ratio(is_match[:, 0].sum(), len(is_match))}, "
        f"top-5 {format_ratio(is_match.sum(), len(is_match))}, "
        f"accepted {format_ratio(accepted_count, len(is_match))}, "
        f"precision {format_ratio((is_accepted[is_food] & is_match[:, 0]).sum(), accepted_count)}, "
        f"not food accepted {format_ratio(is_accepted[~is_food].sum(), (~is_food).sum())}"
    )


@dataclass
class ItemCounts:
    """Listed foods against the foods that cover at least MIN_TRUE_SHARE of a photo's food."""

    are_meats_merged: bool
    right_count: int = 0
    listed_count: int = 0
    true_count: int = 0

    def get_kind(self, label: str) -> str:
        return "meat" if self.are_meats_merged and label in MEAT_LABELS else label

    def add_photo(self, listed_labels: Sequence[str], true_shares: Mapping[str, float]) -> None:
        kind_shares: dict[str, float] = {}
        for label, share in true_shares.items():
            kind_shares[self.get_kind(label)] = kind_shares.get(self.get_kind(label), 0) + share
        true_kinds = {kind for kind, share in kind_shares.items() if share >= MIN_TRUE_SHARE}
        listed_kinds = {self.get_kind(label) for label in listed_labels}
        self.right_count += len(listed_kinds & true_kinds)
        self.listed_count += len(listed_kinds)
        self.true_count += len(true_kinds)

    def format_metrics(self) -> str:
        return (
            f"precision {format_ratio(self.right_count, self.listed_count)}, "
            f"recall {format_ratio(self.right_count, self.true_count)}, "
            f"F1 {200 * self.right_count / (self.listed_count + self.true_count):.1f}"
        )
