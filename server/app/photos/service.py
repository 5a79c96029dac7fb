from typing import BinaryIO
from uuid import UUID, uuid4

from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.locking import lock_user
from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.photos.jpeg import normalize_jpeg
from app.photos.models import Photo
from app.photos.storage import PhotoStorage
from app.questions.models import Question
from app.rate_limits.service import count_hit
from app.threads import run_cpu_bound

IS_UNATTACHED = ~exists().where(col(Question.photo_id) == Photo.id)


async def store_photo(context: AppContext, user_id: UUID, file: BinaryIO) -> UUID:
    async with context.database.begin() as db:
        await lock_user(db, user_id)
        await count_hit(db, context.rate_limits.photo_uploads, subject=str(user_id))
    jpeg = await run_cpu_bound(lambda: normalize_jpeg(file.read()))

    photo_id = uuid4()
    try:
        async with context.database.begin() as db:
            await lock_user(db, user_id)
            db.add(Photo(id=photo_id, user_id=user_id))
            await context.photo_storage.write_file(photo_id, jpeg)
    except Exception:
        await context.photo_storage.delete_files([photo_id])
        raise
    return photo_id


async def read_photo(context: AppContext, user_id: UUID, photo_id: UUID) -> bytes:
    async with context.database.read() as db:
        photo = await db.get(Photo, photo_id)
    if photo is None or photo.user_id != user_id:
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND)
    try:
        return await context.photo_storage.read_file(photo_id)
    except FileNotFoundError:
        await context.photo_storage.check_directory()
        raise ApiError(ErrorCode.PHOTO_NOT_FOUND) from None


async def is_photo_unattached(db: AsyncSession, user_id: UUID, photo_id: UUID) -> bool:
    """Tell whether the user owns the photo and no question uses it."""
    statement = select(Photo.id).where(
        Photo.id == photo_id, Photo.user_id == user_id, IS_UNATTACHED
    )
    return await db.scalar(statement) is not None


async def delete_photo(db: AsyncSession, storage: PhotoStorage, photo_id: UUID) -> None:
    """Delete the file before `db` commits, so that a reported deletion never leaves it behind."""
    await db.exec(delete(Photo).where(col(Photo.id) == photo_id))
    await storage.delete_files([photo_id])
