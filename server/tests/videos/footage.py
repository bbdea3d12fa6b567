"""Synthetic phone footage: a red picture whose top-left quarter is blue, with an optional tone."""

import io

import av
import numpy as np

WIDTH, HEIGHT = 128, 64
SAMPLE_RATE = 44_100
LOCATION = "+51.5007-000.1246/"
ENCODER_OPTIONS = {"libx264": {}, "libx265": {"x265-params": "log-level=none:pools=none"}}


def _mux_tone(container, stream, duration_sec):
    times = np.arange(SAMPLE_RATE * duration_sec) / SAMPLE_RATE
    samples = (0.5 * np.sin(2 * np.pi * 440 * times)).astype(np.float32)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    container.mux([*stream.encode(frame), *stream.encode(None)])


def create_footage(
    *, codec="libx264", container_format="mp4", rotation=0, has_audio=True, duration_sec=2, is_hdr=False
):
    pixels = np.full((HEIGHT, WIDTH, 3), (200, 30, 30), np.uint8)
    pixels[: HEIGHT // 2, : WIDTH // 2] = (30, 30, 200)
    buffer = io.BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = LOCATION
        video = container.add_stream(codec, 24, options=ENCODER_OPTIONS[codec])
        video.cctx.width, video.cctx.height = WIDTH, HEIGHT
        video.cctx.pix_fmt = "yuv420p10le" if is_hdr else "yuv420p"
        if is_hdr:
            # BT.2020 with the HLG transfer function, as an iPhone records.
            video.cctx.colorspace, video.cctx.color_primaries, video.cctx.color_trc = 9, 9, 18
        video.set_display_rotation(rotation)
        audio = container.add_stream("aac", SAMPLE_RATE, layout="mono") if has_audio else None
        for _ in range(24 * duration_sec):
            container.mux(video.encode(av.VideoFrame.from_ndarray(pixels, format="rgb24")))
        container.mux(video.encode(None))
        if audio:
            _mux_tone(container, audio, duration_sec)
    return buffer.getvalue()
