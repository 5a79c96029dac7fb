from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from app.dependencies import Context, UserId
from app.errors import ErrorCode, describe_errors
from app.photos import service
from app.schemas import ApiModel

router = APIRouter(tags=["photos"], responses=describe_errors(ErrorCode.INVALID_SESSION))


class PhotoResponse(ApiModel):
    id: UUID


@router.post(
    "/photos",
    status_code=201,
    responses=describe_errors(
        ErrorCode.INVALID_PHOTO, ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED
    ),
)
async def upload_photo(context: Context, user_id: UserId, file: UploadFile) -> PhotoResponse:
    return PhotoResponse(id=await service.store_photo(context, user_id, file.file))


@router.get(
    "/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(ErrorCode.PHOTO_NOT_FOUND)},
)
async def get_photo(context: Context, user_id: UserId, photo_id: UUID) -> Response:
    return Response(await service.read_photo(context, user_id, photo_id), media_type="image/jpeg")
