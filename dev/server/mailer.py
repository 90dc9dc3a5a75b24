"""A mailer that prints each message and appends it to a file, which every worker can read."""

import json
from dataclasses import asdict
from pathlib import Path

from fieldteller.mail.mailer import Mail


class FakeMailer:
    def __init__(self, data_directory: Path) -> None:
        self._inbox_path = data_directory / "inbox.jsonl"
        self._inbox_path.touch()

    def send_mail(self, mail: Mail) -> None:
        with self._inbox_path.open("a") as inbox_file:
            inbox_file.write(json.dumps(asdict(mail)) + "\n")
        first_line = mail.text.partition("\n")[0]
        print(f"Mail to {mail.to}: {first_line}", flush=True)

    def list_mail(self, recipient: str | None) -> list[Mail]:
        """Return the messages to `recipient`, or all messages, newest first."""
        messages = [Mail(**json.loads(line)) for line in self._inbox_path.read_text().splitlines()]
        return [mail for mail in reversed(messages) if recipient in (None, mail.to)]
