from bluebell.domain import Domain
from bluebell.workouts.records import PLAN_DAY, WORKOUT

domain = Domain(record_types=[WORKOUT, PLAN_DAY])
