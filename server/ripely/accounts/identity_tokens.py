"""Verifies the identity tokens of Apple and Google."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Protocol

import google.auth.jwt
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import BaseModel, Field, ValidationError

from ripely.accounts.models import IdentityProvider
from ripely.accounts.schemas import Email
from ripely.core.errors import ApiError, ErrorCode
from ripely.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
CLOCK_SKEW_SECONDS = 60
KEY_CACHE_SECONDS = 3600
KEY_TIMEOUT_SECONDS = 5


class KeySource(Protocol):
    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...


@dataclass(frozen=True)
class IdentityKeys:
    apple: KeySource
    google: KeySource


class IdentityClaims(BaseModel):
    provider: IdentityProvider
    subject: str = Field(alias="sub", min_length=1)
    email: Email | None = None
    # Apple may send the string "true" or "false", which pydantic converts.
    email_verified: bool = False
    name: str | None = None
    nonce: str | None = None


def create_published_keys() -> IdentityKeys:
    """Return sources that download each provider's keys on first use, and cache them."""
    apple, google = (
        jwt.PyJWKClient(url, lifespan=KEY_CACHE_SECONDS, timeout=KEY_TIMEOUT_SECONDS)
        for url in (APPLE_KEYS_URL, GOOGLE_KEYS_URL)
    )
    return IdentityKeys(apple=apple, google=google)


def create_invalid_token_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, f"identityToken is invalid: {reason}.")


def find_signing_key(source: KeySource, token: str, client_ids: list[str]) -> jwt.PyJWK:
    if not client_ids:
        raise create_invalid_token_error("the provider has no configured client ID")
    try:
        return source.get_signing_key_from_jwt(token)
    except jwt.PyJWKClientConnectionError as error:
        raise ApiError(ErrorCode.SERVER_ERROR, "The provider's keys are unreachable.") from error
    except jwt.PyJWTError as error:
        raise create_invalid_token_error("no signing key matches") from error


def parse_claims(
    provider: IdentityProvider, payload: Mapping[str, Any], expected_nonce: str | None
) -> IdentityClaims:
    try:
        claims = IdentityClaims.model_validate({**payload, "provider": provider})
    except ValidationError as error:
        raise create_invalid_token_error("a claim is malformed") from error
    if expected_nonce is not None and claims.nonce != expected_nonce:
        raise create_invalid_token_error("the nonce differs")
    return claims


def verify_apple_token(
    keys: IdentityKeys, settings: Settings, *, token: str, nonce: str
) -> IdentityClaims:
    """Verify `token`, which must carry the SHA-256 digest of `nonce`."""
    key = find_signing_key(keys.apple, token, settings.apple_client_ids)
    try:
        payload = jwt.decode(
            token,
            key,
            algorithms=["RS256"],
            audience=settings.apple_client_ids,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
    except jwt.PyJWTError as error:
        raise create_invalid_token_error("the signature or a claim was rejected") from error
    return parse_claims(IdentityProvider.APPLE, payload, hashlib.sha256(nonce.encode()).hexdigest())


def verify_google_token(
    keys: IdentityKeys, settings: Settings, *, token: str, nonce: str | None
) -> IdentityClaims:
    """Verify `token`. google-auth checks the signature, lifetime and audience, but not the rest."""
    key = find_signing_key(keys.google, token, settings.google_client_ids)
    try:
        payload = google.auth.jwt.decode(
            token,
            certs=key.key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
            audience=settings.google_client_ids,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except ValueError as error:
        raise create_invalid_token_error("the signature or a claim was rejected") from error
    if payload.get("iss") not in GOOGLE_ISSUERS:
        raise create_invalid_token_error("the issuer is not Google")
    return parse_claims(IdentityProvider.GOOGLE, payload, nonce)
