from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from vieiro.accounts.dependencies import AuthSessionDependency, CurrentUserDependency
from vieiro.accounts.schemas import (
    Account,
    CodeConfirmation,
    CodeRequest,
    Credentials,
    PasswordChange,
    RefreshRequest,
    TokenPair,
)
from vieiro.accounts.service import AccountService
from vieiro.accounts.sessions import end_session, rotate_tokens
from vieiro.accounts.users import delete_user
from vieiro.concurrency_limits import ConcurrencyLimit
from vieiro.dependencies import ServicesDependency, SessionDependency, SettingsDependency
from vieiro.error_handlers import render_error
from vieiro.errors import UnauthorizedError
from vieiro.rate_limits import RateLimit, get_client_address

CLIENT_ADDRESS_LIMIT = RateLimit("account-requests", max_count=1000, window_s=15 * 60)
LOGIN_LIMIT = ConcurrencyLimit("logins", max_count=3)

router = APIRouter(tags=["accounts"])


def create_account_service(
    request: Request,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> AccountService:
    CLIENT_ADDRESS_LIMIT.count_attempt(services.cache, get_client_address(request))
    return AccountService(session, settings, services)


AccountServiceDependency = Annotated[AccountService, Depends(create_account_service)]


@router.post("/auth/login", dependencies=[Depends(LOGIN_LIMIT.acquire_permit, scope="function")])
def log_in(credentials: Credentials, accounts: AccountServiceDependency) -> TokenPair:
    return accounts.log_in(credentials)


@router.post("/auth/register", status_code=HTTPStatus.NO_CONTENT)
def request_registration(request: CodeRequest, accounts: AccountServiceDependency) -> None:
    """Mails a code for /auth/verify, or a reminder if the address has an account."""
    accounts.request_registration(request)


@router.post("/auth/verify")
def complete_registration(
    confirmation: CodeConfirmation, accounts: AccountServiceDependency
) -> TokenPair:
    """Creates the account and signs it in."""
    return accounts.complete_registration(confirmation)


@router.post("/auth/forgot-password", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(request: CodeRequest, accounts: AccountServiceDependency) -> None:
    """Mails a code for /auth/reset-password if the address has an account."""
    accounts.request_password_reset(request)


@router.post("/auth/reset-password")
def complete_password_reset(
    confirmation: CodeConfirmation, accounts: AccountServiceDependency
) -> TokenPair:
    """Sets the password, ends every session and starts a new one."""
    return accounts.complete_password_reset(confirmation)


@router.post("/auth/refresh", response_model=TokenPair)
def refresh_tokens(
    request: RefreshRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> TokenPair | Response:
    tokens = rotate_tokens(session, settings, request.refresh_token, services.clock.now())
    # Raising the error would roll back the end of the session.
    return tokens or render_error(
        UnauthorizedError("The refresh token was already replaced", code="session_ended")
    )


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(
    request: RefreshRequest, session: SessionDependency, settings: SettingsDependency
) -> None:
    end_session(session, settings, request.refresh_token)


@router.get("/account")
def get_account(user: CurrentUserDependency) -> Account:
    return Account.model_validate(user)


@router.put("/account/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    change: PasswordChange, auth_session: AuthSessionDependency, accounts: AccountServiceDependency
) -> None:
    """Ends the account's other sessions."""
    accounts.change_password(auth_session, change)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    user: CurrentUserDependency, session: SessionDependency, services: ServicesDependency
) -> None:
    """Deletes the account with all its rows and files."""
    delete_user(session, services.media_store, user)
