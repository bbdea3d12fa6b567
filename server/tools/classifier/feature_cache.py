"""Backbone features on disk, keyed by the photo's content, so that each photo is processed once."""

import hashlib
from collections.abc import Iterable
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from bluebell.meals.analyser.backbone import Backbone, Features, FloatArray, read_input_image


@cache
def get_process_backbone(backbone_path: Path) -> Backbone:
    return Backbone(backbone_path)


@dataclass(frozen=True)
class FeatureCache:
    directory: Path
    backbone_path: Path

    def get_entry_path(self, photo_path: Path) -> Path:
        return self.directory / f"{hashlib.sha256(photo_path.read_bytes()).hexdigest()}.npz"

    def write_entry(self, photo_path: Path) -> None:
        features = get_process_backbone(self.backbone_path).extract_features(read_input_image(photo_path))
        entry_path = self.get_entry_path(photo_path)
        partial_path = entry_path.with_suffix(".partial.npz")
        np.savez(
            partial_path, pooled=features.pooled.astype(np.float16), cells=features.cells.astype(np.float16)
        )
        partial_path.replace(entry_path)

    def extract_missing(self, photo_paths: Iterable[Path]) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        photos_by_entry = {self.get_entry_path(path): path for path in photo_paths}
        missing_paths = [photo for entry, photo in photos_by_entry.items() if not entry.exists()]
        print(f"Extracting features of {len(missing_paths)} of {len(photos_by_entry)} photos")
        with ProcessPoolExecutor() as executor:
            list(executor.map(self.write_entry, missing_paths))

    def read_features(self, photo_path: Path) -> Features:
        with np.load(self.get_entry_path(photo_path)) as entry:
            return Features(entry["pooled"].astype(np.float32), entry["cells"].astype(np.float32))

    def read_pooled(self, photo_paths: Iterable[Path], feature_count: int | None = None) -> FloatArray:
        """Return the first `feature_count` pooled features, one row per photo."""
        rows = []
        for path in photo_paths:
            with np.load(self.get_entry_path(path)) as entry:
                rows.append(entry["pooled"][:feature_count].copy())
        return np.array(rows, dtype=np.float32)
