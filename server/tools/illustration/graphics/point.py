"""A 2D point or vector. The y axis points up, and angles are degrees counterclockwise from +x."""

import math
from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class Point:
    x: float
    y: float

    @classmethod
    def from_angle(cls, angle: float, length: float = 1) -> "Point":
        radians = math.radians(angle)
        return cls(length * math.cos(radians), length * math.sin(radians))

    @property
    def length(self) -> float:
        return math.hypot(self.x, self.y)

    @property
    def angle(self) -> float:
        return math.degrees(math.atan2(self.y, self.x))

    @property
    def unit(self) -> "Point":
        """The vector scaled to length 1; the zero vector is returned unchanged."""
        return self / (self.length or 1)

    @property
    def perpendicular(self) -> "Point":
        """The vector rotated 90 degrees counterclockwise."""
        return Point(-self.y, self.x)

    def __add__(self, other: "Point") -> "Point":
        return Point(self.x + other.x, self.y + other.y)

    def __sub__(self, other: "Point") -> "Point":
        return Point(self.x - other.x, self.y - other.y)

    def __mul__(self, factor: float) -> "Point":
        return Point(self.x * factor, self.y * factor)

    def __truediv__(self, divisor: float) -> "Point":
        return Point(self.x / divisor, self.y / divisor)

    def __neg__(self) -> "Point":
        return Point(-self.x, -self.y)

    def rotate(self, angle: float) -> "Point":
        radians = math.radians(angle)
        cosine, sine = math.cos(radians), math.sin(radians)
        return Point(self.x * cosine - self.y * sine, self.x * sine + self.y * cosine)

    def interpolate(self, other: "Point", ratio: float) -> "Point":
        return Point(self.x + (other.x - self.x) * ratio, self.y + (other.y - self.y) * ratio)


ORIGIN = Point(0, 0)
