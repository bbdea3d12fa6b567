from bluebell.domain import Domain
from bluebell.recipes.editing import seed_recipes
from bluebell.recipes.router import favourites_router, router

domain = Domain(routers=[router, favourites_router], seed_content=seed_recipes)
