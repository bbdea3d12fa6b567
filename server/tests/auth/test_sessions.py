from datetime import timedelta

import jwt
from sqlalchemy import delete, func, select

from bluebell.auth.models import User, UserSession
from bluebell.auth.service import grant_admin_role, mark_user_deleted
from bluebell.auth.tasks import delete_expired_credentials


async def get_error_code(member):
    response = await member.get("/me")
    assert response.status_code == 401
    return response.json()["code"]


async def test_request_without_token_is_refused(client):
    assert await get_error_code(client) == "session_invalid"


async def test_token_signed_with_other_secret_is_refused(member):
    claims = jwt.decode(member.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"))

    member.headers["Authorization"] = f"Bearer {forged_token}"

    assert await get_error_code(member) == "session_invalid"


async def test_session_expires_after_90_days(member, clock):
    clock.advance(timedelta(days=90))

    assert await get_error_code(member) == "session_invalid"


async def test_renewal_extends_session(member, context):
    context.clock.advance(timedelta(days=80))
    member.headers["Authorization"] = f"Bearer {(await member.post('/auth/renew')).json()['token']}"

    context.clock.advance(timedelta(days=80))
    await delete_expired_credentials.run(context)

    assert (await member.get("/me")).status_code == 200


async def test_sign_out_revokes_only_that_session(member, create_member):
    second_phone = await create_member(email=member.email)

    await member.post("/auth/sign-out")

    assert await get_error_code(member) == "session_invalid"
    assert (await second_phone.get("/me")).status_code == 200


async def test_deleted_account_is_reported_before_and_after_purge(member, context):
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())
    assert await get_error_code(member) == "account_deleted"

    async with context.begin() as session:
        await session.execute(delete(User).where(User.id == member.id))
    assert await get_error_code(member) == "account_deleted"


async def test_account_missing_from_restored_backup_is_not_reported_deleted(member, context):
    async with context.begin() as session:
        await session.execute(delete(User).where(User.id == member.id))

    assert await get_error_code(member) == "session_invalid"


async def test_address_of_deleted_account_gets_new_id(member, create_member, context):
    async with context.begin() as session:
        await mark_user_deleted(session, member.id, context.clock.now())

    assert (await create_member(email=member.email)).id != member.id


async def test_granted_role_applies_to_existing_session(member, context):
    async with context.begin() as session:
        await grant_admin_role(session, member.email, context.clock.now())

    assert (await member.get("/me")).json()["role"] == "admin"


async def test_expired_sessions_are_deleted(member, context):
    context.clock.advance(timedelta(days=91))

    await delete_expired_credentials.run(context)

    async with context.begin() as session:
        assert await session.scalar(select(func.count()).select_from(UserSession)) == 0
