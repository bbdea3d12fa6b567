"""Directories of labelled photos, and removal of near-duplicates."""

import re
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import yaml
from numpy.typing import NDArray

from bluebell.meals.analyser.backbone import FloatArray
from bluebell.meals.analyser.heads import normalise_pooled

PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}
TITLE_PATTERNS_PATH = Path(__file__).parent / "title_patterns.yaml"

# Cosine similarity of standardised channel means above which two photos count as the same.
DUPLICATE_SIMILARITY = 0.8


@dataclass(frozen=True)
class LabelledPhoto:
    path: Path
    label: str
    source: str
    subject: str
    """Shared by photos of the same plate, which cross-validation keeps in one fold."""


def list_photo_paths(directory: Path) -> list[Path]:
    paths = sorted(path for path in directory.rglob("*") if path.suffix.lower() in PHOTO_SUFFIXES)
    if not paths:
        raise ValueError(f"directory must contain photos, got none in {directory}")
    return paths


def list_labelled_photos(directory: Path) -> list[LabelledPhoto]:
    """Read `<label>/<source>_<number>.jpg` files. Other file names take the directory as their source."""
    photos = []
    for path in list_photo_paths(directory):
        name_match = re.fullmatch(r"(.+)_\d+", path.stem)
        source = name_match[1] if name_match else directory.name
        photos.append(LabelledPhoto(path, path.parent.name, source, subject=str(path)))
    return photos


def list_titled_photos(directory: Path) -> list[LabelledPhoto]:
    """Read `<title>.jpg` or `<title>/<name>.jpg` files, labelled by TITLE_PATTERNS_PATH."""
    patterns = yaml.safe_load(TITLE_PATTERNS_PATH.read_text(encoding="utf-8"))
    photos = []
    for path in list_photo_paths(directory):
        title = path.relative_to(directory).with_suffix("").parts[0]
        dish_name = " ".join(re.findall(r"[^\W\d_]+", title.lower())).split(" with ")[0]
        labels = [label for label, pattern in patterns["labels"].items() if re.search(pattern, dish_name)]
        if labels and not re.search(patterns["exclude"], dish_name):
            photos.append(LabelledPhoto(path, labels[0], directory.name, subject=title))
    return photos


def find_near_duplicates(candidates: FloatArray, references: FloatArray) -> NDArray[np.bool_]:
    """Return whether each row of `candidates` is a near-duplicate of a row of `references`."""
    mean, scale = references.mean(axis=0), references.std(axis=0) + 0.01
    similarities = normalise_pooled(candidates, mean, scale) @ normalise_pooled(references, mean, scale).T
    is_duplicate: NDArray[np.bool_] = similarities.max(axis=1) >= DUPLICATE_SIMILARITY
    return is_duplicate
