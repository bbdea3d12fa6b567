from io import BytesIO

from PIL import Image

PHOTO_SIZE = (4032, 3024)


def create_photo(size: tuple[int, int] = PHOTO_SIZE) -> bytes:
    """Return a JPEG of smoothed noise, about the file size of a phone's photo of that `size`."""
    channels = [Image.effect_noise((size[0] // 4, size[1] // 4), 40) for _ in "RGB"]
    output = BytesIO()
    Image.merge("RGB", channels).resize(size).save(output, "JPEG", quality=85)
    return output.getvalue()
