"""Every router of the API."""

from vieiro import health
from vieiro.accounts import router as accounts
from vieiro.app_versions import router as app_versions
from vieiro.books import router as books
from vieiro.content import router as content
from vieiro.diary import router as diary
from vieiro.editor import router as editor
from vieiro.events import router as events
from vieiro.feedback import router as feedback
from vieiro.live import router as live
from vieiro.media import router as media
from vieiro.offers import router as offers
from vieiro.personal_routes import router as personal_routes
from vieiro.weather import router as weather

ROUTERS = [
    health.router,
    accounts.router,
    personal_routes.router,
    books.router,
    content.router,
    diary.router,
    events.router,
    offers.router,
    weather.router,
    live.router,
    feedback.router,
    app_versions.router,
    media.router,
    editor.router,
]
