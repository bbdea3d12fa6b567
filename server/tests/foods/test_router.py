import pytest


async def test_search_returns_nutrients_per_100_grams_and_portions(member):
    response = await member.get("/foods", params={"query": "bananna"})

    banana = response.json()["items"][0]
    assert (banana["id"], banana["group"], banana["kcal"]) == ("banana", "fruit_and_nuts", 89)
    assert banana["portions"][0] == {"label": "1 medium", "grams": 118}


async def test_cursor_continues_the_same_ranking(member):
    async def get_page(**params):
        return (await member.get("/foods", params={"query": "chicken", **params})).json()

    first_page = await get_page(limit=5)
    second_page = await get_page(limit=5, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == (await get_page(limit=10))["items"]


async def test_last_page_has_no_cursor(member):
    response = await member.get("/foods", params={"query": "tiramisu"})

    assert response.json()["nextCursor"] is None


async def test_list_without_query_returns_a_full_page(member):
    response = await member.get("/foods")

    assert len(response.json()["items"]) == 20


@pytest.mark.parametrize("params", [{"query": "a" * 101}, {"limit": 101}, {"cursor": "-1"}])
async def test_search_rejects_invalid_parameter(member, params):
    response = await member.get("/foods", params=params)

    assert response.status_code == 422


async def test_search_requires_session(client):
    assert (await client.get("/foods")).status_code == 401
