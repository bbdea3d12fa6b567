from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from bluebell.pagination import Page
from bluebell.schemas import Instant, RequestSchema, Schema, Text

MAX_POST_LENGTH = 1000
MAX_COMMENT_LENGTH = 500
MAX_REASON_LENGTH = 200


class FeedScope(StrEnum):
    EVERYONE = "everyone"
    FOLLOWING = "following"


class CommunityMember(Schema):
    id: UUID
    display_name: str
    avatar_url: str | None
    is_coach: bool


class CommunityMemberPage(Page[CommunityMember]):
    pass


class CommunityProfile(CommunityMember):
    """What other members see of her. It holds nothing from her health profile."""

    joined_at: Instant
    post_count: int
    follower_count: int
    following_count: int
    is_followed: bool


class WorkoutAchievement(Schema):
    type: Literal["workout"] = "workout"
    video_id: UUID
    title: str
    duration_sec: int
    kcal_burned: int
    # Not in the snapshot: it depends on the address by which the API is reached.
    thumb_url: str | None = None


class WalkAchievement(Schema):
    type: Literal["walk"] = "walk"
    distance_m: int
    duration_sec: int
    elevation_gain_m: int


class WeightAchievement(Schema):
    type: Literal["weight"] = "weight"
    change_kg: float
    day_count: int


Achievement = Annotated[WorkoutAchievement | WalkAchievement | WeightAchievement, Field(discriminator="type")]


class AttachmentReference(RequestSchema):
    type: Literal["workout", "walk", "weight"]
    ref_id: UUID


class PostInput(RequestSchema):
    id: UUID
    text: Annotated[Text, Field(max_length=MAX_POST_LENGTH)]
    photo_media_id: UUID | None = None
    attachment: AttachmentReference | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.photo_media_id or self.attachment):
            raise ValueError("one of text, photoMediaId and attachment is required")
        return self


class FeedPost(Schema):
    id: UUID
    author: CommunityMember
    text: str
    photo_url: str | None
    photo_aspect_ratio: float | None
    attachment: Achievement | None
    like_count: int
    comment_count: int
    is_liked: bool
    hidden: bool
    created_at: Instant


class FeedPostPage(Page[FeedPost]):
    pass


class LikeInput(RequestSchema):
    is_liked: bool


class LikeState(Schema):
    is_liked: bool
    like_count: int


class CommentInput(RequestSchema):
    id: UUID
    text: Annotated[Text, Field(min_length=1, max_length=MAX_COMMENT_LENGTH)]


class PostComment(Schema):
    id: UUID
    author: CommunityMember
    text: str
    hidden: bool
    created_at: Instant


class PostCommentPage(Page[PostComment]):
    pass


class ReportInput(RequestSchema):
    reason: Annotated[Text, Field(min_length=1, max_length=MAX_REASON_LENGTH)]


class ModerationAction(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    REMOVE = "remove"


class ModerationInput(RequestSchema):
    action: ModerationAction


class ReasonCount(Schema):
    reason: str
    count: int


class ModerationItem(Schema):
    type: Literal["post", "comment"]
    id: UUID
    author: CommunityMember
    is_author_suspended: bool
    text: str
    photo_url: str | None
    photo_aspect_ratio: float | None
    hidden: bool
    reasons: list[ReasonCount]
    created_at: Instant


class ModerationItemPage(Page[ModerationItem]):
    pass


class SuspensionInput(RequestSchema):
    is_suspended: bool
