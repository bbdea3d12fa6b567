"""Meat, fish, eggs, cheese and tofu."""

from tools.illustration.covers.artwork.shapes import (
    Layer,
    Piece,
    create_chunk,
    create_cube,
    create_slice,
    create_strip,
    darken_color,
    fill_box,
    fill_disc,
    fill_lobes,
    fill_oval,
    fill_path,
    fill_petals,
    fill_speckles,
    lighten_color,
    stroke_paths,
    stroke_stripes,
)

SLICE = "M-10,0 C-9.6,4.2 9,4.4 10,0 C9.6,-3.2 -9,-3.4 -10,0Z"
SLICE_CRUST = "M-11,-1 C-6,1.4 6,1.4 11,-1 V5 H-11Z"
THIGH = "M-10,0 C-10,8 -1,8.4 4,6 C11,4 12,-3 6,-6 C0,-8.4 -10,-8 -10,0Z"
FILLET = "M-9,4 C-3,5.2 4,5 9,3.8 C10.6,3 10.6,-3 9,-3.6 C3,-4.4 -3,-5 -9,-4.6 C-10.6,-4 -10.6,3.4 -9,4Z"
TAPERED_FILLET = "M-10,-2.4 Q-10.6,0 -10,2.4 C-4,4.4 4,3 8,.9 L10,1.9 V-1.9 L8,-.9 C4,-3 -4,-4.4 -10,-2.4Z"
PRAWN = (
    "M8,-2 C12,9 -6,13 -9,2 C-10,-4 -6,-8 -2,-8 L2,-10 L1.4,-5 L-2,-5.6 "
    "C-6,-2 -3,4 1,2.4 C3,1 2,-1 2.6,-2.6 Q6,-5 8,-2Z"
)
MUSSEL = "M-10,0 C-6,5 3,7.4 8,4.4 C12,1 10,-5 4,-5 C-1,-5 -6,-3 -10,0Z"
KOFTA = "M-10,-.16 H-7 C-7,-3 7,-3 7,-.16 H10 V.16 H7 C7,3 -7,3 -7,.16 H-10Z"
EGG = "M-10,0 C-10,9.5 10,9 10.6,0 C10,-9 -10,-9.5 -10,0Z"


def _create_meat_slice(radius: float, flesh: str, crust: str, *details: Layer) -> Piece:
    return Piece(radius, (fill_path(SLICE, flesh), fill_path(SLICE_CRUST, crust), *details), 0.12)


def _create_thigh(color: str) -> Piece:
    layers = (
        fill_path(THIGH, darken_color(color, 0.2)),
        fill_path(THIGH, color, scale=0.84),
        stroke_stripes(4, 3, 0.45, darken_color(color, 0.65)),
        fill_speckles(22, 0.3, "#3f6a2a"),
    )
    return Piece(105, layers, roundness=0.35)


def _create_crumbed_ball(radius: float, color: str) -> Piece:
    layers = (
        fill_lobes(9, 10, 9.5, color),
        fill_speckles(40, 0.8, darken_color(color, 0.4)),
        fill_speckles(26, 0.6, lighten_color(color, 0.3)),
    )
    return Piece(radius, layers, roundness=0.85)


def _create_silver_fish(radius: float) -> Piece:
    layers = (
        fill_path(TAPERED_FILLET, "#dde4e8"),
        fill_path("M-11,.2 Q0,1 11,0 V5 H-11Z", "#6e8797"),
        stroke_stripes(7, 3, 0.16, "#3e4f5c", alpha=0.5),
        fill_speckles(14, 0.9, "#c98f45", alpha=0.35),
    )
    return Piece(radius, layers, roundness=0.1)


