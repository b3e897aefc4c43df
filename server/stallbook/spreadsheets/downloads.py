"""Builds an .xlsx download in a temporary file and sends it."""

import asyncio
import os
import tempfile
from collections.abc import Awaitable, Callable, Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from typing import IO, Any

from fastapi.responses import StreamingResponse

from stallbook.spreadsheets.languages import Language
from stallbook.spreadsheets.writer import SheetWriter

CHUNK_BYTES = 256 * 1024
XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


@dataclass(frozen=True)
class Download:
    """`file` has no directory entry, so closing it or ending the process deletes it."""

    file_name: str
    file: IO[bytes]


async def create_download(
    file_name: str, language: Language, write_sheet: Callable[[SheetWriter], Awaitable[None]]
) -> Download:
    with ExitStack() as close_on_error, tempfile.TemporaryDirectory() as temporary_directory:
        file = close_on_error.enter_context(tempfile.TemporaryFile())
        writer = SheetWriter(file, temporary_directory, language)
        await write_sheet(writer)
        await asyncio.to_thread(writer.close)
        close_on_error.pop_all()
    return Download(file_name, file)


def build_download_response(download: Download) -> StreamingResponse:
    headers = {
        "Content-Disposition": f'attachment; filename="{download.file_name}"',
        # The app calculates its progress from the length.
        "Content-Length": str(download.file.seek(0, os.SEEK_END)),
    }
    return StreamingResponse(_read_chunks(download.file), 200, headers, XLSX_MEDIA_TYPE)


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
