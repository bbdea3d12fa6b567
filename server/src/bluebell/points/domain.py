from bluebell.domain import Domain
from bluebell.points.router import router

domain = Domain(routers=[router])
