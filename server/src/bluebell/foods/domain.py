from bluebell.domain import Domain
from bluebell.foods.router import router

domain = Domain(routers=[router])
