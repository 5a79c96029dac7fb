from datetime import timedelta

from sqlmodel import col, select

from app.accounts.locking import try_lock_user
from app.clock import get_current_time
from app.context import AppContext
from app.logs import log_and_suppress
from app.photos.models import Photo
from app.photos.service import IS_UNATTACHED, delete_photo, is_photo_unattached

# Younger photos may belong to a send that is still in progress.
MIN_AGE = timedelta(hours=1)
BATCH_SIZE = 1000


async def delete_unattached_photos(context: AppContext) -> None:
    statement = select(Photo).where(IS_UNATTACHED, Photo.created_at < get_current_time() - MIN_AGE)
    async with context.database.read() as db:
        photos = (await db.exec(statement)).all()
    for photo in photos:
        with log_and_suppress("purge_failed"):
            async with context.database.begin() as db:
                user = await try_lock_user(db, photo.user_id)
                if user and await is_photo_unattached(db, user.id, photo.id):
                    await delete_photo(db, context.photo_storage, photo.id)


async def delete_orphaned_files(context: AppContext) -> None:
    file_ids = await context.photo_storage.list_files(get_current_time() - MIN_AGE)
    for start in range(0, len(file_ids), BATCH_SIZE):
        batch = file_ids[start : start + BATCH_SIZE]
        async with context.database.read() as db:
            row_ids = set(await db.exec(select(Photo.id).where(col(Photo.id).in_(batch))))
        await context.photo_storage.delete_files(list(set(batch) - row_ids))
