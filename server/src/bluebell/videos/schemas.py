from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bluebell.content.exercises import Side
from bluebell.content.workouts import Phase
from bluebell.pagination import Page
from bluebell.profiles.models import Level
from bluebell.schemas import Schema
from bluebell.videos.models import Category, Focus


class VideoSummary(Schema):
    id: UUID
    title: str
    category: Category
    level: Level
    focus: Focus
    duration_sec: int
    thumb_url: str
    stream_url: Annotated[str | None, Field(description="Signed. Null when `isLocked`.")]
    kcal_estimate: Annotated[int, Field(description="For the whole video, at the member's weight.")]
    premium: bool
    low_impact: bool
    is_locked: bool
    is_favourite: bool


class VideoPage(Page[VideoSummary]):
    pass


class SpokenCue(Schema):
    at_sec: Annotated[int, Field(description="From the start of the video.")]
    text: str


class VideoSegment(Schema):
    kind: Literal["work", "rest"]
    name: str
    phase: Phase
    start_sec: int
    duration_sec: int
    side: Side | None
    thumb_url: Annotated[str | None, Field(description="Null for a rest and in a filmed video.")]
    tip: str | None
    cues: list[SpokenCue]


class VideoDetail(VideoSummary):
    description: str
    has_own_audio: Annotated[bool, Field(description="The coach speaks in the video, so no cue is spoken.")]
    segments: Annotated[
        list[VideoSegment], Field(description="Contiguous from 0 to `durationSec`, or empty.")
    ]
