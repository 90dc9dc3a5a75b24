"""Copies a SQLite database and its uploads while the server is running."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from fieldteller.settings import SQLITE_FILE_NAME, UPLOAD_DIRECTORY_NAME


def create_backup(sqlite_path: Path, upload_directory: Path, output_directory: Path) -> int:
    """Create `output_directory` as a data directory, and return the number of uploads in it.

    It appears only when it is complete. The database is copied first: a file is complete
    before a submission refers to it, so every photo that the copy needs exists by then.
    """
    output_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix=".partial-", dir=output_directory.parent) as temporary_directory:
        staging_directory = Path(temporary_directory) / output_directory.name
        staging_directory.mkdir(mode=0o700)
        _copy_database(sqlite_path, staging_directory / SQLITE_FILE_NAME)
        upload_count = _copy_uploads(upload_directory, staging_directory / UPLOAD_DIRECTORY_NAME)
        staging_directory.rename(output_directory)
    return upload_count


def _copy_database(source_path: Path, target_path: Path) -> None:
    """Copy every page in one step, which reads one snapshot and blocks no writer in WAL mode."""
    with closing(sqlite3.connect(source_path)) as source, closing(sqlite3.connect(target_path)) as target:
        source.backup(target)


def _copy_uploads(source_directory: Path, target_directory: Path) -> int:
    upload_count = 0
    if not source_directory.exists():
        return upload_count
    for subdirectory in filter(Path.is_dir, source_directory.iterdir()):
        (target_directory / subdirectory.name).mkdir(parents=True)
        for path in subdirectory.iterdir():
            # The server deletes uploads that no record refers to, also during a backup.
            with suppress(FileNotFoundError):
                shutil.copyfile(path, target_directory / subdirectory.name / path.name)
                upload_count += 1
    return upload_count
