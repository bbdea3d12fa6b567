import av
import numpy as np
import pytest
from PIL import Image

from bluebell.videos.admin import transcode
from bluebell.videos.admin.transcode import TranscodeError, transcode_video
from tests.videos.footage import HEIGHT, WIDTH, create_footage


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "video.mp4"


@pytest.fixture
def convert(tmp_path, output_path):
    def convert_bytes(content):
        (tmp_path / "source").write_bytes(content)
        return transcode_video(tmp_path / "source", output_path, tmp_path / "thumbnail.webp")

    return convert_bytes


def read_first_frame(path):
    with av.open(path) as container:
        return next(container.decode(video=0))


def find_blue_corner(frame):
    pixels = frame.to_ndarray(format="rgb24")
    corners = {"top left": (4, 4), "top right": (4, -4), "bottom left": (-4, 4), "bottom right": (-4, -4)}
    return max(corners, key=lambda name: pixels[corners[name]][2])


@pytest.mark.parametrize(
    "footage_options",
    [{}, {"codec": "libx265", "container_format": "mov", "is_hdr": True}],
    ids=["h264", "hevc"],
)
def test_output_is_faststart_8_bit_h264(convert, output_path, footage_options):
    result = convert(create_footage(**footage_options))

    with av.open(output_path) as container:
        codec = container.streams.video[0].cctx
        assert (codec.name, codec.pix_fmt, codec.color_trc) == ("h264", "yuv420p", transcode.BT709)
    content = output_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
    assert result.duration_sec == 2


@pytest.mark.parametrize(
    ("rotation", "expected_size", "expected_corner"),
    [
        (0, (WIDTH, HEIGHT), "top left"),
        (90, (HEIGHT, WIDTH), "bottom left"),
        (180, (WIDTH, HEIGHT), "bottom right"),
        (-90, (HEIGHT, WIDTH), "top right"),
    ],
)
def test_rotation_is_applied_to_the_pixels(convert, output_path, rotation, expected_size, expected_corner):
    convert(create_footage(rotation=rotation, has_audio=False))

    frame = read_first_frame(output_path)
    assert ((frame.width, frame.height), frame.rotation) == (expected_size, 0)
    assert find_blue_corner(frame) == expected_corner
    assert Image.open(output_path.with_name("thumbnail.webp")).size == expected_size


def test_location_metadata_is_removed(convert, output_path):
    convert(create_footage())

    with av.open(output_path.with_name("source")) as source, av.open(output_path) as output:
        assert "location" in source.metadata
        assert "location" not in output.metadata


def test_sound_is_kept(convert, output_path):
    result = convert(create_footage())

    with av.open(output_path) as container:
        samples = np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])
    assert result.has_audio
    assert len(samples) / transcode.AUDIO_SAMPLE_RATE == pytest.approx(2, abs=0.1)
    assert np.abs(samples).max() > 0.3


@pytest.mark.parametrize("content", [b"", b"not a video" * 100], ids=["empty", "text"])
def test_a_file_that_is_not_a_video_is_unreadable(convert, content):
    with pytest.raises(TranscodeError) as raised:
        convert(content)

    assert raised.value.failure == "unreadable"


def test_a_truncated_file_is_refused_although_its_header_is_intact(convert, output_path):
    convert(create_footage(duration_sec=8, has_audio=False))
    faststart_content = output_path.read_bytes()
    cut_index = (faststart_content.index(b"mdat") + len(faststart_content)) // 2

    with pytest.raises(TranscodeError):
        convert(faststart_content[:cut_index])


def test_a_video_over_the_duration_limit_is_refused(convert, monkeypatch):
    monkeypatch.setattr(transcode, "MAX_DURATION_SEC", 1)

    with pytest.raises(TranscodeError) as raised:
        convert(create_footage())

    assert raised.value.failure == "too_long"
