from fastapi import APIRouter, Response

from fieldteller.bank import service
from fieldteller.bank.schemas import Branding
from fieldteller.context import Context
from fieldteller.errors import NotFoundError

router = APIRouter(prefix="/branding", tags=["branding"])


@router.get("")
def get_branding(context: Context) -> Branding:
    with context.database.read() as db:
        return service.get_branding(db)


@router.get("/logo", response_class=Response, responses={200: {"content": {"image/png": {}}}})
def get_logo(context: Context) -> Response:
    with context.database.read() as db:
        logo_png = service.get_bank(db).logo_png
    if logo_png is None:
        raise NotFoundError("branding", "logo")
    return Response(logo_png, media_type="image/png", headers={"Cache-Control": "public, max-age=86400"})
