"""Every router of the API."""

from vieiro import health
from vieiro.content import router as content

ROUTERS = [
    health.router,
    content.router,
]
