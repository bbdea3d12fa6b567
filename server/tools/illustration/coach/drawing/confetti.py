"""Confetti for the celebration illustration."""

from random import Random

from PIL import Image, ImageDraw

from tools.illustration.graphics.point import Point

COLORS = ("#2563eb", "#0ea5e9", "#f59e0b", "#e8557a", "#14b8a6", "#7c3aed")
PIECE_COUNT = 46
SEED = 5


def draw_confetti(image: Image.Image) -> None:
    """Scatter confetti beside the figure, below the status bar and above the floor."""
    random, canvas = Random(SEED), ImageDraw.Draw(image)
    for index in range(PIECE_COUNT):
        side = 1 if index % 2 else -1
        center = Point(
            image.width * (0.5 + side * random.uniform(0.17, 0.47)),
            image.height * (0.2 + 0.5 * index / PIECE_COUNT),
        )
        half_length = Point.from_angle(random.uniform(0, 180), image.width * random.uniform(0.005, 0.011))
        start, end = center - half_length, center + half_length
        canvas.line((start.x, start.y, end.x, end.y), fill=random.choice(COLORS), width=image.width // 110)
