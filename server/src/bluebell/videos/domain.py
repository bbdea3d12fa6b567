from bluebell.domain import Domain
from bluebell.videos import file_router, router
from bluebell.videos.seed import seed_starter_videos

domain = Domain(routers=[router.router, file_router.router], seed_content=seed_starter_videos)