PROTEINS = {
    "chicken": _create_meat_slice(94, "#f7e3c4", "#d88f42", fill_speckles(26, 0.6, "#8a4a1c", alpha=0.45)),
    "chicken_chunk": create_chunk(40, "#d9974a", "#f2cf94", stroke_stripes(2, 4, 0.8, "#8a4a1c")),
    "glazed_chunk": create_chunk(42, "#8f4519", "#bd6a28", fill_oval(3, 0.9, "#e7a763", x=-2, y=3)),
    "shredded_chicken": create_strip(42, "#f3dcb6", 2, bend=2),
    "chicken_thigh": _create_thigh("#dd9a45"),
    "dark_thigh": _create_thigh("#a85a26"),
    "katsu": Piece(
        105,
        (
            fill_box(10, 2.5, "#dd9c3e"),
            fill_speckles(170, 0.32, "#f7d485"),
            fill_speckles(90, 0.3, "#ad6a22"),
        ),
        0.15,
    ),
    "beef": _create_meat_slice(62, "#8a4e30", "#5c2f1a"),
    "steak": Piece(
        135,
        (
            fill_path(SLICE, "#5c2f1a"),
            fill_path(SLICE, "#b9765e", scale=0.9),
            fill_oval(7, 1.4, "#d9837c", y=0.3),
        ),
        0.1,
    ),
    "beef_chunk": create_chunk(38, "#55291a", "#7a4128", stroke_stripes(3, 3, 0.3, "#4a2213")),
    "mince": Piece(17, (fill_lobes(5, 10, 7.6, "#7a4429"),), 0.7),
    "pale_mince": Piece(17, (fill_lobes(5, 10, 7.6, "#cfa273"),), 0.7),
    "meatball": _create_crumbed_ball(46, "#a55d30"),
    "falafel": _create_crumbed_ball(54, "#a9772f"),
    "energy_ball": _create_crumbed_ball(68, "#5c3624"),
    "kofta": Piece(
        215,
        (
            fill_path(KOFTA, "#8a4b28"),
            stroke_stripes(9, 4, 0.2, "#40200f"),
            fill_speckles(120, 0.14, "#6f9a45"),
        ),
        0.1,
    ),
    "pork": create_slice(72, "#b9793c", "#e4b97e", stroke_stripes(4, 3, 0.45, "#96551f")),
    "ham": Piece(44, (fill_box(10, 7, "#eb9c98"), stroke_stripes(3, 4, 0.3, "#fbd9d2")), 0.1),
    "bacon": Piece(
        150,
        (
            stroke_paths(["M-10,0 Q-5,2 0,0 T10,0"], 1.9, "#c4553f"),
            stroke_paths(["M-10,.8 Q-5,2.8 0,.8 T10,.8"], 0.4, "#f7d3b0"),
        ),
        0.05,
    ),
    "chorizo": create_slice(34, "#8f2415", "#bd3a1f", fill_speckles(18, 0.8, "#f3a878")),
    "salmon": Piece(
        200,
        (
            fill_path(FILLET, "#f6875a"),
            stroke_stripes(10, 0, 0.17, "#ffd9bf", alpha=0.9),
            stroke_stripes(4, -5, 0.3, "#8f3b19", alpha=0.5),
        ),
        0.2,
        (6, 3),
    ),
    "salmon_flake": create_chunk(36, "#f07c50", "#f9986c", stroke_stripes(3, 0, 0.45, "#ffd9bf")),
    "smoked_salmon": Piece(
        56, (fill_lobes(4, 10, 8.6, "#f67c52", aspect=0.62), stroke_stripes(6, 3, 0.25, "#ffcfb3")), 0.15
    ),
    "white_fish": Piece(
        170,
        (
            fill_path(FILLET, "#fdf6e8"),
            stroke_stripes(8, 0, 0.14, "#e0cba6"),
            fill_speckles(26, 1, "#e9b968", alpha=0.35),
            fill_speckles(50, 0.14, "#40332b"),
        ),
        0.2,
    ),
    "crumbed_fish": Piece(
        220,
        (
            fill_path(FILLET, "#e0a445"),
            fill_speckles(420, 0.22, "#f9dc92"),
            fill_speckles(220, 0.2, "#b06f25"),
        ),
        0.2,
        (3, 2.4),
    ),
    "fish_chunk": create_chunk(44, "#f3e2c2", "#fffaf0", stroke_stripes(3, 0, 0.3, "#dcc59c")),
    "golden_fish": create_chunk(44, "#cf9440", "#f5d89a", stroke_stripes(3, 0, 0.3, "#bd8434")),
    "tuna": create_chunk(30, "#cfa084", "#e6c1a6", stroke_stripes(4, 2, 0.3, "#b5846a")),
    "silver_fish": _create_silver_fish(250),
    "sardine": _create_silver_fish(140),
    "prawn": Piece(
        56,
        (
            fill_path(PRAWN, "#f88c62"),
            fill_disc(5.2, "#ffdcc6", x=-0.6),
            fill_petals(9, 7, (4, 0.3), "#fff1e6"),
            fill_disc(3.6, "#e8552f", x=0.6, y=-8),
        ),
    ),
    "mussel": Piece(
        70,
        (
            fill_path(MUSSEL, "#232a3d"),
            fill_path(MUSSEL, "#a9b4c9", scale=0.8),
            fill_oval(4.6, 2.7, "#f2a04a", x=2, y=0.3),
            stroke_paths(["M-2,0 Q2,1.4 6,0"], 0.2, "#a85a20"),
        ),
        0.25,
    ),
    "scallop": create_slice(
        62,
        "#fbeed5",
        "#f3d49a",
        fill_lobes(11, 7.4, 6.4, "#d08e3c"),
        fill_speckles(12, 0.9, "#9c5a1e", alpha=0.5),
    ),
    "egg": Piece(
        66,
        (
            fill_path(EGG, "#fffefa"),
            fill_disc(4.7, "#fbc53c", x=-1.4),
            fill_disc(3.3, "#f8a11e", x=-1.4),
            fill_oval(1.2, 0.6, "#ffe9a8", x=-2.4, y=1.4),
        ),
        0.22,
    ),
    "fried_egg": Piece(
        100,
        (
            fill_lobes(5, 10, 9.2, "#f3dfb6"),
            fill_lobes(5, 9.5, 8.7, "#fffefa"),
            fill_disc(4.1, "#f39a16", x=0.6),
            fill_disc(3.6, "#fbb92c", x=0.3, y=0.3),
            fill_oval(1.2, 0.7, "#ffeeb8", x=-0.8, y=1.6),
        ),
        0.1,
    ),
    "scramble": Piece(
        29, (fill_lobes(5, 10, 7.6, "#f9d44e", aspect=0.8), fill_speckles(5, 2, "#fdeca0")), 0.5
    ),
    "tofu": create_cube(38, "#dfa550", stroke_stripes(2, 4, 0.7, "#96551f")),
    "white_tofu": create_cube(37, "#fbf3df"),
    "halloumi": create_cube(38, "#f7e4b4", stroke_stripes(3, 4, 0.8, "#b9762c")),
    "feta": create_cube(26, "#fffdf4", fill_petals(3, 4, (0.6, 0.4), "#a9bb80")),
    "curd": Piece(15, (fill_lobes(4, 10, 8.4, "#fffcf2"),), 0.5),
    "mozzarella": Piece(54, (fill_lobes(5, 10, 9.2, "#fffcf0"),), 0.25),
    "parmesan": Piece(34, (fill_path("M-10,-3 L8,-5 L10,3 L-7,4.6Z", "#fbefc4"),), 0.1),
    "cheese": create_strip(26, "#fbd565", 1.5, bend=2),
    "dollop": Piece(
        60,
        (
            fill_lobes(6, 10, 9.2, "#fffdf7"),
            stroke_paths(["M0,0 C3,2 1,5 -2,4 C-8,1 -4,-7 2,-6 Q7,-4 6.6,1"], 0.35, "#e6dcc8"),
        ),
        0.45,
    ),
}
