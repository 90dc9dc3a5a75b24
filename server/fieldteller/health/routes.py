from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Succeeds while the process is running."""
    return {"status": "ok"}
