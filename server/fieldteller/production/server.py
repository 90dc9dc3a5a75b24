"""The production entry point: the application with the SMTP mailer and JSON logs, under Uvicorn."""

import gc
import os

import structlog
import uvicorn
from starlette.types import ASGIApp

from fieldteller.app import create_app
from fieldteller.mail.mailer import SmtpMailer
from fieldteller.middleware.request_log import RequestLogMiddleware
from fieldteller.production.logs import configure_logging
from fieldteller.settings import Settings

# Longer than a typical proxy's 60 s, and it saves a phone on a slow network most TLS handshakes.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
# A worker that imports a large spreadsheet answers its supervisor slowly.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60
MAX_WEBSOCKET_MESSAGE_BYTE_COUNT = 16 * 1024
# At the default of 700, nearly every request starts a garbage collection.
GC_THRESHOLD_OBJECT_COUNT = 10_000

logger = structlog.get_logger()


def create_production_app() -> ASGIApp:
    """Uvicorn calls this in each worker."""
    configure_logging()
    settings = Settings()
    app = create_app(settings, SmtpMailer(settings))
    # The garbage collector would otherwise traverse every module, route and model, and pause all requests.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD_OBJECT_COUNT)
    logger.info("worker_started", version=app.version, pid=os.getpid())
    return RequestLogMiddleware(app)


def run_server(settings: Settings, host: str, port: int, worker_count: int) -> None:
    configure_logging()
    logger.info("server_starting", host=host, port=port, worker_count=worker_count)
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        lifespan="on",
        host=host,
        port=port,
        workers=worker_count,
        ssl_certfile=settings.tls_certificate_file,
        ssl_keyfile=settings.tls_key_file,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTE_COUNT,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )
