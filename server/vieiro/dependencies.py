"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from vieiro.services import Services
from vieiro.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def begin_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    # Requests wait here, without a thread. If they waited for a pooled connection instead, they
    # would occupy the threads that the requests which hold the connections need to finish.
    services = await get_services(connection)
    async with (
        connection.app.state.transaction_semaphore,
        contextmanager_in_threadpool(services.database.begin_transaction()) as session,
    ):
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ServicesDependency = Annotated[Services, Depends(get_services)]
# scope="function" commits before the response is sent.
SessionDependency = Annotated[Session, Depends(begin_request_transaction, scope="function")]
