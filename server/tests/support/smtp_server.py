"""A small SMTP server on a loopback socket, with implicit TLS, STARTTLS and AUTH PLAIN."""

import ssl
from base64 import b64decode
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, TCPServer
from threading import Thread

from tests.support.certificates import LOOPBACK_HOST


class SmtpServer(TCPServer):
    """`security` is "tls", "starttls" or "none"."""

    def __init__(self, certificate, security):
        super().__init__((LOOPBACK_HOST, 0), SmtpSession)
        self.port = self.server_address[1]
        self.security = security
        self.ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.ssl_context.load_cert_chain(*certificate)
        self.unknown_recipient = None
        self.messages = []
        self.credentials = []
        self.cleartext_verbs = []


class SmtpSession(BaseRequestHandler):
    def handle(self):
        self.reader = self.request.makefile("rb")
        # A client that rejects the certificate ends the handshake with an alert.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline():
                self.handle_command(line.decode().strip())

    def finish(self):
        self.reader.close()
        self.request.close()

    def handle_command(self, line):
        verb = line.split()[0].upper()
        if not isinstance(self.request, ssl.SSLSocket):
            self.server.cleartext_verbs.append(verb)
        match verb:
            case "EHLO":
                starttls_line = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{starttls_line}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials.append(b64decode(line.split()[2]).decode().split("\0")[1:])
                self.send_reply("235 authenticated")
            case "RCPT" if f"<{self.server.unknown_recipient}>" in line:
                self.send_reply(f"550 {self.server.unknown_recipient} is unknown")
            case "DATA":
                self.send_reply("354 end with a full stop")
                content = b"".join(iter(self.reader.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 OK")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 OK")

    def start_tls(self):
        self.reader.close()
        self.request = self.server.ssl_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())


@contextmanager
def run_smtp_server(certificate, security):
    with SmtpServer(certificate, security) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
