"""The test logins of dev/accounts.json."""

from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from vieiro.accounts.models import Role
from vieiro.accounts.schemas import NewCredentials
from vieiro.accounts.users import create_user, find_user_by_email
from vieiro.services import Services

ACCOUNTS_PATH = Path(__file__).resolve().parents[2] / "accounts.json"


class DemoAccount(NewCredentials):
    role: Role


def read_demo_accounts() -> list[DemoAccount]:
    return TypeAdapter(list[DemoAccount]).validate_json(ACCOUNTS_PATH.read_bytes())


def seed_accounts(session: Session, services: Services) -> None:
    for account in read_demo_accounts():
        if find_user_by_email(session, account.email) is None:
            create_user(session, account, services.clock.now(), account.role, "en")
