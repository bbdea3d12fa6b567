from datetime import timedelta
from uuid import uuid4


async def get_days(member):
    return (await member.get("/plan")).json()["days"]


async def get_states(member, day_count):
    return [day["state"] for day in await get_days(member)][:day_count]


async def get_balance(member):
    return (await member.get("/points")).json()["balance"]


def build_workout(video, started_at, **overrides):
    """Return a record of `video` played to its end."""
    return {
        "id": str(uuid4()),
        "updatedAt": (started_at + timedelta(seconds=video["durationSec"])).isoformat(),
        "isDeleted": False,
        "videoId": video["id"],
        "date": started_at.date().isoformat(),
        "startedAt": started_at.isoformat(),
        "completedSec": video["durationSec"],
        "completed": True,
        "kcalBurned": video["kcalEstimate"],
        "title": video["title"],
    } | overrides


def build_day_workout(day, started_at, **overrides):
    return build_workout(day["video"], started_at, planDayId=day["id"], **overrides)


def build_day_record(day, state, at):
    return {
        "id": day["id"],
        "updatedAt": at.isoformat(),
        "isDeleted": False,
        "date": at.date().isoformat(),
        "state": state,
    }
