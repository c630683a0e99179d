"""Signed tokens. The audience claim keeps one kind from being used as another."""

from datetime import datetime
from functools import lru_cache
from typing import Any, Literal

import jwt
from pydantic import SecretStr

from zebulab.clock import get_now
from zebulab.settings import Settings

ALGORITHM = "HS256"
Audience = Literal["session", "registration", "news_image"]


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), ALGORITHM)


def sign_token(
    settings: Settings, *, audience: Audience, subject: str, expires_at: datetime
) -> str:
    claims = {"aud": audience, "sub": subject, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings.secret_key), ALGORITHM)


@lru_cache(maxsize=4096)
def verify_signature(secret_key: SecretStr, audience: Audience, token: str) -> dict[str, Any]:
    """Cached, as a token arrives with every request. It ignores expiry, which changes."""
    key = load_signing_key(secret_key)
    return jwt.decode(token, key, [ALGORITHM], audience=audience, options={"verify_exp": False})


def read_token_subject(settings: Settings, *, audience: Audience, token: str) -> str | None:
    """Return None for a token that is invalid, expired or meant for another audience."""
    try:
        claims = verify_signature(settings.secret_key, audience, token)
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"]) if claims["exp"] > get_now().timestamp() else None
