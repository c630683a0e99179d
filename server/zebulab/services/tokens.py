"""Signed tokens. The audience claim keeps one kind from being used as another."""

from datetime import datetime
from typing import Literal

import jwt

from zebulab.clock import get_now
from zebulab.settings import Settings

ALGORITHM = "HS256"
Audience = Literal["session", "registration", "news_image"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def sign_token(
    settings: Settings, *, audience: Audience, subject: str, expires_at: datetime
) -> str:
    claims = {"aud": audience, "sub": subject, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def read_token_subject(settings: Settings, *, audience: Audience, token: str) -> str | None:
    """Return None for a token that is invalid, expired or meant for another audience."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            audience=audience,
            # Expiry is compared with the application's clock below.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"]) if claims["exp"] > get_now().timestamp() else None
