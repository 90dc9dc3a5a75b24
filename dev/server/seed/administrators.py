"""Seeds the back office's logins."""

from sqlalchemy.orm import Session

from dev.server.seed.logins import read_logins
from fieldteller.administrators.schemas import AdministratorFields
from fieldteller.administrators.service import create_administrator
from fieldteller.auth.hashing import hash_secret


def seed_administrators(db: Session) -> None:
    for login in read_logins():
        if login.role == "administrator":
            fields = AdministratorFields(name=login.name, email=login.email)
            create_administrator(db, fields, hash_secret(login.password))
