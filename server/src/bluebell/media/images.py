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
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy in which transparent areas are white."""
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def normalise_image(file: BinaryIO, max_side_px: int) -> EncodedImage:
    """Re-encode `file` as an upright JPEG without metadata. Its bytes alone determine its format."""
    try:
        image = _convert_to_rgb(_decode_upright(file, max_side_px))
    except Image.DecompressionBombError as error:
        raise _create_pixel_limit_error() from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise create_field_error(
            "image_invalid", "file", "must be a JPEG, PNG, WebP or HEIC image"
        ) from error

    # Pillow copies parts of `info`, such as the comment, into the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), image.width, image.height)
