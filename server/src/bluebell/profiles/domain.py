from bluebell.domain import Domain
from bluebell.profiles.router import router

domain = Domain(routers=[router])
