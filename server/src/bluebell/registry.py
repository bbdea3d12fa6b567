"""The registry of domains. Importing it also registers every model with `Base.metadata`."""

from bluebell.accounts.domain import domain as accounts
from bluebell.auth.domain import domain as auth
from bluebell.billing.domain import domain as billing
from bluebell.context import Context
from bluebell.feed.domain import domain as feed
from bluebell.foods.domain import domain as foods
from bluebell.live_sessions.domain import domain as live_sessions
from bluebell.meals.domain import domain as meals
from bluebell.media.domain import domain as media
from bluebell.packages.domain import domain as packages
from bluebell.plans.domain import domain as plans
from bluebell.points.domain import domain as points
from bluebell.profiles.domain import domain as profiles
from bluebell.realtime.domain import domain as realtime
from bluebell.recipes.domain import domain as recipes
from bluebell.sync.domain import create_domain as create_sync_domain
from bluebell.trackers.domain import domain as trackers
from bluebell.videos.domain import domain as videos
from bluebell.walks.domain import domain as walks
from bluebell.workouts.domain import domain as workouts

# Ordered from the highest layer to the lowest.
_FEATURE_DOMAINS = (
    accounts,
    realtime,
    feed,
    live_sessions,
    recipes,
    meals,
    workouts,
    walks,
    trackers,
    plans,
    packages,
    videos,
    foods,
    billing,
    points,
    profiles,
    media,
    auth,
)

RECORD_TYPES = tuple(record_type for domain in _FEATURE_DOMAINS for record_type in domain.record_types)
# Routes are matched in order, and the sync routes are the most frequently called.
DOMAINS = (create_sync_domain(RECORD_TYPES), *_FEATURE_DOMAINS)
JOBS = tuple(job for domain in DOMAINS for job in domain.jobs)


async def seed_content(context: Context) -> None:
    """Seed the lowest layer first, so that content can refer to the content of the layers below."""
    for domain in reversed(DOMAINS):
        if domain.seed_content is not None:
            await domain.seed_content(context)
