from bluebell.domain import Domain
from bluebell.walks.records import ROUTE, WALK

domain = Domain(record_types=[ROUTE, WALK])
