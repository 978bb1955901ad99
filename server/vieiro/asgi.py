"""Production API entry point: uvicorn vieiro.asgi:app"""

from vieiro.access_log import install_access_log_filter
from vieiro.app import create_app
from vieiro.services import create_services
from vieiro.settings import Settings

install_access_log_filter()
settings = Settings()
app = create_app(settings, create_services(settings))
