import csv
import io
from datetime import timedelta
from uuid import uuid4
from zipfile import ZipFile

import gpxpy
import pytest

from bluebell.accounts.export import INTERNAL_TABLE_NAMES
from bluebell.accounts.export_formats import encode_csv, encode_walk_gpx
from bluebell.registry import RECORD_TYPES
from tests.accounts.synthetic_rows import fill_tables, list_owned_tables
from tests.media.helpers import upload_image, upload_photo


async def create_export_url(member):
    return (await member.post("/me/export")).json()["url"]


async def download_archive(member):
    response = await member.get(await create_export_url(member))
    return ZipFile(io.BytesIO(response.raise_for_status().content))


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def build_food(name):
    instant = "2027-01-11T09:00:00Z"
    nutrition = {"kcal": 100, "proteinG": 1, "carbG": 2, "fatG": 3}
    entry = {"at": instant, "date": "2027-01-11", "meal": "lunch", "source": "manual", "name": name}
    return {"id": str(uuid4()), "updatedAt": instant, **entry, **nutrition}


async def push_food(member, *records):
    (await member.put("/sync/food", json={"records": records})).raise_for_status()


async def test_export_has_a_csv_for_every_owned_table(create_member, context):
    member = await create_member(onboard=False)
    await fill_tables(context, member.id, "member")

    archive = await download_archive(member)

    table_names = {name.removesuffix(".csv") for name in archive.namelist() if name.endswith(".csv")}
    assert table_names >= {table.name for table in list_owned_tables()} - INTERNAL_TABLE_NAMES
    assert table_names >= {record_type.model.__tablename__ for record_type in RECORD_TYPES}
    assert table_names.isdisjoint({"apple_tokens", "user_sessions"})


async def test_export_has_nothing_of_another_member(member, create_member, context):
    other_member = await create_member(onboard=False)
    await fill_tables(context, other_member.id, "other-member")
    await upload_photo(other_member)

    archive = await download_archive(member)

    content = b"".join(name.encode() + archive.read(name) for name in archive.namelist())
    for value in ("other-member", other_member.email, str(other_member.id), "photos/"):
        assert value.encode() not in content


async def test_food_names_stay_text_in_a_spreadsheet(member):
    await push_food(member, build_food("=1+1"), build_food('Борщ, "寿司" 🍣'))

    content = (await download_archive(member)).read("food_entries.csv")

    assert content.startswith(b"\xef\xbb\xbf")
    assert {row["name"] for row in parse_csv(content)} == {"'=1+1", 'Борщ, "寿司" 🍣'}


async def test_deleted_record_is_left_out(member):
    kept, deleted = build_food("Apple"), build_food("Cake")
    await push_food(member, kept, deleted)
    await push_food(member, {"id": deleted["id"], "updatedAt": "2027-01-11T10:00:00Z", "isDeleted": True})

    rows = parse_csv((await download_archive(member)).read("food_entries.csv"))

    assert [row["id"] for row in rows] == [kept["id"]]


@pytest.mark.parametrize("table_name", ["walks", "routes"])
async def test_each_walk_and_route_has_a_gpx_file_named_by_its_id(create_member, context, table_name):
    member = await create_member(onboard=False)
    await fill_tables(context, member.id, "member")

    archive = await download_archive(member)

    (row,) = parse_csv(archive.read(f"{table_name}.csv"))
    gpx = gpxpy.parse(archive.read(f"{table_name}/{row['id']}.gpx").decode())
    point = gpx.routes[0].points[0] if gpx.routes else gpx.tracks[0].segments[0].points[0]
    assert (point.latitude, point.longitude) == (51.5, -0.1)


async def test_export_has_her_photos(member):
    photo = (await upload_image(member)).json()

    archive = await download_archive(member)

    assert archive.read(f"photos/meal/{photo['id']}.jpg") == (await member.get(photo["url"])).content


async def test_export_url_expires(member, client, clock):
    url = await create_export_url(member)

    clock.advance(timedelta(minutes=10))

    assert (await client.get(url)).json()["code"] == "url_expired"


async def test_signing_out_revokes_the_export_url(member, client):
    url = await create_export_url(member)

    await member.post("/auth/sign-out")

    assert (await client.get(url)).status_code == 404


@pytest.mark.parametrize("text", ["=1+1", "+44", "-5 kg", "@name", "\t=1+1"])
def test_formula_prefix_is_escaped(text):
    assert parse_csv(encode_csv(["name"], [[text]])) == [{"name": f"'{text}"}]


@pytest.mark.parametrize("text", ["007", "1/2", "1e5", "12:30", "50%", "$5"])
def test_text_that_looks_like_a_number_is_escaped(text):
    assert parse_csv(encode_csv(["name"], [[text]])) == [{"name": f"'{text}"}]


def test_text_that_only_starts_with_a_number_is_unchanged():
    assert parse_csv(encode_csv(["name"], [["2 eggs"]])) == [{"name": "2 eggs"}]


def test_negative_number_stays_a_number():
    assert encode_csv(["delta"], [[-150]]).endswith(b"\r\n-150\r\n")


def test_walk_gpx_starts_a_segment_at_each_break():
    track = [
        {"lat": 51.5, "lng": -0.1, "ele": 12.5, "t": 1_799_658_000_000},
        {"lat": 51.501, "lng": -0.1, "ele": None, "t": 1_799_658_060_000},
        {"lat": 51.51, "lng": -0.1, "ele": None, "t": 1_799_658_600_000, "break_before": "gap"},
    ]

    segments = gpxpy.parse(encode_walk_gpx(track).decode()).tracks[0].segments

    assert [len(segment.points) for segment in segments] == [2, 1]
    point = segments[0].points[0]
    assert (point.latitude, point.elevation, point.time.isoformat()) == (
        51.5,
        12.5,
        "2027-01-11T09:00:00+00:00",
    )
