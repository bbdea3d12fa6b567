"""Builds the timeline that the player shows and speaks."""

import math
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import lru_cache
from uuid import UUID

from bluebell.content.workouts import Interval, load_workouts
from bluebell.videos.models import StoredCue
from bluebell.videos.schemas import SpokenCue, VideoSegment

# Slower than the default rate of the iOS and Android voices, so that a cue ends before the next.
WORDS_PER_SEC = 2.5
SPEECH_LATENCY_SEC = 0.5
FINAL_CUE_LEAD_SEC = 5

PHASE_ANNOUNCEMENTS = {"main": "Warm-up done.", "cool_down": "Time to cool down."}


def estimate_speech_sec(text: str) -> int:
    return math.ceil(len(text.split()) / WORDS_PER_SEC + SPEECH_LATENCY_SEC)


def _fit_cues(start_sec: int, duration_sec: int, candidates: Iterable[tuple[int, str]]) -> list[SpokenCue]:
    """Keep each (offset_sec, text), in priority order, that ends in time and overlaps no kept one."""
    kept: list[tuple[int, int, str]] = []
    for offset_sec, text in candidates:
        end_sec = offset_sec + estimate_speech_sec(text)
        is_free = all(end_sec <= start or offset_sec >= end for start, end, _ in kept)
        is_new = all(text != kept_text for _, _, kept_text in kept)
        if is_free and is_new and end_sec <= duration_sec:
            kept.append((offset_sec, end_sec, text))
    return [SpokenCue(at_sec=start_sec + offset_sec, text=text) for offset_sec, _, text in sorted(kept)]


def _build_work_segment(
    interval: Interval, start_sec: int, repeat_index: int, needs_setup_cue: bool, base_url: str
) -> VideoSegment:
    exercise = interval.exercise
    name = f"{exercise.name}, {interval.side} side" if interval.side else exercise.name
    start_text = f"{name}. {exercise.setup_cue}" if needs_setup_cue else f"{name}. Let's go."
    tip = exercise.form_cues[repeat_index % len(exercise.form_cues)]
    halfway_sec = interval.work_sec // 2
    candidates = [
        (0, start_text),
        (halfway_sec, "Halfway."),
        (estimate_speech_sec(start_text) + 1, tip),
        (halfway_sec + estimate_speech_sec("Halfway."), tip),
        (interval.work_sec - FINAL_CUE_LEAD_SEC, "Five more seconds."),
    ]
    return VideoSegment(
        kind="work",
        name=exercise.name,
        phase=interval.phase,
        start_sec=start_sec,
        duration_sec=interval.work_sec,
        side=interval.side,
        thumb_url=f"{base_url}/exercises/{exercise.slug}/still",
        tip=tip,
        cues=_fit_cues(start_sec, interval.work_sec, candidates),
    )


def _build_rest_segment(
    previous: Interval, upcoming: Interval, start_sec: int, is_new_exercise: bool
) -> VideoSegment:
    exercise = upcoming.exercise
    is_side_switch = exercise == previous.exercise and upcoming.side != previous.side
    if is_side_switch:
        candidates = [(0, "Switch sides.")]
    else:
        lead_in = "Rest." if upcoming.phase == previous.phase else PHASE_ANNOUNCEMENTS[upcoming.phase]
        up_next = f"Up next: {exercise.name}."
        candidates = [(0, f"{lead_in} {up_next}"), (0, up_next)]
        if is_new_exercise:
            candidates.append((estimate_speech_sec(candidates[0][1]), exercise.setup_cue))
    return VideoSegment(
        kind="rest",
        name="Switch sides" if is_side_switch else "Rest",
        phase=previous.phase,
        start_sec=start_sec,
        duration_sec=previous.rest_sec,
        side=None,
        thumb_url=None,
        tip=exercise.setup_cue,
        cues=_fit_cues(start_sec, previous.rest_sec, candidates),
    )


@lru_cache(maxsize=64)
def get_starter_segments(video_id: UUID, base_url: str) -> list[VideoSegment]:
    """An exercise's set-up cue is spoken once: in the rest before it if it fits, else as it starts."""
    segments: list[VideoSegment] = []
    repeat_counts: Counter[str] = Counter()
    previous: Interval | None = None
    start_sec = 0
    for interval in load_workouts()[video_id].list_intervals():
        exercise = interval.exercise
        needs_setup_cue = exercise.slug not in repeat_counts
        if previous:
            rest = _build_rest_segment(previous, interval, start_sec, is_new_exercise=needs_setup_cue)
            needs_setup_cue &= all(cue.text != exercise.setup_cue for cue in rest.cues)
            segments.append(rest)
            start_sec += rest.duration_sec
        repeat_index = repeat_counts[exercise.slug]
        segments.append(_build_work_segment(interval, start_sec, repeat_index, needs_setup_cue, base_url))
        start_sec += interval.work_sec
        repeat_counts[exercise.slug] += 1
        previous = interval
    return segments


def build_filmed_segments(
    cues: Sequence[StoredCue], duration_sec: int, *, has_own_audio: bool
) -> list[VideoSegment]:
    """Start a segment at each of `cues`, which are in time order. Time before the first is a rest."""
    if not cues:
        return []
    lead_in = [StoredCue(at_sec=0, name="Get ready", tip="")] if cues[0]["at_sec"] else []
    all_cues = [*lead_in, *cues]
    end_times = [*(cue["at_sec"] for cue in all_cues[1:]), duration_sec]
    segments = []
    for cue, end_sec in zip(all_cues, end_times, strict=True):
        start_sec, announcement = cue["at_sec"], f"{cue['name']}."
        candidates = [(0, announcement)]
        if cue["tip"]:
            candidates.append((estimate_speech_sec(announcement), cue["tip"]))
        segments.append(
            VideoSegment(
                kind="rest" if cue in lead_in else "work",
                name=cue["name"],
                phase="main",
                start_sec=start_sec,
                duration_sec=end_sec - start_sec,
                side=None,
                thumb_url=None,
                tip=cue["tip"] or None,
                cues=[] if has_own_audio else _fit_cues(start_sec, end_sec - start_sec, candidates),
            )
        )
    return segments
