"""Runs server processes on loopback for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from app.settings import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class ServerProcess:
    """One uvicorn worker, which keeps its port across restarts."""

    process: subprocess.Popen[bytes]

    def __init__(self, target: str, environment: dict[str, str], log_path: Path, port: int) -> None:
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = log_path
        self._command = [
            sys.executable,
            "-m",
            "uvicorn",
            target,
            f"--port={port}",
            "--no-access-log",
        ]
        self._environment = {**os.environ, **environment}

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self._command, cwd=SERVER_DIRECTORY, env=self._environment, stdout=log, stderr=log
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while time.monotonic() < deadline and self.process.poll() is None:
            with suppress(httpx2.TransportError):
                httpx2.get(f"{self.url}/health", trust_env=False)
                return
            time.sleep(0.1)
        self.kill()
        raise RuntimeError(f"The server did not start:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def restart(self) -> None:
        self.kill()
        self.start()


@contextmanager
def run_server(
    target: str, environment: dict[str, str], log_path: Path, port: int | None = None
) -> Iterator[ServerProcess]:
    server = ServerProcess(target, environment, log_path, port or find_free_port())
    server.start()
    try:
        yield server
    finally:
        server.kill()


def create_production_environment(
    database_url: str, chat_mock: ServerProcess, photo_directory: Path
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "MODEL_BASE_URL": f"{chat_mock.url}/v1",
        "MODEL_NAME": "mock",
        "PHOTO_DIRECTORY": str(photo_directory),
    }
