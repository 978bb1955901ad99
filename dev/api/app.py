"""Builds the development API and the stand-in API from the real routers."""

from fastapi import FastAPI

from dev.api import mailbox
from dev.api.services import create_dev_services
from dev.api.settings import load_server_settings
from vieiro.app import create_app
from vieiro.services import Services
from vieiro.settings import Settings


def create_dev_app(settings: Settings, services: Services) -> FastAPI:
    """Routes that exist only in development are added here."""
    app = create_app(settings, services)
    app.include_router(mailbox.router)
    return app


def create_app_from_environment() -> FastAPI:
    settings = load_server_settings()
    return create_dev_app(settings, create_dev_services(settings))
