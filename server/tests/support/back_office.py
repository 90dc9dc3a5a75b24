"""A client that uses the back office as a browser does, with its own cookies."""

import csv
import html
import re
from io import StringIO

from fastapi.testclient import TestClient

from fieldteller.admin.cookies import SESSION_COOKIE, create_csrf_token
from fieldteller.administrators.schemas import AdministratorFields
from fieldteller.administrators.service import create_administrator
from fieldteller.administrators.sessions import create_session
from fieldteller.mail.outbox import send_pending_mail
from tests.support.factories import PASSWORD_HASH, serial_numbers


class Browser:
    """Paths are relative to /admin, and redirects are followed."""

    def __init__(self, app, administrator=None):
        self.context = app.state.context
        self.client = TestClient(app, base_url=self.context.settings.public_url)
        self.administrator = administrator
        if administrator:
            with self.context.database.write() as db:
                token = create_session(db, administrator.id)
            self.client.cookies.set(SESSION_COOKIE, token, domain="testserver.local", path="/admin")

    @property
    def is_signed_in(self):
        return self.get("/administrators").url.path == "/admin/administrators"

    def get(self, path, **params):
        return self.client.get(f"/admin{path}", params=params or None)

    def post(self, path, files=None, **fields):
        if SESSION_COOKIE not in self.client.cookies:
            self.get("/sign-in")
        csrf_token = create_csrf_token(self.context.settings, self.client.cookies[SESSION_COOKIE])
        return self.client.post(f"/admin{path}", data={"csrf_token": csrf_token, **fields}, files=files)

    def follow_next_link(self, response):
        query = html.unescape(re.search(r'rel="next" href="([^"]+)"', response.text).group(1))
        return self.client.get(response.url.path + query)

    def export_rows(self, kind, date_from="2000-01-01", date_to="2100-01-01"):
        response = self.get(f"/exports/{kind}.csv", date_from=date_from, date_to=date_to).raise_for_status()
        return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def add_administrator(factory, password_hash=PASSWORD_HASH):
    serial_number = next(serial_numbers)
    fields = AdministratorFields(
        name=f"Administrator {serial_number}", email=f"admin{serial_number}@bank.example"
    )
    with factory.database.write() as db:
        return create_administrator(db, fields, password_hash)


def reload_record(factory, record):
    with factory.database.read() as db:
        return db.get(type(record), record.id)


def receive_mail(context):
    """Deliver the outbox, and return every message so far."""
    send_pending_mail(context)
    return context.mailer.sent


def receive_invitation_path(context):
    return re.search(r"/invitation\?token=\S+", receive_mail(context)[-1].text).group()


def get_text(response):
    """Return the text of the page's main element, with single spaces."""
    markup = response.text.partition("<main")[2].partition(">")[2]
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", markup)).split())


def get_row_titles(response):
    return [html.unescape(title) for title in re.findall(r'class="row-link"[^>]*>([^<]*)', response.text)]


def get_field_errors(response):
    matches = re.findall(r'id="(\w+)-note" class="field-error">([^<]*)', response.text)
    return {name: html.unescape(message) for name, message in matches}
