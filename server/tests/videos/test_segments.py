from collections import Counter
from itertools import pairwise

import pytest

from bluebell.content.workouts import load_workouts
from bluebell.videos.segments import build_filmed_segments, estimate_speech_sec, get_starter_segments

FILMED_CUES = [
    {"at_sec": 10, "name": "Squat", "tip": "Sit back."},
    {"at_sec": 40, "name": "Plank", "tip": ""},
]


@pytest.fixture(scope="module")
def timelines():
    return [(workout, get_starter_segments(workout.id, base_url="")) for workout in load_workouts().values()]


def join_cues(*segments):
    return " ".join(cue.text for segment in segments for cue in segment.cues)


def test_segments_are_contiguous_and_add_up_to_the_duration(timelines):
    for workout, segments in timelines:
        end_times = [segment.start_sec + segment.duration_sec for segment in segments]
        assert [*(segment.start_sec for segment in segments), workout.duration_sec] == [0, *end_times]


def test_each_cue_can_be_spoken_before_the_next(timelines):
    for _, segments in timelines:
        cues = [cue for segment in segments for cue in segment.cues]
        assert all(
            cue.at_sec + estimate_speech_sec(cue.text) <= later.at_sec for cue, later in pairwise(cues)
        )


def test_each_exercise_is_named_as_it_starts(timelines):
    for _, segments in timelines:
        for segment in segments[::2]:
            assert segment.cues[0].at_sec == segment.start_sec
            assert segment.cues[0].text.startswith(segment.name)


def test_intervals_of_30_seconds_or_more_have_a_form_tip_and_a_halfway_cue(timelines):
    for _, segments in timelines:
        for segment in segments[::2]:
            if segment.duration_sec >= 30:
                assert {segment.tip, "Halfway."} <= {cue.text for cue in segment.cues}


def test_each_rest_announces_the_next_exercise_or_the_other_side(timelines):
    for _, segments in timelines:
        for rest, upcoming in zip(segments[1::2], segments[2::2], strict=True):
            expected_text = "Switch sides." if upcoming.side == "right" else f"Up next: {upcoming.name}."
            assert expected_text in join_cues(rest)


def test_the_set_up_of_each_exercise_is_spoken_once(timelines):
    for workout, segments in timelines:
        script = join_cues(*segments)
        expected_counts = Counter(exercise.setup_cue for exercise in workout.list_exercises())
        assert {text: script.count(text) for text in expected_counts} == expected_counts


def test_filmed_cues_cover_the_whole_video():
    segments = build_filmed_segments(FILMED_CUES, 60, has_own_audio=False)

    assert [(item.kind, item.start_sec, item.duration_sec) for item in segments] == [
        ("rest", 0, 10),
        ("work", 10, 30),
        ("work", 40, 20),
    ]
    assert join_cues(*segments) == "Get ready. Squat. Sit back. Plank."


def test_nothing_is_spoken_over_a_video_with_its_own_audio():
    assert join_cues(*build_filmed_segments(FILMED_CUES, 60, has_own_audio=True)) == ""


def test_a_filmed_video_without_cues_has_no_segments():
    assert build_filmed_segments([], 60, has_own_audio=False) == []
