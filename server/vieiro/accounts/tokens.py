"""Encodes and decodes the JWTs. Expiry is checked by the caller, against the injected clock."""

import datetime as dt
from dataclasses import dataclass
from typing import Literal

import jwt

from vieiro.errors import UnauthorizedError
from vieiro.settings import Settings

ALGORITHM = "HS256"

TokenKind = Literal["access", "refresh"]


@dataclass(frozen=True, kw_only=True)
class TokenClaims:
    user_id: str
    session_id: str
    generation: int
    expires_at: dt.datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, kind: TokenKind, claims: TokenClaims) -> str:
    payload = {
        "aud": kind,
        "sub": claims.user_id,
        "sid": claims.session_id,
        "gen": claims.generation,
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, kind: TokenKind, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=kind,
            options={"verify_exp": False, "require": ["sub", "sid", "gen", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {kind} token is invalid", code="invalid_token") from error
    return TokenClaims(
        user_id=payload["sub"],
        session_id=payload["sid"],
        generation=payload["gen"],
        expires_at=dt.datetime.fromtimestamp(payload["exp"], dt.UTC),
    )
