"""The two trained heads over the backbone's features. `tools/classifier` writes their weights."""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from bluebell.meals.analyser.backbone import POOLED_BLOCK_SIZES, Features, FloatArray

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
DISH_HEAD_PATH = WEIGHTS_DIRECTORY / "dish_head.npz"
CELL_HEAD_PATH = WEIGHTS_DIRECTORY / "cell_head.npz"

NOT_FOOD = "not_food"
BACKGROUND = "background"
OTHER_FOOD = "other_food"

# The cell head's context is the first block of the pooled features.
CONTEXT_SIZE = POOLED_BLOCK_SIZES[0]


def apply_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    probabilities: FloatArray = exponentials / exponentials.sum(axis=-1, keepdims=True)
    return probabilities


@dataclass(frozen=True)
class Head:
    """Arrays that are stored as float16 and computed with as float32."""

    labels: NDArray[np.str_]

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path) as archive:
            weights = {name: archive[name].astype(np.float32) for name in archive if name != "labels"}
            return cls(labels=archive["labels"], **weights)

    def save(self, path: Path) -> None:
        names = [field.name for field in fields(self) if field.name != "labels"]
        weights = {name: getattr(self, name).astype(np.float16) for name in names}
        np.savez_compressed(path, labels=self.labels, **weights)


def normalise_pooled(pooled: FloatArray, mean: FloatArray, scale: FloatArray) -> FloatArray:
    """Standardise each feature, then scale each photo's vector to unit length."""
    standardised = (pooled - mean) / scale
    standardised /= np.linalg.norm(standardised, axis=-1, keepdims=True)
    return standardised


def get_confidence_inputs(scores: FloatArray, probabilities: FloatArray) -> FloatArray:
    """Return the top class's log-odds and raw score. An unknown dish can have high odds but scores low."""
    top_indexes = probabilities.argmax(axis=-1, keepdims=True)
    top_probability = np.take_along_axis(probabilities, top_indexes, axis=-1).clip(max=0.9999)
    top_score = np.take_along_axis(scores, top_indexes, axis=-1)
    return np.concatenate([np.log(top_probability / (1 - top_probability)), top_score], axis=-1)


@dataclass(frozen=True)
class DishHead(Head):
    """One class for the whole photo: ridge scores, a softmax layer over them, and a calibration."""

    mean: FloatArray
    scale: FloatArray
    score_weights: FloatArray
    logit_weights: FloatArray
    logit_bias: FloatArray
    confidence_weights: FloatArray
    confidence_bias: FloatArray

    def predict_confidences(self, features: Features) -> dict[str, float]:
        """Return each label's probability of being right, highest first.

        The sum is below 1: the remainder is the probability of a dish that has no label.
        """
        scores = normalise_pooled(features.pooled, self.mean, self.scale) @ self.score_weights
        probabilities = apply_softmax(scores @ self.logit_weights + self.logit_bias)
        log_odds = get_confidence_inputs(scores, probabilities) @ self.confidence_weights
        top_confidence = 1 / (1 + np.exp(-(log_odds + self.confidence_bias)))
        confidences = probabilities * min(top_confidence / probabilities.max(), 1)
        return {str(self.labels[index]): float(confidences[index]) for index in np.argsort(-confidences)}


@dataclass(frozen=True)
class CellHead(Head):
    """One class per grid cell: a hidden layer over the cell's features and the whole photo's."""

    cell_mean: FloatArray
    cell_scale: FloatArray
    context_mean: FloatArray
    context_scale: FloatArray
    cell_weights: FloatArray
    context_weights: FloatArray
    hidden_bias: FloatArray
    output_weights: FloatArray
    output_bias: FloatArray

    def standardise(self, features: Features) -> tuple[FloatArray, FloatArray]:
        """Return the standardised cell features and context."""
        return (
            (features.cells - self.cell_mean) / self.cell_scale,
            (features.pooled[:CONTEXT_SIZE] - self.context_mean) / self.context_scale,
        )

    def predict_probabilities(self, features: Features) -> dict[str, FloatArray]:
        """Return each label's probability in each cell."""
        cells, context = self.standardise(features)
        hidden = np.maximum(cells @ self.cell_weights + context @ self.context_weights + self.hidden_bias, 0)
        probabilities = apply_softmax(hidden @ self.output_weights + self.output_bias)
        return dict(zip(self.labels.tolist(), probabilities.T, strict=True))
