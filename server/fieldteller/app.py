"""Builds the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from fieldteller.account_openings.routes import router as account_openings_router
from fieldteller.admin.app import create_admin_app
from fieldteller.agents.routes import router as agents_router
from fieldteller.approvals.routes import router as approvals_router
from fieldteller.auth.dependencies import MAX_CONCURRENT_SIGN_IN_COUNT, create_caller_loader
from fieldteller.auth.routes import router as auth_router
from fieldteller.bank.routes import router as bank_router
from fieldteller.cash.routes import router as cash_router
from fieldteller.checkpoints import run_background_checkpoints
from fieldteller.context import AppContext
from fieldteller.customers.routes import router as customers_router
from fieldteller.database import Database
from fieldteller.error_handlers import register_error_handlers
from fieldteller.errors import ErrorBody
from fieldteller.health.routes import router as health_router
from fieldteller.jobs import create_scheduler
from fieldteller.live.hub import LiveHub
from fieldteller.live.routes import router as live_router
from fieldteller.loans.routes import router as loans_router
from fieldteller.mail.mailer import Mailer
from fieldteller.merchants.routes import router as merchants_router
from fieldteller.middleware.body_limit import BodyLimitMiddleware
from fieldteller.middleware.response_headers import ResponseHeadersMiddleware
from fieldteller.pin.routes import router as pin_router
from fieldteller.read_slots import create_read_semaphore
from fieldteller.receipts.app import create_receipts_app
from fieldteller.settings import Settings
from fieldteller.telemetry import DISABLED_TELEMETRY
from fieldteller.transactions.routes import router as transactions_router
from fieldteller.transactions.service import CollectionCommitters
from fieldteller.uploads.routes import router as uploads_router

MAX_BODY_BYTE_COUNT = 1024 * 1024
# The default of 40 adds no throughput under the interpreter lock, and each thread retains memory.
THREAD_COUNT = MAX_CONCURRENT_SIGN_IN_COUNT + 8

ROUTERS = [
    transactions_router,
    auth_router,
    pin_router,
    bank_router,
    agents_router,
    customers_router,
    uploads_router,
    account_openings_router,
    merchants_router,
    loans_router,
    approvals_router,
    cash_router,
    live_router,
    health_router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    current_default_thread_limiter().total_tokens = THREAD_COUNT
    scheduler = create_scheduler(app.state.context)
    scheduler.start()
    with run_background_checkpoints(app.state.context.database):
        yield
        app.state.live_hub.close()
        scheduler.shutdown()
    app.state.context.database.close()


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = FastAPI(
        title="FieldTeller API",
        version=version("fieldteller"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive documentation loads scripts from a CDN.
        openapi_url=None,
        telemetry=DISABLED_TELEMETRY,
    )
    app.state.context = AppContext(settings, Database(settings.get_database_url()), mailer)
    app.state.sign_in_semaphore = asyncio.Semaphore(MAX_CONCURRENT_SIGN_IN_COUNT)
    app.state.read_semaphore = create_read_semaphore(app.state.context.database)
    app.state.caller_loader = create_caller_loader(app.state.context.database)
    app.state.live_hub = LiveHub(app.state.context.database)
    app.state.collection_committers = CollectionCommitters(app.state.context)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/admin", create_admin_app(app))
    app.mount("/r", create_receipts_app(app))
    app.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=6)
    app.add_middleware(BodyLimitMiddleware, max_byte_count=MAX_BODY_BYTE_COUNT)
    app.add_middleware(ResponseHeadersMiddleware, is_https=settings.public_url.startswith("https://"))
    return app
