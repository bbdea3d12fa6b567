from typing import Annotated
from uuid import UUID

from pydantic import Field

from bluebell.pagination import Page
from bluebell.profiles.models import Level
from bluebell.schemas import Count, Schema, Text
from bluebell.videos.models import Category, Focus, TranscodeFailure, VideoStatus

MAX_CUE_COUNT = 200

VideoTitle = Annotated[Text, Field(min_length=1, max_length=60)]


class TimedCue(Schema):
    at_sec: Count
    name: Annotated[Text, Field(min_length=1, max_length=40)]
    tip: Annotated[Text, Field(max_length=120)]


class VideoInput(Schema):
    title: VideoTitle
    description: Annotated[Text, Field(max_length=500)]
    category: Category
    level: Level
    focus: Focus
    premium: bool
    low_impact: bool
    has_own_audio: Annotated[bool, Field(description="Ignored for a starter workout.")]
    cues: Annotated[
        list[TimedCue], Field(max_length=MAX_CUE_COUNT, description="Ignored for a starter workout.")
    ]


class AdminVideo(VideoInput):
    id: UUID
    status: VideoStatus
    failure: TranscodeFailure | None
    is_filmed: bool
    duration_sec: Annotated[int, Field(description="0 until the transcode has finished.")]
    thumb_url: str | None
    stream_url: str | None


class AdminVideoPage(Page[AdminVideo]):
    pass
