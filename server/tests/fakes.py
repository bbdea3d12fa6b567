import asyncio
import json
from contextlib import asynccontextmanager

from bluebell.errors import UnavailableError


class FixedClock:
    def __init__(self, instant):
        self.instant = instant

    def now(self):
        return self.instant

    def advance(self, duration):
        self.instant += duration


class RecordingJobQueue:
    def __init__(self):
        self.calls = []
        self.is_available = True

    async def enqueue(self, call):
        if not self.is_available:
            raise UnavailableError("service_unavailable", "The job queue is unavailable")
        self.calls.append(call)


class InMemoryEventBus:
    def __init__(self):
        self.events = []
        self.is_available = True
        self._subscriber_queues = []

    async def publish(self, message):
        await self.ping()
        self.events.append(json.loads(message))
        for queue in self._subscriber_queues:
            queue.put_nowait(message)

    @asynccontextmanager
    async def subscribe(self):
        queue = asyncio.Queue()

        async def read_messages():
            while True:
                yield await queue.get()

        self._subscriber_queues.append(queue)
        try:
            yield read_messages()
        finally:
            self._subscriber_queues.remove(queue)

    async def ping(self):
        if not self.is_available:
            raise UnavailableError("service_unavailable", "Redis is unavailable")

    async def close(self):
        self._subscriber_queues.clear()
