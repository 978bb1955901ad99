"""The application factory."""

from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.errors import ServerErrorMiddleware

from vieiro.cache_control import NoStoreByDefaultMiddleware
from vieiro.content.package_cache import PackageCache
from vieiro.error_handlers import (
    ContentTooLargeMiddleware,
    handle_unexpected_error,
    register_error_handlers,
)
from vieiro.errors import ErrorResponse
from vieiro.live.hub import ChangeHub
from vieiro.routers import ROUTERS
from vieiro.services import Services
from vieiro.settings import Settings
from vieiro.weather.locator_cache import LocatorCache

# A route that accepts more passes its own max_body_size to the route decorator.
DEFAULT_MAX_BODY_SIZE_BYTES = 256 * 1024
EXPOSED_HEADERS = [
    "Accept-Ranges",
    "Content-Disposition",
    "Content-Length",
    "Content-Range",
    "ETag",
    "Retry-After",
]


def get_operation_id(route: APIRoute) -> str:
    """Names an operation after its function, so that moving a path keeps the generated types."""
    return to_camel(route.name)


def create_api() -> FastAPI:
    """Builds the routes alone, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Vieiro API",
        version=version("vieiro"),
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.services = services
    app.state.transaction_semaphore = anyio.Semaphore(services.database.max_concurrent_requests)
    app.state.limit_semaphores = {}
    app.state.package_cache = PackageCache(services.database, app.state.transaction_semaphore)
    app.state.locator_cache = LocatorCache(services.database, app.state.transaction_semaphore)
    app.state.change_hub = ChangeHub(services.cache)
    register_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_SIZE_BYTES)
    app.add_middleware(ContentTooLargeMiddleware)
    # FastAPI's own runs outside CORSMiddleware, and a browser hides a response without its headers.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(NoStoreByDefaultMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=EXPOSED_HEADERS,
    )
    return app
