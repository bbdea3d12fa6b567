import pytest
from sqlalchemy import func, select


@pytest.mark.real_commits
async def test_connection_of_an_autocommit_route_returns_to_the_pool_transactional(member, context):
    await context.engine.dispose()
    (await member.get("/sync/food")).raise_for_status()

    async with context.begin() as session:
        transaction_ids = {await session.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1
