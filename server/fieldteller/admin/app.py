"""Builds the back office, a separate application with HTML errors that is mounted at /admin."""

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from fieldteller.admin.error_pages import register_error_pages
from fieldteller.admin.routes.administrators import router as administrators_router
from fieldteller.admin.routes.agents import router as agents_router
from fieldteller.admin.routes.audit import router as audit_router
from fieldteller.admin.routes.branches import router as branches_router
from fieldteller.admin.routes.cash import router as cash_router
from fieldteller.admin.routes.customers import router as customers_router
from fieldteller.admin.routes.exports import router as exports_router
from fieldteller.admin.routes.imports import router as imports_router
from fieldteller.admin.routes.invitation import router as invitation_router
from fieldteller.admin.routes.overview import router as overview_router
from fieldteller.admin.routes.settings import router as settings_router
from fieldteller.admin.routes.sign_in import router as sign_in_router
from fieldteller.admin.routes.stylesheet import router as stylesheet_router
from fieldteller.admin.routes.transactions import router as transactions_router
from fieldteller.admin.views import get_signed_in_view
from fieldteller.telemetry import DISABLED_TELEMETRY

PUBLIC_ROUTERS = [sign_in_router, invitation_router, stylesheet_router]
PAGE_ROUTERS = [
    overview_router,
    transactions_router,
    cash_router,
    customers_router,
    agents_router,
    branches_router,
    administrators_router,
    imports_router,
    exports_router,
    audit_router,
    settings_router,
]


def create_admin_app(parent: FastAPI) -> FastAPI:
    app = FastAPI(openapi_url=None, telemetry=DISABLED_TELEMETRY)
    app.state = parent.state
    register_error_pages(app)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in PAGE_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_signed_in_view)])
    app.mount("/static", StaticFiles(packages=[("fieldteller.admin", "static")]))
    return app
