"""Queries that apply to any model."""

from typing import TypeVar

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from fieldteller.columns import Base
from fieldteller.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=Base)


def get_record(db: Session, model: type[ModelT], record_id: str) -> ModelT:
    record = db.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__.lower(), record_id)
    return record


def has_rows(db: Session, model: type[Base], *conditions: ColumnElement[bool]) -> bool:
    return bool(db.scalar(select(exists().select_from(model).where(*conditions))))
