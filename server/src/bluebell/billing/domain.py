from bluebell.billing.router import router
from bluebell.domain import Domain

domain = Domain(routers=[router])
