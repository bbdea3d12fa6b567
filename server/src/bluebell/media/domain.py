from bluebell.domain import Domain
from bluebell.media.router import router
from bluebell.media.tasks import delete_image_file

domain = Domain(routers=[router], jobs=[delete_image_file])
