"""Fruit, nuts, seeds and spices."""

from tools.illustration.covers.artwork.shapes import (
    BEAN,
    CUBE,
    SEED,
    Piece,
    create_ball,
    create_cube,
    create_slice,
    create_wedge,
    darken_color,
    fill_box,
    fill_disc,
    fill_lobes,
    fill_oval,
    fill_path,
    fill_petals,
    fill_segments,
    fill_speckles,
    lighten_color,
    stroke_paths,
    stroke_stripes,
)

STRAWBERRY = "M-10,0 C-8,5 0,9 5,8 C9.5,7 9,2 8.4,0 C9,-2 9.5,-7 5,-8 C0,-9 -8,-5 -10,0Z"
PEAR = "M-10,0 C-10,9 -1,8 2,4.4 C4,2.6 10,4 10,0 C10,-4 4,-2.6 2,-4.4 C-1,-8 -10,-9 -10,0Z"
FIG = "M-9,0 C-9,10 3,10 7,2.4 L10,.8 V-.8 L7,-2.4 C3,-10 -9,-10 -9,0Z"
WEDGE_LINES = ["M0,-2 L-5,2", "M0,-2 L0,3.4", "M0,-2 L5,2"]


def _create_citrus(radius: float, skin: str, flesh: str) -> Piece:
    return create_slice(radius, skin, "#fffbe6", fill_segments(9, 1, 8.3, flesh))


def _create_bramble(color: str) -> Piece:
    drupelets = lighten_color(color, 0.2)
    layers = (
        fill_lobes(9, 10, 8.6, color),
        fill_petals(9, 7, (2, 2), drupelets),
        fill_petals(4, 2.8, (2, 2), drupelets),
    )
    return Piece(27, layers, roundness=0.7)


def _create_pear(radius: float, skin: str, flesh: str) -> Piece:
    return Piece(
        radius,
        (
            fill_path(PEAR, skin),
            fill_path(PEAR, flesh, scale=0.92),
            fill_oval(2.4, 2, darken_color(flesh, 0.2), x=-4),
            stroke_paths(["M-2,0 L9,0"], 0.12, darken_color(flesh, 0.3)),
        ),
        0.2,
    )


