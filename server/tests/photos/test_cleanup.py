from datetime import timedelta
from uuid import uuid4

import pytest

from app.photos.cleanup import delete_orphaned_files, delete_unattached_photos
from tests.support.queries import count_rows


@pytest.fixture
def run_cleanup_after(server, clock):
    async def run(minutes):
        clock.shift(timedelta(minutes=minutes))
        await delete_unattached_photos(server.context)
        await delete_orphaned_files(server.context)

    return run


async def test_old_unattached_photo_is_removed(server, user, run_cleanup_after):
    await user.upload_photo()

    await run_cleanup_after(minutes=61)

    assert server.list_photo_files() == []
    assert "photo" not in await count_rows(server.database)


async def test_recent_unattached_photo_is_kept(server, user, run_cleanup_after):
    photo_id = await user.upload_photo()

    await run_cleanup_after(minutes=59)

    assert server.list_photo_files() == [photo_id]


async def test_attached_photo_is_kept(server, user, run_cleanup_after):
    photo_id = await user.upload_photo()
    await user.ask(photoId=photo_id)

    await run_cleanup_after(minutes=61)

    assert server.list_photo_files() == [photo_id]


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (61, 0)])
async def test_file_without_a_row_lasts_one_hour(
    server, run_cleanup_after, minutes, expected_count
):
    (server.photo_directory / f"{uuid4()}.jpg").touch()

    await run_cleanup_after(minutes)

    assert len(server.list_photo_files()) == expected_count


async def test_foreign_file_is_kept(server, run_cleanup_after):
    (server.photo_directory / "logo.jpg").touch()

    await run_cleanup_after(minutes=61)

    assert server.list_photo_files() == ["logo"]
