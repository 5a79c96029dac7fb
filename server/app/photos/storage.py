"""Photo files, stored as `<photo id>.jpg` in one directory."""

import asyncio
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID


class PhotoStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def create_directory(self) -> None:
        self._directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    async def write_file(self, photo_id: UUID, data: bytes) -> None:
        await asyncio.to_thread(self._get_path(photo_id).write_bytes, data)

    async def read_file(self, photo_id: UUID) -> bytes:
        return await asyncio.to_thread(self._get_path(photo_id).read_bytes)

    async def check_directory(self) -> None:
        """Raise OSError if the volume is missing, which would otherwise look like no file."""
        await asyncio.to_thread(self._directory.stat)

    async def delete_files(self, photo_ids: Sequence[UUID]) -> None:
        def delete() -> None:
            for photo_id in photo_ids:
                self._get_path(photo_id).unlink(missing_ok=True)

        await self.check_directory()
        await asyncio.to_thread(delete)

    async def list_files(self, modified_before: datetime) -> list[UUID]:
        def scan() -> list[UUID]:
            photo_ids = []
            for path in self._directory.glob("*.jpg"):
                # Skips files that are not ours, and files deleted during the scan.
                with suppress(ValueError, FileNotFoundError):
                    if path.stat().st_mtime < modified_before.timestamp():
                        photo_ids.append(UUID(path.stem))
            return photo_ids

        return await asyncio.to_thread(scan)

    def _get_path(self, photo_id: UUID) -> Path:
        return self._directory / f"{photo_id}.jpg"
