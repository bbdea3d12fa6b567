from io import BytesIO

from PIL import Image

PHOTO_SIZE = (4032, 3024)


def create_photo() -> bytes:
    """Return a 12-megapixel JPEG of smoothed noise, about the file size of a phone's photo."""
    channels = [Image.effect_noise((PHOTO_SIZE[0] // 4, PHOTO_SIZE[1] // 4), 40) for _ in "RGB"]
    output = BytesIO()
    Image.merge("RGB", channels).resize(PHOTO_SIZE).save(output, "JPEG", quality=85)
    return output.getvalue()
