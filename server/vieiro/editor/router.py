"""Every editor operation. The role is required here, so that no operation can omit the check."""

from fastapi import APIRouter, Depends

from vieiro.accounts.dependencies import require_editor
from vieiro.editor.events import router as events
from vieiro.editor.feedback import router as feedback
from vieiro.editor.guide import router as guide
from vieiro.editor.imports import router as imports
from vieiro.editor.offers import router as offers
from vieiro.editor.overview import router as overview
from vieiro.editor.photos import router as photos
from vieiro.editor.publishing import router as publishing
from vieiro.editor.resources import router as resources

router = APIRouter(prefix="/editor", tags=["editor"], dependencies=[Depends(require_editor)])
for area in (overview, guide, resources, photos, events, offers, imports, publishing, feedback):
    router.include_router(area.router)
