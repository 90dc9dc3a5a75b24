"""Reads the test logins."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

LOGINS_PATH = Path(__file__).parents[2] / "logins.json"


class Login(BaseModel):
    email: str
    password: str
    role: str
    pin: str | None
    name: str


def read_logins() -> list[Login]:
    return TypeAdapter(list[Login]).validate_json(LOGINS_PATH.read_bytes())
