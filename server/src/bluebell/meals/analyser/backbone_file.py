"""Where the backbone's file is, and how it is downloaded."""

import hashlib
from pathlib import Path

import pooch

BACKBONE_FILE_NAME = "efficientnet-edgetpu-L_quant_embedding_extractor.tflite"
BACKBONE_URL = (
    "https://raw.githubusercontent.com/google-coral/test_data/"
    f"104342d2d3480b3e66203073dac24f4e2dbb4c41/{BACKBONE_FILE_NAME}"
)
BACKBONE_SHA256 = "377f55907731363845ea136acdb7c3d994ff54ef7d42575dddf11dc8d8fb2285"
CACHED_BACKBONE_PATH: Path = pooch.os_cache("bluebell") / BACKBONE_FILE_NAME
DOWNLOAD_TIMEOUT_SEC = 10


class BackboneFileError(Exception):
    """The backbone's file is missing, or is not the one that the heads were trained on."""


def read_backbone_file(path: Path) -> bytes:
    try:
        content = path.read_bytes()
    except OSError as error:
        raise BackboneFileError(f"Cannot read {path}: {error.strerror}") from error
    if hashlib.sha256(content).hexdigest() != BACKBONE_SHA256:
        raise BackboneFileError(f"The SHA-256 of {path} must be {BACKBONE_SHA256}")
    return content


def download_backbone_file(path: Path, url: str = BACKBONE_URL) -> None:
    """Download the backbone to `path`, unless it is already there."""
    downloader = pooch.HTTPDownloader(timeout=DOWNLOAD_TIMEOUT_SEC)
    pooch.get_logger().setLevel("WARNING")
    try:
        pooch.retrieve(url, BACKBONE_SHA256, fname=path.name, path=path.parent, downloader=downloader)
    except OSError as error:
        raise BackboneFileError(f"Cannot download {path.name} ({type(error).__name__})") from error
    except ValueError as error:
        raise BackboneFileError(f"The SHA-256 of the download must be {BACKBONE_SHA256}") from error
