from uuid import uuid4

from tests.support.concurrency import wait_until
from tests.support.images import create_image

QUESTION_TEXT = "Suena un chirrido al arrancar en frío"


class ApiUser:
    """A signed-in client. `send_*` methods return the response; the others expect success."""

    def __init__(self, client, session_token, user_id):
        self.client = client
        self.session_token = session_token
        self.id = user_id

    @classmethod
    def from_session_response(cls, client, response):
        body = response.raise_for_status().json()
        return cls(client, body["sessionToken"], body["account"]["id"])

    async def send(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.session_token}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def get_json(self, path, **params):
        return (await self.send("GET", path, params=params)).raise_for_status().json()

    async def send_question(self, **fields):
        body = {"topic": "car", "text": QUESTION_TEXT, "idempotencyKey": str(uuid4()), **fields}
        return await self.send("POST", "/questions", json=body)

    async def send_retry(self, question_id):
        return await self.send("POST", f"/questions/{question_id}/retry")

    async def send_photo(self, data):
        return await self.send("POST", "/photos", files={"file": ("photo.jpg", data, "image/jpeg")})

    async def send_verification(self, signed_result):
        return await self.send("POST", "/subscription/verify", json={"signedResult": signed_result})

    async def ask(self, **fields):
        return (await self.send_question(**fields)).raise_for_status().json()["id"]

    async def ask_with_photo(self, **fields):
        return await self.ask(photoId=await self.upload_photo(), **fields)

    async def upload_photo(self):
        return (await self.send_photo(create_image())).raise_for_status().json()["id"]

    async def verify(self, signed_result):
        (await self.send_verification(signed_result)).raise_for_status()

    async def delete_question(self, question_id):
        (await self.send("DELETE", f"/questions/{question_id}")).raise_for_status()

    async def delete_account(self):
        (await self.send("DELETE", "/account")).raise_for_status()

    async def get_question(self, question_id):
        return await self.get_json(f"/questions/{question_id}")

    async def wait_until_settled(self, question_id):
        async def get_settled_question():
            question = await self.get_question(question_id)
            return question["status"] != "pending" and question

        return await wait_until(get_settled_question)

    async def get_balance(self):
        return (await self.get_json("/account"))["balance"]

    async def get_credits(self):
        account = await self.get_json("/account")
        return {"pro": account["proCredits"], "free": account["freeCredits"]}

    async def get_ledger(self):
        """Return the (reason, delta) pairs, oldest first."""
        page = await self.get_json("/credits/ledger", limit=100)
        return [(entry["reason"], entry["delta"]) for entry in reversed(page["items"])]


def get_error(response):
    return response.status_code, response.json()["code"]
