from bluebell.domain import Domain
from bluebell.trackers.records import WATER, WEIGHT

domain = Domain(record_types=[WATER, WEIGHT])
