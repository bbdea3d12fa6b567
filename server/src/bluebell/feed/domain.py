from bluebell.domain import Domain
from bluebell.feed import admin_router, members_router, router
from bluebell.feed.tasks import delete_unused_post_photos

domain = Domain(
    routers=[router.router, members_router.router, admin_router.queue_router, admin_router.router],
    jobs=[delete_unused_post_photos],
)
