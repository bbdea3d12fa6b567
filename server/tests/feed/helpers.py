from uuid import uuid4

from sqlalchemy import update

from bluebell.profiles.models import Profile


async def accept_guidelines(context, member):
    async with context.begin() as session:
        await session.execute(
            update(Profile).where(Profile.user_id == member.id).values(accepted_guidelines=True)
        )
    return member


async def send_post(member, text="Day one done", **fields):
    return await member.post("/posts", json={"id": str(uuid4()), "text": text, **fields})


async def create_post(member, text="Day one done", **fields):
    response = await send_post(member, text, **fields)
    assert response.status_code == 200, response.text
    return response.json()["id"]


async def create_comment(member, post_id, text="Well done"):
    comment_id = str(uuid4())
    response = await member.post(f"/posts/{post_id}/comments", json={"id": comment_id, "text": text})
    assert response.status_code == 204, response.text
    return comment_id


async def list_items(member, path, **params):
    return (await member.get(path, params=params)).json()["items"]


async def list_ids(member, path="/posts", **params):
    return [item["id"] for item in await list_items(member, path, **params)]


def get_error(response):
    return response.status_code, response.json()["code"]
