"""Posts and follows in bulk."""

from sqlalchemy import text

from bluebell.context import Context

_MEMBERS = "(SELECT array_agg(id) AS ids FROM users WHERE has_profile AND deleted_at IS NULL) AS members"
# Every new post gets three likes and one comment.
_INSERT_POSTS = f"""
WITH new_posts AS (
    INSERT INTO posts (id, user_id, text, state, created_at)
    SELECT gen_random_uuid(), ids[1 + n % cardinality(ids)], repeat('word ', 30), 'visible',
        now() - interval '2 days'
    FROM {_MEMBERS}, generate_series((SELECT count(*) + 1 FROM posts), :post_count) AS n
    RETURNING id, user_id, created_at
), new_likes AS (
    INSERT INTO likes (post_id, user_id)
    SELECT new_posts.id, likers.id FROM new_posts, (SELECT id FROM users LIMIT 3) AS likers
)
INSERT INTO comments (id, post_id, user_id, text, state, created_at)
SELECT gen_random_uuid(), id, user_id, 'Well done', 'visible', created_at FROM new_posts
"""
# Every member with Premium follows 20 others.
_INSERT_FOLLOWS = f"""
INSERT INTO follows (user_id, followed_id)
SELECT user_id, followed_id
FROM (
    SELECT user_id, ids[1 + abs(hashtext(user_id::text || n) % cardinality(ids))] AS followed_id
    FROM {_MEMBERS}, entitlements, generate_series(1, 20) AS n
    WHERE user_id NOT IN (SELECT user_id FROM follows)
) AS pairs
WHERE user_id <> followed_id
ON CONFLICT DO NOTHING
"""


async def grow_community(context: Context, post_count: int) -> None:
    async with context.begin() as session:
        await session.execute(text(_INSERT_POSTS), {"post_count": post_count})
        await session.execute(text(_INSERT_FOLLOWS))
