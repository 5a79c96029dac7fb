from unittest.mock import patch

import pytest

from app.auth.mailer import Mail, SmtpMailer
from app.settings import SmtpSettings


@pytest.mark.parametrize(
    ("port", "client_class", "expected_calls"),
    [
        (587, "SMTP", ["starttls", "login", "send_message"]),
        (465, "SMTP_SSL", ["login", "send_message"]),
    ],
)
async def test_credentials_are_sent_only_over_tls(port, client_class, expected_calls):
    settings = SmtpSettings(
        host="127.0.0.1", port=port, username="atino", password="secret", sender="no@example.com"
    )

    with patch(f"smtplib.{client_class}") as client:
        await SmtpMailer(settings).send(Mail("usuaria@example.com", "Código", "Hola"))

    connection = client.return_value.__enter__.return_value
    assert [name for name, *_ in connection.method_calls] == expected_calls
