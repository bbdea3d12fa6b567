from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(output, image_format, **options)
    return output.getvalue()


async def upload_image(member, content=None, *, media_id=None, purpose="meal"):
    return await member.post(
        "/media",
        data={"id": str(media_id or uuid4()), "purpose": purpose},
        files={"file": ("notes.txt", encode_image() if content is None else content, "text/plain")},
    )


async def upload_photo(member, purpose="meal"):
    """Require a successful upload, and return its media id."""
    return (await upload_image(member, purpose=purpose)).raise_for_status().json()["id"]
