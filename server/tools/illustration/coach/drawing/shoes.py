"""Trainers. Foot coordinates start at the ankle."""

from tools.illustration.coach.drawing.theme import SHADOW_COLOR, Theme
from tools.illustration.coach.rig.limbs import SIDE_LEG, Limb, wrap_angle
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import Polygon, build_symmetric_polygon, clamp_unit
from tools.illustration.graphics.painting import Context, fill_polygon, stroke_line, use_mask, use_transform
from tools.illustration.graphics.paths import parse_path
from tools.illustration.graphics.point import Point

TREAD_COLOR = "#b6c2d6"
TOE_PIVOT = Point(11.5, -6)
MAX_TOE_ANGLE = 76

SIDE_OUTLINE = parse_path(
    "M-3.7,1.2 C-2.4,0.6 -1.6,-1.2 0.4,-0.6 C1.6,-0.2 2,1.6 3.2,1.4 C5.5,-0.4 8.5,-2 12,-2.9"
    "C15,-3.5 17.6,-3.9 18,-5.8 C18.2,-7.4 15,-8 11.5,-8 C8,-8 0,-8 -4.2,-8 C-6.4,-8 -6,-5.8 -5.5,-4.6"
    "C-5.6,-2.4 -4.6,-0.6 -3.7,1.2"
)
SIDE_SOLE = parse_path("M-8,-4.6 C0,-4.6 6,-6 12,-6 C15,-6 17,-5.6 20,-4.8 V-10 C14,-10 8,-10 -8,-10")
SIDE_HEEL_PANEL = parse_path("M-7,2 H-3 C-2.5,-2 -1,-4 1.5,-6 H-7")
SIDE_TREAD = parse_path("M-6,-8 C0,-8 6,-8 11.5,-8 C15,-8 17,-7.6 18.4,-6.6")
SIDE_LACES = (
    parse_path("M4.4,0.3 l-1.1,-1.7"),
    parse_path("M6.5,-0.9 l-1.1,-1.7"),
    parse_path("M8.6,-1.9 l-1.1,-1.7"),
)

FRONT_OUTLINE = build_symmetric_polygon(
    parse_path("M0,1.2 C1.4,1.4 2.4,0.2 3.1,0.8 C3.6,-1.6 5,-3.8 5.1,-6.2 C5.4,-8.6 3.5,-9.2 0,-9.2")
)
FRONT_SOLE = parse_path("M-7,-5.4 C-3,-7.4 3,-7.4 7,-5.4 V-11 H-7")
FRONT_TREAD = parse_path("M-5.4,-8 C-3,-9.6 3,-9.6 5.4,-8")
FRONT_LACES = (parse_path("M-1.5,-0.6 h3"), parse_path("M-1.6,-2 h3.2"), parse_path("M-1.7,-3.4 h3.4"))


def _calculate_toe_angle(leg: Limb) -> float:
    """The toe box bends when the ball of the foot is near the floor and the heel is raised."""
    ball_height = leg.map_end_point(SIDE_LEG.contact_offset).y
    pitch = -wrap_angle(leg.end_angle)
    floor_contact = clamp_unit(1 - ball_height / 7) * clamp_unit((125 - pitch) / 20)
    return min(max(pitch, 0), MAX_TOE_ANGLE) * floor_contact


def draw_side_shoe(context: Context, leg: Limb, theme: Theme, *, darkness: float = 0) -> None:
    toe_angle = _calculate_toe_angle(leg)

    def bend_toe(points: Polygon) -> Polygon:
        return [
            TOE_PIVOT + (point - TOE_PIVOT).rotate(toe_angle * clamp_unit((point.x - 8.5) / 6))
            for point in points
        ]

    outline = bend_toe(SIDE_OUTLINE)
    with (
        use_transform(context, leg.end, angle=leg.end_angle),
        use_mask(context, [outline], mix_colors(theme.accent, WHITE, 0.08)),
    ):
        fill_polygon(context, SIDE_HEEL_PANEL, SHADOW_COLOR, alpha=0.3)
        for lace in SIDE_LACES:
            stroke_line(context, lace, WHITE, width=0.6)
        fill_polygon(context, bend_toe(SIDE_SOLE), WHITE)
        stroke_line(context, bend_toe(SIDE_TREAD), TREAD_COLOR, width=1.1)
        fill_polygon(context, outline, SHADOW_COLOR, alpha=darkness)


def draw_front_shoe(context: Context, leg: Limb, theme: Theme, *, side: int) -> None:
    with (
        use_transform(context, leg.end, angle=side * leg.end_angle),
        use_mask(context, [FRONT_OUTLINE], theme.accent),
    ):
        fill_polygon(context, FRONT_SOLE, WHITE)
        stroke_line(context, FRONT_TREAD, TREAD_COLOR, width=1)
        for lace in FRONT_LACES:
            stroke_line(context, lace, WHITE, width=0.6)
