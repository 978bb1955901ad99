"""Sign-in sessions and their rotating tokens."""

import datetime as dt
from dataclasses import replace

from sqlalchemy import delete
from sqlalchemy.orm import Session

from vieiro.accounts.models import AuthSessionRow, UserRow
from vieiro.accounts.schemas import Account, TokenPair
from vieiro.accounts.tokens import TokenClaims, decode_token, encode_token
from vieiro.errors import UnauthorizedError
from vieiro.settings import Settings

ACCESS_TOKEN_LIFETIME = dt.timedelta(minutes=30)
SESSION_IDLE_LIFETIME = dt.timedelta(days=180)


def issue_tokens(settings: Settings, auth_session: AuthSessionRow, now: dt.datetime) -> TokenPair:
    refresh_claims = TokenClaims(
        user_id=auth_session.user.id,
        session_id=auth_session.id,
        generation=auth_session.issued_generation,
        expires_at=auth_session.expires_at,
    )
    access_claims = replace(refresh_claims, expires_at=now + ACCESS_TOKEN_LIFETIME)
    return TokenPair(
        access_token=encode_token(settings, "access", access_claims),
        refresh_token=encode_token(settings, "refresh", refresh_claims),
        account=Account.model_validate(auth_session.user),
    )


def start_session(
    session: Session, settings: Settings, user: UserRow, now: dt.datetime
) -> TokenPair:
    session.execute(
        delete(AuthSessionRow).where(
            AuthSessionRow.user_id == user.id, AuthSessionRow.expires_at <= now
        )
    )
    auth_session = AuthSessionRow(user=user, expires_at=now + SESSION_IDLE_LIFETIME)
    session.add(auth_session)
    session.flush()
    return issue_tokens(settings, auth_session, now)


def get_auth_session(session: Session, claims: TokenClaims, now: dt.datetime) -> AuthSessionRow:
    auth_session = session.get(AuthSessionRow, claims.session_id)
    # This code tells a client that lost the response to DELETE /account that it succeeded.
    if auth_session is None and session.get(UserRow, claims.user_id) is None:
        raise UnauthorizedError("The token's account was deleted", code="account_deleted")
    if auth_session is None:
        raise UnauthorizedError("The token's session has ended", code="session_ended")
    if claims.expires_at <= now:
        raise UnauthorizedError("The token has expired", code="token_expired")
    return auth_session


def authenticate_token(
    session: Session, settings: Settings, access_token: str, now: dt.datetime
) -> AuthSessionRow:
    """Returns the token's session, whose `user` is loaded, or raises UnauthorizedError."""
    claims = decode_token(settings, "access", access_token)
    auth_session = get_auth_session(session, claims, now)
    auth_session.used_generation = max(auth_session.used_generation, claims.generation)
    return auth_session


def rotate_tokens(
    session: Session, settings: Settings, refresh_token: str, now: dt.datetime
) -> TokenPair | None:
    """Issues the next token pair.

    A refresh token works until its successor is used, so a lost response signs nobody out.
    A later replay means that the token was copied: it ends the session and returns None.
    """
    claims = decode_token(settings, "refresh", refresh_token)
    auth_session = get_auth_session(session, claims, now)
    if claims.generation < auth_session.used_generation:
        session.delete(auth_session)
        return None
    auth_session.used_generation = claims.generation
    auth_session.issued_generation = claims.generation + 1
    auth_session.expires_at = now + SESSION_IDLE_LIFETIME
    return issue_tokens(settings, auth_session, now)


def end_session(session: Session, settings: Settings, refresh_token: str) -> None:
    claims = decode_token(settings, "refresh", refresh_token)
    session.execute(delete(AuthSessionRow).where(AuthSessionRow.id == claims.session_id))


def end_user_sessions(session: Session, user_id: str, except_session_id: str | None = None) -> None:
    session.execute(
        delete(AuthSessionRow).where(
            AuthSessionRow.user_id == user_id, AuthSessionRow.id != except_session_id
        )
    )
