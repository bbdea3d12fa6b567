"""Periodic motions. A Motion maps a phase in [0, 1) to a Pose.

Keyframes are joined by monotone cubic interpolation, which eases at extremes, never overshoots and keeps
constant channels exact, so a planted hand or foot does not drift.
"""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from dataclasses import replace

from tools.illustration.coach.rig.pose import Blend, Control, ControlPair, Pose, Rotation, Target, swap_sides
from tools.illustration.graphics.geometry import clamp_unit

Motion = Callable[[float], Pose]
Keyframes = dict[float, Pose]

# The phases at which a repetition reaches its peak, leaves it and returns to the start.
PEAK_START, PEAK_END, RETURN_END = 0.43, 0.55, 0.96


def smoothstep(ratio: float) -> float:
    ratio = clamp_unit(ratio)
    return ratio * ratio * (3 - 2 * ratio)


def _calculate_tangent(slope_before: float, slope_after: float) -> float:
    product = slope_before * slope_after
    return 2 * product / (slope_before + slope_after) if product > 0 else 0.0


def _interpolate_channel(values: Sequence[float], times: Sequence[float], phase: float) -> float:
    """Interpolate between the middle two of four consecutive `values`."""
    slopes = [(values[index + 1] - values[index]) / (times[index + 1] - times[index]) for index in range(3)]
    span = times[2] - times[1]
    ratio = (phase - times[1]) / span
    start_tangent, end_tangent = _calculate_tangent(*slopes[:2]), _calculate_tangent(*slopes[1:])
    tangent_term = span * ratio * (1 - ratio) * ((1 - ratio) * start_tangent - ratio * end_tangent)
    return values[1] + (values[2] - values[1]) * smoothstep(ratio) + tangent_term


def _interpolate_control(controls: Sequence[Control], times: Sequence[float], phase: float) -> Control:
    before, start, end, after = controls
    control_type = type(start)
    if type(end) is not control_type:
        return Blend(start, end, smoothstep((phase - times[1]) / (times[2] - times[1])))
    before = before if type(before) is control_type else start
    after = after if type(after) is control_type else end
    channels = zip(*(vars(control).values() for control in (before, start, end, after)), strict=True)
    values = [_interpolate_channel(channel, times, phase) for channel in channels]
    return Target(*values) if control_type is Target else Rotation(*values)


def _interpolate_pose(poses: Sequence[Pose], times: Sequence[float], phase: float) -> Pose:
    def interpolate_pair(pairs: Sequence[ControlPair]) -> ControlPair:
        first_controls, second_controls = zip(*pairs, strict=True)
        return (
            _interpolate_control(first_controls, times, phase),
            _interpolate_control(second_controls, times, phase),
        )

    return replace(
        poses[1],
        x=_interpolate_channel([pose.x for pose in poses], times, phase),
        y=_interpolate_channel([pose.y for pose in poses], times, phase),
        torso_angle=_interpolate_channel([pose.torso_angle for pose in poses], times, phase),
        flexion=_interpolate_channel([pose.flexion for pose in poses], times, phase),
        head_angle=_interpolate_channel([pose.head_angle for pose in poses], times, phase),
        arms=interpolate_pair([pose.arms for pose in poses]),
        legs=interpolate_pair([pose.legs for pose in poses]),
    )


def create_loop(keyframes: Keyframes) -> Motion:
    """Loop through `keyframes`, keyed by phase. All poses must have the same `anchor` and `view`."""
    phases = sorted(keyframes)
    cycles = (-1, 0, 1, 2)
    times = [phase + cycle for cycle in cycles for phase in phases]
    poses = [keyframes[phase] for phase in phases] * len(cycles)

    def sample_pose(phase: float) -> Pose:
        index = bisect_right(times, phase)
        return _interpolate_pose(poses[index - 2 : index + 2], times[index - 2 : index + 2], phase)

    return sample_pose


def create_alternation(keyframes: Keyframes) -> Motion:
    """Play `keyframes` in the first half of the loop, and on the other side in the second half."""
    first_half = {phase / 2: pose for phase, pose in keyframes.items()}
    second_half = {phase + 0.5: swap_sides(pose) for phase, pose in first_half.items()}
    return create_loop(first_half | second_half)


def build_repetition(start: Pose, peak: Pose) -> Keyframes:
    return {0: start, PEAK_START: peak, PEAK_END: peak, RETURN_END: start}


def build_round_trip(keyframes: Keyframes) -> Keyframes:
    """Extend `keyframes`, whose phases are at most 0.5, with the same poses in reverse order."""
    return keyframes | {1 - phase: pose for phase, pose in keyframes.items() if 0 < phase < 0.5}


def create_repetition(start: Pose, peak: Pose) -> Motion:
    """Move to `peak`, pause and return."""
    return create_loop(build_repetition(start, peak))


def create_oscillation(start: Pose, peak: Pose) -> Motion:
    """Move to `peak` and return without a pause."""
    return create_loop({0: start, 0.5: peak})


def create_parametric_repetition(create_pose: Callable[[float], Pose]) -> Motion:
    """Repeat `create_pose(progress)` from 0 to 1 and back, for joints that must follow an exact arc."""

    def sample_pose(phase: float) -> Pose:
        return_ratio = (phase - PEAK_END) / (RETURN_END - PEAK_END)
        return create_pose(smoothstep(phase / PEAK_START) - smoothstep(return_ratio))

    return sample_pose
