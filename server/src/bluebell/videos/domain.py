from bluebell.domain import Domain
from bluebell.videos import file_router, router
from bluebell.videos.admin import router as admin_router
from bluebell.videos.admin.tasks import recover_uploads, transcode_upload
from bluebell.videos.seed import seed_starter_videos

domain = Domain(
    routers=[router.router, file_router.router, admin_router.router],
    jobs=[transcode_upload, recover_uploads],
    seed_content=seed_starter_videos,
)
