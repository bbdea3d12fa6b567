from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bluebell.auth.dependencies import CurrentUser, UnsuspendedUser
from bluebell.dependencies import AUTOCOMMIT, Now, SessionDependency
from bluebell.feed import comments, posts
from bluebell.feed.content import delete_own_content
from bluebell.feed.models import Comment, Post
from bluebell.feed.moderation import report_content
from bluebell.feed.schemas import (
    CommentInput,
    FeedPost,
    FeedPostPage,
    FeedScope,
    LikeInput,
    LikeState,
    PostCommentPage,
    PostInput,
    ReportInput,
)
from bluebell.pagination import PageRequestDependency
from bluebell.signing import UrlBuilderDependency

router = APIRouter(tags=["feed"])


@router.get("/posts", dependencies=[AUTOCOMMIT])
async def list_posts(
    user: CurrentUser,
    session: SessionDependency,
    urls: UrlBuilderDependency,
    page: PageRequestDependency,
    scope: FeedScope = FeedScope.EVERYONE,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
) -> FeedPostPage:
    """List posts, newest first."""
    return await posts.list_posts(session, urls, user.id, page, scope, author_id)


@router.post("/posts")
async def create_post(
    body: PostInput, user: UnsuspendedUser, session: SessionDependency, urls: UrlBuilderDependency, now: Now
) -> FeedPost:
    """Create a post under the client's `id`. A repeated request returns the first post."""
    await posts.create_post(session, user.id, body, now)
    return await posts.get_post(session, urls, user.id, body.id)


@router.get("/posts/{post_id}")
async def get_post(
    post_id: UUID, user: CurrentUser, session: SessionDependency, urls: UrlBuilderDependency
) -> FeedPost:
    return await posts.get_post(session, urls, user.id, post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(post_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await delete_own_content(session, Post, post_id, user.id)


@router.put("/posts/{post_id}/like")
async def set_like(
    post_id: UUID, body: LikeInput, user: UnsuspendedUser, session: SessionDependency
) -> LikeState:
    return await posts.set_like(session, user.id, post_id, is_liked=body.is_liked)


@router.post("/posts/{post_id}/reports", status_code=204)
async def report_post(
    post_id: UUID, body: ReportInput, user: UnsuspendedUser, session: SessionDependency, now: Now
) -> None:
    """Report a post. Open reports by three members hide it."""
    await report_content(session, Post, post_id, user.id, body.reason, now)


@router.get("/posts/{post_id}/comments", dependencies=[AUTOCOMMIT])
async def list_comments(
    post_id: UUID,
    user: CurrentUser,
    session: SessionDependency,
    urls: UrlBuilderDependency,
    page: PageRequestDependency,
) -> PostCommentPage:
    """List a post's comments, newest first."""
    return await comments.list_comments(session, urls, user.id, post_id, page)


@router.post("/posts/{post_id}/comments", status_code=204)
async def create_comment(
    post_id: UUID, body: CommentInput, user: UnsuspendedUser, session: SessionDependency, now: Now
) -> None:
    await comments.create_comment(session, user.id, post_id, body, now)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await delete_own_content(session, Comment, comment_id, user.id)


@router.post("/comments/{comment_id}/reports", status_code=204)
async def report_comment(
    comment_id: UUID, body: ReportInput, user: UnsuspendedUser, session: SessionDependency, now: Now
) -> None:
    await report_content(session, Comment, comment_id, user.id, body.reason, now)
