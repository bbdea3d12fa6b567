"""The ponytail and its tie."""

from itertools import pairwise

from tools.illustration.coach.drawing.theme import Theme
from tools.illustration.graphics.geometry import Polygon, build_ribbon
from tools.illustration.graphics.painting import Context, fill_polygon, stroke_line, use_mask


def _build_strand(chain: Polygon, *, offsets: list[float], half_widths: list[float]) -> Polygon:
    """Build a ribbon beside `chain`, with one offset per inner point."""
    centerline = [
        start + (end - start).unit.perpendicular * offset
        for (start, end), offset in zip(pairwise(chain[1:]), offsets, strict=True)
    ]
    return build_ribbon(centerline, half_widths)


def draw_ponytail(context: Context, chain: Polygon, theme: Theme) -> None:
    outline = build_ribbon(chain, half_widths=[1.7, 2.5, 3.7, 3.9, 3.2, 1.9, 0.05])
    loose_strand = _build_strand(
        chain, offsets=[0, -1.6, -2.4, -2.9, -3.6], half_widths=[1, 1.6, 1.6, 1.1, 0.02]
    )
    wide_highlight = _build_strand(
        chain, offsets=[-0.8, -1.7, -1.6, -0.9, -0.2], half_widths=[0, 0.6, 0.7, 0.4, 0]
    )
    thin_highlight = _build_strand(chain, offsets=[0.3, 0.6, 1, 1, 0.6], half_widths=[0, 0.15, 0.28, 0.2, 0])
    with use_mask(context, [outline, loose_strand], theme.hair):
        fill_polygon(context, wide_highlight, theme.hair_highlight)
        fill_polygon(context, thin_highlight, theme.hair_highlight)


def draw_hair_tie(context: Context, chain: Polygon, theme: Theme) -> None:
    direction = (chain[1] - chain[0]).unit
    center, half_span = chain[0] + direction * 2, direction.perpendicular * 1.7
    stroke_line(context, [center + half_span, center - half_span], theme.top, width=1.7)
