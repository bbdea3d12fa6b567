"""The feed's socket events. They carry ids and counts; the app fetches the content that it may see."""

from typing import Literal
from uuid import UUID

from bluebell.schemas import Schema


class PostEvent(Schema):
    post_id: UUID
    author_id: UUID


class PostNewEvent(PostEvent):
    type: Literal["post.new"] = "post.new"
    # Set for each recipient when the event is delivered.
    is_author_followed: bool = False


class PostHiddenEvent(PostEvent):
    """The post left the feed: it was hidden, removed or deleted."""

    type: Literal["post.hidden"] = "post.hidden"


class LikeEvent(PostEvent):
    type: Literal["like"] = "like"
    like_count: int


class CommentEvent(PostEvent):
    """The post's visible comments changed."""

    type: Literal["comment"] = "comment"
    commenter_id: UUID
