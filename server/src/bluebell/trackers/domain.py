from bluebell.domain import Domain
from bluebell.trackers.records import FAST, STEPS, WATER, WEIGHT

domain = Domain(record_types=[WATER, WEIGHT, FAST, STEPS])
