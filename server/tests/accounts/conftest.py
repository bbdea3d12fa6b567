import io
from uuid import uuid4

import pytest
from PIL import Image


@pytest.fixture
def upload_photo():
    async def upload(member, purpose="meal"):
        photo = io.BytesIO()
        Image.new("RGB", (8, 8), "blue").save(photo, "JPEG")
        response = await member.post(
            "/media", data={"id": str(uuid4()), "purpose": purpose}, files={"file": photo.getvalue()}
        )
        return response.raise_for_status().json()

    return upload
