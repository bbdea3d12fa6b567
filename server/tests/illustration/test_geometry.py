import pytest

from tools.illustration.graphics.colors import mix_colors
from tools.illustration.graphics.geometry import (
    build_rectangle,
    build_ribbon,
    orient_counterclockwise,
    sample_spline,
    to_points,
    transform_points,
)
from tools.illustration.graphics.point import Point


def test_rotate_turns_counterclockwise():
    rotated = Point(2, 0).rotate(90)

    assert (rotated.x, rotated.y) == pytest.approx((0, 2))


def test_transform_points_scales_then_rotates_then_translates():
    [point] = transform_points([Point(1, 0)], Point(10, 10), angle=90, scale=3)

    assert (point.x, point.y) == pytest.approx((10, 13))


def test_sample_spline_passes_through_each_control_point():
    control_points = to_points((0, 0), (4, 7), (9, 1))

    assert sample_spline(control_points, step_count=5)[::5] == control_points


def test_build_ribbon_offsets_both_edges_by_the_half_width():
    ribbon = build_ribbon(to_points((0, 0), (10, 0)), half_widths=[2, 2])

    assert {round(point.y, 6) for point in ribbon} == {-2, 2}


def test_orient_counterclockwise_reverses_a_clockwise_polygon():
    rectangle = build_rectangle(left=0, bottom=0, right=2, top=1)

    assert orient_counterclockwise(rectangle[::-1]) == rectangle


def test_mix_colors_interpolates_each_channel():
    assert mix_colors("#000000", "#ff8040", 0.5) == "#804020"
