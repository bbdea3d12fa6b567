from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from uuid import UUID

import aiosmtplib
import httpx2
from sqlalchemy import delete

from bluebell.auth.apple import store_apple_token
from bluebell.auth.models import EmailCode, RateLimitHit, UserSession
from bluebell.context import Context
from bluebell.jobs import define_job

SMTP_TIMEOUT_SEC = 15
CODE_EMAIL_BODY = """Your Bluebell code is {code}

Enter it in the app within 10 minutes. It works once.

If you didn't ask for a code, you can ignore this email.
"""


@define_job(retry_on=(aiosmtplib.SMTPException, OSError))
async def send_code_email(context: Context, email: str, code: str) -> None:
    settings = context.settings
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = email
    message["Subject"] = f"{code} is your Bluebell code"
    message["Date"] = format_datetime(context.clock.now())
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(CODE_EMAIL_BODY.format(code=code))
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SEC,
    )


@define_job(retry_on=(httpx2.TransportError,))
async def exchange_apple_code(
    context: Context, user_id: UUID, client_id: str, authorization_code: str
) -> None:
    await store_apple_token(context, user_id, client_id, authorization_code)


@define_job(interval=timedelta(hours=1))
async def delete_expired_credentials(context: Context) -> None:
    async with context.begin() as session:
        for model in (EmailCode, RateLimitHit, UserSession):
            await session.execute(delete(model).where(model.expires_at < context.clock.now()))
