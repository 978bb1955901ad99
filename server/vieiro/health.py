"""Health check for load balancers and start-up scripts."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDependency, services: ServicesDependency) -> Health:
    """Answers 503 when the database or the cache is unreachable."""
    session.execute(select(1))
    services.cache.get("health")
    return Health(status="ok")
