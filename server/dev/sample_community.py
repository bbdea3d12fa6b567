"""Sample members, posts and a live session, so that the Community tab has something to show."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.content.recipe_catalogue import COVERS_DIRECTORY
from bluebell.context import Context
from bluebell.feed.models import Comment, Like, Post
from bluebell.feed.schemas import Achievement, WalkAchievement, WeightAchievement, WorkoutAchievement
from bluebell.live_sessions import service as live_sessions
from bluebell.live_sessions.models import Question
from bluebell.live_sessions.schemas import LiveSessionInput
from bluebell.media.models import MediaPurpose
from bluebell.media.service import store_image
from bluebell.videos.models import Category, Video
from dev.logins import DISPLAY_NAMES, LoginKind, prepare_account

COACH = DISPLAY_NAMES[LoginKind.COACH]
MEMBER_NAMES = [f"Sample member {letter}" for letter in "ABCDE"]
MEMBER_A, MEMBER_B, MEMBER_C, MEMBER_D, MEMBER_E = MEMBER_NAMES
QUESTIONS = {
    MEMBER_A: "Is it all right to train on a fasting day?",
    MEMBER_C: "What can I do instead of lunges when my knees complain?",
    MEMBER_E: "How do I stop my neck taking over in crunches?",
}


@dataclass(frozen=True)
class SamplePost:
    author: str
    age_minutes: int
    text: str
    like_count: int
    achievement: Achievement | None = None
    comments: tuple[tuple[str, str], ...] = ()
    photo_path: Path | None = None

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, f"bluebell:sample-post:{self.text}")


def list_sample_posts(video: Video) -> list[SamplePost]:
    """Return the posts, oldest first."""
    workout = WorkoutAchievement(
        video_id=video.id, title=video.title, duration_sec=video.duration_sec, kcal_burned=64
    )
    return [
        SamplePost(
            MEMBER_D, 3000, "Slow and steady, and not one evening of feeling hungry.", 5,
            WeightAchievement(change_kg=-2.1, day_count=28),
            ((MEMBER_E, "That's the way to do it!"),),
        ),
        SamplePost(
            MEMBER_E, 1500, "Any ideas for a high-protein breakfast that isn't eggs again?", 2,
            comments=((MEMBER_C, "Greek yoghurt and berries."), (COACH, "Beans on toast counts too.")),
        ),
        SamplePost(COACH, 300, "A missed day is not a failed plan. Pick up where you left off. 💙", 5),
        SamplePost(
            MEMBER_B, 70, "Took the long way home along the river instead of the bus.", 3,
            WalkAchievement(distance_m=4210, duration_sec=3120, elevation_gain_m=34),
        ),
        SamplePost(
            MEMBER_C, 45, "Made this for lunch and it kept me full until dinner.", 4,
            photo_path=COVERS_DIRECTORY / "baja_fish_tacos.webp",
        ),
        SamplePost(
            MEMBER_A, 12, "First time holding the wall sit all the way through!", 4,
            workout,
            ((MEMBER_B, "My legs shake just reading this. Well done!"), (COACH, "Brilliant work.")),
        ),
    ]  # fmt: skip


async def prepare_members(session: AsyncSession, context: Context) -> dict[str, UUID]:
    user_ids = {}
    for index, name in enumerate(MEMBER_NAMES):
        email = f"sample-{index}@example.com"
        user_ids[name] = (
            await prepare_account(session, context, LoginKind.FREE, email, display_name=name)
        ).id
    user_ids[COACH] = (await prepare_account(session, context, LoginKind.COACH, "coach@example.com")).id
    return user_ids


async def add_post(
    session: AsyncSession, sample: SamplePost, user_ids: dict[str, UUID], now: datetime
) -> None:
    created_at = now - timedelta(minutes=sample.age_minutes)
    session.add(
        Post(
            id=sample.id,
            user_id=user_ids[sample.author],
            text=sample.text,
            photo_media_id=sample.id if sample.photo_path else None,
            attachment=sample.achievement.model_dump(mode="json") if sample.achievement else None,
            created_at=created_at,
        )
    )
    await session.flush()
    session.add_all(
        Like(post_id=sample.id, user_id=user_ids[name]) for name in MEMBER_NAMES[: sample.like_count]
    )
    for index, (name, text) in enumerate(sample.comments, start=1):
        commented_at = created_at + timedelta(minutes=4 * index)
        session.add(
            Comment(id=uuid4(), post_id=sample.id, user_id=user_ids[name], text=text, created_at=commented_at)
        )
        await session.flush()


async def add_live_session(session: AsyncSession, user_ids: dict[str, UUID], now: datetime) -> None:
    session_id = uuid4()
    starts_at = (now + timedelta(days=2)).replace(hour=19, minute=0, second=0, microsecond=0)
    body = LiveSessionInput.model_validate({"starts_at": starts_at, "stream_url": "https://example.com/live"})
    await live_sessions.save_session(session, session_id, body, now)
    await session.flush()
    session.add_all(
        Question(id=uuid4(), session_id=session_id, user_id=user_ids[name], text=text, created_at=now)
        for name, text in QUESTIONS.items()
    )


async def seed_sample_community(context: Context) -> None:
    """Insert the sample members, posts and live session that are missing."""
    now = context.clock.now()
    async with context.begin() as session:
        user_ids = await prepare_members(session, context)
        videos = select(Video).where(Video.category == Category.WALL_PILATES).order_by(Video.sequence_number)
        samples = list_sample_posts((await session.scalars(videos.limit(1))).one())
        missing_samples = [sample for sample in samples if await session.get(Post, sample.id) is None]

    for sample in missing_samples:
        if sample.photo_path:
            photo = BytesIO(sample.photo_path.read_bytes())
            await store_image(context, user_ids[sample.author], sample.id, MediaPurpose.POST, photo)

    async with context.begin() as session:
        for sample in missing_samples:
            await add_post(session, sample, user_ids, now)
        if await live_sessions.find_next_session(session, now) is None:
            await add_live_session(session, user_ids, now)
