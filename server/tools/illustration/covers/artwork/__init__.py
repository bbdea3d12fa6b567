"""Every piece and sauce that a cover description can name."""

from tools.illustration.covers.artwork.dishes import DISHES
from tools.illustration.covers.artwork.fruit import FRUIT
from tools.illustration.covers.artwork.grains import GRAINS
from tools.illustration.covers.artwork.proteins import PROTEINS
from tools.illustration.covers.artwork.vegetables import VEGETABLES

PIECES = VEGETABLES | FRUIT | PROTEINS | GRAINS | DISHES

SAUCE_COLORS = {
    "white": "#fffcf5",
    "cream": "#faefd2",
    "beige": "#ead3a5",
    "taupe": "#bda585",
    "tan": "#cf9d5e",
    "broth": "#ebc36a",
    "amber": "#cf8a32",
    "brown": "#8f5526",
    "cocoa_brown": "#553020",
    "dark": "#3d2016",
    "yellow": "#f7d977",
    "gold": "#f4bb3c",
    "orange": "#f4982e",
    "coral": "#f07c4a",
    "rust": "#d9652a",
    "red": "#d63d26",
    "maroon": "#9e3520",
    "pink": "#f7aabb",
    "rose": "#f0647a",
    "berry": "#c2508c",
    "beet": "#9c1c45",
    "purple": "#66285a",
    "mint_green": "#d3ecb4",
    "pale_green": "#bbd675",
    "green": "#8cbf4a",
    "deep_green": "#467f33",
}
