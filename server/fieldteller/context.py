"""The collaborators that every service needs."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from fieldteller.database import Database
from fieldteller.mail.mailer import Mailer
from fieldteller.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    mailer: Mailer


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
