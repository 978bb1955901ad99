"""Every router of the API."""

from vieiro import health
from vieiro.content import router as content
from vieiro.events import router as events
from vieiro.media import router as media
from vieiro.offers import router as offers

ROUTERS = [
    health.router,
    content.router,
    events.router,
    offers.router,
    media.router,
]
