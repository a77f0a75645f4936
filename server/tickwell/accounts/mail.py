import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from tickwell.config import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 15


def send_mail(recipient: str, subject: str, text: str) -> None:
    """Send a plain-text message. Raises OSError if the SMTP server does not take it."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(text)
    with open_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password)
        connection.send_message(message, to_addrs=[recipient])


def open_connection(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)
