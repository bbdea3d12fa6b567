from datetime import timedelta
from importlib.resources import files
from uuid import UUID, uuid5

import yaml
from pydantic import BaseModel
from sqlalchemy.dialects.postgresql import insert

from bluebell.billing.models import Package
from bluebell.billing.products import PriceTier
from bluebell.content.workouts import get_workout_id
from bluebell.context import Context

PACKAGE_NAMESPACE = UUID("b7a4f0de-3c19-4e62-8f55-0a9d61c2e847")


class StarterPackage(BaseModel):
    slug: str
    title: str
    description: str
    price_tier: PriceTier
    points_cost: int
    workouts: list[str]


def load_starter_packages() -> list[StarterPackage]:
    rows = yaml.safe_load(files("bluebell.content").joinpath("packages.yaml").read_bytes())
    return [StarterPackage.model_validate(row) for row in rows]


async def seed_starter_packages(context: Context) -> None:
    """Insert the starter packages that are missing. An existing row may hold an admin's edits."""
    now = context.clock.now()
    rows = [
        package.model_dump(exclude={"slug", "workouts"})
        | {
            "id": uuid5(PACKAGE_NAMESPACE, package.slug),
            "video_ids": [get_workout_id(slug) for slug in package.workouts],
            # Lists are newest first, so this keeps the file's order.
            "created_at": now - timedelta(seconds=index + 1),
        }
        for index, package in enumerate(load_starter_packages())
    ]
    async with context.begin() as session:
        await session.execute(insert(Package).on_conflict_do_nothing(), rows)
