from typing import Annotated

from pydantic import Field, StringConstraints

from fieldteller.schemas import ApiModel

UPLOAD_URL_PREFIX = "/uploads/"

UploadUrl = Annotated[
    str, StringConstraints(pattern=rf"^{UPLOAD_URL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$")
]


class StoredUpload(ApiModel):
    id: str
    url: str = Field(description="A path relative to the API. Reading it needs an access token.")
