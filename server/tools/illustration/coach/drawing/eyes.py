"""An eye whose upper lid closes for a blink."""

from dataclasses import dataclass

from tools.illustration.graphics.colors import WHITE
from tools.illustration.graphics.geometry import Polygon, build_ellipse, build_ribbon, sample_spline
from tools.illustration.graphics.painting import Context, fill_polygon, use_mask
from tools.illustration.graphics.point import Point

LASH_COLOR = "#2a1b20"
IRIS_COLOR = "#5b3626"
SCLERA_COLOR = "#fbf3ef"
LASH_HALF_WIDTHS = (0.07, 0.19, 0.26, 0.27, 0.03)
CATCHLIGHT_OFFSET = Point(0.3, 0.22)


@dataclass(frozen=True)
class Eye:
    """Each lid has five control points, from the nose to the tip of the outer lashes."""

    upper_lid: Polygon
    lower_lid: Polygon
    iris_center: Point
    iris_radius_x: float
    iris_radius_y: float


def draw_eye(context: Context, eye: Eye, *, openness: float) -> None:
    lid = [
        lower.interpolate(upper, openness) for lower, upper in zip(eye.lower_lid, eye.upper_lid, strict=True)
    ]
    opening = sample_spline(lid[:-1]) + sample_spline(eye.lower_lid[:-1])[::-1]
    with use_mask(context, [opening], SCLERA_COLOR):
        fill_polygon(
            context, build_ellipse(eye.iris_center, eye.iris_radius_x, eye.iris_radius_y), IRIS_COLOR
        )
        pupil = build_ellipse(eye.iris_center, eye.iris_radius_x * 0.58, eye.iris_radius_y * 0.58)
        fill_polygon(context, pupil, LASH_COLOR)
        fill_polygon(context, build_ellipse(eye.iris_center + CATCHLIGHT_OFFSET, 0.17), WHITE, alpha=0.85)
    fill_polygon(context, build_ribbon(lid, LASH_HALF_WIDTHS), LASH_COLOR)
