"""Limits how many of the app's reads run at once. The others wait outside the thread pool."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Depends, Request

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.database import Database

# The sqlite3 module releases the interpreter lock for every row, so more threads only contend for it.
SQLITE_SLOT_COUNT = 2
# A PostgreSQL read spends part of its time waiting for the network.
POSTGRESQL_SLOT_COUNT = 6


def create_read_semaphore(database: Database) -> asyncio.Semaphore:
    return asyncio.Semaphore(SQLITE_SLOT_COUNT if database.is_sqlite else POSTGRESQL_SLOT_COUNT)


async def acquire_read_slot(request: Request, _caller: CurrentAgent) -> AsyncIterator[None]:
    """Only an authenticated request waits for a slot."""
    async with request.app.state.read_semaphore:
        yield


# The function scope releases the slot before the response is sent, which is slow on a poor network.
READ_SLOT = Depends(acquire_read_slot, scope="function")
