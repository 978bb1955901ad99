"""Production API entry point: uvicorn vieiro.asgi:app"""

from vieiro.app import create_app
from vieiro.services import create_services
from vieiro.settings import Settings

settings = Settings()
app = create_app(settings, create_services(settings))
