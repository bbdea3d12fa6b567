from datetime import UTC, datetime, timedelta


class OffsetClock:
    """The system time plus an offset that the dev panel sets."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset
