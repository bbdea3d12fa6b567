"""Flatten SVG path data into points."""

from functools import cache

from fontTools.misc.bezierTools import segmentPointAtT  # type: ignore[import-untyped]
from fontTools.pens.recordingPen import RecordingPen  # type: ignore[import-untyped]
from fontTools.svgLib.path import parse_path as draw_svg_path  # type: ignore[import-untyped]

from tools.illustration.graphics.point import Point

LONG_CURVE_LENGTH = 30
LONG_CURVE_STEP_COUNT = 48
SHORT_CURVE_STEP_COUNT = 12


def _flatten_curve(start: Point, control_points: list[tuple[float, float]]) -> list[Point]:
    is_long = (Point(*control_points[-1]) - start).length > LONG_CURVE_LENGTH
    step_count = LONG_CURVE_STEP_COUNT if is_long else SHORT_CURVE_STEP_COUNT
    segment = [(start.x, start.y), *control_points]
    return [Point(*segmentPointAtT(segment, step / step_count)) for step in range(1, step_count + 1)]


@cache
def parse_path(path_data: str) -> tuple[Point, ...]:
    """Flatten `path_data`, an SVG `d` attribute with one subpath."""
    pen = RecordingPen()
    draw_svg_path(path_data, pen)
    points: list[Point] = []
    for operator, operands in pen.value:
        if operator == "moveTo" and points:
            raise ValueError(f"path_data must have one subpath, got {path_data!r}")
        if operator in ("moveTo", "lineTo"):
            points.append(Point(*operands[0]))
        elif operator in ("curveTo", "qCurveTo"):
            points += _flatten_curve(points[-1], operands)
    return tuple(points)
