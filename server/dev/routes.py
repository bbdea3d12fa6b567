"""Routes that exist only in the dev entry, outside the OpenAPI document."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from bluebell.auth.models import Provider
from bluebell.auth.schemas import AuthSession, EmailAddress
from bluebell.auth.service import build_auth_session
from bluebell.auth.sessions import create_session
from bluebell.billing.event_tokens import EventClaims
from bluebell.dependencies import ContextDependency, SessionDependency
from bluebell.errors import NotFoundError
from bluebell.schemas import RequestSchema
from bluebell.signing import UrlBuilderDependency
from dev.clock import OffsetClock
from dev.identity_provider import FakeIdentityProvider
from dev.logins import LoginKind, prepare_account
from dev.mail_sink import MailSink
from dev.store import sign_event

MAX_CLOCK_OFFSET_MS = 10 * 365 * 24 * 60 * 60 * 1000


class LoginRequest(RequestSchema):
    kind: LoginKind
    email: EmailAddress | None = None
    onboard: bool = True


class ClockOffset(RequestSchema):
    offset_ms: Annotated[float, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)]


class IdentityTokenRequest(RequestSchema):
    provider: Provider
    email: EmailAddress
    nonce: str | None = None


def create_dev_router(
    clock: OffsetClock, mail_sink: MailSink, identity_provider: FakeIdentityProvider
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def get_latest_code(to: str) -> dict[str, str]:
        # An unescaped `+` in a query string arrives as a space.
        code = mail_sink.latest_codes.get(to.strip().lower().replace(" ", "+"))
        if code is None:
            raise NotFoundError("mail_not_found", f"No message has been received for {to}")
        return {"code": code}

    @router.post("/login")
    async def log_in(
        body: LoginRequest, context: ContextDependency, session: SessionDependency, urls: UrlBuilderDependency
    ) -> AuthSession:
        email = body.email or f"{body.kind}@example.com"
        user = await prepare_account(session, context, body.kind, email, onboard=body.onboard)
        return build_auth_session(create_session(session, context, user.id), user, urls)

    @router.put("/clock", status_code=204)
    async def set_clock_offset(body: ClockOffset) -> None:
        clock.offset = timedelta(milliseconds=body.offset_ms)

    @router.post("/identity-token")
    async def create_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
        return {
            "identityToken": identity_provider.create_token(
                body.provider, body.email, clock.now(), body.nonce
            )
        }

    @router.post("/store/sign")
    async def sign_purchase_event(claims: EventClaims) -> dict[str, str]:
        return {"token": sign_event(claims)}

    return router
