from bluebell.accounts import profile_router, router
from bluebell.accounts.tasks import enqueue_pending_purges, purge_account
from bluebell.domain import Domain

domain = Domain(routers=[profile_router.router, router.router], jobs=[purge_account, enqueue_pending_purges])
