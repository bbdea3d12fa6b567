"""Polygon construction. This module needs neither pycairo nor fontTools."""

from collections.abc import Sequence

from tools.illustration.graphics.point import ORIGIN, Point

Polygon = Sequence[Point]


def clamp_unit(value: float) -> float:
    return max(0.0, min(1.0, value))


def to_points(*coordinates: tuple[float, float]) -> list[Point]:
    return [Point(x, y) for x, y in coordinates]


def transform_points(
    points: Polygon, origin: Point = ORIGIN, *, angle: float = 0, scale: float = 1
) -> list[Point]:
    """Scale `points`, rotate them by `angle` and translate them by `origin`."""
    axis = Point.from_angle(angle, scale)
    return [
        Point(origin.x + point.x * axis.x - point.y * axis.y, origin.y + point.x * axis.y + point.y * axis.x)
        for point in points
    ]


def mirror_x(points: Polygon) -> list[Point]:
    return [Point(-point.x, point.y) for point in points]


def _sample_catmull_rom(values: Sequence[float], *, is_closed: bool, step_count: int) -> list[float]:
    padded = [values[-1], *values, *values[:2]] if is_closed else [values[0], *values, values[-1]]
    ratios = [step / step_count for step in range(step_count)]
    samples: list[float] = []
    for index in range(len(padded) - 3):
        before, start, end, after = padded[index : index + 4]
        linear = end - before
        quadratic = 2 * before - 5 * start + 4 * end - after
        cubic = 3 * (start - end) + after - before
        samples += [start + ratio / 2 * (linear + ratio * (quadratic + ratio * cubic)) for ratio in ratios]
    return samples if is_closed else [*samples, values[-1]]


def sample_spline(points: Polygon, *, is_closed: bool = False, step_count: int = 7) -> list[Point]:
    """Sample a Catmull-Rom spline through `points`, with `step_count` samples per segment."""
    xs = _sample_catmull_rom([point.x for point in points], is_closed=is_closed, step_count=step_count)
    ys = _sample_catmull_rom([point.y for point in points], is_closed=is_closed, step_count=step_count)
    return [Point(x, y) for x, y in zip(xs, ys, strict=True)]


def build_ellipse(
    center: Point, radius_x: float, radius_y: float | None = None, *, angle: float = 0
) -> list[Point]:
    """Build an ellipse rotated by `angle`, or a circle when `radius_y` is omitted."""
    radius_y = radius_x if radius_y is None else radius_y
    sample_count = 180 if radius_x > 100 else 48 if radius_x > 5 else 24
    units = (Point.from_angle(index * 360 / sample_count) for index in range(sample_count))
    outline = [Point(unit.x * radius_x, unit.y * radius_y) for unit in units]
    return transform_points(outline, center, angle=angle)


def build_rectangle(*, left: float, bottom: float, right: float, top: float) -> list[Point]:
    return to_points((left, bottom), (right, bottom), (right, top), (left, top))


def build_ribbon(centerline: Polygon, half_widths: Sequence[float]) -> list[Point]:
    """Outline a smooth stroke whose half width at `centerline[i]` is `half_widths[i]`."""
    step_count = 7
    centers = sample_spline(centerline, step_count=step_count)
    widths = _sample_catmull_rom(half_widths, is_closed=False, step_count=step_count)
    left_edge, right_edge = [], []
    for index, (center, width) in enumerate(zip(centers, widths, strict=True)):
        tangent = centers[min(index + 1, len(centers) - 1)] - centers[max(index - 1, 0)]
        offset = tangent.perpendicular * (width / (tangent.length or 1))
        left_edge.append(center + offset)
        right_edge.append(center - offset)
    return left_edge + right_edge[::-1]


def build_symmetric_polygon(half_outline: Polygon) -> list[Point]:
    """Close `half_outline` with its reflection in the y axis."""
    return [*half_outline, *reversed(mirror_x(half_outline))]


def orient_counterclockwise(polygon: Polygon) -> Polygon:
    edges = zip(polygon, [*polygon[1:], polygon[0]], strict=True)
    signed_area = sum(start.x * end.y - start.y * end.x for start, end in edges)
    return polygon if signed_area >= 0 else polygon[::-1]
