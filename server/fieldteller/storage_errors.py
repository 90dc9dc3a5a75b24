"""Classifies storage failures for the API, the back office and the receipt check."""

from collections.abc import Callable

import structlog
from fastapi import FastAPI, Request, Response
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

POSTGRESQL_UNIQUE_VIOLATION = "23505"

logger = structlog.get_logger()


def register_unavailable_handler(app: FastAPI, create_response: Callable[[], Response]) -> None:
    """Respond with `create_response` when the database or the disk is unavailable."""

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(OSError)
    async def handle_storage_error(_request: Request, error: Exception) -> Response:
        logger.error("storage_unavailable", error_type=type(getattr(error, "orig", error)).__name__)
        return create_response()


def register_conflict_handler(app: FastAPI, create_response: Callable[[], Response]) -> None:
    """On PostgreSQL, two requests that hold no common lock can both pass a uniqueness check."""

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
        if getattr(error.orig, "sqlstate", None) != POSTGRESQL_UNIQUE_VIOLATION:
            raise error
        return create_response()
