from datetime import timedelta

from bluebell.context import Context
from bluebell.jobs import define_job
from bluebell.live_sessions import service


@define_job(interval=timedelta(minutes=1))
async def end_expired_sessions(context: Context) -> None:
    async with context.begin() as session:
        await service.end_expired_sessions(session, context.clock.now())
