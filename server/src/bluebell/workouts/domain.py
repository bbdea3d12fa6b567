from bluebell.domain import Domain

domain = Domain()
