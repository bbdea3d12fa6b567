"""Grains, pulses and pasta."""

from tools.illustration.covers.artwork.shapes import (
    BEAN,
    CUBE,
    Piece,
    create_ball,
    create_cube,
    create_grain,
    create_strip,
    darken_color,
    fill_box,
    fill_disc,
    fill_lobes,
    fill_oval,
    fill_path,
    fill_petals,
    fill_speckles,
    stroke_paths,
    stroke_stripes,
)

PENNE = "M-10,-2.8 H6.4 L10,2.8 H-6.4Z"


def _create_bean(color: str) -> Piece:
    return Piece(19, (fill_path(BEAN, color),), roundness=0.9)


def _create_penne(color: str) -> Piece:
    ridges = [f"M-10,{y} L10,{y}" for y in (-1.5, 0, 1.5)]
    layers = (
        fill_path(PENNE, color),
        stroke_paths(ridges, 0.18, darken_color(color, 0.2)),
        fill_oval(1.2, 1.7, darken_color(color, 0.35), x=7.2, y=0.4),
    )
    return Piece(48, layers, roundness=0.2)


GRAINS = {
    "rice": create_grain(14, "#fffdf7", 0.36),
    "brown_rice": create_grain(14, "#e9cfa2", 0.36),
    "yellow_rice": create_grain(14, "#fbd455", 0.36),
    "red_rice": create_grain(14, "#f0955a", 0.36),
    "orzo": create_grain(17, "#f9e7ac", 0.44),
    "quinoa": create_grain(7, "#f5e0b0", 1),
    "oats": create_grain(13, "#f1dfba", 0.7),
    "chia": Piece(7, (fill_disc(10, "#f5efe4"), fill_disc(3.6, "#5c5450")), 0),
    "lentil": create_grain(10, "#85653c", 0.9),
    "red_lentil": create_grain(9, "#f3a640", 0.9),
    "granola": Piece(18, (fill_lobes(5, 10, 7.4, "#d3a05a"), fill_petals(3, 3.6, (3, 1.9), "#f0d29b")), 0.7),
    "popcorn": Piece(34, (fill_petals(4, 4.6, (5.4, 5), "#fffaea"), fill_lobes(4, 3.4, 2, "#eec768")), 0.5),
    "chickpea": create_ball(16, "#e6b566", stroke_paths(["M2,0 Q6,1 10,0"], 0.5, "#b9823a")),
    "roasted_chickpea": create_ball(18, "#d58a3a", fill_speckles(8, 1.2, "#9c3f18")),
    "black_bean": _create_bean("#35262e"),
    "kidney_bean": _create_bean("#86242a"),
    "white_bean": _create_bean("#f6e8cb"),
    "brown_bean": _create_bean("#96602f"),
    "baked_bean": _create_bean("#eb9450"),
    "penne": _create_penne("#f3cf7c"),
    "red_penne": _create_penne("#f0a055"),
    "green_penne": _create_penne("#bfcf68"),
    "macaroni": create_strip(27, "#fbcf62", 3, bend=6),
    "gnocchi": Piece(38, (fill_box(10, 7, "#f5d88e", corner=5), stroke_stripes(4, 0, 0.45, "#cf9a45")), 0.5),
    "crouton": create_cube(
        34, "#d59a4c", fill_path(CUBE, "#f8dda6", scale=0.74), fill_petals(5, 3.4, (0.9, 0.6), "#d3a056")
    ),
    "tortilla_chip": Piece(
        62,
        (fill_path("M-8,-7.6 L10,0 L-8,7.6 Q-9.6,0 -8,-7.6Z", "#f3cb6e"), fill_speckles(30, 0.4, "#b9792c")),
        0.08,
    ),
}
