from bluebell.domain import Domain
from bluebell.trackers.records import WATER

domain = Domain(record_types=[WATER])
