import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from bluebell.auth.models import EmailCode
from dev.mail_sink import MailSink

EMAIL = "member@example.com"


@pytest.fixture
def request_code(client, job_queue):
    async def request_and_read_code(email=EMAIL, *, sender=client, path="/auth/code"):
        response = await sender.post(path, json={"email": email})
        assert response.status_code == 204, response.text
        return job_queue.calls[-1].args[1]

    return request_and_read_code


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_emailed_code_signs_in_new_member(client, context, run_jobs, monkeypatch):
    mail_sink = MailSink()
    monkeypatch.setattr(context.settings, "smtp_port", mail_sink.port)
    await client.post("/auth/code", json={"email": EMAIL})
    async with mail_sink.serve():
        await run_jobs()

    body = (await verify_code(client, mail_sink.latest_codes[EMAIL])).json()

    account = await client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})
    assert (account.json()["email"], body["hasProfile"]) == (EMAIL, False)


async def test_address_and_code_are_accepted_as_typed(client, create_member, request_code):
    member = await create_member(email=EMAIL)
    code = await request_code("  Member@Example.COM ")

    body = (await verify_code(client, f" {code[:3]} {code[3:]}", "MEMBER@example.com")).json()

    assert (body["user"]["id"], body["hasProfile"]) == (str(member.id), True)


async def test_wrong_code_is_refused(client, request_code):
    response = await verify_code(client, get_wrong_code(await request_code()))

    assert response.json()["code"] == "code_invalid"


async def test_code_of_other_address_is_refused(client, request_code):
    response = await verify_code(client, await request_code("eve@example.com"))

    assert response.json()["code"] == "code_invalid"


async def test_expired_code_is_refused(client, request_code, clock):
    code = await request_code()

    clock.advance(timedelta(minutes=10))

    assert (await verify_code(client, code)).json()["code"] == "code_expired"


@pytest.mark.real_commits
async def test_code_works_once_even_concurrently(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_resending_leaves_earlier_code_valid(client, request_code):
    first_code = await request_code()
    await request_code()

    assert (await verify_code(client, first_code)).status_code == 200


@pytest.mark.real_commits
async def test_right_code_is_refused_after_five_wrong_ones(client, request_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(client, get_wrong_code(code))

    assert (await verify_code(client, code)).json()["code"] == "too_many_attempts"


@pytest.mark.real_commits
async def test_concurrent_guesses_get_five_attempts(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(12)))

    assert [response.status_code for response in responses].count(400) == 5


async def test_resending_does_not_reset_attempts_until_they_expire(client, request_code, clock):
    wrong_code = get_wrong_code(await request_code())
    for _ in range(5):
        await verify_code(client, wrong_code)

    assert (await verify_code(client, await request_code())).status_code == 429
    clock.advance(timedelta(minutes=10))
    assert (await verify_code(client, await request_code())).status_code == 200


async def test_codes_are_limited_per_address(client, request_code):
    for _ in range(10):
        await request_code()

    assert (await client.post("/auth/code", json={"email": EMAIL})).json()["code"] == "too_many_codes"


async def test_codes_are_limited_per_client(client, request_code, context, monkeypatch):
    monkeypatch.setattr(context.settings, "codes_per_client_per_hour", 1)
    await request_code("first@example.com")

    assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 429


async def test_code_and_address_are_not_stored_in_clear(request_code, context):
    code = await request_code()

    async with context.begin() as session:
        stored_values = (await session.execute(select(EmailCode.__table__))).one()

    assert {code, EMAIL}.isdisjoint(stored_values)


async def test_code_request_is_503_while_queue_is_down(client, job_queue):
    job_queue.is_available = False

    assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 503


async def test_email_changes_with_code_sent_to_new_address(member, request_code):
    code = await request_code(sender=member, path="/me/email/code")

    await member.put("/me/email", json={"email": EMAIL, "code": code})

    assert (await member.get("/me")).json()["email"] == EMAIL


async def test_email_change_code_works_only_for_its_account(member, other_member, request_code):
    code = await request_code(sender=member, path="/me/email/code")

    response = await other_member.put("/me/email", json={"email": EMAIL, "code": code})

    assert response.json()["code"] == "code_invalid"


async def test_email_of_other_account_cannot_be_taken(member, other_member, request_code):
    code = await request_code(other_member.email, sender=member, path="/me/email/code")

    response = await member.put("/me/email", json={"email": other_member.email, "code": code})

    assert response.json()["code"] == "email_in_use"
