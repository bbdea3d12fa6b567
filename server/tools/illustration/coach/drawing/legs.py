"""The details that leggings have in both views."""

from tools.illustration.coach.drawing.limb_shapes import build_band, map_bone_points
from tools.illustration.coach.drawing.theme import Theme
from tools.illustration.coach.rig.limbs import Limb
from tools.illustration.graphics.colors import WHITE, mix_colors
from tools.illustration.graphics.geometry import build_ribbon
from tools.illustration.graphics.painting import Context, fill_polygon

LEGGINGS_SHADOW_COLOR = "#0b0f2a"
SOCK_SHADOW_COLOR = "#94a3b8"


def draw_leg_details(
    context: Context, leg: Limb, theme: Theme, *, darkness: float = 0, side: int = 1
) -> None:
    """Draw the muscle highlights, bare ankle and sock. The leg's mask must be active."""
    highlight = mix_colors(theme.leggings, WHITE, 0.7)
    thigh = map_bone_points(leg.root, leg.joint, {0.1: 2.5, 0.35: 3.8, 0.65: 3.2, 0.95: 1.6}, side=side)
    shin = map_bone_points(leg.joint, leg.end, {0.08: 0.6, 0.25: 0.2, 0.45: 0.2, 0.75: 0.6}, side=side)
    for scale in (1, 0.66, 0.33):
        fill_polygon(context, build_ribbon(thigh, [0, 3.6 * scale, 2.8 * scale, 0]), highlight, alpha=0.035)
        fill_polygon(context, build_ribbon(shin, [0, 2.4 * scale, 2 * scale, 0]), highlight, alpha=0.03)
    ankle = build_band(leg, start_fraction=0.8, end_fraction=1.08, half_width=3.5)
    fill_polygon(context, ankle, mix_colors(theme.skin, theme.skin_shadow, darkness))
    sock = build_band(leg, start_fraction=0.93, end_fraction=1.08, half_width=3.5)
    fill_polygon(context, sock, mix_colors(WHITE, SOCK_SHADOW_COLOR, darkness))