FRUIT = {
    "lemon": _create_citrus(56, "#f7c928", "#fbe264"),
    "lime": _create_citrus(47, "#5da534", "#bfdf6e"),
    "orange_slice": _create_citrus(60, "#f68b1e", "#fba93c"),
    "grapefruit": _create_citrus(66, "#f8a24a", "#f7766a"),
    "lemon_wedge": create_wedge(70, "#f7c928", "#fbe578", stroke_paths(WEDGE_LINES, 0.2, "#fffbe6")),
    "lime_wedge": create_wedge(62, "#4f9a2e", "#c3e277", stroke_paths(WEDGE_LINES, 0.2, "#f4fbdc")),
    "kiwi": create_slice(
        52,
        "#79a92f",
        "#92c63f",
        fill_lobes(16, 7.4, 5, "#bfdf70"),
        fill_disc(2.8, "#f4f6cd"),
        fill_petals(16, 4.4, (0.6, 0.28), "#2c2a1a"),
    ),
    "banana": create_slice(
        43,
        "#f3dc98",
        "#fcf0c4",
        fill_segments(3, 0.5, 5.4, "#f3e1a8"),
        fill_petals(6, 2.4, (0.5, 0.35), "#a07d45"),
    ),
    "strawberry": Piece(
        46,
        (
            fill_path(STRAWBERRY, "#e22c3c"),
            fill_path(STRAWBERRY, "#f7656b", scale=0.84),
            fill_lobes(8, 6, 4, "#fda9a4", aspect=0.85),
            fill_oval(5.4, 1.4, "#fff1ec", x=1.6),
        ),
        0.2,
    ),
    "dipped_strawberry": Piece(
        80,
        (
            fill_path(STRAWBERRY, "#e22c3c"),
            fill_speckles(40, 0.35, "#ffe08a"),
            fill_disc(11, "#46261a", x=-9),
            fill_path("M10,-6 L5,-4.6 L7,-2 L3.4,0 L7,2 L5,4.6 L10,6Z", "#3f9142"),
            stroke_paths(["M-7,-4 L-5,5", "M-4,-6 L-1.6,6"], 0.2, "#8fb85a"),
        ),
        0.6,
    ),
    "blueberry": create_ball(21, "#42519c", fill_lobes(5, 3.6, 2, "#222a5c")),
    "raspberry": _create_bramble("#d92a55"),
    "blackberry": _create_bramble("#38204a"),
    "cherry": create_ball(28, "#8f1230"),
    "grape": create_ball(27, "#84386e", aspect=0.82),
    "pomegranate": Piece(13, (fill_path(SEED, "#cc1840"),), 1),
    "mango": create_cube(29, "#fbab1f"),
    "pineapple": create_cube(31, "#f9d544", stroke_stripes(4, 1, 0.3, "#e5ae22")),
    "pineapple_ring": create_slice(
        135,
        "#eebb2c",
        "#f9d850",
        fill_petals(26, 6, (3, 0.14), "#fdeb9a"),
        stroke_stripes(5, 3, 0.4, "#a8621c"),
        fill_disc(2.6, "#e0b13a"),
        fill_disc(2.2, "#f7f3ea"),
    ),
    "watermelon": create_cube(44, "#f24d5e", fill_petals(2, 3, (0.9, 0.5), "#3a2028")),
    "apple": create_wedge(78, "#d6382f", "#fbeebf"),
    "apple_ring": create_slice(115, "#d6382f", "#fcf3cf"),
    "pear_slice": create_wedge(70, "#9db83f", "#faf3cc"),
    "pear": _create_pear(78, "#9db83f", "#faf3cc"),
    "poached_pear": _create_pear(135, "#8f1c40", "#c94a68"),
    "peach": create_wedge(74, "#e5562f", "#fdb647", fill_oval(4, 1.4, "#ee7a3a", y=-2)),
    "plum": create_slice(
        74, "#6b1a45", "#f0a03c", fill_lobes(9, 5.4, 4, "#e0702f"), fill_oval(3.2, 2.5, "#b4402c")
    ),
    "fig": Piece(
        56,
        (
            fill_path(FIG, "#56284f"),
            fill_path(FIG, "#f7edc9", scale=0.88),
            fill_lobes(12, 6, 5, "#c93a55"),
            fill_petals(11, 3.4, (0.7, 0.25), "#fbd9a0"),
        ),
        0.15,
    ),
    "apricot": create_ball(31, "#f29222", fill_oval(4, 2.4, "#dd7716"), aspect=0.85),
    "date": create_ball(
        44, "#6b3420", stroke_paths(["M-8,1 Q0,4 8,1", "M-7,-2 Q0,-3 7,-1"], 0.25, "#431d10"), aspect=0.52
    ),
    "stuffed_date": Piece(
        135,
        (
            fill_oval(10, 5.2, "#6b3420"),
            fill_speckles(30, 0.9, "#4d2212"),
            fill_lobes(7, 8, 7.2, "#d6a262", aspect=0.32),
        ),
        0.5,
    ),
    "raisin": Piece(14, (fill_lobes(4, 10, 8.4, "#4d2530", aspect=0.7),), 0.6),
    "almond": Piece(22, (fill_path(SEED, "#b9733f"), fill_path(SEED, "#f6e2bb", scale=0.8))),
    "walnut": Piece(
        28,
        (
            fill_lobes(8, 10, 8, "#b98146", aspect=0.8),
            stroke_paths(["M-9,0 L9,0", "M-5,4 Q0,1.6 5,4", "M-5,-4 Q0,-1.6 5,-4"], 0.5, "#7d4e24"),
        ),
        0.5,
    ),
    "hazelnut": create_ball(17, "#b06c36", fill_disc(6, "#ecd0a0", x=6)),
    "peanut": create_ball(16, "#e2b06c", aspect=0.64),
    "cashew": Piece(28, (fill_path(BEAN, "#efcf96"),), 0.6),
    "pistachio": create_ball(15, "#9bbb4d", fill_disc(6, "#96566a", x=9), aspect=0.62),
    "pine_nut": Piece(14, (fill_path(SEED, "#f1d9a0"),), 0.6),
    "pumpkin_seed": Piece(15, (fill_path(SEED, "#62803a"),), 0.7),
    "coffee_bean": create_ball(
        21, "#5a3421", stroke_paths(["M-10,0 Q0,2 10,-1"], 0.6, "#2f190e"), aspect=0.72
    ),
    "sesame": Piece(5.5, (fill_path(SEED, "#fdf2d5"),), 0),
    "black_sesame": Piece(5, (fill_path(SEED, "#3a2f2a"),), 0),
    "chilli_flake": Piece(5.5, (fill_path(CUBE, "#c22a17"),), 0),
    "pepper_grain": Piece(3.6, (fill_path(CUBE, "#40332b"),), 0),
    "cocoa": Piece(3.6, (fill_path(CUBE, "#96562b"),), 0),
    "sugar": Piece(4, (fill_path(CUBE, "#fffdf5"),), 0),
    "cinnamon": Piece(
        95, (fill_box(10, 1.5, "#a75f2e", corner=0.4), stroke_paths(["M-10,.3 L10,0"], 0.14, "#6b3717")), 0.12
    ),
    "star_anise": Piece(
        38, (fill_petals(8, 5, (5, 1.7), "#7a4022"), fill_petals(8, 5.4, (2, 0.6), "#cf9455")), 0.1
    ),
    "chocolate": create_cube(38, "#4d2a1b"),
    "ice": create_cube(46, "#e3f2f7", stroke_paths(["M-4,-2 L-4,4 L2,4"], 0.5, "#ffffff")),
}
