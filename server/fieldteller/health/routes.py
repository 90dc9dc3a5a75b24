from fastapi import APIRouter

from fieldteller.context import Context
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.migrations.runner import is_schema_current

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Succeeds while the process is running."""
    return {"status": "ok"}


@router.get("/ready")
def get_readiness(context: Context) -> dict[str, str]:
    """Succeeds while the database is reachable and has this version's schema."""
    if not is_schema_current(context.database):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database schema does not match this version")
    return {"status": "ready"}
