"""Migrates the development database and creates the test logins: `python -m dev.prepare`."""

import asyncio

from app.accounts.locking import lock_user
from app.auth.password_login import find_credential, sign_up
from app.context import AppContext
from app.settings import ModelSettings, load_optional_settings, load_settings
from app.subscriptions.service import apply_store_result
from dev.databases import load_database_url, migrate_database
from dev.factory import DevSettings, create_dev_app
from dev.fake_store import FakeStore

PASSWORD = "atino-prueba"
FREE_EMAIL = "gratis@example.com"
PRO_EMAIL = "pro@example.com"


async def create_test_login(context: AppContext, email: str, *, is_pro: bool) -> None:
    async with context.database.read() as db:
        if await find_credential(db, email):
            return
    login = await sign_up(context, email, PASSWORD, address="127.0.0.1")
    if is_pro:
        purchase = FakeStore(context.settings.pro_product_id).subscribe(str(login.user.id))
        async with context.database.begin() as db:
            user = await lock_user(db, login.user.id)
            await apply_store_result(db, user, purchase, context.settings.pro_monthly_allowance)


async def create_test_logins(context: AppContext) -> None:
    await create_test_login(context, FREE_EMAIL, is_pro=False)
    await create_test_login(context, PRO_EMAIL, is_pro=True)
    await context.database.close()


def main() -> None:
    settings = load_settings(DevSettings)
    model_settings = load_optional_settings(ModelSettings)
    migrate_database(load_database_url())
    asyncio.run(create_test_logins(create_dev_app(settings).state.context))
    print(f"Test logins  {FREE_EMAIL} and {PRO_EMAIL}, password {PASSWORD}")
    print(f"Model        {model_settings.name if model_settings else 'fake (sample answers)'}")


if __name__ == "__main__":
    main()
