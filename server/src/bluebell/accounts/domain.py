from bluebell.accounts import profile_router
from bluebell.domain import Domain

domain = Domain(routers=[profile_router.router])
