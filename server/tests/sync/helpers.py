def build_tombstone(record, updated_at="2027-01-11T11:00:00.000Z"):
    return {"id": record["id"], "updatedAt": updated_at, "isDeleted": True}


async def send_records(member, type_name, *records):
    return await member.put(f"/sync/{type_name}", json={"records": records})


async def push_records(member, type_name, *records):
    """Require a successful push, and return the stored records that won against it."""
    response = await send_records(member, type_name, *records)
    assert response.status_code == 200, response.text
    return response.json()["records"]


async def pull_records(member, type_name):
    return (await member.get(f"/sync/{type_name}")).json()["items"]
