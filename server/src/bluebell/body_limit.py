from starlette.datastructures import Headers
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = 5 * MEGABYTE


def create_body_limit_response(scope: Scope) -> JSONResponse:
    limit_mb = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
    return JSONResponse(
        {"code": "body_too_large", "message": f"The request body has at most {limit_mb} MB"}, 413
    )


class BodyLimitMiddleware:
    """Starlette's body limit, with its plain-text refusal replaced by an error that names the limit.

    A route's `max_body_size` overrides the default.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_json_refusal(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and Headers(raw=message["headers"])["content-type"].startswith(
                "text/plain"
            ):
                is_replaced = True
                await create_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_json_refusal)
