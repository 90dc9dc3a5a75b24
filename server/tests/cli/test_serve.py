import secrets
import socket

import pytest
import uvicorn

from tests.support.certificates import LOOPBACK_HOST, create_certificate
from tests.support.production import run_command

STRONG_SECRET = secrets.token_hex(32)


@pytest.fixture(autouse=True)
def forbid_start(monkeypatch):
    monkeypatch.setattr(uvicorn, "run", lambda *_, **__: pytest.fail("the server was started"))


def list_refused_names(environment):
    result = run_command(environment, "serve")
    assert result.exit_code == 1
    return [line.split()[1] for line in result.stderr.splitlines()]


@pytest.mark.parametrize(
    ("changes", "expected_name"),
    [
        ({"SECRET_KEY": STRONG_SECRET[:31]}, "SECRET_KEY"),
        ({"SECRET_KEY": "a1" * 32}, "SECRET_KEY"),
        ({"SECRET_KEY": "please-change-this-value-before-production"}, "SECRET_KEY"),
        ({"ENROLMENT_SECRET": f"{STRONG_SECRET},1"}, "ENROLMENT_SECRET"),
        ({"PREVIOUS_ENROLMENT_SECRETS": f"{STRONG_SECRET},short"}, "PREVIOUS_ENROLMENT_SECRETS"),
        ({"SECRET_KEY": STRONG_SECRET, "ENROLMENT_SECRET": STRONG_SECRET}, "SECRET_KEY"),
        ({"SECRET_KEY": STRONG_SECRET, "PREVIOUS_ENROLMENT_SECRETS": STRONG_SECRET}, "SECRET_KEY"),
        ({"PUBLIC_URL": "http://field.bank.example"}, "PUBLIC_URL"),
        ({"PUBLIC_URL": "https://bank.example/field"}, "PUBLIC_URL"),
        ({"MAIL_FROM": "FieldTeller"}, "MAIL_FROM"),
        ({"SMTP_USERNAME": "teller"}, "SMTP_USERNAME"),
        ({"SMTP_USERNAME": "teller", "SMTP_PASSWORD": "pässword"}, "SMTP_USERNAME"),
        ({"SMTP_CA_FILE": __file__}, "SMTP_CA_FILE"),
        ({"TRUSTED_PROXIES": "0.0.0.0/0"}, "TRUSTED_PROXIES"),
        ({"TLS_CERTIFICATE_FILE": __file__}, "TLS_CERTIFICATE_FILE"),
        ({"TLS_CERTIFICATE_FILE": "missing.pem", "TLS_KEY_FILE": "missing.pem"}, "TLS_CERTIFICATE_FILE"),
        ({"DATA_DIRECTORY": __file__}, "DATA_DIRECTORY"),
    ],
)
def test_serve_names_an_unsafe_setting(environment, changes, expected_name):
    assert list_refused_names({**environment, **changes}) == [expected_name]


def test_serve_names_every_missing_setting_at_once(environment):
    kept = {name: environment[name] for name in ("DATA_DIRECTORY", "DATABASE_URL")}

    assert list_refused_names({**dict.fromkeys(environment, ""), **kept}) == [
        "SECRET_KEY",
        "ENROLMENT_SECRET",
        "PUBLIC_URL",
        "TLS_CERTIFICATE_FILE",
        "SMTP_HOST",
        "MAIL_FROM",
    ]


def test_serve_refuses_the_key_of_another_certificate(environment, tmp_path):
    changes = {
        "TLS_CERTIFICATE_FILE": create_certificate(tmp_path / "first").certificate_path,
        "TLS_KEY_FILE": create_certificate(tmp_path / "second").key_path,
    }

    assert list_refused_names({**environment, **changes}) == ["TLS_CERTIFICATE_FILE"]


def test_serve_reports_a_port_that_is_in_use(environment):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
        result = run_command(environment, "serve", "--port", port)

    assert result.stderr.startswith(f"Error: Cannot listen on --host {LOOPBACK_HOST} --port {port}: ")
