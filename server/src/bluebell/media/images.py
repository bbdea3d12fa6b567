from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from bluebell.errors import ApiError, TooLargeError, create_field_error

MAX_MEGAPIXELS = 64
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 85

register_heif_opener()


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def _create_pixel_limit_error() -> ApiError:
    return TooLargeError("image_too_many_pixels", f"An image has at most {MAX_MEGAPIXELS} megapixels")


def _decode_upright(file: BinaryIO, max_side_px: int) -> Image.Image:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    # `Image.open` reads only the header, so an oversized image is refused before it is decoded.
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise _create_pixel_limit_error()
    if image.mode == "I;16":
        # Converting 16-bit greyscale clips at 255 instead of scaling.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes by nearest neighbour only.
        image = image.convert("RGBA")
    image.thumbnail((max_side_px, max_side_px))
    return ImageOps.exif_transpose(image).convert("RGBA")


def normalise_image(file: BinaryIO, max_side_px: int) -> EncodedImage:
    """Re-encode `file` as an upright JPEG without metadata. Its bytes alone determine its format."""
    try:
        image = _decode_upright(file, max_side_px)
    except Image.DecompressionBombError as error:
        raise _create_pixel_limit_error() from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise create_field_error(
            "image_invalid", "file", "must be a JPEG, PNG, WebP or HEIC image"
        ) from error

    # A new image inherits no metadata, and gives transparent areas a white background.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), canvas.width, canvas.height)
