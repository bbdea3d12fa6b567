from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from bluebell.auth.service import mark_user_deleted
from bluebell.media.storage import get_image_path
from tests.media.helpers import encode_image, upload_image


async def download_image(client, upload_response):
    return Image.open(BytesIO((await client.get(upload_response.json()["url"])).content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("PNG", "I;16"),
        ("WEBP", "RGB"),
        ("HEIF", "RGB"),
    ],
)
async def test_image_is_decoded_from_bytes_despite_declared_type(member, client, image_format, mode):
    response = await upload_image(member, encode_image(Image.new(mode, (64, 32)), image_format))

    image = await download_image(client, response)

    assert (image.format, image.size) == ("JPEG", (64, 32))


@pytest.mark.parametrize(
    ("orientation", "red_corner"), [(1, (2, 2)), (3, (37, 17)), (6, (17, 2)), (8, (2, 37))]
)
async def test_image_is_rotated_upright(member, client, orientation, red_corner):
    photo, exif = Image.new("RGB", (40, 20), "black"), Image.Exif()
    photo.paste("red", (0, 0, 10, 10))
    exif[ExifTags.Base.Orientation] = orientation

    image = await download_image(client, await upload_image(member, encode_image(photo, exif=exif)))

    assert image.getpixel(red_corner)[0] > 200


async def test_metadata_is_removed(member, client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = await download_image(
        client, await upload_image(member, encode_image(exif=exif, comment="Home", xmp=b"<x/>"))
    )

    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


async def test_transparency_becomes_white(member, client):
    response = await upload_image(member, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert (await download_image(client, response)).getpixel((4, 4)) == (255, 255, 255)


async def test_large_image_is_resized(member, client):
    response = await upload_image(member, encode_image(Image.new("RGB", (3200, 800))))

    assert (await download_image(client, response)).size == (1600, 400)


@pytest.mark.parametrize(
    "content",
    [b"", b"not an image", encode_image(image_format="GIF"), encode_image()[:-40]],
    ids=["empty", "text", "gif", "truncated"],
)
async def test_unreadable_file_is_refused(member, content):
    assert (await upload_image(member, content)).json()["code"] == "image_invalid"


async def test_image_over_64_megapixels_is_refused(member):
    response = await upload_image(member, encode_image(Image.new("1", (8001, 8000)), "PNG"))

    assert response.json()["code"] == "image_too_many_pixels"


async def test_file_over_20_megabytes_is_refused(member):
    response = await upload_image(member, bytes(21 * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert "20 MB" in response.json()["message"]


async def test_unknown_purpose_is_refused_by_field_name(member):
    assert (await upload_image(member, purpose="banner")).json()["fields"][0]["path"] == "purpose"


async def test_member_cannot_upload_recipe_image(member):
    assert (await upload_image(member, purpose="recipe")).status_code == 403


async def test_retried_upload_returns_same_media(member):
    media_id = uuid4()

    first, second = [await upload_image(member, media_id=media_id) for _ in range(2)]

    assert first.json() == second.json() == (await member.get(f"/media/{media_id}")).json()


async def test_other_member_cannot_read_replace_or_use_media(member, other_member):
    media_id = (await upload_image(member, purpose="avatar")).json()["id"]

    assert (await other_member.get(f"/media/{media_id}")).status_code == 404
    assert (await upload_image(other_member, media_id=media_id)).status_code == 409
    assert (await other_member.patch("/me/profile", json={"avatarMediaId": media_id})).status_code == 404


async def test_signature_does_not_open_other_file(member, client):
    first, second = [(await upload_image(member)).json() for _ in range(2)]

    response = await client.get(first["url"].replace(first["id"], second["id"]))

    assert (response.status_code, response.json()["code"]) == (403, "url_invalid")


async def test_signed_url_expires(member, client, clock):
    url = (await upload_image(member)).json()["url"]

    clock.advance(timedelta(days=2))

    assert (await client.get(url)).json()["code"] == "url_expired"


async def test_image_of_deleted_account_is_not_served(member, client, context):
    url = (await upload_image(member)).json()["url"]

    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())

    assert (await client.get(url)).status_code == 404


async def test_removed_avatar_is_deleted_from_disk(member, context, run_jobs):
    media_id = uuid4()
    await upload_image(member, media_id=media_id, purpose="avatar")
    await member.patch("/me/profile", json={"avatarMediaId": str(media_id)})

    await member.patch("/me/profile", json={"avatarMediaId": None})
    await run_jobs()

    assert not get_image_path(context.settings, member.id, media_id).exists()
