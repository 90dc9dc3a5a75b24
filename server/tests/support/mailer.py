import re

from fieldteller.mail.mailer import MailError


class FakeMailer:
    def __init__(self):
        self.sent = []
        self.is_available = True

    def send_mail(self, mail):
        if not self.is_available:
            raise MailError("FakeMailer.is_available is False")
        self.sent.append(mail)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.sent[-1].text).group()
