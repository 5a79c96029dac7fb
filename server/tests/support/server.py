import httpx2

from app.answers.enums import FailureCode
from app.answers.model import ModelCallError
from app.factory import create_app
from app.rate_limits.service import RateLimits
from app.settings import Settings
from dev.console_mailer import ConsoleMailer
from dev.seeding import seed_user
from tests.support.api_user import ApiUser
from tests.support.apple import NONCE, MockApple, create_identity_token
from tests.support.replies import ControlledModel
from tests.support.store import PUBLIC_KEY

EMAIL = "usuaria@example.com"
PASSWORD = "contraseña larga"


class InProcessServer:
    """The application on a real database, without its periodic jobs."""

    def __init__(self, database, photo_directory, settings=None, **services):
        self.database = database
        self.photo_directory = photo_directory
        self.model = ControlledModel()
        self.apple = MockApple()
        self.mailer = ConsoleMailer()
        default_services = {
            "model": self.model,
            "rate_limits": RateLimits(),
            "apple": self.apple.create_client(),
            "mailer": self.mailer,
        }
        self.app = create_app(
            settings=Settings(
                _env_file=None,
                database_url="postgresql://",
                photo_directory=photo_directory,
                **{"billing_public_key": PUBLIC_KEY, **(settings or {})},
            ),
            database=database,
            **{**default_services, **services},
        )
        self.context = self.app.state.context
        self.context.photo_storage.create_directory()
        self.client = self.create_client("127.0.0.1")

    def create_client(self, address):
        transport = httpx2.ASGITransport(self.app, client=(address, 1))
        return httpx2.AsyncClient(transport=transport, base_url="http://testserver")

    async def create_user(self, pro_credits=0):
        login = await seed_user(self.database, pro_credits)
        return ApiUser(self.client, login.session_token, login.user.id)

    def get_session_user(self, response):
        return ApiUser.from_session_response(self.client, response)

    async def send_signup(self, email=EMAIL, password=PASSWORD):
        return await self.client.post("/auth/signup", json={"email": email, "password": password})

    async def send_login(self, email=EMAIL, password=PASSWORD):
        return await self.client.post("/auth/login", json={"email": email, "password": password})

    async def send_apple_login(self, **token_options):
        token = create_identity_token(**token_options)
        body = {"identityToken": token, "nonce": NONCE, "authorizationCode": "apple-code"}
        return await self.client.post("/auth/apple", json=body)

    async def send_reset_request(self, email=EMAIL):
        return await self.client.post("/auth/password-reset", json={"email": email})

    async def sign_up(self):
        return self.get_session_user(await self.send_signup())

    async def complete_calls(self, reply=None):
        """Let every model call end with `reply` (default: a valid answer) and be settled."""
        self.model.reply = reply
        self.model.release()
        await self.context.answer_worker.wait_until_idle()
        self.model.hold()

    async def fail_calls(self):
        await self.complete_calls(ModelCallError(FailureCode.MODEL_ERROR, "test"))

    def list_photo_files(self):
        return sorted(path.stem for path in self.photo_directory.iterdir())
