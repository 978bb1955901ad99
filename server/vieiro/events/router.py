from typing import Annotated

from fastapi import APIRouter, Query

from vieiro.content.package_cache import OptionalContentDependency
from vieiro.content.schemas import Event
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.events.service import list_changed_events, list_upcoming_events
from vieiro.schemas import UtcTimestamp

router = APIRouter(tags=["events"])


@router.get("/events", response_model_exclude_none=True)
def list_events(
    content: OptionalContentDependency,
    session: SessionDependency,
    services: ServicesDependency,
    since: Annotated[
        UtcTimestamp | None,
        Query(description="The package's publishedAt, or the latest updatedAt received."),
    ] = None,
) -> list[Event]:
    """The events changed at or after `since`, or without it all that have not ended.

    Both lists are sorted by start and include cancelled events, which the client removes.
    """
    if since is None:
        rows = list_upcoming_events(session, services.clock.now())
    else:
        rows = list_changed_events(session, since)
    events = [Event.model_validate(row) for row in rows]
    for event in events:
        # The published resource has another id if an import has merged the linked one into it.
        if content and event.resource_id and event.resource_id in content.resources_by_id:
            event.resource_id = content.resources_by_id[event.resource_id].id
    return events
