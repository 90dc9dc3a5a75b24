"""The settings without which the server must not start. Each problem names its variable."""

import os
import ssl
from collections.abc import Iterator
from email.utils import parseaddr

from pydantic import HttpUrl, SecretStr, ValidationError

from fieldteller.settings import Settings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 10


def list_setting_problems(settings: Settings) -> list[str]:
    return [
        *_find_secret_problems(settings),
        *_find_public_url_problems(settings),
        *_find_transport_problems(settings),
        *_find_mail_problems(settings),
        *_find_data_directory_problems(settings),
    ]


def _find_secret_problems(settings: Settings) -> Iterator[str]:
    for name, secret in (
        ("SECRET_KEY", settings.secret_key),
        ("ENROLMENT_SECRET", settings.enrolment_secret),
        *(("PREVIOUS_ENROLMENT_SECRETS", previous) for previous in settings.previous_enrolment_secrets),
    ):
        if not _is_strong_secret(secret):
            yield (
                f"{name} must be at least {MIN_SECRET_LENGTH} random letters and digits, "
                "such as the output of `openssl rand -hex 32`."
            )
    enrolment_secrets = [settings.enrolment_secret, *settings.previous_enrolment_secrets]
    if settings.secret_key and settings.secret_key in enrolment_secrets:
        yield "SECRET_KEY must differ from ENROLMENT_SECRET and from PREVIOUS_ENROLMENT_SECRETS."


def _is_strong_secret(secret: SecretStr) -> bool:
    """Reject short, repetitive and all-word values, and those that a comma-separated list cannot hold."""
    text = secret.get_secret_value()
    return (
        len(text) >= MIN_SECRET_LENGTH
        and len(set(text)) >= MIN_DISTINCT_CHARACTER_COUNT
        and any(character.isdigit() for character in text)
        and not any(character == "," or character.isspace() for character in text)
    )


def _find_public_url_problems(settings: Settings) -> Iterator[str]:
    if not _is_https_origin(settings.public_url):
        yield "PUBLIC_URL must be an https address with no path, such as https://field.bank.example."


def _is_https_origin(text: str) -> bool:
    try:
        url = HttpUrl(text)
    except ValidationError:
        return False
    return text.startswith("https://") and url.path == "/" and not (url.query or url.fragment or url.username)


def _find_transport_problems(settings: Settings) -> Iterator[str]:
    if settings.tls_certificate_file and settings.tls_key_file:
        try:
            # The empty password makes an encrypted key fail instead of prompting.
            ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER).load_cert_chain(
                settings.tls_certificate_file, settings.tls_key_file, password=""
            )
        except OSError as error:
            yield (
                "TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be a PEM certificate and its unencrypted key: "
                f"{error.strerror}."
            )
    elif settings.tls_certificate_file or settings.tls_key_file:
        yield "TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together."
    elif not settings.trusted_proxies:
        yield "TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set, or TRUSTED_PROXIES for a TLS proxy."
    if any(network.prefixlen == 0 for network in settings.trusted_proxies):
        yield "TRUSTED_PROXIES must not cover every address: any client could then forge X-Forwarded-For."


def _find_mail_problems(settings: Settings) -> Iterator[str]:
    if not settings.smtp_host:
        yield "SMTP_HOST must be set: sign-in codes are sent by e-mail."
    local_part, _, domain = parseaddr(settings.mail_from)[1].rpartition("@")
    if not (local_part and domain):
        yield "MAIL_FROM must be an e-mail address, such as fieldteller@bank.example."
    if bool(settings.smtp_username) != bool(settings.smtp_password):
        yield "SMTP_USERNAME and SMTP_PASSWORD must be set together."
    if not (settings.smtp_username + settings.smtp_password.get_secret_value()).isascii():
        yield "SMTP_USERNAME and SMTP_PASSWORD must be ASCII."
    if settings.smtp_ca_file:
        try:
            ssl.create_default_context(cafile=settings.smtp_ca_file)
        except OSError as error:
            yield f"SMTP_CA_FILE must be a file of PEM certificates: {error.strerror}."


def _find_data_directory_problems(settings: Settings) -> Iterator[str]:
    directory = settings.data_directory.absolute()
    if not (os.path.isdir(directory) and os.access(directory, os.W_OK)):
        yield f"DATA_DIRECTORY must be a writable directory, got {directory}."
