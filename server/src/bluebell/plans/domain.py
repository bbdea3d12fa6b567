from bluebell.domain import Domain
from bluebell.plans.router import router

domain = Domain(routers=[router])
