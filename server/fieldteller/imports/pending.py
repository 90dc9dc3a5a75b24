"""Keeps an uploaded file between its preview and its confirmation."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from fieldteller.clock import get_utc_now
from fieldteller.imports.models import PendingImport

PENDING_IMPORT_LIFETIME = timedelta(hours=1)


def store_pending_import(db: Session, administrator_id: str, content: bytes) -> str:
    """Replace the administrator's earlier file, and return the new one's id."""
    delete_pending_import(db, administrator_id)
    pending_import = PendingImport(
        administrator_id=administrator_id, content=content, expires_at=get_utc_now() + PENDING_IMPORT_LIFETIME
    )
    db.add(pending_import)
    db.flush()
    return pending_import.id


def find_pending_content(db: Session, administrator_id: str, import_id: str) -> bytes | None:
    return db.scalar(
        select(PendingImport.content).where(
            PendingImport.id == import_id,
            PendingImport.administrator_id == administrator_id,
            PendingImport.expires_at > get_utc_now(),
        )
    )


def delete_pending_import(db: Session, administrator_id: str) -> None:
    db.execute(delete(PendingImport).where(PendingImport.administrator_id == administrator_id))


def delete_expired_imports(db: Session) -> None:
    db.execute(delete(PendingImport).where(PendingImport.expires_at <= get_utc_now()))
