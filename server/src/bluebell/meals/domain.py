from bluebell.domain import Domain
from bluebell.meals.records import FOOD, MY_FOOD
from bluebell.meals.tasks import delete_unused_meal_photos

domain = Domain(record_types=[FOOD, MY_FOOD], jobs=[delete_unused_meal_photos])
