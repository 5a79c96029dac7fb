import socket

import pytest

from app.database import Database
from tests.support.api_user import get_error
from tests.support.images import create_image
from tests.support.outages import block_directory, drop_connections, refuse_connections
from tests.support.server import InProcessServer

UNAVAILABLE = (503, "service_unavailable")


@pytest.mark.parametrize(
    "path", ["/health", "/account", "/questions/00000000-0000-4000-8000-000000000000"]
)
async def test_database_outage_gives_a_typed_error(database_url, user, path):
    async with refuse_connections(database_url):
        response = await user.send("GET", path)

    assert get_error(response) == UNAVAILABLE


async def test_closed_database_port_gives_a_typed_error(tmp_path):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database = Database(f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/atino")

        response = await InProcessServer(database, tmp_path).send_signup()

    assert get_error(response) == UNAVAILABLE


async def test_server_recovers_after_a_database_outage(database_url, user):
    async with refuse_connections(database_url):
        await user.send_question()

    assert (await user.send_question()).status_code == 202


async def test_answer_is_stored_after_connections_drop(database_url, server, user):
    question_id = await user.ask()
    await drop_connections(database_url)

    await server.complete_calls()

    assert (await user.get_question(question_id))["status"] == "answered"


async def test_unwritable_photo_directory_gives_a_typed_error(server, user):
    with block_directory(server.photo_directory):
        response = await user.send_photo(create_image())

    assert get_error(response) == UNAVAILABLE


async def test_uploads_recover_with_the_photo_directory(server, user):
    with block_directory(server.photo_directory):
        await user.send_photo(create_image())

    photo_id = await user.upload_photo()

    assert server.list_photo_files() == [photo_id]


async def test_deletion_is_unavailable_while_the_photo_volume_is_missing(server, user):
    question_id = await user.ask_with_photo()
    server.photo_directory.rename(server.photo_directory.with_suffix(".moved"))

    response = await user.send("DELETE", f"/questions/{question_id}")

    assert get_error(response) == UNAVAILABLE


async def test_question_stays_while_its_photo_cannot_be_deleted(server, user):
    question_id = await user.ask_with_photo()
    await server.complete_calls()

    with block_directory(server.photo_directory):
        response = await user.send("DELETE", f"/questions/{question_id}")

    assert get_error(response) == UNAVAILABLE
    assert (await user.get_question(question_id))["status"] == "answered"
