"""Writes server/openapi.json: `python -m dev.export_openapi`."""

import json

from app.settings import SERVER_DIRECTORY
from dev.factory import DevSettings, create_dev_app


def main() -> None:
    # The application connects only when it serves a request.
    app = create_dev_app(DevSettings(database_url="postgresql://"))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    main()
