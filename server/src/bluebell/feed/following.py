from typing import Any

from sqlalchemy import Select, any_, func, select, true
from sqlalchemy.orm import aliased

from bluebell.auth.models import User
from bluebell.feed.models import ContentState, Follow, Post
from bluebell.feed.visibility import VIEWER_ID, is_user_visible
from bluebell.pagination import PagedQuery


class FollowingQuery(PagedQuery):
    """Limits a statement of posts to the members that the viewer follows, newest first.

    It merges at most one page of index entries per followed member, however much she has posted.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        super().__init__(statement, [Post.sequence_number], descending=True)

    def _build_statement(self, *, has_cursor: bool) -> Select[*tuple[Any, ...]]:
        post = aliased(Post)
        member_posts = select(post.sequence_number).where(
            post.user_id == Follow.followed_id, post.state == ContentState.VISIBLE
        )
        member_page = self._limit_to_page(
            member_posts, [post.sequence_number], has_cursor=has_cursor
        ).lateral()
        followed_posts = (
            select(member_page.c.sequence_number)
            .join_from(Follow, User, User.id == Follow.followed_id)
            .join(member_page, true())
            .where(Follow.user_id == VIEWER_ID, is_user_visible(VIEWER_ID))
            .correlate(None)
        )
        page = self._limit_to_page(followed_posts, [member_page.c.sequence_number], has_cursor=False)
        is_in_page = Post.sequence_number == any_(func.array(page.scalar_subquery()))
        return super()._build_statement(has_cursor=False).where(is_in_page)
