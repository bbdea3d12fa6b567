from fastapi import APIRouter, Request

from bluebell.auth import service, sessions
from bluebell.auth.apple import has_apple_credentials
from bluebell.auth.codes import CodeSubject, consume_code, create_code
from bluebell.auth.dependencies import CurrentUser, UserWithoutTransaction
from bluebell.auth.identity_tokens import verify_identity_token
from bluebell.auth.models import Provider
from bluebell.auth.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    Account,
    AuthSession,
    CodeRequest,
    CodeVerification,
    SocialSignIn,
)
from bluebell.auth.tasks import exchange_apple_code, send_code_email
from bluebell.context import Context
from bluebell.dependencies import ContextDependency, SessionDependency
from bluebell.jobs import enqueue_after_commit
from bluebell.signing import UrlBuilderDependency

router = APIRouter(tags=["auth"])


async def _send_code(context: Context, subject: CodeSubject, request: Request) -> None:
    async with context.begin() as session:
        code = await create_code(session, context, subject, request.client.host if request.client else "")
    # Enqueued directly, so that an unreachable queue is a 503 and not an email that never arrives.
    await context.job_queue.enqueue(send_code_email.bind(subject.email, code))


@router.post("/auth/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, context: ContextDependency) -> None:
    """Email a sign-in code. The response is the same whether or not the address has an account."""
    await _send_code(context, CodeSubject(body.email), request)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, context: ContextDependency, urls: UrlBuilderDependency
) -> AuthSession:
    """Exchange an emailed code for a session, creating the account on first use."""
    async with context.begin() as session:
        refusal = await consume_code(session, context, CodeSubject(body.email), body.code)
        if refusal is None:
            user = await service.get_or_create_user(session, body.email, context.clock.now())
            return service.build_auth_session(sessions.create_session(session, context, user.id), user, urls)
    raise refusal


@router.post("/auth/social")
async def sign_in_with_provider(
    body: SocialSignIn, context: ContextDependency, session: SessionDependency, urls: UrlBuilderDependency
) -> AuthSession:
    """Exchange an Apple or Google identity token for a session."""
    identity = await verify_identity_token(context, body.provider, body.identity_token, body.nonce)
    user = await service.get_or_create_social_user(session, identity, context.clock.now())
    if body.display_name and not user.display_name:
        user.display_name = body.display_name[:MAX_DISPLAY_NAME_LENGTH]
    if (
        body.provider is Provider.APPLE
        and body.authorization_code
        and has_apple_credentials(context.settings)
    ):
        enqueue_after_commit(
            session, exchange_apple_code.bind(user.id, identity.client_id, body.authorization_code)
        )
    return service.build_auth_session(sessions.create_session(session, context, user.id), user, urls)


@router.post("/auth/renew")
async def renew_session(
    user: CurrentUser, context: ContextDependency, session: SessionDependency, urls: UrlBuilderDependency
) -> AuthSession:
    token = await sessions.renew_session(session, context, user)
    return service.build_auth_session(token, await service.get_user(session, user.id), urls)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(user: CurrentUser, session: SessionDependency) -> None:
    await sessions.revoke_session(session, user.session_id)


@router.get("/me")
async def get_account(user: CurrentUser, session: SessionDependency, urls: UrlBuilderDependency) -> Account:
    return service.build_account(await service.get_user(session, user.id), urls)


@router.post("/me/email/code", status_code=204)
async def request_email_change(
    body: CodeRequest, request: Request, user: UserWithoutTransaction, context: ContextDependency
) -> None:
    """Email a confirmation code to the new address."""
    await _send_code(context, CodeSubject(body.email, user.id), request)


@router.put("/me/email")
async def change_email(
    body: CodeVerification,
    user: UserWithoutTransaction,
    context: ContextDependency,
    urls: UrlBuilderDependency,
) -> Account:
    async with context.begin() as session:
        refusal = await consume_code(session, context, CodeSubject(body.email, user.id), body.code)
        if refusal is None:
            return service.build_account(await service.change_email(session, user.id, body.email), urls)
    raise refusal
