from dev.sample_community import seed_sample_community
from tests.feed.helpers import list_ids


async def test_seeding_again_adds_nothing(context, admin):
    for _ in range(2):
        await seed_sample_community(context)

    assert len(await list_ids(admin)) == 6
    assert len(await list_ids(admin, "/admin/live-sessions")) == 1
