from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from vieiro.accounts.models import Role
from vieiro.schemas import ApiModel, Language

MIN_PASSWORD_LENGTH = 8
# bcrypt ignores everything after this many bytes.
MAX_PASSWORD_BYTES = 72
CODE_LENGTH = 6


def check_password_bytes(password: str) -> str:
    if "\x00" in password:
        raise ValueError("password contains U+0000")
    size_bytes = len(password.encode())
    if size_bytes > MAX_PASSWORD_BYTES:
        raise ValueError(f"password has {size_bytes} bytes; the limit is {MAX_PASSWORD_BYTES}")
    return password


Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1), AfterValidator(check_password_bytes)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH), AfterValidator(check_password_bytes)
]
Code = Annotated[str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{CODE_LENGTH}}}$")]


class Credentials(ApiModel):
    email: Email
    password: Password


class NewCredentials(ApiModel):
    email: Email
    password: NewPassword


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = Field(default=None, description="The language of the mail.")


class CodeConfirmation(NewCredentials):
    """The password comes with the code, so only the reader of the mail can choose it."""

    code: Code
    language: Language | None = None


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=2000)


class Account(ApiModel):
    id: str
    email: str
    role: Role


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
    account: Account
