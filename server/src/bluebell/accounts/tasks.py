import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from bluebell.auth.apple import revoke_apple_token
from bluebell.auth.models import User
from bluebell.context import Context
from bluebell.jobs import define_job
from bluebell.media.storage import delete_user_directory

# The purge deletes the Apple token, so it is postponed while Apple is failing, but no longer than this.
APPLE_REVOCATION_TIMEOUT = timedelta(days=7)


@define_job()
async def purge_account(context: Context, user_id: UUID) -> None:
    """Delete the rows and images of a deleted account. `enqueue_pending_purges` repeats a failed call."""
    async with context.begin() as session:
        deleted_at = await session.scalar(select(User.deleted_at).where(User.id == user_id))
    if deleted_at is None:
        return
    is_revoked = await revoke_apple_token(context, user_id)
    if not is_revoked and context.clock.now() - deleted_at < APPLE_REVOCATION_TIMEOUT:
        return

    async with context.begin() as session:
        # The cascade waits for uploads in flight and blocks new ones, so no file appears afterwards.
        # The files go before the commit, so a failure leaves the user row for the next attempt.
        await session.execute(delete(User).where(User.id == user_id))
        await asyncio.to_thread(delete_user_directory, context.settings, user_id)


@define_job(interval=timedelta(minutes=10))
async def enqueue_pending_purges(context: Context) -> None:
    """Recover the purges that failed, or that were dropped because Redis was down at deletion."""
    async with context.begin() as session:
        user_ids = (await session.scalars(select(User.id).where(User.deleted_at.is_not(None)))).all()
    for user_id in user_ids:
        await context.job_queue.enqueue(purge_account.bind(user_id))
