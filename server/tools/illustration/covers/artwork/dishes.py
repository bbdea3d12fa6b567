"""Breads, pastry and other large pieces, most of which carry toppings."""

from tools.illustration.covers.artwork.shapes import (
    Layer,
    Piece,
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

TOAST = "M-9,-7 C-3,-7.8 3,-7.8 9,-7 C11.6,-4 11,8 0,8 C-11,8 -11.6,-4 -9,-7Z"
HALF_MOON = "M-10,-4.6 C-10,8.4 10,8.4 10,-4.6 Q0,-5.8 -10,-4.6Z"
QUARTER = "M-9,0 L7,-7.6 Q11.4,0 7,7.6Z"
DUMPLING = "M-10,-2 C-7,8 7,8 10,-2 C6,-5.6 -6,-5.6 -10,-2Z"
FILO = "M-10,-5 L-5,-9 L1,-7.6 L7,-9.4 L10,-3 L8.6,3 L9.6,8 L2,9.6 L-3,8 L-9,8.6 L-8.4,2Z"
FILO_FOLDS = ["M-8,-4 Q-2,-7 0,-1 T8,-3", "M-7,5 Q-3,0 1,4 T8,4", "M-3,-8 Q-5,-2 -2,1", "M4,-7 Q2,0 5,2"]
WRAP_FOLD = "M-10,-3.6 Q-10.6,0 -10,3.6 Q-4,4.6 -1,4.2 Q-3,0 3,-4.2 Q-4,-4.6 -10,-3.6Z"
TACO_FOLD = "M-10,-.6 C-9,-8.4 9,-8.4 10,-.6 Q0,-4.4 -10,-.6Z"
LOLLY = "M-10,-.6 H-5 V-3.3 H6.6 C11,-3.3 11,3.3 6.6,3.3 H-5 V.6 H-10 Q-10.8,0 -10,-.6Z"
BURGER = (
    "M-9,-7.4 H9 Q10,-6 9.4,-4.4 Q10.6,-3 9.6,-1.4 L10.4,.4 L9.4,1.4 C9.4,10 -9.4,10 -9.4,1.4 "
    "L-10.4,.4 L-9.6,-1.4 Q-10.6,-3 -9.4,-4.4 Q-10,-6 -9,-7.4Z"
)
TORTILLA_COLOR = "#f3dba6"
TORTILLA_SPOTS = fill_speckles(34, 0.5, "#c48d45", alpha=0.55)


def _create_toast(radius: float, crust: str, crumb: str, *details: Layer) -> Piece:
    layers = (
        fill_path(TOAST, crust),
        fill_path(TOAST, crumb, scale=0.92),
        fill_speckles(40, 0.3, darken_color(crumb, 0.2)),
        *details,
    )
    return Piece(radius, layers, 0.12, topping_size=(8, 5.6))


def _create_baked_half(skin: str, flesh: str, *details: Layer) -> Piece:
    return Piece(
        205,
        (fill_oval(10, 5.8, skin), fill_lobes(11, 9, 8.6, flesh, aspect=0.54), *details),
        0.25,
        (6.6, 3.6),
    )


def _create_mash(color: str) -> Piece:
    ridges = [f"M-8,{y} Q-3,{y + 2.4} 0,{y} T8,{y}" for y in (-5, -2.5, 0, 2.5, 5)]
    return Piece(
        135, (fill_lobes(7, 10, 9.2, color), stroke_paths(ridges, 0.22, darken_color(color, 0.22))), 0.25
    )


def _create_round_bake(radius: float, crust: str, top: str) -> Piece:
    layers = (
        fill_lobes(14, 10, 9.6, crust),
        fill_lobes(6, 8.6, 8.2, top),
        fill_speckles(24, 1, crust, alpha=0.5),
    )
    return Piece(radius, layers, 0.35, topping_size=(6.4, 6.4))


DISHES = {
    "toast": _create_toast(225, "#a9662f", "#efcd92"),
    "cheese_toast": _create_toast(130, "#bd7c34", "#f7d98c"),
    "french_toast": _create_toast(200, "#a9662f", "#f3c565", fill_speckles(22, 1.5, "#bd7428", alpha=0.5)),
    "rye": Piece(
        225,
        (fill_box(10, 7.4, "#4f301d"), fill_box(9.4, 6.8, "#7d5233"), fill_speckles(90, 0.25, "#cfa877")),
        0.1,
        (8.2, 5.8),
    ),
    "flatbread": Piece(
        135, (fill_oval(10, 8.6, "#eed29a"), fill_speckles(18, 1, "#bd8340", alpha=0.55)), 0.15
    ),
    "tortilla": Piece(255, (fill_lobes(6, 10, 9.8, TORTILLA_COLOR), TORTILLA_SPOTS), 0.04, (7.4, 7.4)),
    "pizza": Piece(
        300,
        (
            fill_disc(10, "#e7b263"),
            TORTILLA_SPOTS,
            fill_lobes(11, 8.7, 8.4, "#d9432a"),
            fill_petals(7, 5, (1.4, 1), "#e9603c"),
        ),
        0.1,
    ),
    "galette": Piece(
        225,
        (
            fill_box(9.4, 9.4, "#b98b55", corner=2),
            fill_speckles(260, 0.22, "#7d5530"),
            stroke_paths(["M-9,-9 L9,9", "M-9,9 L9,-9"], 0.12, "#6b4524"),
            fill_box(6, 6, "#f7dc8c"),
        ),
        0.06,
        (5.8, 5.8),
    ),
    "omelette": Piece(
        245,
        (
            fill_path(HALF_MOON, "#f9d45c"),
            fill_speckles(26, 1, "#dd9c34", alpha=0.4),
            stroke_paths(["M-9,-2.6 C-7,6 7,6 9,-2.6"], 0.1, "#d9a030"),
        ),
        0.15,
        (6, 3),
    ),
    "quesadilla": Piece(
        140,
        (
            fill_path(QUARTER, "#5c3a30"),
            fill_speckles(50, 0.9, "#fbd565", alpha=1),
            fill_path(QUARTER, "#efc878", scale=0.88),
            fill_speckles(18, 0.9, "#b9772c", alpha=0.5),
        ),
        0.1,
    ),
    "wrap": Piece(
        250,
        (fill_box(10, 4.2, TORTILLA_COLOR, corner=3.4), fill_oval(7, 3.4, "#6aa843", x=2.4)),
        0.1,
        (9.4, 3.2),
        Piece(
            250,
            (
                fill_path(WRAP_FOLD, TORTILLA_COLOR),
                TORTILLA_SPOTS,
                stroke_paths(["M-9,3.6 Q-6,-1 -1,-4"], 0.1, "#c9a562"),
            ),
            0.15,
        ),
    ),
    "taco": Piece(
        235,
        (fill_oval(10, 6, "#f0cf7e"), TORTILLA_SPOTS),
        0.1,
        (8.4, 3.6),
        Piece(235, (fill_path(TACO_FOLD, "#f6dc96"), TORTILLA_SPOTS), 0.1),
    ),
    "enchilada": Piece(
        255,
        (fill_box(10, 2.5, "#f0cf8a", corner=1.6), TORTILLA_SPOTS, fill_lobes(5, 6.4, 5.4, "#cf3c22")),
        0.12,
    ),
    "baguette": Piece(
        340,
        (fill_box(10, 3.2, "#d9984a", corner=3), fill_box(9.4, 2.4, "#fbe9c2", corner=2.3)),
        0.1,
        (8.8, 2.1),
        Piece(
            340,
            (
                fill_path("M-9.8,-.8 Q0,-1.8 9.8,-.8 C9,-4.6 -9,-4.6 -9.8,-.8Z", "#dfa04e"),
                stroke_stripes(5, 8, 0.25, "#f9e0ac"),
            ),
            0.12,
        ),
    ),
    "summer_roll": Piece(
        190,
        (fill_box(10, 3.1, "#eef3e2", corner=2.4), fill_box(8.6, 2, "#c8e2a4", corner=1.8)),
        0.2,
        (8, 2.6),
    ),
    "dumpling": Piece(
        98,
        (
            fill_path(DUMPLING, "#faeed2"),
            fill_oval(7.6, 3, "#d9984a", y=-3.6),
            stroke_paths([f"M{x},1.4 L{x * 1.4},6" for x in (-5, -2.5, 0, 2.5, 5)], 0.18, "#d6bd8c"),
        ),
        0.3,
    ),
    "filo": Piece(
        150,
        (
            fill_path(FILO, "#ecbd62"),
            stroke_paths(FILO_FOLDS, 0.9, "#fbe5a8"),
            stroke_paths(FILO_FOLDS, 0.2, "#ad6f28"),
        ),
        0.12,
    ),
    "lasagne": Piece(
        150,
        (fill_box(10, 10, "#f3cd72"), fill_box(9, 9, "#fbeabb", corner=3), fill_speckles(7, 2.6, "#dd5a30")),
        0.1,
    ),
    "mash": _create_mash("#f9e5a5"),
    "sweet_mash": _create_mash("#f59a3c"),
    "jacket_potato": _create_baked_half("#a9703a", "#fbebb4"),
    "sweet_potato_half": _create_baked_half("#8f4029", "#f59533"),
    "aubergine_half": _create_baked_half(
        "#3b1c47", "#bd772f", stroke_stripes(6, 8, 0.14, "#5c2f14"), stroke_stripes(6, -8, 0.14, "#5c2f14")
    ),
    "pepper_half": Piece(
        135,
        (fill_lobes(4, 10, 9, "#d92c1c", aspect=0.86), fill_lobes(4, 8.2, 7.4, "#a81e12", aspect=0.86)),
        0.3,
        (7.2, 6),
    ),
    "lettuce_cup": Piece(
        135,
        (fill_lobes(11, 10, 9.2, "#7dbd48", aspect=0.72), fill_lobes(9, 8.4, 7.8, "#c5e58e", aspect=0.68)),
        0.12,
        (6, 3.8),
    ),
    "fritter": _create_round_bake(125, "#c9822f", "#efbd5c"),
    "egg_muffin": _create_round_bake(125, "#dda03c", "#fbdc6e"),
    "muffin": _create_round_bake(125, "#8f5628", "#c9894a"),
    "flapjack": Piece(
        125,
        (
            fill_box(7, 10, "#e9bd72", corner=0.8),
            fill_speckles(90, 0.8, "#fbe9c0"),
            fill_speckles(40, 0.6, "#bd8340"),
        ),
        0.15,
        (6, 9),
    ),
    "brownie": Piece(
        125,
        (
            fill_box(9, 9, "#46261a", corner=0.7),
            fill_box(8, 8, "#5f3723"),
            stroke_paths(FILO_FOLDS, 0.12, "#8a5a3c"),
            fill_speckles(7, 1.1, "#2f180f"),
        ),
        0.15,
        (8, 8),
    ),
    "scoop": Piece(
        140,
        (
            fill_lobes(12, 10, 9.3, "#f3dc9c"),
            fill_disc(8.2, "#fbedbf"),
            stroke_paths(["M-5,2 Q0,6 5,3", "M-4,-2 Q1,1 6,-1"], 0.16, "#e0c47e"),
        ),
        0.6,
    ),
    "lolly": Piece(
        260,
        (
            fill_path(LOLLY, "#e3c08a"),
            fill_box(5, 4, "#fbb632", corner=0.1),
            fill_disc(7, "#dd3a60", x=9.6),
            stroke_paths(["M-3.4,1.2 L7,1.2", "M-3.4,-1.2 L7,-1.2"], 0.25, "#ffffff", alpha=0.3),
        ),
        0.1,
    ),
    "burger": Piece(
        290,
        (
            fill_path(BURGER, "#cf9148"),
            fill_oval(9, 5, "#dfa65c", x=-1, y=3.4),
            fill_speckles(90, 0.2, "#fdf2d5"),
            fill_path("M-11,-4.6 H11 V1.4 H-11Z", "#4a2c26"),
            stroke_paths(["M-11,.8 L11,.8"], 0.65, "#e2402f"),
            stroke_paths(["M-8,-.2 L8,-.2"], 0.3, "#b85a9c"),
            stroke_paths(
                ["M-11,-4.4 Q-9,-3 -7,-4.4 T-3,-4.4 T1,-4.4 T5,-4.4 T9,-4.4 T13,-4.4"], 0.7, "#7dbd48"
            ),
        ),
        0.12,
    ),
}
