"""The base model and field types that the API's schemas share."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

# The largest amount of one record. It fits the 6 bytes of a receipt code.
MAX_AMOUNT_MINOR = 10**14

ItemT = TypeVar("ItemT")

Id = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$", to_lower=True),
]
AmountMinor = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_MINOR)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# PostgreSQL cannot store a NUL character.
UserText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Token = Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True, hide_input_in_errors=True
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
