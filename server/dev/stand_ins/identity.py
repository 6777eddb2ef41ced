import hashlib
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from dev.settings import IDENTITY_CLIENT_ID
from ripely.accounts.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUERS
from ripely.accounts.models import IdentityProvider

KEY_ID = "development"
TOKEN_LIFETIME_SECONDS = 600


class FakeIdentityProvider:
    """Signs tokens like Apple's and Google's with a key that exists only in this process."""

    def __init__(self) -> None:
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwt.Key.load(private_key, "RS256")
        self._public_key = jwt.PyJWK(RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True))

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK:
        if jwt.get_unverified_header(token).get("kid") != KEY_ID:
            raise jwt.PyJWKClientError("No key has the token's kid.")
        return self._public_key

    def sign_token(
        self, provider: IdentityProvider, *, email: str, nonce: str | None, **overrides: object
    ) -> str:
        is_apple = provider == IdentityProvider.APPLE
        now = int(time.time())
        claims = {
            "iss": APPLE_ISSUER if is_apple else GOOGLE_ISSUERS[0],
            "aud": IDENTITY_CLIENT_ID,
            "sub": hashlib.sha256(email.encode()).hexdigest()[:20],
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
            "email": email,
            "email_verified": "true" if is_apple else True,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest() if is_apple and nonce else nonce,
        }
        return jwt.encode(claims | overrides, self._signing_key, "RS256", headers={"kid": KEY_ID})
