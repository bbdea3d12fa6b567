"""Vegetables, leaves and herbs."""

from tools.illustration.covers.artwork.shapes import (
    SEED,
    Piece,
    create_ball,
    create_chunk,
    create_cube,
    create_leaf,
    create_slice,
    create_sprig,
    create_strip,
    create_wedge,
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

MUSHROOM = "M-9.5,0 C-10,11 10,11 9.5,0 Q9,-3 3,-2 L3.6,-8.5 Q0,-10 -3.6,-8.5 L-3,-2 Q-9,-3 -9.5,0Z"
ASPARAGUS = "M-10,-.62 L6.4,-.5 C7.6,-1.1 9.4,-.6 10.4,0 C9.4,.6 7.6,1.1 6.4,.5 L-10.2,.62Z"
PAK_CHOI = "M-10,0 C-10,4 -4,3 -1,2 C2,6 10,6 10,0 C10,-6 2,-6 -1,-2 C-4,-3 -10,-4 -10,0Z"
CHILLI = "M-10,1.5 L-7,.6 C-6,3.5 4,2.5 10,-3 C3,-.5 -6,-3.2 -7,-.2 L-10,.7Z"
GINGER = "M-10,-1 Q-10,2 -5,2 Q-2,3 -1,5 Q2,7 2,3 Q6,3 8,5 Q11,4 9,1 Q10,-2 5,-2 Q0,-5 -4,-3 Q-9,-4 -10,-1Z"
BULB = "M-8,0 C-8,10 4,10 7,2 L10.5,.8 V-.8 L7,-2 C4,-10 -8,-10 -8,0Z"
BULB_LINES = [f"M-8,0 Q-1,{bend} 9,0" for bend in (-11, -4, 4, 11)]
ONION_ARC = "M-9,-4 A9,9 0 0 0 9,-4"


def _create_floret(radius: float, color: str, bud_color: str) -> Piece:
    layers = (
        fill_lobes(8, 10, 8.4, color),
        fill_petals(6, 5.8, (3, 3), lighten_color(color, 0.1)),
        fill_disc(3.4, lighten_color(color, 0.2)),
        fill_speckles(46, 0.55, bud_color),
    )
    return Piece(radius, layers, roundness=0.6)


def _create_cucumber(radius: float) -> Piece:
    return create_slice(
        radius,
        "#2f7d3a",
        "#dcf0bb",
        fill_segments(3, 0.6, 6, "#c2e29a"),
        fill_petals(9, 3.8, (1.1, 0.42), "#fbfff0"),
    )


VEGETABLES = {
    "tomato": create_slice(
        34,
        "#e2352b",
        "#f4604a",
        fill_segments(3, 1.6, 7.6, "#cf2f24"),
        fill_petals(6, 5.2, (1, 0.5), "#ffd27a"),
    ),
    "tomato_slice": create_slice(
        62,
        "#d92f26",
        "#f2573f",
        fill_segments(5, 2.4, 7.8, "#c92b20"),
        fill_petals(15, 5.6, (0.8, 0.35), "#ffd27a"),
    ),
    "tomato_dice": create_cube(19, "#e8422f"),
    "cucumber": _create_cucumber(46),
    "large_cucumber": _create_cucumber(88),
    "cucumber_dice": create_cube(21, "#cbe8a2", fill_path("M-9,4.5 H9 V9 H-9Z", "#3c8a41")),
    "cucumber_stick": Piece(
        85, (fill_box(10, 1.9, "#d5edb0", corner=0.5), fill_path("M-10,1 H10 V3 H-10Z", "#2f7d3a")), 0.1
    ),
    "courgette": create_slice(
        50,
        "#3f7d32",
        "#f1e8ad",
        fill_disc(5, "#e9d98c"),
        fill_petals(7, 3.4, (0.9, 0.4), "#fffbe0"),
        fill_speckles(7, 1.2, "#c99a45", alpha=0.4),
    ),
    "aubergine": create_slice(
        68,
        "#43204f",
        "#e8c887",
        fill_petals(12, 4.2, (0.6, 0.3), "#9a6a35"),
        stroke_stripes(4, 3, 0.4, "#8a5426", alpha=0.5),
    ),
    "aubergine_cube": create_cube(30, "#c9985a", fill_path("M-9,3 H9 V9 H-9Z", "#43204f")),
    "red_pepper": create_strip(58, "#e0301e", 1.5, bend=4),
    "yellow_pepper": create_strip(58, "#f8c21c", 1.5, bend=4),
    "green_pepper": create_strip(54, "#4c9a35", 1.5, bend=4),
    "pepper_chunk": create_cube(30, "#dc2f1f"),
    "green_chunk": create_cube(26, "#4c9a35"),
    "red_onion": Piece(50, (stroke_paths([ONION_ARC], 1, "#a23c86"), fill_disc(9.1, "#f5dcee", y=-4)), 0.05),
    "onion_chunk": create_cube(32, "#93387a", stroke_stripes(3, 0, 1, "#f5dcee")),
    "onion": Piece(62, (fill_path(BULB, "#dba25a"), stroke_paths(BULB_LINES, 0.15, "#a96f2f")), 0.9),
    "fried_onion": create_strip(42, "#b8732e", 1, bend=6),
    "spring_onion": create_slice(12, "#4fa23f", "#6fbb4c", fill_disc(5, "#dff2bd")),
    "leek": create_slice(
        30,
        "#8cbf55",
        "#e6f2c0",
        fill_disc(7, "#bfdc8a"),
        fill_disc(5.8, "#f1f7d6"),
        fill_disc(3.4, "#d3e6a0"),
    ),
    "garlic": Piece(52, (fill_path(BULB, "#fbf5ea"), stroke_paths(BULB_LINES, 0.2, "#d6bfc4")), 0.7),
    "garlic_clove": Piece(22, (fill_path(SEED, "#f6e3b0"),), 0.6),
    "ginger": Piece(80, (fill_path(GINGER, "#ddb478"), stroke_stripes(7, 1, 0.12, "#a97d44")), 0.4),
    "chilli": Piece(88, (fill_path(CHILLI, "#dc2626"), fill_disc(3.9, "#3f8f3a", x=-10)), 0.12),
    "chilli_ring": create_slice(
        17, "#dc2626", "#dc2626", fill_disc(6, "#f9a27c"), fill_petals(3, 2.6, (1.8, 1.2), "#fff0c2")
    ),
    "green_chilli": create_slice(
        19, "#3c8a2f", "#4c9a35", fill_disc(6, "#c5e08e"), fill_petals(3, 2.6, (1.8, 1.2), "#fffbe0")
    ),
    "carrot": create_strip(52, "#f8892b", 0.9, bend=1),
    "carrot_coin": create_slice(30, "#ee7a1c", "#f8892b", fill_lobes(7, 4.6, 3.6, "#fcae5a")),
    "carrot_dice": create_cube(15, "#f8892b"),
    "carrot_stick": create_strip(85, "#f8892b", 1.7, bend=0.2),
    "celery": Piece(28, (stroke_paths([ONION_ARC], 2.8, "#a9cf6a"), fill_disc(9.6, "#d7ebaa", y=-4))),
    "radish": create_slice(30, "#dc3866", "#fff5f7", fill_petals(8, 4, (2.6, 0.25), "#f7dde4")),
    "beetroot": create_chunk(36, "#6e1238", "#96204f", stroke_stripes(3, 0, 0.4, "#bd4a76")),
    "broccoli": _create_floret(46, "#2f7a35", "#86c86a"),
    "golden_cauliflower": _create_floret(46, "#f6dc94", "#b9772b"),
    "asparagus": Piece(
        180,
        (
            fill_path(ASPARAGUS, "#74ad42"),
            fill_oval(2.6, 2, "#4a8434", x=9),
            stroke_stripes(6, 6, 0.08, "#39692b"),
        ),
        0.05,
    ),
    "green_bean": create_strip(66, "#55a03a", 1.15, bend=1.4),
    "mangetout": Piece(
        66,
        (
            fill_oval(10, 3, "#74b843"),
            fill_oval(2, 1.8, "#93cd5e", x=-4.6),
            fill_oval(2, 1.8, "#93cd5e"),
            fill_oval(2, 1.8, "#93cd5e", x=4.6),
        ),
        0.2,
    ),
    "pea": create_ball(13, "#6fb83c"),
    "edamame": create_ball(19, "#86c24a", aspect=0.7),
    "corn": create_cube(13, "#f9c825"),
    "mushroom": Piece(
        42,
        (
            fill_path(MUSHROOM, "#8f6240"),
            fill_path(MUSHROOM, "#e3c9a3", scale=0.82),
            fill_oval(2.2, 1.2, "#6b452b", x=5),
            fill_oval(2.2, 1.2, "#6b452b", x=-5),
        ),
        0.2,
    ),
    "potato": Piece(
        42,
        (
            fill_oval(10, 7.8, "#cf9a4e"),
            fill_oval(8.9, 6.7, "#f8de92"),
            fill_speckles(8, 1.6, "#dca343", alpha=0.5),
        ),
    ),
    "potato_slice": create_slice(44, "#eec765", "#fbe9a8"),
    "potato_cube": create_cube(30, "#f2cd6b"),
    "chip": Piece(
        74, (fill_box(10, 1.9, "#f3c65c", corner=0.6), fill_speckles(12, 1.6, "#cf8d32", alpha=0.45)), 0.15
    ),
    "sweet_potato": create_cube(31, "#ef8a2c", fill_speckles(4, 2, "#a8501c", alpha=0.45)),
    "sweet_wedge": create_wedge(95, "#9c4526", "#f2912f", fill_speckles(12, 1, "#b85a1e", alpha=0.5)),
    "avocado": create_wedge(104, "#4f8a2b", "#a9d058", fill_oval(8, 3.6, "#e1eb9a", y=-2.4)),
    "avocado_dice": create_cube(23, "#a9d058"),
    "olive": create_ball(23, "#4a2a42", fill_oval(1.6, 2.4, "#22101d", x=6.5), aspect=0.76),
    "red_cabbage": create_strip(48, "#86308a", 1, bend=5),
    "cabbage": create_strip(48, "#dce9a6", 1, bend=5),
    "beansprout": Piece(
        48, (stroke_paths(["M-10,-2 Q0,5 10,-1"], 1, "#fdf9e7"), fill_disc(3, "#e9d36a", x=10)), 0.1
    ),
    "kimchi": create_chunk(
        32, "#d4421e", "#ee8446", stroke_stripes(3, 3, 0.6, "#fbd3a0"), fill_speckles(12, 0.7, "#a81e12")
    ),
    "nori": Piece(42, (fill_box(10, 5, "#22382a", corner=0.3), stroke_stripes(8, 0, 0.2, "#3c5a42")), 0.05),
    "pak_choi": Piece(
        125,
        (
            fill_path(PAK_CHOI, "#2f8340"),
            fill_path("M-11,-4 L-2,-2.4 L6,-3 L0,-.6 L8,0 L0,.6 L6,3 L-2,2.4 L-11,4Z", "#e4f3c8"),
            stroke_paths(["M-9.5,0 Q-7,3 -1,.7", "M-9.5,0 Q-7,-3 -1,-.7"], 0.12, "#a9cf7a"),
        ),
        0.12,
    ),
    "spinach": create_leaf(58, "#3f9142"),
    "lettuce": create_leaf(74, "#8cc751", fill_lobes(9, 10.4, 9.2, "#8cc751", aspect=0.72)),
    "kale": create_leaf(52, "#2c7040", fill_lobes(13, 10.4, 8, "#2c7040", aspect=0.75)),
    "rocket": create_leaf(62, "#4d9a3c", fill_lobes(7, 10.4, 6, "#4d9a3c", aspect=0.42)),
    "basil": create_leaf(42, "#3a9c47"),
    "mint": create_leaf(35, "#4cb564"),
    "bay": create_leaf(46, "#6c8a45", fill_oval(10, 3.6, "#6c8a45")),
    "coriander": Piece(
        32, (fill_petals(5, 5.2, (4.8, 2.8), "#45a043"), fill_petals(5, 4, (4, 0.25), "#a8d98a")), 0.1
    ),
    "parsley": Piece(17, (fill_lobes(5, 10, 5.5, "#4a9d3f"),), 0.2),
    "herb": Piece(7.5, (fill_lobes(3, 10, 4.5, "#3f8f3a"),), 0),
    "dill": create_sprig(58, "#5aa545", (2.6, 0.28)),
    "rosemary": create_sprig(82, "#47764a", (2, 0.42)),
}
