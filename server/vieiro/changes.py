"""Notices that tell connected clients, through any server process, what to fetch again."""

from typing import Literal

from sqlalchemy.orm import Session

from vieiro.cache import Cache
from vieiro.database import run_after_commit
from vieiro.schemas import ApiModel

CHANGES_CHANNEL = "changes"

ChangeTopic = Literal["content", "events", "offers", "personal_routes"]


class ChangeNotice(ApiModel):
    topic: ChangeTopic
    user_id: str | None = None


def announce_change(
    session: Session, cache: Cache, topic: ChangeTopic, user_id: str | None = None
) -> None:
    """Publishes a notice after the commit, for one user or, without user_id, for everyone."""
    message = ChangeNotice(topic=topic, user_id=user_id).model_dump_json(by_alias=True)
    run_after_commit(session, lambda: cache.publish(CHANGES_CHANNEL, message))
