"""Signed-in users for the tests of every domain."""

from dataclasses import dataclass

from vieiro.accounts.models import UserRow
from vieiro.accounts.passwords import PASSWORD_CONTEXT
from vieiro.accounts.sessions import start_session

PASSWORD = "ultreia-et-suseia"
# The lowest bcrypt cost keeps the tests fast.
PASSWORD_HASH = PASSWORD_CONTEXT.copy(bcrypt__rounds=4).hash(PASSWORD)


@dataclass
class SignedInUser:
    id: str
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def create_signed_in_user(services, settings, email, role="pilgrim"):
    now = services.clock.now()
    with services.database.begin_transaction() as session:
        user = UserRow(
            email=email, password_hash=PASSWORD_HASH, role=role, language="en", created_at=now
        )
        session.add(user)
        session.flush()
        tokens = start_session(session, settings, user, now)
    return SignedInUser(user.id, email, tokens.access_token, tokens.refresh_token)
