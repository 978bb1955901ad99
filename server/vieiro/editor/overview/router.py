from fastapi import APIRouter

from vieiro.dependencies import ServicesDependency, SessionDependency
from vieiro.editor.overview.schemas import EditorOverview
from vieiro.editor.overview.service import build_overview

router = APIRouter()


@router.get("/overview")
def get_editor_overview(session: SessionDependency, services: ServicesDependency) -> EditorOverview:
    """What needs an editor's attention, apart from the changes that GET /editor/review lists."""
    return build_overview(session, services.clock.now())
