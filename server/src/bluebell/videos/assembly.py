"""Assembles a starter workout from its loop clips."""

import hashlib
import json
import subprocess
import sys
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path


@dataclass(frozen=True)
class ClipInterval:
    """A loop clip, repeated for `duration_sec`."""

    clip_path: Path
    duration_sec: int


@cache
def _hash_clip(clip_path: Path) -> str:
    return hashlib.sha256(clip_path.read_bytes()).hexdigest()


def calculate_content_hash(intervals: Sequence[ClipInterval]) -> str:
    """Return a key that changes when a clip's bytes, a duration or the order changes."""
    manifest = ",".join(f"{_hash_clip(interval.clip_path)}:{interval.duration_sec}" for interval in intervals)
    return hashlib.sha256(manifest.encode()).hexdigest()


def assemble_workout(intervals: Sequence[ClipInterval], output_path: Path) -> None:
    """Write `intervals` in order, in a child process.

    In the API's process, FFmpeg would stay in memory, and the loop over the packets would compete with
    every request for the interpreter lock.
    """
    process = subprocess.run(
        [sys.executable, "-P", "-m", "bluebell.videos.muxing", output_path],
        input=json.dumps([(str(interval.clip_path), interval.duration_sec) for interval in intervals]),
        text=True,
        capture_output=True,
        check=False,
    )
    if process.returncode != 0:
        raise ValueError(
            f"intervals could not be assembled, returncode={process.returncode}: {process.stderr}"
        )
