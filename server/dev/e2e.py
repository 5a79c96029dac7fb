"""Serves the end-to-end tests from a temporary database: `python -m dev.e2e PORT`."""

import signal
import sys
from tempfile import TemporaryDirectory

import uvicorn

from app.logs import configure_logging
from dev.databases import create_temporary_database
from dev.factory import DevSettings, create_dev_app


def main(port: int) -> None:
    # Uvicorn raises the signal again after its shutdown. Exiting normally drops the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as photo_directory,
    ):
        settings = DevSettings(
            database_url=database_url,
            photo_directory=photo_directory,
            pro_monthly_allowance=100,
            model_timeout_seconds=6,
            fake_model_latency_seconds=0.2,
        )
        configure_logging()
        uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=port, log_config=None)


if __name__ == "__main__":
    main(int(sys.argv[1]))
