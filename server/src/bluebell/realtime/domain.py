from bluebell.domain import Domain
from bluebell.realtime.hub import HUB
from bluebell.realtime.router import router

domain = Domain(routers=[router], resources=[HUB])
