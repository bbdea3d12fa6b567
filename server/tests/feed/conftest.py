import pytest

from tests.feed.helpers import accept_guidelines, create_post


@pytest.fixture
async def author(context, create_member):
    return await accept_guidelines(context, await create_member())


@pytest.fixture
async def post_id(author):
    return await create_post(author)


@pytest.fixture
async def three_members(create_member):
    return [await create_member() for _ in range(3)]


@pytest.fixture
async def other_author(context, other_member):
    return await accept_guidelines(context, other_member)
