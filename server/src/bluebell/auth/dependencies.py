from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from bluebell.auth.sessions import AuthenticatedUser, authenticate_token
from bluebell.dependencies import SessionDependency, get_context
from bluebell.errors import ForbiddenError, UnauthorizedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError("session_invalid", "The Authorization header has no bearer token")
    return credentials.credentials


async def get_current_user(
    request: Request, credentials: Credentials, session: SessionDependency
) -> AuthenticatedUser:
    return await authenticate_token(session, await get_context(request), require_token(credentials))


async def get_optional_user(
    request: Request, credentials: Credentials, session: SessionDependency
) -> AuthenticatedUser | None:
    return await get_current_user(request, credentials, session) if credentials else None


async def get_user_without_transaction(request: Request, credentials: Credentials) -> AuthenticatedUser:
    context = await get_context(request)
    async with context.autocommit_session_factory() as session:
        return await get_current_user(request, credentials, session)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
# None without an Authorization header. An invalid token is still a 401.
OptionalUser = Annotated[AuthenticatedUser | None, Depends(get_optional_user)]
# For uploads and CPU-bound routes, which must not hold a connection while they wait. Such a route
# takes no `SessionDependency` and opens short transactions with `context.begin()`.
UserWithoutTransaction = Annotated[AuthenticatedUser, Depends(get_user_without_transaction)]


def require_admin(user: AuthenticatedUser) -> AuthenticatedUser:
    if not user.is_admin:
        raise ForbiddenError("admin_required", "The admin role is required")
    return user


async def get_admin(user: CurrentUser) -> AuthenticatedUser:
    return require_admin(user)


async def get_admin_without_transaction(user: UserWithoutTransaction) -> AuthenticatedUser:
    return require_admin(user)


async def get_unsuspended_user(user: CurrentUser) -> AuthenticatedUser:
    if user.is_suspended:
        raise ForbiddenError("account_suspended", "The account is suspended from the community")
    return user


Admin = Annotated[AuthenticatedUser, Depends(get_admin)]
AdminWithoutTransaction = Annotated[AuthenticatedUser, Depends(get_admin_without_transaction)]
UnsuspendedUser = Annotated[AuthenticatedUser, Depends(get_unsuspended_user)]
