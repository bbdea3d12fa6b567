from bluebell.domain import Domain
from bluebell.meals.analyser.commands import download_backbone
from bluebell.meals.analyser.router import router as analyser_router
from bluebell.meals.analyser.service import ANALYSER
from bluebell.meals.records import FOOD, MY_FOOD
from bluebell.meals.tasks import delete_unused_meal_photos

domain = Domain(
    routers=[analyser_router],
    resources=[ANALYSER],
    commands=[download_backbone],
    record_types=[FOOD, MY_FOOD],
    jobs=[delete_unused_meal_photos],
)
