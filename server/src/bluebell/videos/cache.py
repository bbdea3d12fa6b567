"""A size-bounded directory of assembled MP4 files, shared by every API process."""

import os
import time
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from filelock import FileLock

from bluebell.videos.assembly import ClipInterval, assemble_workout, calculate_content_hash

# A file is returned by path and opened afterwards, so it must outlive the lookup.
EVICTION_GRACE_SEC = 60


@dataclass(frozen=True)
class AssemblyCache:
    """Evicts the least recently read files once the directory exceeds `max_bytes`."""

    directory: Path
    max_bytes: int

    def find_file(self, content_hash: str) -> Path | None:
        """Return the cached file and mark it as read, or None when it is not cached."""
        path = self._get_path(content_hash)
        try:
            # Only the access time changes: the modification time is the HTTP validator of Range requests.
            os.utime(path, ns=(time.time_ns(), path.stat().st_mtime_ns))
        except FileNotFoundError:
            return None
        return path

    def get_or_assemble(self, intervals: Sequence[ClipInterval]) -> Path:
        """Return the MP4 of `intervals`. Concurrent callers block while one of them assembles it."""
        content_hash = calculate_content_hash(intervals)
        path = self._get_path(content_hash)
        self.directory.mkdir(parents=True, exist_ok=True)
        with FileLock(path.with_suffix(".lock")):
            if self.find_file(content_hash):
                return path
            # A killed API process leaves its partial file, and its child process may still be writing it.
            for abandoned_path in self.directory.glob(f"{content_hash}*.partial"):
                abandoned_path.unlink()
            partial_path = path.with_suffix(f".{uuid4().hex}.partial")
            try:
                assemble_workout(intervals, partial_path)
                partial_path.replace(path)
            finally:
                partial_path.unlink(missing_ok=True)
        self._evict_files()
        return path

    def _get_path(self, content_hash: str) -> Path:
        return self.directory / f"{content_hash}.mp4"

    def _evict_files(self) -> None:
        with FileLock(self.directory / "eviction.lock"):
            stats = {path: path.stat() for path in self.directory.glob("*.mp4")}
            total_bytes = sum(stat.st_size for stat in stats.values())
            for path, stat in sorted(stats.items(), key=lambda item: item[1].st_atime):
                if total_bytes <= self.max_bytes or time.time() - stat.st_atime < EVICTION_GRACE_SEC:
                    return
                path.unlink()
                total_bytes -= stat.st_size
