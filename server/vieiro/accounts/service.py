"""Sign-in, registration and password changes. No result reveals which addresses have accounts."""

from dataclasses import dataclass

from sqlalchemy.orm import Session

from vieiro.accounts.codes import consume_code, issue_code
from vieiro.accounts.mail_texts import build_code_mail, build_existing_account_mail
from vieiro.accounts.models import AuthSessionRow, CodePurpose, UserRow
from vieiro.accounts.passwords import hash_password, verify_password
from vieiro.accounts.schemas import (
    CodeConfirmation,
    CodeRequest,
    Credentials,
    PasswordChange,
    TokenPair,
)
from vieiro.accounts.sessions import end_user_sessions, start_session
from vieiro.accounts.users import (
    DEFAULT_LANGUAGE,
    create_user,
    find_user_by_email,
    lock_unchanged_password,
)
from vieiro.errors import InvalidInputError, UnauthorizedError
from vieiro.mail.tasks import enqueue_mail
from vieiro.rate_limits import RateLimit
from vieiro.schemas import Language
from vieiro.services import Services
from vieiro.settings import Settings

PASSWORD_ATTEMPT_LIMIT = RateLimit("password-attempts", max_count=10, window_s=15 * 60)
CODE_ATTEMPT_LIMIT = RateLimit("code-attempts", max_count=10, window_s=60 * 60)
MAIL_LIMIT = RateLimit("account-mails", max_count=5, window_s=60 * 60)


@dataclass(frozen=True)
class AccountService:
    session: Session
    settings: Settings
    services: Services

    def log_in(self, credentials: Credentials) -> TokenPair:
        user = find_user_by_email(self.session, credentials.email)
        is_correct = self._check_password(credentials.email, credentials.password, user)
        if user is None or not is_correct or not lock_unchanged_password(self.session, user):
            raise UnauthorizedError("email or password is wrong", code="invalid_credentials")
        return self._start_session(user)

    def request_registration(self, request: CodeRequest) -> None:
        MAIL_LIMIT.count_attempt(self.services.cache, request.email)
        language = request.language or DEFAULT_LANGUAGE
        if find_user_by_email(self.session, request.email) is None:
            self._send_code("registration", request.email, language)
        else:
            mail = build_existing_account_mail(request.email, language)
            enqueue_mail(self.session, self.services, mail)

    def complete_registration(self, confirmation: CodeConfirmation) -> TokenPair:
        self._consume_code("registration", confirmation)
        now = self.services.clock.now()
        user = create_user(self.session, confirmation, now, language=confirmation.language)
        return self._start_session(user)

    def request_password_reset(self, request: CodeRequest) -> None:
        MAIL_LIMIT.count_attempt(self.services.cache, request.email)
        user = find_user_by_email(self.session, request.email)
        if user is not None:
            self._send_code("password_reset", user.email, request.language or user.language)

    def complete_password_reset(self, confirmation: CodeConfirmation) -> TokenPair:
        self._consume_code("password_reset", confirmation)
        user = find_user_by_email(self.session, confirmation.email)
        if user is None:
            raise InvalidInputError("The code's account was deleted", code="invalid_code")
        user.password_hash = hash_password(confirmation.password)
        end_user_sessions(self.session, user.id)
        PASSWORD_ATTEMPT_LIMIT.reset_attempts(self.services.cache, user.email)
        return self._start_session(user)

    def change_password(self, auth_session: AuthSessionRow, change: PasswordChange) -> None:
        user = auth_session.user
        # Not a 401, which clients answer by refreshing their tokens.
        if not self._check_password(user.email, change.current_password, user):
            raise InvalidInputError("currentPassword is wrong", code="invalid_credentials")
        user.password_hash = hash_password(change.new_password)
        end_user_sessions(self.session, user.id, except_session_id=auth_session.id)

    def _check_password(self, email: str, password: str, user: UserRow | None) -> bool:
        PASSWORD_ATTEMPT_LIMIT.count_attempt(self.services.cache, email)
        is_correct = verify_password(password, user.password_hash if user else None)
        if is_correct:
            PASSWORD_ATTEMPT_LIMIT.reset_attempts(self.services.cache, email)
        return is_correct

    def _send_code(self, purpose: CodePurpose, email: str, language: Language) -> None:
        code = issue_code(self.session, self.settings, purpose, email, self.services.clock.now())
        enqueue_mail(self.session, self.services, build_code_mail(email, language, purpose, code))

    def _consume_code(self, purpose: CodePurpose, confirmation: CodeConfirmation) -> None:
        CODE_ATTEMPT_LIMIT.count_attempt(self.services.cache, confirmation.email)
        consume_code(self.session, self.settings, purpose, confirmation, self.services.clock.now())

    def _start_session(self, user: UserRow) -> TokenPair:
        return start_session(self.session, self.settings, user, self.services.clock.now())
