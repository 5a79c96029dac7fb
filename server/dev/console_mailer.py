from app.auth.mailer import Mail


class ConsoleMailer:
    """Prints each mail, and keeps the latest one of each recipient."""

    def __init__(self) -> None:
        self.latest_mail: dict[str, Mail] = {}

    async def send(self, mail: Mail) -> None:
        self.latest_mail[mail.recipient] = mail
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
