from bluebell.domain import Domain
from bluebell.feed import admin_router, members_router, router

domain = Domain(routers=[router.router, members_router.router, admin_router.router])
