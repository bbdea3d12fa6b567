"""Fitting of the cell head by mini-batch gradient descent.

The context is the same for a photo's 100 cells, so it is multiplied once per photo. A general MLP
trainer would repeat it for every cell, at four times the computation and memory.
"""

import math
from collections.abc import Sequence

import numpy as np

from bluebell.meals.analyser.backbone import Features, FloatArray
from bluebell.meals.analyser.heads import CONTEXT_SIZE, CellHead, apply_softmax
from tools.classifier.feature_cache import FeatureCache
from tools.classifier.foodseg import CELL_LABELS, SegmentedPhoto

# Chosen on a part of the training split.
HIDDEN_SIZE = 256
EPOCH_COUNT = 10
BATCH_PHOTO_COUNT = 32
SAMPLED_CELL_COUNT = 40
LEARNING_RATE = 0.001
WEIGHT_DECAY = 0.5
CELL_DROPOUT = 0.3
CONTEXT_DROPOUT = 0.5
# Dividing the standardised context by this keeps it from outweighing the cell's own features.
CONTEXT_DAMPING = 8
STATISTICS_PHOTO_COUNT = 300


def initialise_head(samples: Sequence[Features], random: np.random.Generator) -> CellHead:
    cells = np.vstack([features.cells for features in samples])
    contexts = np.vstack([features.pooled[:CONTEXT_SIZE] for features in samples])

    def draw_weights(input_size: int, output_size: int) -> FloatArray:
        return (
            random.standard_normal((input_size, output_size), dtype=np.float32) * 0.3 / math.sqrt(input_size)
        )

    return CellHead(
        labels=np.array(CELL_LABELS),
        cell_mean=cells.mean(axis=0),
        cell_scale=cells.std(axis=0) + 0.1,
        context_mean=contexts.mean(axis=0),
        context_scale=(contexts.std(axis=0) + 0.01) * CONTEXT_DAMPING,
        cell_weights=draw_weights(cells.shape[1], HIDDEN_SIZE),
        context_weights=np.zeros((CONTEXT_SIZE, HIDDEN_SIZE), dtype=np.float32),
        hidden_bias=np.zeros(HIDDEN_SIZE, dtype=np.float32),
        output_weights=draw_weights(HIDDEN_SIZE, len(CELL_LABELS)),
        output_bias=np.zeros(len(CELL_LABELS), dtype=np.float32),
    )


def calculate_gradients(
    head: CellHead, cells: FloatArray, contexts: FloatArray, targets: FloatArray
) -> dict[str, FloatArray]:
    """Return the gradients of the mean cross-entropy. `cells` and `targets` are (photo, cell, value)."""
    photo_count, cell_count, _ = cells.shape
    cell_rows = cells.reshape(photo_count * cell_count, -1)
    context_terms = np.repeat(contexts @ head.context_weights, cell_count, axis=0)
    hidden = np.maximum(cell_rows @ head.cell_weights + context_terms + head.hidden_bias, 0)
    probabilities = apply_softmax(hidden @ head.output_weights + head.output_bias)

    output_errors = (probabilities - targets.reshape(probabilities.shape)) / len(cell_rows)
    hidden_errors = (output_errors @ head.output_weights.T) * (hidden > 0)
    return {
        "cell_weights": cell_rows.T @ hidden_errors,
        "context_weights": contexts.T @ hidden_errors.reshape(photo_count, cell_count, -1).sum(axis=1),
        "hidden_bias": hidden_errors.sum(axis=0),
        "output_weights": hidden.T @ output_errors,
        "output_bias": output_errors.sum(axis=0),
    }


class RmsPropOptimiser:
    """RMSProp with decoupled weight decay and a cosine schedule. It updates the head in place."""

    SMOOTHING = 0.99

    def __init__(self, head: CellHead, step_count: int) -> None:
        self.head = head
        self.step_count = step_count
        self.step_index = 0
        self.mean_squares: dict[str, FloatArray] = {}

    def apply_gradients(self, gradients: dict[str, FloatArray]) -> None:
        self.step_index += 1
        rate = LEARNING_RATE * (1 + math.cos(math.pi * self.step_index / self.step_count)) / 2
        bias_correction = math.sqrt(1 - self.SMOOTHING**self.step_index)
        for name, gradient in gradients.items():
            mean_square = self.mean_squares.setdefault(name, np.zeros_like(gradient))
            mean_square += (1 - self.SMOOTHING) * (gradient**2 - mean_square)
            weights = getattr(self.head, name)
            weights *= 1 - rate * WEIGHT_DECAY
            weights -= rate * bias_correction * gradient / (np.sqrt(mean_square) + 1e-8)


def apply_channel_dropout(values: FloatArray, rate: float, random: np.random.Generator) -> FloatArray:
    """Zero a fraction `rate` of each photo's channels. `values` is (photo, cell, channel)."""
    is_kept = random.random((len(values), 1, values.shape[-1])) >= rate
    dropped: FloatArray = values * (is_kept / (1 - rate)).astype(np.float32)
    return dropped


def train_cell_head(photos: Sequence[SegmentedPhoto], cache: FeatureCache) -> CellHead:
    random = np.random.default_rng(0)
    sample_indexes = random.permutation(len(photos))[:STATISTICS_PHOTO_COUNT]
    head = initialise_head([cache.read_features(photos[index].path) for index in sample_indexes], random)
    cells, contexts = map(
        np.array, zip(*(head.standardise(cache.read_features(photo.path)) for photo in photos), strict=True)
    )
    targets = np.array([photo.read_cell_targets() for photo in photos])

    batch_count = math.ceil(len(photos) / BATCH_PHOTO_COUNT)
    optimiser = RmsPropOptimiser(head, EPOCH_COUNT * batch_count)
    for _ in range(EPOCH_COUNT):
        for photo_indexes in np.array_split(random.permutation(len(photos)), batch_count):
            batch = np.ix_(photo_indexes, random.permutation(cells.shape[1])[:SAMPLED_CELL_COUNT])
            batch_cells = apply_channel_dropout(cells[batch], CELL_DROPOUT, random)
            batch_contexts = apply_channel_dropout(
                contexts[photo_indexes, np.newaxis], CONTEXT_DROPOUT, random
            )
            optimiser.apply_gradients(
                calculate_gradients(head, batch_cells, batch_contexts[:, 0], targets[batch])
            )
    return head
