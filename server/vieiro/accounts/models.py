import datetime as dt
import uuid
from typing import Annotated, Literal

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vieiro.database import Base
from vieiro.schemas import Language

Role = Literal["pilgrim", "editor"]
CodePurpose = Literal["registration", "password_reset"]

# Deleting an account deletes every row that has a column of this type.
OwnerId = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]


def generate_id() -> str:
    return str(uuid.uuid4())


def get_user_media_prefix(user_id: str) -> str:
    """Deleting an account deletes every media file whose key is under this prefix."""
    return f"users/{user_id}"


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(String)
    language: Mapped[Language] = mapped_column(String)
    created_at: Mapped[dt.datetime]


class AuthSessionRow(Base):
    """One sign-in on one device. Its tokens stop working when the row is deleted."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[OwnerId]
    # The number of the latest token pair issued, and of the latest that the client has used.
    issued_generation: Mapped[int] = mapped_column(default=1)
    used_generation: Mapped[int] = mapped_column(default=1)
    expires_at: Mapped[dt.datetime]

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)


class EmailCodeRow(Base):
    __tablename__ = "email_codes"

    digest: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[dt.datetime] = mapped_column(index=True)
