"""Converts a phone's MP4 or MOV to an upright, faststart H.264 MP4 with none of its metadata."""

from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph

from bluebell.videos.models import TranscodeFailure

MAX_DURATION_SEC = 2 * 60 * 60
MAX_SIDE_PIXELS = 1280
FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 48_000
# A decoded video that is shorter than its header declares by more than this was cut off.
MAX_MISSING_SEC = 1
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_POSITION = 0.25

# FFmpeg's transpose filter arguments for each counter-clockwise display rotation, in degrees.
ROTATION_TRANSPOSES = {90: ["cclock"], 180: ["clock", "clock"], 270: ["clock"]}
SCALE_ARGUMENTS = (
    f"w='min(iw,{MAX_SIDE_PIXELS})':h='min(ih,{MAX_SIDE_PIXELS})':force_original_aspect_ratio=decrease:"
    "force_divisible_by=2:out_range=tv:out_color_matrix=bt709"
)
# Phones record HDR by default. Mapping its colours is slow, so other footage skips it.
HDR_SCALE_ARGUMENTS = f"{SCALE_ARGUMENTS}:out_primaries=bt709:out_transfer=bt709"
# ITU-T H.273 code points.
PQ_TRANSFER = 16
HLG_TRANSFER = 18
BT709 = 1


class TranscodeError(Exception):
    def __init__(self, failure: TranscodeFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


@dataclass(frozen=True)
class TranscodeResult:
    duration_sec: int
    has_audio: bool


class _VideoEncoder:
    """Filters and encodes the frames of one source stream, which `first_frame` describes."""

    def __init__(self, output: OutputContainer, first_frame: av.VideoFrame) -> None:
        self.frame_count = 0
        self._output = output
        self._stream = output.add_stream("libx264", FRAME_RATE, options={"crf": "23", "preset": "veryfast"})
        self._graph = Graph()
        is_hdr = first_frame.color_trc in (PQ_TRANSFER, HLG_TRANSFER)
        transposes = ROTATION_TRANSPOSES.get(first_frame.rotation % 360, [])
        source_arguments = (
            f"video_size={first_frame.width}x{first_frame.height}:pix_fmt={first_frame.format.name}:"
            f"time_base={first_frame.time_base}:colorspace={first_frame.colorspace}:range={first_frame.color_range}"
        )
        self._graph.link_nodes(
            self._graph.add("buffer", source_arguments),
            self._graph.add("fps", f"{FRAME_RATE}:start_time=0"),
            self._graph.add("scale", HDR_SCALE_ARGUMENTS if is_hdr else SCALE_ARGUMENTS),
            self._graph.add("format", "yuv420p"),
            *(self._graph.add("transpose", direction) for direction in transposes),
            # Frames carry the display matrix, which would rotate the upright picture again.
            self._graph.add("sidedata", "mode=delete"),
            self._graph.add("buffersink"),
        ).configure()

    def write(self, frame: av.VideoFrame | None) -> None:
        """Encode `frame`, or flush the filters and the encoder when it is None."""
        self._graph.vpush(frame)
        for filtered_frame in self._pull_frames():
            if self.frame_count == 0:
                self._configure_stream(filtered_frame)
            self._output.mux(self._stream.encode(filtered_frame))
            self.frame_count += 1
        if frame is None:
            self._output.mux(self._stream.encode(None))

    def _configure_stream(self, frame: av.VideoFrame) -> None:
        codec = self._stream.cctx
        codec.width, codec.height, codec.pix_fmt = frame.width, frame.height, frame.format.name
        codec.colorspace = codec.color_primaries = codec.color_trc = BT709
        codec.time_base = Fraction(1, FRAME_RATE)

    def _pull_frames(self) -> Iterator[av.VideoFrame]:
        try:
            while True:
                yield self._graph.vpull()
        except (av.BlockingIOError, av.EOFError):
            return


def _open_source(path: Path) -> InputContainer:
    # The format is fixed because a probed playlist could make FFmpeg open other files or URLs.
    return av.open(path, format="mov")


def _read_header(path: Path) -> tuple[av.VideoFrame, float]:
    """Return the first frame and the declared duration in seconds."""
    with _open_source(path) as source:
        stream = next(iter(source.streams.video), None)
        first_frame = next(source.decode(stream), None) if stream and stream.cctx else None
        if stream is None or first_frame is None:
            raise TranscodeError(TranscodeFailure.UNREADABLE, "The file has no decodable video stream")
        declared_sec = float((stream.duration or 0) * (stream.time_base or 0))
    if declared_sec > MAX_DURATION_SEC:
        raise TranscodeError(TranscodeFailure.TOO_LONG, f"duration={declared_sec} exceeds {MAX_DURATION_SEC}")
    return first_frame, declared_sec


def _encode(source_path: Path, output_path: Path) -> TranscodeResult:
    first_frame, declared_sec = _read_header(source_path)
    with (
        _open_source(source_path) as source,
        av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        video_encoder = _VideoEncoder(output, first_frame)
        # An iPhone adds a spatial audio stream, for which there is no decoder.
        audio_sources = [stream for stream in source.streams.audio if stream.cctx][:1]
        audio_stream = output.add_stream("aac", AUDIO_SAMPLE_RATE, layout="stereo") if audio_sources else None
        source.streams.video[0].cctx.thread_type = "AUTO"
        # Muxing writes the header, which needs the picture size, so audio waits for the first picture.
        audio_packets = []
        for frame in source.decode(source.streams.video[0], *audio_sources):
            if isinstance(frame, av.VideoFrame):
                video_encoder.write(frame)
            elif audio_stream and isinstance(frame, av.AudioFrame):
                audio_packets.extend(audio_stream.encode(frame))
            if video_encoder.frame_count:
                output.mux(audio_packets)
                audio_packets.clear()
        video_encoder.write(None)
        if audio_stream:
            output.mux([*audio_packets, *audio_stream.encode(None)])

    decoded_sec = video_encoder.frame_count / FRAME_RATE
    if decoded_sec < max(1, declared_sec - MAX_MISSING_SEC):
        raise TranscodeError(TranscodeFailure.INCOMPLETE, f"Decoded {decoded_sec} s of {declared_sec} s")
    return TranscodeResult(duration_sec=int(decoded_sec), has_audio=audio_stream is not None)


def _write_thumbnail(video_path: Path, thumbnail_path: Path, duration_sec: int) -> None:
    position_sec = duration_sec * THUMBNAIL_POSITION
    with av.open(video_path) as video:
        video.seek(int(position_sec * av.time_base))
        image = next(frame for frame in video.decode(video=0) if (frame.time or 0) >= position_sec).to_image()
    image.thumbnail(THUMBNAIL_SIZE)
    image.save(thumbnail_path)


def transcode_video(source_path: Path, video_path: Path, thumbnail_path: Path) -> TranscodeResult:
    """Raise `TranscodeError` when the source is at fault, and `OSError` when the disk is."""
    try:
        result = _encode(source_path, video_path)
    except av.FFmpegError as error:
        if isinstance(error, OSError):
            raise
        raise TranscodeError(TranscodeFailure.UNREADABLE, str(error)) from error
    _write_thumbnail(video_path, thumbnail_path, result.duration_sec)
    return result
