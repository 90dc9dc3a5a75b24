"""Writes the server's OpenAPI document to the given path, by default `server/openapi.json`."""

import json
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.server.mailer import FakeMailer
from fieldteller.app import create_app
from fieldteller.settings import Settings


def export_openapi(output_path: Path) -> None:
    with TemporaryDirectory() as directory_name:
        data_directory = Path(directory_name)
        app = create_app(
            Settings(data_directory=data_directory, database_url=None), FakeMailer(data_directory)
        )
        output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    export_openapi(Path(sys.argv[1] if len(sys.argv) > 1 else "server/openapi.json"))
