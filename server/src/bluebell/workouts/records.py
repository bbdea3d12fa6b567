from bluebell.records import RecordType
from bluebell.workouts.models import PlanDayLog, WorkoutSession
from bluebell.workouts.schemas import PlanDayRecord, WorkoutRecord
from bluebell.workouts.service import apply_plan_days, apply_workouts

WORKOUT = RecordType("workout", WorkoutSession, WorkoutRecord, after_upsert=apply_workouts)
PLAN_DAY = RecordType("plan_day", PlanDayLog, PlanDayRecord, after_upsert=apply_plan_days)
