"""The areas of a vessel that food is arranged in."""

import math
from dataclasses import dataclass
from random import Random

from tools.illustration.graphics.geometry import Polygon, sample_spline
from tools.illustration.graphics.point import ORIGIN, Point

ELLIPSE_EXPONENT = 2
RECTANGLE_EXPONENT = 12
CANDIDATE_COUNT = 10

# The center and half size of each named region, as ratios of its parent's half size.
SUBREGIONS = {
    "inner": (ORIGIN, Point(0.78, 0.78)),
    "centre": (ORIGIN, Point(0.47, 0.47)),
    "left": (Point(-0.36, 0), Point(0.62, 0.84)),
    "right": (Point(0.54, 0), Point(0.45, 0.72)),
    "back": (Point(0, 0.47), Point(0.76, 0.5)),
    "front": (Point(0, -0.33), Point(0.84, 0.62)),
    "back_left": (Point(-0.4, 0.46), Point(0.47, 0.44)),
    "back_right": (Point(0.45, 0.45), Point(0.45, 0.43)),
    "rim": (Point(0, 1.04), Point(1, 0.2)),
}


@dataclass(frozen=True)
class Region:
    """A superellipse: an ellipse at `exponent` 2 that approaches a rectangle as `exponent` grows."""

    center: Point
    half_width: float
    half_height: float
    exponent: float = ELLIPSE_EXPONENT
    # The outline of the vessel's inside, when liquid fills it to the wall.
    wall: Polygon | None = None

    @property
    def area(self) -> float:
        return self.half_width * self.half_height * (math.pi if self.is_elliptical else 4)

    @property
    def is_elliptical(self) -> bool:
        return self.exponent == ELLIPSE_EXPONENT

    def to_point(self, ratio: Point) -> Point:
        return self.center + Point(ratio.x * self.half_width, ratio.y * self.half_height)

    def select(self, name: str) -> "Region":
        center, size = SUBREGIONS[name]
        return Region(
            self.to_point(center), size.x * self.half_width, size.y * self.half_height, self.exponent
        )

    def inset(self, margin: float) -> "Region":
        return Region(
            self.center, max(1, self.half_width - margin), max(1, self.half_height - margin), self.exponent
        )

    def contains(self, point: Point) -> bool:
        offset = point - self.center
        return (
            math.pow(abs(offset.x) / self.half_width, self.exponent)
            + math.pow(abs(offset.y) / self.half_height, self.exponent)
            <= 1
        )

    def get_edge_point(self, angle: float, ratio: float = 1) -> Point:
        direction = Point.from_angle(angle)
        norm = math.pow(
            abs(direction.x) ** self.exponent + abs(direction.y) ** self.exponent, 1 / self.exponent
        )
        return self.to_point(direction * (ratio / norm))

    def build_outline(self) -> list[Point]:
        return [self.get_edge_point(angle) for angle in range(0, 360, 2)]

    def build_blob(self, random: Random) -> list[Point]:
        """Build the irregular outline of something poured or spread."""
        points = [self.get_edge_point(angle, random.uniform(0.93, 1)) for angle in range(0, 360, 20)]
        return sample_spline(points, is_closed=True)

    def sample_point(self, random: Random) -> Point:
        while True:
            point = self.to_point(Point(random.uniform(-1, 1), random.uniform(-1, 1)))
            if self.contains(point):
                return point

    def sample_spaced_points(self, random: Random, count: int) -> list[Point]:
        """Mitchell's best-candidate sampling: each point is the candidate farthest from the earlier ones."""
        chosen: list[tuple[float, float]] = []
        for _ in range(count):
            candidates = [self.sample_point(random) for _ in range(CANDIDATE_COUNT)]
            best = max(
                candidates,
                key=lambda point: min((math.dist((point.x, point.y), other) for other in chosen), default=0),
            )
            chosen.append((best.x, best.y))
        return [Point(x, y) for x, y in chosen]

    def sample_dense_points(self, random: Random, spacing: float) -> list[Point]:
        """Return the points of a jittered grid in random order."""
        column_count, row_count = (math.ceil(size / spacing) for size in (self.half_width, self.half_height))
        points = [
            self.center + Point(column + random.uniform(-0.4, 0.4), row + random.uniform(-0.4, 0.4)) * spacing
            for column in range(-column_count, column_count + 1)
            for row in range(-row_count, row_count + 1)
        ]
        random.shuffle(points)
        return [point for point in points if self.contains(point)]
