from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile
from fastapi.routing import APIRoute
from starlette.concurrency import run_in_threadpool
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from fieldteller.auth.dependencies import CurrentAgent
from fieldteller.columns import create_id
from fieldteller.context import Context
from fieldteller.schemas import Id
from fieldteller.uploads import access, service, storage
from fieldteller.uploads.images import MAX_IMAGE_BYTE_COUNT
from fieldteller.uploads.schemas import StoredUpload

# Above the image limit, so that an oversized photo gets `image_too_large` instead of `payload_too_large`.
MAX_UPLOAD_BODY_BYTE_COUNT = 2 * MAX_IMAGE_BYTE_COUNT


class UploadRoute(APIRoute):
    """A route whose request body may hold an image."""

    max_body_byte_count = MAX_UPLOAD_BODY_BYTE_COUNT

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        await RequestBodyLimitMiddleware(super().handle, self.max_body_byte_count)(scope, receive, send)


router = APIRouter(prefix="/uploads", tags=["uploads"], route_class=UploadRoute)


@router.post("", status_code=201)
async def create_upload(
    context: Context,
    caller: CurrentAgent,
    file: UploadFile,
    upload_id: Annotated[Id | None, Form(alias="id")] = None,
) -> StoredUpload:
    """Store a JPEG or PNG photo. `id` is the idempotency key: a replay returns the stored URL."""
    return await service.store_upload(context, caller.id, upload_id or create_id(), await file.read())


@router.get("/{upload_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_upload(context: Context, caller: CurrentAgent, upload_id: Id) -> Response:
    path = await run_in_threadpool(access.get_visible_upload_path, context, caller, upload_id)
    return Response(await storage.read_file(path), media_type="image/jpeg")
