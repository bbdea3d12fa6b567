"""Encode frames as H.264 clips that can be joined by stream copy."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.video.reformatter import ColorRange, Colorspace
from PIL import Image

from tools.illustration.coach.rig.animation import FRAME_RATE

CLIP_WIDTH, CLIP_HEIGHT = 960, 720
CONTAINER_OPTIONS = {"movflags": "+faststart", "video_track_timescale": "30000"}
# `stitchable=1` keeps the SPS and PPS identical across clips, which stream copy requires.
ENCODER_OPTIONS = {
    "preset": "medium",
    "tune": "animation",
    "crf": "21",
    "profile": "high",
    "level": "3.1",
    "threads": "1",
    "colorspace": "bt709",
    "color_primaries": "bt709",
    "color_trc": "iec61966-2-1",
    "color_range": "tv",
    "x264-params": "stitchable=1:keyint=150:scenecut=0:ref=3",
}


@contextmanager
def open_clip(path: Path) -> Iterator[Callable[[Image.Image], None]]:
    """Yield a function that appends one frame to the clip at `path`."""
    with av.open(path, "w", options=CONTAINER_OPTIONS) as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options=ENCODER_OPTIONS)
        stream.cctx.width, stream.cctx.height, stream.cctx.pix_fmt = CLIP_WIDTH, CLIP_HEIGHT, "yuv420p"

        def write_frame(image: Image.Image) -> None:
            frame = av.VideoFrame.from_image(image).reformat(
                format="yuv420p", dst_colorspace=Colorspace.ITU709, dst_color_range=ColorRange.MPEG
            )
            container.mux(stream.encode(frame))

        yield write_frame
        container.mux(stream.encode(None))
