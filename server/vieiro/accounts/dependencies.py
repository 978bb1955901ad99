"""Dependencies that authenticate a request by its bearer token."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vieiro.accounts.models import AuthSessionRow, UserRow
from vieiro.accounts.sessions import authenticate_token
from vieiro.dependencies import ServicesDependency, SessionDependency, SettingsDependency
from vieiro.errors import ForbiddenError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False, bearerFormat="JWT")


def get_current_auth_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> AuthSessionRow:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return authenticate_token(session, settings, credentials.credentials, services.clock.now())


AuthSessionDependency = Annotated[AuthSessionRow, Depends(get_current_auth_session)]


async def get_current_user(auth_session: AuthSessionDependency) -> UserRow:
    return auth_session.user


CurrentUserDependency = Annotated[UserRow, Depends(get_current_user)]


async def require_editor(user: CurrentUserDependency) -> UserRow:
    if user.role != "editor":
        raise ForbiddenError(f"The operation requires role=editor; the user has role={user.role}")
    return user
