"""Storing photos, referencing them from records, and deleting the unreferenced ones."""

from datetime import timedelta
from hashlib import sha256

from sqlalchemy import ColumnElement, and_, delete, false, update
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from fieldteller.agents.service import lock_agent
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.customers.models import Customer
from fieldteller.errors import IdConflictError, InvalidFieldError
from fieldteller.uploads.images import normalise_image
from fieldteller.uploads.models import Upload
from fieldteller.uploads.schemas import UPLOAD_URL_PREFIX, StoredUpload
from fieldteller.uploads.storage import create_file_name, get_file_path, write_file

MAX_PHOTO_EDGE_PIXELS = 2560
UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=1)


def get_upload_url(upload_id: str) -> str:
    return UPLOAD_URL_PREFIX + upload_id


def get_upload_id(url: str) -> str:
    return url.removeprefix(UPLOAD_URL_PREFIX)


async def store_upload(context: AppContext, agent_id: str, upload_id: str, content: bytes) -> StoredUpload:
    """Store the row first, so that no crash leaves a file that never expires. A replay completes the file."""
    jpeg = await run_in_threadpool(normalise_image, content, "JPEG", MAX_PHOTO_EDGE_PIXELS)
    file_name = await run_in_threadpool(_reserve_file_name, context, agent_id, upload_id, content)
    await write_file(get_file_path(context.settings, file_name), jpeg)
    return StoredUpload(id=upload_id, url=get_upload_url(upload_id))


def reference_upload(db: Session, agent_id: str, url: str, field: str) -> str:
    """Exempt the agent's own upload from deletion and return its id. `field` names `url` in the request."""
    upload_id: str | None = db.scalar(
        update(Upload)
        .where(Upload.id == get_upload_id(url), Upload.agent_id == agent_id, ~_match_expired_uploads())
        .values(is_referenced=True)
        .returning(Upload.id)
    )
    if upload_id is None:
        raise InvalidFieldError(field, "unknown_upload", f"{field} is not an upload of agent {agent_id}")
    return upload_id


def set_customer_photo(db: Session, customer: Customer, url: str) -> None:
    customer.photo_url = url
    db.get_one(Upload, get_upload_id(url)).customer_id = customer.id


def delete_unreferenced_uploads(context: AppContext) -> None:
    """Delete the files before the commit, so that the next run completes an interrupted one."""
    with context.database.write() as db:
        statement = delete(Upload).where(_match_expired_uploads()).returning(Upload.file_name)
        for file_name in db.scalars(statement).all():
            get_file_path(context.settings, file_name).unlink(missing_ok=True)


def _match_expired_uploads() -> ColumnElement[bool]:
    cutoff = get_utc_now() - UNREFERENCED_UPLOAD_LIFETIME
    return and_(Upload.is_referenced == false(), Upload.created_at < cutoff)


def _reserve_file_name(context: AppContext, agent_id: str, upload_id: str, content: bytes) -> str:
    """Insert the upload's row, unless the request is a replay of a stored one."""
    content_hash = sha256(content).hexdigest()
    with context.database.write() as db:
        lock_agent(db, agent_id)
        upload = db.get(Upload, upload_id)
        if upload is None:
            upload = Upload(
                id=upload_id, agent_id=agent_id, file_name=create_file_name(), content_hash=content_hash
            )
            db.add(upload)
        elif (upload.agent_id, upload.content_hash) != (agent_id, content_hash):
            raise IdConflictError(upload_id)
    return upload.file_name
