"""The files in the upload directory."""

import os
import secrets
from pathlib import Path

import aiofiles
import aiofiles.os
from starlette.concurrency import run_in_threadpool

from fieldteller.settings import Settings


def create_file_name() -> str:
    return f"{secrets.token_hex(16)}.jpg"


def get_file_path(settings: Settings, file_name: str) -> Path:
    """Files are spread over 256 subdirectories, which keeps each directory small."""
    return settings.get_upload_directory() / file_name[:2] / file_name


async def write_file(path: Path, content: bytes) -> None:
    """Never truncate, because a replay writes the same bytes to a file that may already be in use."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    await run_in_threadpool(path.touch)
    async with aiofiles.open(path, "r+b") as file:
        await file.write(content)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())


async def read_file(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        content: bytes = await file.read()
    return content
