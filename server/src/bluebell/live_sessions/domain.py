from bluebell.domain import Domain
from bluebell.live_sessions import admin_router, router
from bluebell.live_sessions.tasks import end_expired_sessions

domain = Domain(routers=[router.router, admin_router.router], jobs=[end_expired_sessions])
