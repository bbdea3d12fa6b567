from datetime import datetime, timedelta
from functools import cached_property

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from bluebell.auth.identity_tokens import ISSUERS, hash_nonce
from bluebell.auth.models import Provider

CLIENT_ID = "bluebell.dev"
TOKEN_LIFETIME = timedelta(minutes=10)


class FakeIdentityProvider:
    """Stands in for Apple and Google: it signs identity tokens, and gives the API the public key."""

    @cached_property
    def _private_key(self) -> rsa.RSAPrivateKey:
        return rsa.generate_private_key(public_exponent=65537, key_size=2048)

    async def get_public_key(self, provider: Provider, token: str) -> jwt.Key:
        return jwt.Key.load(self._private_key.public_key(), "RS256")

    def create_token(
        self,
        provider: Provider,
        email: str,
        now: datetime,
        nonce: str | None = None,
        **claim_overrides: object,
    ) -> str:
        """Sign a token. `nonce` is the raw value that the app also sends to `POST /auth/social`."""
        claims: dict[str, object] = {
            "iss": ISSUERS[provider][0],
            "aud": CLIENT_ID,
            "sub": f"{provider}:{email}",
            "email": email,
            "email_verified": True,
            "exp": now + TOKEN_LIFETIME,
        }
        if nonce is not None:
            claims["nonce"] = hash_nonce(nonce)
        return jwt.encode(claims | claim_overrides, jwt.Key.load(self._private_key, "RS256"))
