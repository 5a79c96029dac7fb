from dataclasses import dataclass

from app.auth.apple import AppleGateway
from app.auth.mailer import Mailer
from app.database import Database
from app.photos.storage import PhotoStorage
from app.questions.worker import AnswerWorker
from app.rate_limits.service import RateLimits
from app.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """What the requests of one process share."""

    settings: Settings
    database: Database
    photo_storage: PhotoStorage
    answer_worker: AnswerWorker
    rate_limits: RateLimits
    apple: AppleGateway | None
    mailer: Mailer | None
