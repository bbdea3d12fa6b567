import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from bluebell.database import acquire_lock
from bluebell.points.models import LedgerEntry, LedgerReason

SELECT_BALANCE = (
    select(LedgerEntry.balance_after)
    .where(LedgerEntry.user_id == bindparam("user_id"))
    .order_by(LedgerEntry.sequence_number.desc())
    .limit(1)
)


async def get_balance(session: AsyncSession, user_id: UUID) -> int:
    return await session.scalar(SELECT_BALANCE, {"user_id": user_id}) or 0


@dataclass
class LockedLedger:
    """One member's ledger, which no other transaction can change until this one ends."""

    session: AsyncSession
    user_id: UUID
    now: dt.datetime
    balance: int

    def add_entry(
        self,
        delta: int,
        reason: LedgerReason,
        idempotency_key: str,
        *,
        ref_id: UUID | None = None,
        date: dt.date | None = None,
    ) -> int:
        """Add `delta`, deducting at most the balance, and return the applied delta. Zero adds no entry."""
        applied_delta = max(delta, -self.balance)
        if applied_delta != 0:
            self.balance += applied_delta
            self.session.add(
                LedgerEntry(
                    user_id=self.user_id,
                    delta=applied_delta,
                    balance_after=self.balance,
                    reason=reason,
                    ref_id=ref_id,
                    idempotency_key=idempotency_key,
                    date=date,
                    created_at=self.now,
                )
            )
        return applied_delta


async def acquire_ledger_lock(session: AsyncSession, user_id: UUID) -> None:
    await acquire_lock(session, f"points:{user_id}")


async def lock_ledger(session: AsyncSession, user_id: UUID, now: dt.datetime) -> LockedLedger:
    await acquire_ledger_lock(session, user_id)
    return LockedLedger(session, user_id, now, await get_balance(session, user_id))
