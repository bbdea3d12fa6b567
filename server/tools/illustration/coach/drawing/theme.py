"""Color variants of the coach and the room."""

from dataclasses import dataclass

from bluebell.content.exercises import StillTheme
from tools.illustration.graphics.point import Point

SHADOW_COLOR = "#1a1f45"
BLUSH_COLOR = "#ee6a68"
LIGHT_DIRECTION = Point(0.62, 0.78)


@dataclass(frozen=True)
class Theme:
    skin: str
    skin_shadow: str
    lips: str
    hair: str
    hair_highlight: str
    top: str
    top_trim: str
    leggings: str
    leggings_trim: str
    accent: str
    wall: str
    wall_accent: str
    floor: str
    mat: str


THEMES: dict[StillTheme, Theme] = {
    "blue": Theme(
        skin="#f0b897",
        skin_shadow="#c97b5f",
        lips="#cf6468",
        hair="#42282a",
        hair_highlight="#70463f",
        top="#2f6df0",
        top_trim="#1d4ed8",
        leggings="#26324f",
        leggings_trim="#6c9bfa",
        accent="#2563eb",
        wall="#edf2fa",
        wall_accent="#d8e4f8",
        floor="#eddfcf",
        mat="#8fb4f7",
    ),
    "coral": Theme(
        skin="#a3663f",
        skin_shadow="#6a3823",
        lips="#8a343c",
        hair="#1d161d",
        hair_highlight="#443540",
        top="#fb8a73",
        top_trim="#e8634f",
        leggings="#75304f",
        leggings_trim="#fba794",
        accent="#f4705a",
        wall="#fbf3ed",
        wall_accent="#f6dfd2",
        floor="#e7d2ba",
        mat="#e9a79b",
    ),
    "sage": Theme(
        skin="#f5c7ad",
        skin_shadow="#d28c74",
        lips="#dd6f75",
        hair="#a85c2b",
        hair_highlight="#d48c50",
        top="#19968a",
        top_trim="#0f766e",
        leggings="#1b5a5a",
        leggings_trim="#9fe0d3",
        accent="#14a394",
        wall="#f0f5f1",
        wall_accent="#d8e8dd",
        floor="#e9dcc8",
        mat="#b3a8e0",
    ),
    "lilac": Theme(
        skin="#d9a074",
        skin_shadow="#a9663f",
        lips="#b84f58",
        hair="#211a26",
        hair_highlight="#4a3d55",
        top="#9468ee",
        top_trim="#7443d6",
        leggings="#37305c",
        leggings_trim="#c4b0fa",
        accent="#7c4fe0",
        wall="#f4f1fb",
        wall_accent="#e3dbf6",
        floor="#ecdfd0",
        mat="#8fd0c4",
    ),
}
