"""The brand colour is served as a stylesheet, because the content security policy allows no inline style."""

from fastapi import APIRouter, Response

from fieldteller.admin.views import PublicView
from fieldteller.bank.administration import HexColor
from fieldteller.bank.colors import ensure_contrast

router = APIRouter()


@router.get("/brand.css")
def get_brand_stylesheet(view: PublicView, preview: HexColor | None = None) -> Response:
    """`preview` is an unsaved colour for the branding page's phone."""
    stylesheet = f":root {{ --brand: {ensure_contrast(view.bank.primary_color)}; }}\n"
    if preview:
        stylesheet += f".phone {{ --brand: {ensure_contrast(preview)}; }}\n"
    return Response(stylesheet, media_type="text/css", headers={"Cache-Control": "no-cache"})
