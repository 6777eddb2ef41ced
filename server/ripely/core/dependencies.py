"""FastAPI dependencies. Those without I/O are async, which keeps them off the thread pool."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import CancelScope, to_thread
from fastapi import Depends, Response
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from ripely.core.resources import Resources, create_session


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


@asynccontextmanager
async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield a session that commits at the end of the block, or rolls back on an exception.

    Requests wait for a database connection here, on the event loop. If they waited in the thread
    pool, they could occupy every thread while the connections' holders need one to finish.
    """
    async with connection.app.state.database_semaphore:
        session = create_session(connection.app.state.resources)
        try:
            yield session
            if session.in_transaction():
                await to_thread.run_sync(session.commit)
        finally:
            if session.in_transaction():
                with CancelScope(shield=True):
                    await to_thread.run_sync(session.close)


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with open_request_transaction(connection) as session:
        yield session


async def acquire_storage_semaphore(connection: HTTPConnection) -> AsyncIterator[None]:
    """Limit the requests that wait for S3, each of which also holds a database connection."""
    async with connection.app.state.storage_semaphore:
        yield


def commit_and_respond(session: Session, body_json: str) -> Response:
    """End a route in its own thread, with a body that is already JSON.

    Returning a model costs two more thread hops, to validate and to commit, with row locks held.
    """
    session.commit()
    return Response(body_json, media_type="application/json")


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppResources = Annotated[Resources, Depends(get_resources)]
# The function scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
# For a route's `dependencies`, which are resolved before its DatabaseSession.
STORAGE_LIMIT = Depends(acquire_storage_semaphore, scope="function")
