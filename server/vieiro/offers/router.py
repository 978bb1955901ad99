from fastapi import APIRouter

from vieiro.content.package_cache import PublishedContentDependency
from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.offers.schemas import Offer
from vieiro.offers.service import list_active_offers

router = APIRouter(tags=["offers"])


@router.get("/offers", response_model_exclude_none=True)
def list_offers(
    content: PublishedContentDependency, session: SessionDependency, services: ServicesDependency
) -> list[Offer]:
    """The offers that are valid today in Europe/Madrid, the first to expire first."""
    return list_active_offers(session, content.resources_by_id, services.clock.now())
