from bluebell.domain import Domain
from bluebell.packages.router import router
from bluebell.packages.seed import seed_starter_packages

domain = Domain(routers=[router], seed_content=seed_starter_packages)
