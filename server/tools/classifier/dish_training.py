"""Fitting of the dish head: ridge regression in the dual, a softmax layer, and a calibration."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import scipy.linalg
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import GroupKFold

from bluebell.meals.analyser.backbone import POOLED_BLOCK_SIZES, FloatArray
from bluebell.meals.analyser.heads import (
    NOT_FOOD,
    DishHead,
    apply_softmax,
    get_confidence_inputs,
    normalise_pooled,
)
from bluebell.meals.analyser.rules import MIN_CONFIDENCE
from tools.classifier.metrics import format_dish_metrics
from tools.classifier.photos import LabelledPhoto

# Chosen by cross-validation on the training photos.
RIDGE_PENALTY = 0.1
SOFTMAX_INVERSE_PENALTY = 3
OWN_SCORE_WEIGHT = 5
# The assumed fraction of members' photos whose dish has no label.
UNKNOWN_DISH_FRACTION = 0.125
FOLD_COUNT = 5
MIN_SOURCE_PHOTO_COUNT = 80
MIN_REMAINING_PHOTO_COUNT = 20

IndexArray = NDArray[np.intp]


@dataclass(frozen=True)
class RidgeProblem:
    gram: FloatArray
    targets: FloatArray

    def solve(self, train_indexes: IndexArray) -> FloatArray:
        """Return the dual coefficients of the photos at `train_indexes`."""
        matrix = self.gram[np.ix_(train_indexes, train_indexes)]
        matrix[np.diag_indices_from(matrix)] += RIDGE_PENALTY
        factor = scipy.linalg.cho_factor(matrix.T, overwrite_a=True)
        coefficients: FloatArray = scipy.linalg.cho_solve(factor, self.targets[train_indexes])
        return coefficients

    def score_held_out(self, is_held_out: NDArray[np.bool_]) -> FloatArray:
        """Return the scores of the held-out photos from a fit on all the others."""
        return self.gram[np.ix_(is_held_out, ~is_held_out)] @ self.solve(np.flatnonzero(~is_held_out))

    def score_out_of_fold(self, groups: Sequence[str]) -> FloatArray:
        """Return each photo's scores from a fit that saw no photo of its group."""
        scores = np.zeros_like(self.targets)
        for _, indexes in GroupKFold(FOLD_COUNT, shuffle=True, random_state=0).split(scores, groups=groups):
            scores[indexes] = self.score_held_out(np.isin(np.arange(len(scores)), indexes))
        return scores


def calculate_scale(pooled: FloatArray) -> FloatArray:
    """Return divisors that standardise each feature and give each block the same total variance."""
    block_weights = np.repeat(np.sqrt(POOLED_BLOCK_SIZES), POOLED_BLOCK_SIZES)
    scale: FloatArray = ((pooled.std(axis=0) + 0.001) * block_weights).astype(np.float32)
    return scale


def fit_calibration(
    known_inputs: FloatArray, is_right: NDArray[np.bool_], unknown_inputs: FloatArray
) -> LogisticRegression:
    """Fit the probability that the top class is right. For an unknown dish it never is."""
    weights = np.repeat(
        [1 - UNKNOWN_DISH_FRACTION, UNKNOWN_DISH_FRACTION], [len(is_right), len(unknown_inputs)]
    )
    outcomes = np.concatenate([is_right, np.zeros(len(unknown_inputs), dtype=bool)])
    return LogisticRegression(C=100).fit(np.vstack([known_inputs, unknown_inputs]), outcomes, weights)


def train_dish_head(photos: Sequence[LabelledPhoto], pooled: FloatArray) -> DishHead:
    """Fit the head, and print its cross-validated accuracy and its accuracy on each held-out source."""
    photo_labels = np.array([photo.label for photo in photos])
    labels, label_indexes = np.unique(photo_labels, return_inverse=True)
    is_food = photo_labels != NOT_FOOD
    mean, scale = pooled.mean(axis=0), calculate_scale(pooled)
    vectors = normalise_pooled(pooled, mean, scale)
    ridge = RidgeProblem(vectors @ vectors.T, np.eye(len(labels), dtype=np.float32)[label_indexes])

    # The later stages fit on out-of-fold scores, which are distributed like those of new photos.
    scores = ridge.score_out_of_fold([photo.subject for photo in photos])
    softmax_layer = LogisticRegression(C=SOFTMAX_INVERSE_PENALTY, max_iter=300).fit(scores, label_indexes)
    logit_weights = softmax_layer.coef_.T + OWN_SCORE_WEIGHT * np.eye(len(labels), dtype=np.float32)

    def classify_scores(photo_scores: FloatArray) -> tuple[NDArray[np.str_], FloatArray]:
        probabilities = apply_softmax(photo_scores @ logit_weights + softmax_layer.intercept_)
        return labels[np.argsort(-probabilities)], get_confidence_inputs(photo_scores, probabilities)

    # Folds of whole labels make every food an unknown dish once.
    label_groups = [photo.subject if photo.label == NOT_FOOD else photo.label for photo in photos]
    unknown_scores = ridge.score_out_of_fold(label_groups)[is_food]
    rankings, known_inputs = classify_scores(scores[is_food])
    unknown_rankings, unknown_inputs = classify_scores(unknown_scores)
    calibration = fit_calibration(known_inputs, rankings[:, 0] == photo_labels[is_food], unknown_inputs)

    def print_metrics(title: str, photo_scores: FloatArray, true_labels: NDArray[np.str_]) -> None:
        photo_rankings, inputs = classify_scores(photo_scores)
        confidences = calibration.predict_proba(inputs)[:, 1]
        print(f"{title}: {format_dish_metrics(true_labels, photo_rankings, confidences)}")

    print_metrics("Cross-validation", scores, photo_labels)
    is_unknown_accepted = calibration.predict_proba(unknown_inputs)[:, 1] >= MIN_CONFIDENCE
    print(
        f"Unknown dishes accepted: {(is_unknown_accepted & (unknown_rankings[:, 0] != NOT_FOOD)).mean():.1%}"
    )
    sources = np.array([photo.source for photo in photos])
    for source in np.unique(sources):
        is_source = sources == source
        remaining_counts = np.bincount(label_indexes[~is_source], minlength=len(labels))
        is_measured = is_source & is_food & (remaining_counts[label_indexes] >= MIN_REMAINING_PHOTO_COUNT)
        if is_measured.sum() >= MIN_SOURCE_PHOTO_COUNT:
            source_scores = ridge.score_held_out(is_source)[is_measured[is_source]]
            print_metrics(f"Source {source} held out", source_scores, photo_labels[is_measured])

    return DishHead(
        labels=labels,
        mean=mean,
        scale=scale,
        score_weights=vectors.T @ ridge.solve(np.arange(len(photos))),
        logit_weights=logit_weights,
        logit_bias=softmax_layer.intercept_,
        confidence_weights=calibration.coef_[0],
        confidence_bias=calibration.intercept_[0],
    )
