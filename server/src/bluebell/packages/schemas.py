from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from bluebell.billing.products import PriceTier
from bluebell.pagination import Page
from bluebell.schemas import RequestSchema, Schema, Text
from bluebell.videos.schemas import VideoSummary

MAX_VIDEO_COUNT = 40


def _check_unique(video_ids: list[UUID]) -> list[UUID]:
    if len(set(video_ids)) != len(video_ids):
        raise ValueError("must not repeat a video")
    return video_ids


class PackageInput(RequestSchema):
    title: Annotated[Text, Field(min_length=1, max_length=60)]
    description: Annotated[Text, Field(max_length=300)]
    video_ids: Annotated[
        list[UUID], Field(min_length=1, max_length=MAX_VIDEO_COUNT), AfterValidator(_check_unique)
    ]
    price_tier: PriceTier
    points_cost: Annotated[int, Field(ge=1, le=5000)]
    is_published: bool


class PackageSummary(Schema):
    id: UUID
    title: str
    description: str
    cover_url: str | None
    video_ids: list[UUID]
    price_tier: PriceTier
    full_product_id: str
    discount_product_id: str
    points_cost: int
    is_published: bool


class PackagePage(Page[PackageSummary]):
    pass


class PackageDetail(PackageSummary):
    videos: list[VideoSummary]
    available_points: Annotated[int, Field(description="The member's balance, less `reservedPoints`.")]
    reserved_points: Annotated[int, Field(description="Held for her redemptions of other packages.")]
