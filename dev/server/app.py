"""The real application, with a fake mailer, CORS for the preview, the inbox and fault injection."""

import os
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server.faults import Fault, FaultMiddleware
from dev.server.mailer import FakeMailer
from dev.server.settings import create_dev_settings
from fieldteller.app import create_app
from fieldteller.mail.mailer import Mail

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    """Uvicorn calls this in each worker, so `__main__` passes its options through the environment."""
    settings = create_dev_settings(
        Path(os.environ["DATA_DIRECTORY"]), os.environ["PUBLIC_URL"], os.environ["DATABASE_URL"]
    )
    mailer = FakeMailer(settings.data_directory)
    app = create_app(settings, mailer)
    app.state.fault = Fault()

    @app.get("/dev/inbox")
    def list_mail(to: str | None = None) -> list[Mail]:
        return mailer.list_mail(to)

    @app.get("/dev/faults")
    async def get_fault() -> Fault:
        fault: Fault = app.state.fault
        return fault

    @app.put("/dev/faults")
    async def set_fault(fault: Fault) -> Fault:
        app.state.fault = fault
        return fault

    app.add_middleware(FaultMiddleware)
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=LOOPBACK_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app
