"""Composite the room, contact shadows and the coach into images."""

import cairo
from PIL import Image

from tools.illustration.coach.drawing.front_figure import draw_front_figure
from tools.illustration.coach.drawing.room import draw_room
from tools.illustration.coach.drawing.side_figure import draw_side_figure
from tools.illustration.coach.drawing.theme import SHADOW_COLOR, Theme
from tools.illustration.coach.rig.animation import Frame
from tools.illustration.coach.rig.camera import Camera
from tools.illustration.coach.rig.skeleton import Skeleton
from tools.illustration.graphics.geometry import clamp_unit
from tools.illustration.graphics.painting import Context, convert_to_image, fill_soft_ellipse
from tools.illustration.graphics.point import Point


def _draw_contact_shadows(context: Context, skeleton: Skeleton) -> None:
    sole = Point(6, -6) if skeleton.view == "side" else Point(0, -7)
    # (position, shadow radius, height of the position when it touches the floor)
    occluders = [
        (skeleton.spine.hip, 22, 12),
        (skeleton.spine.map_point(Point(0, 36)), 24, 9),
        (skeleton.map_head_point(Point(0, 4)), 15, 10),
    ]
    for leg in skeleton.legs:
        occluders += [(leg.map_end_point(sole), 17, 3), (leg.joint, 15, 5)]
    occluders += [(arm.map_end_point(Point(4, 0)), 13, 3) for arm in skeleton.arms]
    for position, radius, contact_height in occluders:
        center, clearance = Point(position.x, 0.4), position.y - contact_height
        ambient_alpha = 0.045 * clamp_unit(1 - clearance / 130)
        fill_soft_ellipse(
            context, center, SHADOW_COLOR, radius_x=radius * 1.7, radius_y=7, alpha=ambient_alpha
        )
        contact_alpha = 0.2 * clamp_unit(1 - clearance / 12)
        fill_soft_ellipse(context, center, SHADOW_COLOR, radius_x=radius, radius_y=3, alpha=contact_alpha)


class Scene:
    """Draws the room once and reuses it for each frame."""

    def __init__(self, camera: Camera, theme: Theme, *, wall_x: float | None, width: int) -> None:
        self._camera = camera
        self._theme = theme
        self._pixels_per_cm = width / camera.width
        self._size = width, round(camera.height * self._pixels_per_cm)
        self._background = cairo.ImageSurface(cairo.FORMAT_RGB24, *self._size)
        context = cairo.Context(self._background)
        self._apply_camera(context)
        draw_room(context, camera, theme, wall_x=wall_x)

    def _apply_camera(self, context: Context) -> None:
        width, height = self._size
        context.translate(width / 2, height)
        context.scale(self._pixels_per_cm, -self._pixels_per_cm)
        context.translate(-self._camera.center_x, -self._camera.bottom)

    def render_frame(self, frame: Frame) -> Image.Image:
        surface = cairo.ImageSurface(cairo.FORMAT_RGB24, *self._size)
        context = cairo.Context(surface)
        context.set_source_surface(self._background)
        context.paint()
        self._apply_camera(context)
        _draw_contact_shadows(context, frame.skeleton)
        draw_figure = draw_side_figure if frame.skeleton.view == "side" else draw_front_figure
        draw_figure(context, frame, self._theme)
        return convert_to_image(surface)
