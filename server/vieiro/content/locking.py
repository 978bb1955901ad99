"""Serializes the transactions that publish content or change it in bulk."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CONTENT_LOCK_ID = 1


def lock_content(session: Session) -> None:
    """Blocks until no other transaction holds the lock, and holds it until this one ends."""
    # SQLite has no advisory locks, and already allows only one writer at a time.
    if session.get_bind().dialect.name == "postgresql":
        session.execute(select(func.pg_advisory_xact_lock(CONTENT_LOCK_ID)))
